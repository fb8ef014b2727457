import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '../create-test-phone';
import { runSheetCommand, selectTab } from '../inbox-steps';
import { OFFER_BODY, PERSON_ADDRESS, receiveSms } from '../messaging-steps';
import { renderApp } from '../render-app';
import { pressButton } from '../screen-steps';

test('check 4: a thread moved from Promotions to People keeps its new messages there', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, 'VM-SHOEZZ', OFFER_BODY);
  await renderApp(phone);

  await selectTab('Promotions');
  await runSheetCommand(OFFER_BODY, 'Move to People');
  await screen.findByText('Moved to People');
  await act(() => receiveSms(phone, 'AD-SHOEZZ', 'Sale! 50% off with coupon SAVE50'));
  await selectTab('People');

  expect(await screen.findByText('Sale! 50% off with coupon SAVE50')).toBeOnTheScreen();
});

test('check 7: without the contacts permission, People shows numbers and includes Unknown', async () => {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Asha', address: PERSON_ADDRESS });
  phone.permissions.setStatus('contacts', 'denied');
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await renderApp(phone);

  expect(await screen.findByText('+91 98123 45678')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /Unknown/ })).not.toBeOnTheScreen();
});

test('check 9: a blocked sender’s next message goes to Spam with no notification', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await renderApp(phone);
  await selectTab('Unknown');
  await runSheetCommand('Hello', 'Block and report spam');
  await pressButton('Block');
  await screen.findByText('+91 98123 45678 blocked');
  const notificationCount = phone.notifier.postedNotifications.length;

  await act(() => receiveSms(phone, PERSON_ADDRESS, 'Hello again'));
  await selectTab('Spam');

  expect(await screen.findByText('Hello again')).toBeOnTheScreen();
  expect(phone.notifier.postedNotifications).toHaveLength(notificationCount);
});
