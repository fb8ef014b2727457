import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
  SCAM_BODY,
  sendSms,
} from '../../../test/messaging-steps';
import { updateSettings } from '../../database/settings';
import { HOUR_MS } from '../../domain/time/durations';
import { runBackgroundTask } from '../events/run-background-task';
import { syncMessages } from '../sync/sync-messages';
import { moveThread } from '../threads/apply-sender-rule';
import { markThreadsRead } from '../threads/set-read-state';
import { updateThreads } from '../threads/update-threads';
import { focusedThreadIdAtom } from '../threads/visible-thread';

test.each([
  ['people', PERSON_ADDRESS, 'Dinner?'],
  ['transactions', BANK_ADDRESS, DEBIT_BODY],
  ['unknown', '+919800000002', 'Hello'],
])('notifies on the %s channel', async (channel, address, body) => {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });

  await receiveSms(phone, address, body);

  expect(phone.notifier.postedNotifications).toMatchObject([{ channel, isSilent: false }]);
});

test('does not notify for an offer', async () => {
  const phone = await createTestPhone();

  await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);

  expect(phone.notifier.postedNotifications).toEqual([]);
});

test('does not notify for a scam inside a People thread', async () => {
  const phone = await createTestPhone();
  await sendSms(phone, PERSON_ADDRESS, 'Hello');

  await receiveSms(phone, PERSON_ADDRESS, SCAM_BODY);

  expect(phone.notifier.postedNotifications).toEqual([]);
});

test('does not notify for a muted thread', async () => {
  const phone = await createTestPhone();
  const { thread } = await sendSms(phone, PERSON_ADDRESS, 'Hello');
  await updateThreads(phone, [thread.id], { isMuted: true });

  await receiveSms(phone, PERSON_ADDRESS, 'Hi');

  expect(phone.notifier.postedNotifications).toEqual([]);
});

test('offers to copy a one-time code', async () => {
  const phone = await createTestPhone();

  await receiveSms(phone, BANK_ADDRESS, '730154 is your OTP. Never share it.');

  expect(phone.notifier.postedNotifications[0].content.copyAction.text).toBe('730154');
});

test('does not offer to copy an old code with a later message', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, BANK_ADDRESS, '482916 is your OTP. Do not share it.');
  phone.clock.advanceTime(HOUR_MS);

  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);

  expect(phone.notifier.getState().threadNotifications).toMatchObject([
    { content: { copyAction: null } },
  ]);
});

test('notifies when catch-up imports the message before its event', async () => {
  const phone = await createTestPhone();
  await phone.receiveSms({ address: PERSON_ADDRESS, body: 'Hello' });
  await syncMessages(phone);

  await runBackgroundTask(phone);

  expect(phone.notifier.postedNotifications).toHaveLength(1);
});

describe('a message for the focused thread', () => {
  async function receiveInFocusedThread({ isActive }) {
    const phone = await createTestPhone();
    const { message } = await sendSms(phone, PERSON_ADDRESS, 'Hello');
    phone.store.set(focusedThreadIdAtom, message.threadId);
    phone.appActivity.setActive(isActive);
    return { phone, ...(await receiveSms(phone, PERSON_ADDRESS, 'Hi')) };
  }

  test.each([
    { isActive: true, expectedCount: 0 },
    { isActive: false, expectedCount: 1 },
  ])(
    'leaves unreadCount=$expectedCount when isActive=$isActive',
    async ({ isActive, expectedCount }) => {
      const { thread } = await receiveInFocusedThread({ isActive });

      expect(thread.unreadCount).toBe(expectedCount);
    },
  );

  test('does not notify while the app is active', async () => {
    const { phone } = await receiveInFocusedThread({ isActive: true });

    expect(phone.notifier.postedNotifications).toEqual([]);
  });

  test('notifies while the screen is off', async () => {
    const { phone } = await receiveInFocusedThread({ isActive: false });

    expect(phone.notifier.postedNotifications).toHaveLength(1);
  });
});

test('clears the notification when its thread is read', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await markThreadsRead(phone, [thread.id]);

  expect(phone.notifier.getState().threadNotifications).toEqual([]);
});

describe('a reboot', () => {
  let phone;
  let notification;
  beforeEach(async () => {
    phone = await createTestPhone();
    await receiveSms(phone, PERSON_ADDRESS, 'Hello');
    [notification] = phone.notifier.postedNotifications;
  });

  async function listNotificationsAfterReboot() {
    await phone.rebootPhone();
    await runBackgroundTask(phone);
    return phone.notifier.getState().threadNotifications;
  }

  test('silently restores a notification', async () => {
    expect(await listNotificationsAfterReboot()).toMatchObject([{ isSilent: true }]);
  });

  test('does not restore a dismissed notification', async () => {
    await phone.dismissNotification(notification);

    expect(await listNotificationsAfterReboot()).toEqual([]);
  });

  test('restores a message that the dismissed notification did not contain', async () => {
    await receiveSms(phone, PERSON_ADDRESS, 'Are you there?');
    await phone.dismissNotification(notification);

    expect(await listNotificationsAfterReboot()).toMatchObject([
      { content: { messages: [{ text: 'Are you there?' }] } },
    ]);
  });

  test('does not restore the notification of a moved thread', async () => {
    await moveThread(phone, notification.threadId, 'people');

    expect(await listNotificationsAfterReboot()).toEqual([]);
  });
});

test('shows the pop-up while the app is in the background', async () => {
  const phone = await createTestPhone();
  phone.permissions.setStatus('overlay', 'granted');
  await updateSettings(phone.database, { isPopupEnabled: true });
  phone.appActivity.setActive(false);

  await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  expect(phone.popup.getMessage()).toMatchObject({ content: { text: 'Hello', canReply: true } });
});
