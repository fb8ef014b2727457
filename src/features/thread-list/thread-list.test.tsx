import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import {
  createPhoneWithThread,
  pressMenuItem,
  runRowAction,
  runSheetCommand,
  selectTab,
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
import { updateMessages } from '../../database/messages/update-messages';
import { blockThread } from '../../use-cases/blocking/block-thread';
import { updateThreads } from '../../use-cases/threads/update-threads';

afterEach(() => jest.restoreAllMocks());

describe('organizing', () => {
  test('Undo returns an archived thread', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await runRowAction('Hello', 'archive');
    await screen.findByText('No messages yet');

    await pressButton('Undo');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  test('Undo returns a moved thread', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await runSheetCommand('Hello', 'Move to Spam');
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

    expect(await screen.findByText(/removed from Spending/)).toBeOnTheScreen();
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

  test('deleting the selected threads clears the selection', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await runSheetCommand('Hello', 'Select');

    await pressButton('Delete');
    await screen.findByText('Delete conversation?');
    await pressButton('Delete');
    await screen.findByText('No messages yet');

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  test('changing the tab clears the selection', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await runSheetCommand('Hello', 'Select');

    await selectTab('Spam');

    expect(screen.queryByText('1 selected')).toBeNull();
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
