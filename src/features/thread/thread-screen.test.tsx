import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRenderCounter } from '../../../test/create-render-counter';
import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  getNewestMessage,
  listAllMessages,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
  SCAM_BODY,
  sendSms,
} from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import {
  findScrollView,
  flushTimers,
  pressButton,
  pressMenuItem,
} from '../../../test/screen-steps';
import { findComposer, renderThread, typeMessage } from '../../../test/thread-steps';

const LINK_URL = 'https://example.com/photos';
const LINK_BODY = `Hi, it was nice to meet you yesterday. Here are the photos ${LINK_URL}`;

afterEach(() => jest.restoreAllMocks());

async function chooseMessageAction(body, actionName) {
  await fireEvent(screen.getByText(body), 'longPress');
  await pressButton(actionName);
}

test.each(['404', 'abc'])('threadId=%s shows the missing state', async (threadId) => {
  await renderApp(await createTestPhone(), `/thread/${threadId}`);

  expect(await screen.findByText('Conversation not found')).toBeOnTheScreen();
});

test('the thread of an alphanumeric sender has no composer', async () => {
  await renderThread({ address: BANK_ADDRESS, body: DEBIT_BODY });

  await flushTimers();

  expect(screen.queryByLabelText('Text message')).not.toBeOnTheScreen();
});

test('Call opens the dialer', async () => {
  const { phone } = await renderThread();

  await pressButton('Call');

  expect(phone.intents.openedUrls).toEqual([`tel:${PERSON_ADDRESS}`]);
});

test('the menu of a People thread adds an unsaved number to the contacts', async () => {
  const phone = await createTestPhone();
  const openEditorSpy = jest.spyOn(phone.contacts, 'openContactEditor');
  const { thread } = await sendSms(phone, PERSON_ADDRESS, 'Hello');
  await renderApp(phone, `/thread/${thread.id}`);
  await findComposer();

  await pressMenuItem('Add to contacts');

  await waitFor(() => expect(openEditorSpy).toHaveBeenCalledWith(PERSON_ADDRESS));
});

test('Undo of a move that merged the thread shows the thread as it was', async () => {
  await renderThread({
    address: BANK_ADDRESS,
    body: OFFER_BODY,
    beforeRender: (phone) => receiveSms(phone, BANK_ADDRESS, DEBIT_BODY),
  });
  await pressMenuItem('Move to…');
  await pressButton('Transactions');
  await screen.findByText(DEBIT_BODY);

  await pressButton('Undo');

  expect(await screen.findByText('HDFCBK · Promotions')).toBeOnTheScreen();
});

test('the list passes a tap to a message while the keyboard is open', async () => {
  await renderThread();

  expect(findScrollView(screen.getByText('Hello'))).toHaveProp(
    'keyboardShouldPersistTaps',
    'handled',
  );
});

describe('render counts', () => {
  /** "Hello" is not the last message, whose layout a new message changes. */
  async function renderCountedThread() {
    const countRenders = createRenderCounter('Hello');
    const { phone } = await renderThread({
      beforeRender: (testPhone) => sendSms(testPhone, PERSON_ADDRESS, 'Hi'),
    });
    await flushTimers();
    expect(countRenders()).toBeGreaterThan(0);
    return { phone, countRenders };
  }

  test('typing, and the draft save that follows, re-render no bubble', async () => {
    const { countRenders } = await renderCountedThread();
    const expectedCount = countRenders();

    await typeMessage('On my way');
    await flushTimers();

    expect(countRenders()).toBe(expectedCount);
  });

  test('a new message re-renders no unrelated bubble', async () => {
    const { phone, countRenders } = await renderCountedThread();
    const expectedCount = countRenders();

    await act(() => receiveSms(phone, PERSON_ADDRESS, 'Lunch?'));
    await screen.findByText('Lunch?');

    expect(countRenders()).toBe(expectedCount);
  });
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

  test('a scam in a thread of another tab has a warning', async () => {
    const { phone } = await renderThread({
      beforeRender: (testPhone) => sendSms(testPhone, PERSON_ADDRESS, 'Who is this?'),
    });

    await act(() => receiveSms(phone, PERSON_ADDRESS, SCAM_BODY));

    expect(await screen.findByText('This message looks like a scam')).toBeOnTheScreen();
  });

  test('a scam in a thread of another tab has no link', async () => {
    const { phone } = await renderThread({
      beforeRender: (testPhone) => sendSms(testPhone, PERSON_ADDRESS, 'Who is this?'),
    });

    await act(() => receiveSms(phone, PERSON_ADDRESS, SCAM_BODY));
    await screen.findByText('This message looks like a scam');

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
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

    await flushTimers();

    expect((await getNewestMessage(phone)).thread.unreadCount).toBe(0);
  });

  test('a message that arrives with the screen off stays unread', async () => {
    const phone = await receiveWithScreenOff();

    expect((await getNewestMessage(phone)).message.isRead).toBe(false);
  });

  test('a message that arrives with the screen off notifies', async () => {
    const phone = await receiveWithScreenOff();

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

  test('Forward fills the composer of the chosen recipient', async () => {
    await renderThread({
      beforeRender: ({ contacts }) =>
        contacts.addContact({ name: 'Kabir', address: '+919800000002' }),
    });

    await chooseMessageAction('Hello', 'Forward');
    await pressButton(/Kabir/);

    expect(await findComposer()).toHaveDisplayValue('Hello');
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

test('a contact who was moved to Unknown is not offered as a new contact', async () => {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Asha', address: PERSON_ADDRESS });
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  const { thread } = await getNewestMessage(phone);
  await renderApp(phone, `/thread/${thread.id}`);
  await findComposer();

  await pressMenuItem('Move to…');
  await pressButton('Unknown');
  await screen.findByText('Moved to Unknown');
  await flushTimers();

  expect(screen.queryByText('Add to contacts')).not.toBeOnTheScreen();
});
