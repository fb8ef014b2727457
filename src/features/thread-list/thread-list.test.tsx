import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import {
  createPhoneWithThread,
  runRowAction,
  runSheetCommand,
  selectTab,
} from '../../../test/inbox-steps';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  OFFER_BODY,
  receiveSms,
  sendSms,
} from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import {
  pressButton,
  pressMenuItem,
  pressRole,
  spyOnBackHandler,
} from '../../../test/screen-steps';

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

    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
  });

  test('changing the tab clears the selection', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await runSheetCommand('Hello', 'Select');

    await selectTab('Spam');

    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
  });

  test('Back clears the selection', async () => {
    const { phone } = await createPhoneWithThread();
    const pressBack = spyOnBackHandler();
    await renderApp(phone);
    await runSheetCommand('Hello', 'Select');
    await screen.findByText('1 selected');

    await pressBack();

    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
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
