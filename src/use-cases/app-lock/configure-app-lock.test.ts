import { createLockedPhone, PIN } from '../../../test/app-lock-steps';
import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, PERSON_ADDRESS, receiveSms, sendSms } from '../../../test/messaging-steps';
import { updateSettings } from '../../database/settings';
import { databaseRevisionAtom } from '../../services/services';
import { runBackgroundTask } from '../events/run-background-task';
import { readLockRecord } from './app-lock-store';
import { authenticateWithPin } from './authenticate';
import { removePin, setBiometricEnabled, setPin } from './configure-app-lock';

describe('setPin', () => {
  test.each(['123', '1234567', '12a4', '1234\n'])('refuses %j', async (pin) => {
    const phone = await createTestPhone();

    await expect(setPin(phone, pin)).rejects.toThrow('4 to 6 digits');
  });

  test('does not store the PIN itself', async () => {
    const phone = await createTestPhone();

    await setPin(phone, '739154');

    expect([...phone.secureStore.values.values()]).toEqual([expect.not.stringContaining('739154')]);
  });

  test('writes nothing to the database, from which backups are made', async () => {
    const phone = await createTestPhone();
    const revision = phone.store.get(databaseRevisionAtom);

    await setPin(phone, PIN);

    expect(phone.store.get(databaseRevisionAtom)).toBe(revision);
  });

  test('salts each hash differently', async () => {
    const phone = await createLockedPhone();
    const { pinHash } = await readLockRecord(phone, 'appLock');

    await setPin(phone, PIN);

    expect(await readLockRecord(phone, 'appLock')).not.toMatchObject({ pinHash });
  });

  test('invalidates the previous PIN', async () => {
    const phone = await createLockedPhone();

    await setPin(phone, '739154');

    expect(await authenticateWithPin(phone, PIN)).toBe('rejected');
  });

  test('keeps biometrics enabled', async () => {
    const phone = await createLockedPhone();
    await setBiometricEnabled(phone, true);

    await setPin(phone, '739154');

    expect(await readLockRecord(phone, 'appLock')).toMatchObject({ isBiometricEnabled: true });
  });
});

test('removePin clears the secure-window flag', async () => {
  const phone = await createLockedPhone();

  await removePin(phone);

  expect(phone.secureWindow.isSecure()).toBe(false);
});

describe('turning App Lock on', () => {
  test('silently reposts notifications without content', async () => {
    const phone = await createTestPhone();
    await receiveSms(phone, PERSON_ADDRESS, 'Hello');

    await setPin(phone, PIN);

    expect(phone.notifier.getState().threadNotifications).toMatchObject([
      { content: null, isSilent: true },
    ]);
  });

  test('removes the conversation shortcuts', async () => {
    const phone = await createTestPhone();
    await receiveSms(phone, PERSON_ADDRESS, 'Hello');

    await setPin(phone, PIN);

    expect(phone.notifier.getState().shortcutThreadIds).toEqual([]);
  });

  test('clears an alert that names the recipient', async () => {
    const phone = await createTestPhone();
    phone.telephony.network.sendError = 'generic';
    await sendSms(phone, PERSON_ADDRESS, 'Hello');

    await setPin(phone, PIN);

    expect(phone.notifier.getState().alerts).toEqual([]);
  });
});

describe('with App Lock on', () => {
  test('the notification of a code has no content', async () => {
    const phone = await createLockedPhone();

    await receiveSms(phone, BANK_ADDRESS, '482913 is your OTP. Do not share it with anyone.');

    expect(phone.notifier.postedNotifications).toMatchObject([{ content: null }]);
  });

  test('the pop-up has no content', async () => {
    const phone = await createLockedPhone();
    phone.permissions.setStatus('overlay', 'granted');
    await updateSettings(phone.database, { isPopupEnabled: true });
    phone.appActivity.setActive(false);

    await receiveSms(phone, PERSON_ADDRESS, 'Hello');

    expect(phone.popup.getMessage()).toMatchObject({ content: null });
  });

  test('the alert of a failed send has no recipient and no Retry', async () => {
    const phone = await createLockedPhone();
    phone.telephony.network.sendError = 'generic';

    await sendSms(phone, PERSON_ADDRESS, 'Hello');

    expect(phone.notifier.getState().alerts).toMatchObject([
      { title: 'Message not sent', retryMessageId: null },
    ]);
  });

  test('a bill reminder has no biller and no amount', async () => {
    const phone = await createLockedPhone();
    await receiveSms(
      phone,
      'VM-BESCOM-S',
      'Your electricity bill of Rs 940.00 is due on 20-Jan-27.',
    );

    phone.clock.setTime(phone.alarmScheduler.getTriggerAtMs());
    await runBackgroundTask(phone);

    expect(phone.notifier.getState().alerts).toMatchObject([
      { title: 'Bill reminder', text: 'Due tomorrow' },
    ]);
  });
});
