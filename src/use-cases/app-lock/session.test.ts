import { backgroundApp, createLockedPhone, PIN } from '../../../test/app-lock-steps';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import { authenticateWithPin } from './authenticate';
import { loadAppLock } from './configure-app-lock';
import { lockStatusAtom } from './lock-status';
import { startAutoLock } from './session';

async function launchApp(phone) {
  await loadAppLock(phone);
  return { phone, stopAutoLock: startAutoLock(phone) };
}

async function launchUnlockedApp() {
  const app = await launchApp(await createLockedPhone());
  await authenticateWithPin(app.phone, PIN);
  return app;
}

test('conceals the content as soon as the app leaves the foreground', async () => {
  const { phone } = await launchUnlockedApp();

  phone.appActivity.setActive(false);

  expect(phone.store.get(lockStatusAtom)).toBe('concealed');
});

test.each([
  { durationMs: 29_999, expectedStatus: 'unlocked' },
  { durationMs: 30_000, expectedStatus: 'locked' },
])(
  'is $expectedStatus after $durationMs ms in the background',
  async ({ durationMs, expectedStatus }) => {
    const { phone } = await launchUnlockedApp();

    backgroundApp(phone, durationMs);

    expect(phone.store.get(lockStatusAtom)).toBe(expectedStatus);
  },
);

test('locks although the clock was set back in the background', async () => {
  const { phone } = await launchUnlockedApp();
  phone.appActivity.setActive(false);
  phone.clock.advanceTime(31_000);

  phone.clock.setTime(TEST_TIME_MS);
  phone.appActivity.setActive(true);

  expect(phone.store.get(lockStatusAtom)).toBe('locked');
});

test('a short time in the background does not unlock a locked app', async () => {
  const { phone } = await launchApp(await createLockedPhone());

  backgroundApp(phone, 1_000);

  expect(phone.store.get(lockStatusAtom)).toBe('locked');
});

test('locks after the timeout when the PIN was accepted in the background', async () => {
  const { phone } = await launchApp(await createLockedPhone());
  phone.appActivity.setActive(false);
  await authenticateWithPin(phone, PIN);

  phone.clock.advanceTime(31_000);
  phone.appActivity.setActive(true);

  expect(phone.store.get(lockStatusAtom)).toBe('locked');
});

test('locks when the activity is destroyed and the process keeps running', async () => {
  const { phone, stopAutoLock } = await launchUnlockedApp();

  stopAutoLock();

  expect(phone.store.get(lockStatusAtom)).toBe('locked');
});

test('does not lock while App Lock is off', async () => {
  const { phone } = await launchApp(await createTestPhone());

  backgroundApp(phone, 31_000);

  expect(phone.store.get(lockStatusAtom)).toBe('unlocked');
});
