import { act, screen } from '@testing-library/react-native';

import { createRenderCounter } from '../../../test/create-render-counter';
import { createTestPhone } from '../../../test/create-test-phone';
import { createPhoneWithThread, selectTab } from '../../../test/inbox-steps';
import {
  addSystemMessage,
  BANK_ADDRESS,
  PERSON_ADDRESS,
  receiveSms,
  sendSms,
} from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressMenuItem, waitUntilTextIsAbsent } from '../../../test/screen-steps';
import { saveDraft } from '../../database/drafts';
import { syncStatusAtom } from '../../use-cases/sync/sync-status';
import { syncWithPhone } from '../../use-cases/sync/sync-with-phone';

afterEach(() => jest.restoreAllMocks());

describe('a row', () => {
  test('shows a draft instead of the last message', async () => {
    const phone = await createTestPhone();
    const { thread } = await sendSms(phone, PERSON_ADDRESS, 'Hello');
    await saveDraft(phone.database, thread.id, {
      body: 'See you',
      attachments: [],
      chosenSubId: null,
      updatedAtMs: 0,
    });

    await renderApp(phone);

    expect(await screen.findByRole('button', { name: /See you/ })).toHaveTextContent(
      /Draft:See you/,
    );
  });

  test('says that the last message was not sent', async () => {
    const phone = await createTestPhone();
    phone.telephony.network.sendError = 'generic';
    await sendSms(phone, PERSON_ADDRESS, 'Hello');

    await renderApp(phone);

    expect(await screen.findByText('Not sent. Tap to try again')).toBeOnTheScreen();
  });

  test('copies a fresh one-time code', async () => {
    const phone = await createTestPhone();
    await receiveSms(phone, BANK_ADDRESS, '482916 is your OTP. Do not share it.');
    await renderApp(phone);

    await selectTab('Transactions');
    await pressButton('Copy 482916');
    await screen.findByText('Copied');

    expect(phone.clipboard.getText()).toBe('482916');
  });

  test('shows the SIM of its thread', async () => {
    const { phone } = await createPhoneWithThread();

    await renderApp(phone);

    expect(await screen.findByLabelText('SIM 1')).toBeOnTheScreen();
  });

  test('does not re-render when a message moves another row above it', async () => {
    const { phone } = await createPhoneWithThread();
    await sendSms(phone, '+919800000002', 'Lunch?');
    const countRenders = createRenderCounter('Lunch?');
    await renderApp(phone);
    await screen.findByText('Lunch?');

    await act(() => receiveSms(phone, PERSON_ADDRESS, 'Hello again'));
    await screen.findByText('Hello again');

    expect(countRenders()).toBe(1);
  });
});

describe('access', () => {
  test('the read-only banner asks for the SMS role', async () => {
    const phone = await createTestPhone();
    phone.smsRole.setHeld(false);
    await renderApp(phone);

    await pressButton('Set default');
    await waitUntilTextIsAbsent('Read-only for now');

    expect(await phone.smsRole.isHeld()).toBe(true);
  });

  test('granting the SMS permission from its card imports the messages', async () => {
    const phone = await createTestPhone();
    phone.smsRole.setHeld(false);
    phone.permissions.setStatus('sms', 'denied');
    await phone.receiveSms({ address: PERSON_ADDRESS, body: 'Hello' });
    await renderApp(phone);

    await pressButton('Allow access');

    expect(await screen.findByRole('tab', { name: 'Unknown, 1 unread' })).toBeOnTheScreen();
  });

  test('the menu still offers the contacts permission after "Not now"', async () => {
    const { phone } = await createPhoneWithThread();
    phone.permissions.setStatus('contacts', 'denied');
    await renderApp(phone);
    await pressButton('Not now');
    await waitUntilTextIsAbsent('See names, not numbers');

    await pressMenuItem('Allow contacts');

    expect(await screen.findByText('Asha')).toBeOnTheScreen();
  });
});

test.each([
  [200, 0],
  [50_000, 1],
])('an import of %i messages shows %i progress cards', async (totalCount, expectedCount) => {
  const phone = await createTestPhone();
  await renderApp(phone);
  await act(() => syncWithPhone(phone));

  await act(() =>
    phone.store.set(syncStatusAtom, { state: 'importing', importedCount: 0, totalCount }),
  );

  expect(screen.queryAllByText('Sorting your messages')).toHaveLength(expectedCount);
});

test('an empty People tab offers to restore a backup', async () => {
  await renderApp(await createTestPhone());

  await pressButton('Restore a backup');

  expect(await screen.findByRole('heading', { name: 'Restore' })).toBeOnTheScreen();
});

test('a failed import can be retried', async () => {
  const phone = await createTestPhone();
  addSystemMessage(phone, { isRead: false });
  const listRangesSpy = jest.spyOn(phone.messageStore, 'listRanges');
  listRangesSpy.mockRejectedValue(new Error('Provider failure'));
  await renderApp(phone);
  await screen.findByText('Some messages aren’t here yet');
  listRangesSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Unknown, 1 unread' })).toBeOnTheScreen();
});
