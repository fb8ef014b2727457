import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  getNewestMessage,
  listAllMessages,
  PERSON_ADDRESS,
  receiveSms,
  SCAM_BODY,
  sendSms,
} from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screen-steps';
import { flushTimers, renderThread, typeMessage } from '../../../test/thread-steps';
import { pendingComposeAtom } from '../composer/pending-compose';

const LINK_URL = 'https://example.com/photos';
const LINK_BODY = `Hi, it was nice to meet you yesterday. Here are the photos ${LINK_URL}`;

async function chooseMessageAction(body, actionName) {
  await fireEvent(screen.getByText(body), 'longPress');
  await pressButton(actionName);
}

test.each(['404', 'abc'])('threadId=%s shows the missing state', async (threadId) => {
  await renderApp(await createTestPhone(), `/thread/${threadId}`);

  expect(await screen.findByText('Conversation not found')).toBeOnTheScreen();
});

test('a header has no composer', async () => {
  await renderThread({ address: BANK_ADDRESS, body: DEBIT_BODY });

  expect(screen.queryByLabelText('Text message')).toBeNull();
});

test('Call opens the dialer', async () => {
  const { phone } = await renderThread();

  await pressButton('Call');

  expect(phone.intents.openedUrls).toEqual([`tel:${PERSON_ADDRESS}`]);
});

test('typing, and the draft save that follows, re-render no bubble', async () => {
  await renderThread();
  await flushTimers();
  // Text creates a new style array on every render.
  const { style } = screen.getByText('Hello').props;

  await typeMessage('On my way');
  await flushTimers();

  expect(screen.getByText('Hello').props.style).toBe(style);
});

describe('links', () => {
  test('an Unknown thread opens no link without confirmation', async () => {
    const { phone } = await renderThread({ body: LINK_BODY });

    await fireEvent.press(screen.getByRole('link'));

    expect(phone.intents.openedUrls).toEqual([]);
  });

  test('an Unknown thread opens a confirmed link', async () => {
    const { phone } = await renderThread({ body: LINK_BODY });

    await fireEvent.press(screen.getByRole('link'));
    await pressButton('Open');

    expect(phone.intents.openedUrls).toEqual([LINK_URL]);
  });

  test('a People thread opens a link directly', async () => {
    const { phone } = await renderThread({ body: LINK_BODY });
    await pressButton('Move to People');
    await flushTimers();

    await fireEvent.press(screen.getByRole('link'));

    expect(phone.intents.openedUrls).toEqual([LINK_URL]);
  });

  test('"Not spam" enables the links', async () => {
    await renderThread({ body: SCAM_BODY });

    await pressButton('Not spam');

    expect(await screen.findByRole('link')).toBeOnTheScreen();
  });

  test('a scam in a thread of another tab has a warning and no link', async () => {
    const { phone } = await renderThread({
      beforeRender: (testPhone) => sendSms(testPhone, PERSON_ADDRESS, 'Who is this?'),
    });

    await act(() => receiveSms(phone, PERSON_ADDRESS, SCAM_BODY));

    expect(await screen.findByText('This message looks like a scam')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('read state', () => {
  async function receiveWithScreenOff() {
    const { phone } = await renderThread();
    await act(() => phone.appActivity.setActive(false));
    await act(() => receiveSms(phone, PERSON_ADDRESS, 'Are you there?'));
    await flushTimers();
    return phone;
  }

  test('opening the thread marks it read', async () => {
    const { phone } = await renderThread();

    expect((await getNewestMessage(phone)).thread.unreadCount).toBe(0);
  });

  test('a message that arrives with the screen off stays unread and notifies', async () => {
    const phone = await receiveWithScreenOff();

    expect((await getNewestMessage(phone)).message.isRead).toBe(false);
    expect(phone.notifier.getState().threadNotifications).toHaveLength(1);
  });

  test('turning the screen on marks the thread read', async () => {
    const phone = await receiveWithScreenOff();

    await act(() => phone.appActivity.setActive(true));
    await flushTimers();

    expect((await getNewestMessage(phone)).message.isRead).toBe(true);
  });
});

describe('message sheet', () => {
  test('Copy copies the body', async () => {
    const { phone } = await renderThread();

    await chooseMessageAction('Hello', 'Copy');

    await waitFor(() => expect(phone.clipboard.getText()).toBe('Hello'));
  });

  test('Star marks the message', async () => {
    await renderThread();

    await chooseMessageAction('Hello', 'Star');

    expect(await screen.findByLabelText('Starred')).toBeOnTheScreen();
  });

  test('Forward passes the content to the New message screen', async () => {
    const { phone } = await renderThread();
    const values = [];
    phone.store.sub(pendingComposeAtom, () => values.push(phone.store.get(pendingComposeAtom)));

    await chooseMessageAction('Hello', 'Forward');

    expect(values[0]).toEqual({ recipients: [], content: { body: 'Hello', attachments: [] } });
  });

  test('Delete removes the message after confirmation', async () => {
    const { phone } = await renderThread();

    await chooseMessageAction('Hello', 'Delete');
    await screen.findByText('Delete this message?');
    await pressButton('Delete');
    await flushTimers();

    expect(await listAllMessages(phone)).toEqual([]);
  });

  test('Details says why the message was sorted into its category', async () => {
    await renderThread({ address: BANK_ADDRESS, body: DEBIT_BODY });

    await chooseMessageAction(DEBIT_BODY, 'Details');

    expect(await screen.findByText('It is about a payment or your account')).toBeOnTheScreen();
  });
});
