import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import { MAYA_ADDRESS, OMAR_ADDRESS } from '../../../test/mms-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton, typeText } from '../../../test/screen-steps';
import { openThread } from '../../use-cases/threads/open-thread';

async function openGroupInfo() {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Maya', address: MAYA_ADDRESS });
  const threadId = await openThread(phone, [MAYA_ADDRESS, OMAR_ADDRESS]);
  await renderApp(phone, `/group/${threadId}`);
  return phone;
}

async function openGroupSettings() {
  await renderApp(await createTestPhone(), '/settings/groups');
}

async function submitOwnNumber(text) {
  await fireEvent.press(await screen.findByText('Add your number'));
  await typeText('Phone number', text);
  await pressButton('Add');
}

test('names a group', async () => {
  await openGroupInfo();

  await fireEvent.press(await screen.findByText('Add a name'));
  await typeText('Group name', ' Dinner club ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Dinner club/ })).toBeOnTheScreen();
});

test('mutes a group', async () => {
  await openGroupInfo();

  await fireEvent.press(await screen.findByRole('switch'));

  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test('calls a member', async () => {
  const phone = await openGroupInfo();
  const openUrl = jest.spyOn(phone.intents, 'openUrl');

  await pressButton('Call Maya');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(`tel:${MAYA_ADDRESS}`));
});

test('selects separate texts', async () => {
  await openGroupSettings();

  await fireEvent.press(await screen.findByText('Separate texts'));

  await waitFor(() => expect(screen.getByRole('radio', { name: /Separate texts/ })).toBeChecked());
});

test("adds the user's number", async () => {
  await openGroupSettings();

  await submitOwnNumber('+1 (415) 555-0100');

  expect(await screen.findByText(/555.0100/)).toBeOnTheScreen();
});

test('refuses an incomplete number', async () => {
  await openGroupSettings();

  await submitOwnNumber('415');

  expect(await screen.findByText('Enter a full phone number.')).toBeOnTheScreen();
});
