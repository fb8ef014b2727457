import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import {
  pressMenuItem,
  runRowAction,
  runSheetCommand,
  selectTab,
  waitUntilTextIsAbsent,
} from '../../../test/inbox-steps';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
  sendSms,
} from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressRole } from '../../../test/screen-steps';
import { insertBlockedPhrase } from '../../database/blocked-phrases';
import { saveDraft } from '../../database/drafts';
import { updateMessages } from '../../database/messages/update-messages';
import { i18n } from '../../i18n/i18n';
import { blockThread } from '../../use-cases/blocking/block-thread';
import { syncStatusAtom } from '../../use-cases/sync/sync-status';
import { syncWithPhone } from '../../use-cases/sync/sync-with-phone';
import { updateThreads } from '../../use-cases/threads/update-threads';

/** A phone with one unread message, "Hello", from the contact Asha. */
async function createPhoneWithThread() {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Asha', address: PERSON_ADDRESS });
  return { phone, ...(await receiveSms(phone, PERSON_ADDRESS, 'Hello')) };
}

afterEach(() => jest.restoreAllMocks());

describe('a row', () => {
  test('shows a draft instead of the last message', async () => {
    const phone = await createTestPhone();
    const { thread } = await sendSms(phone, PERSON_ADDRESS, 'Hello');
    await saveDraft(phone.database, thread.id, { body: 'See you', attachments: [] }, 0);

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

  test.each([
    ['granted', 1],
    ['denied', 0],
  ] as const)('with the phone permission %s has %i SIM badges', async (status, expectedCount) => {
    const { phone } = await createPhoneWithThread();
    phone.permissions.setStatus('phone', status);

    await renderApp(phone);
    await screen.findByText('Hello');

    expect(screen.queryAllByLabelText('SIM 1')).toHaveLength(expectedCount);
  });

  test('does not re-render when a message moves another row above it', async () => {
    const { phone } = await createPhoneWithThread();
    await sendSms(phone, '+919800000002', 'Lunch?');
    // Only the outgoing message's row translates 'inbox.row.you', once per render.
    const translateSpy = jest.spyOn(i18n, 't');
    await renderApp(phone);
    await screen.findByText('Lunch?');
    expect(translateSpy).toHaveBeenCalledWith('inbox.row.you');
    translateSpy.mockClear();

    await act(() => receiveSms(phone, PERSON_ADDRESS, 'Hello again'));
    await screen.findByText('Hello again');

    expect(translateSpy).not.toHaveBeenCalledWith('inbox.row.you');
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

describe('organizing', () => {
  test('Undo returns an archived thread', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await runRowAction('Hello', 'archive');
    await screen.findByText('No messages yet');

    await pressButton('Undo');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  test('deleting a bank’s thread warns that its transactions leave Spending', async () => {
    const phone = await createTestPhone();
    await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
    await renderApp(phone);

    await selectTab('Transactions');
    await runRowAction('HDFC Bank', 'delete');

    expect(await screen.findByText(/will leave Spending/)).toBeOnTheScreen();
  });

  test('deleting in read-only mode asks for the SMS role, then for confirmation', async () => {
    const { phone } = await createPhoneWithThread();
    phone.smsRole.setHeld(false);
    await renderApp(phone);

    await runRowAction('Hello', 'delete');
    await screen.findByText('Set as default to delete');
    await pressButton('Set default');
    await pressButton('Delete');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('a command applies to every selected thread', async () => {
    const { phone } = await createPhoneWithThread();
    await sendSms(phone, '+919800000002', 'Lunch?');
    await renderApp(phone);

    await runSheetCommand('Hello', 'Select');
    await pressRole('checkbox', /Lunch/);
    await pressButton('Archive');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('Back clears the selection', async () => {
    const { phone } = await createPhoneWithThread();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp(phone);
    await runSheetCommand('Hello', 'Select');
    await screen.findByText('1 selected');
    const [, pressBack] = addEventListener.mock.lastCall;

    await act(pressBack);

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  test('"Mark all as read" empties the Unread filter', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await pressRole('checkbox', 'Unread');
    await screen.findByText('Hello');

    await pressMenuItem('Mark all as read');

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('moving a bank’s offers to Spam leaves its alerts in Transactions by default', async () => {
    const phone = await createTestPhone();
    await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
    await renderApp(phone);
    await selectTab('Promotions');
    await runSheetCommand(OFFER_BODY, 'Move to Spam');
    await pressButton('Move');
    await screen.findByText('Moved to Spam');

    await act(() => receiveSms(phone, BANK_ADDRESS, DEBIT_BODY));

    expect(await screen.findByRole('tab', { name: 'Transactions, 1 unread' })).toBeOnTheScreen();
  });
});

describe('the block confirmation', () => {
  test('in Promotions sends the report that it shows', async () => {
    const phone = await createTestPhone();
    await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
    const expectedBody = `${OFFER_BODY}, VM-HDFCBK, 15/01/27`;
    await renderApp(phone);
    await selectTab('Promotions');

    await runSheetCommand(OFFER_BODY, 'Block and report spam');
    expect(await screen.findByLabelText('Text to 1909')).toHaveDisplayValue(expectedBody);
    await pressButton('Block and report');
    await screen.findByText(/Sending your report/);

    expect(phone.telephony.sentMessages).toMatchObject([{ address: '1909', body: expectedBody }]);
  });

  test('in People leaves the report unticked', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);

    await runSheetCommand('Hello', 'Block and report spam');

    expect(await screen.findByRole('checkbox', { name: /Report spam/ })).not.toBeChecked();
  });
});

describe('the lists in the menu', () => {
  test('Archived unarchives a thread', async () => {
    const { phone, thread } = await createPhoneWithThread();
    await updateThreads(phone, [thread.id], { isArchived: true });
    await renderApp(phone, '/archived');

    await pressButton('Unarchive');

    expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
  });

  test('Starred restores a message’s star with Undo', async () => {
    const { phone, message } = await createPhoneWithThread();
    await updateMessages(phone.database, [message.id], { isStarred: 1 });
    await renderApp(phone, '/starred');
    await pressRole('radio', 'Messages');
    await pressButton('Unstar');
    await screen.findByText('No starred messages');

    await pressButton('Undo');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  test('Blocked restores a block with Undo', async () => {
    const { phone, thread } = await createPhoneWithThread();
    await blockThread(phone, thread.id, { extent: 'allMessages', report: null });
    await renderApp(phone, '/blocked');
    await pressButton('Unblock Asha');
    await screen.findByText('No blocked senders');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Unblock Asha' })).toBeOnTheScreen();
  });

  test('Blocked adds a phrase that blocks later messages', async () => {
    const phone = await createTestPhone();
    await renderApp(phone, '/blocked');
    await pressRole('radio', 'Phrases');
    await pressButton('Add phrase');
    await fireEvent.changeText(await screen.findByLabelText('Word or phrase'), ' rummy ');
    await pressButton('Block');
    await screen.findByRole('button', { name: 'Remove rummy' });

    const { message } = await act(() => receiveSms(phone, PERSON_ADDRESS, 'Rummy tonight?'));

    expect(message.isBlocked).toBe(true);
  });

  test('Blocked removes a phrase', async () => {
    const phone = await createTestPhone();
    await insertBlockedPhrase(phone.database, 'rummy');
    await renderApp(phone, '/blocked');
    await pressRole('radio', 'Phrases');

    await pressButton('Remove rummy');

    expect(await screen.findByText('No blocked phrases')).toBeOnTheScreen();
  });
});
