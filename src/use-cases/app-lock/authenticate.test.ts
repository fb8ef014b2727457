import { createLockedPhone, failPinAttempts, PIN, WRONG_PIN } from '../../../test/app-lock-steps';
import { startProcess, TEST_TIME_MS } from '../../../test/create-test-phone';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import {
  authenticateWithBiometrics,
  authenticateWithPin,
  readRemainingLockoutMs,
} from './authenticate';
import { loadAppLock, setBiometricEnabled } from './configure-app-lock';
import { lockStatusAtom } from './lock-status';

test.each([
  { pin: PIN, expectedStatus: 'unlocked' },
  { pin: WRONG_PIN, expectedStatus: 'locked' },
])('PIN $pin leaves the app $expectedStatus', async ({ pin, expectedStatus }) => {
  const phone = await createLockedPhone();
  await loadAppLock(phone);

  await authenticateWithPin(phone, pin);

  expect(phone.store.get(lockStatusAtom)).toBe(expectedStatus);
});

describe('the attempt limit', () => {
  test('accepts the correct PIN as the fifth attempt', async () => {
    const phone = await createLockedPhone();
    await failPinAttempts(phone, 4);

    expect(await authenticateWithPin(phone, PIN)).toBe('accepted');
  });

  test('is reset by the correct PIN', async () => {
    const phone = await createLockedPhone();
    await failPinAttempts(phone, 4);
    await authenticateWithPin(phone, PIN);

    await failPinAttempts(phone, 4);

    expect(await readRemainingLockoutMs(phone)).toBe(0);
  });

  test('counts an attempt whose check was interrupted', async () => {
    const phone = await createLockedPhone();
    await failPinAttempts(phone, 4);
    jest.spyOn(phone.pinHasher, 'deriveHash').mockRejectedValueOnce(new Error('Process killed'));

    await expect(authenticateWithPin(phone, WRONG_PIN)).rejects.toThrow('Process killed');

    expect(await readRemainingLockoutMs(phone)).toBe(30_000);
  });

  test('counts each of several concurrent attempts', async () => {
    const phone = await createLockedPhone();

    await Promise.all(Array.from({ length: 5 }, () => authenticateWithPin(phone, WRONG_PIN)));

    expect(await readRemainingLockoutMs(phone)).toBe(30_000);
  });
});

describe('the lockout after five wrong PINs', () => {
  async function createLockedOutPhone(uptimeMs = HOUR_MS) {
    const phone = await createLockedPhone();
    phone.clock.advanceTime(uptimeMs);
    await failPinAttempts(phone, 5);
    return phone;
  }

  test.each([
    { elapsedMs: 29_999, expectedResult: 'lockedOut' },
    { elapsedMs: 30_000, expectedResult: 'accepted' },
  ])('returns $expectedResult after $elapsedMs ms', async ({ elapsedMs, expectedResult }) => {
    const phone = await createLockedOutPhone();

    phone.clock.advanceTime(elapsedMs);

    expect(await authenticateWithPin(phone, PIN)).toBe(expectedResult);
  });

  test('starts again after the next wrong PIN', async () => {
    const phone = await createLockedOutPhone();
    phone.clock.advanceTime(30_000);

    await authenticateWithPin(phone, WRONG_PIN);

    expect(await readRemainingLockoutMs(phone)).toBe(30_000);
  });

  test('is not shortened by a restart of the app', async () => {
    const phone = await createLockedOutPhone();

    const restartedPhone = await startProcess(phone);

    expect(await readRemainingLockoutMs(restartedPhone)).toBe(30_000);
  });

  test.each([DAY_MS, -DAY_MS])('is not changed by a clock offset of %d ms', async (offsetMs) => {
    const phone = await createLockedOutPhone();

    phone.clock.setTime(TEST_TIME_MS + offsetMs);

    expect(await readRemainingLockoutMs(phone)).toBe(30_000);
  });

  test.each([5_000, HOUR_MS])('counts from a reboot at an uptime of %d ms', async (uptimeMs) => {
    const phone = await createLockedOutPhone(uptimeMs);

    await phone.rebootPhone();
    phone.clock.advanceTime(10_000);

    expect(await readRemainingLockoutMs(phone)).toBe(20_000);
  });
});

test.each([
  { isEnabled: true, isRecognized: true, expectedStatus: 'unlocked' },
  { isEnabled: true, isRecognized: false, expectedStatus: 'locked' },
  { isEnabled: false, isRecognized: true, expectedStatus: 'locked' },
])(
  'biometrics with isEnabled=$isEnabled and isRecognized=$isRecognized leave the app $expectedStatus',
  async ({ isEnabled, isRecognized, expectedStatus }) => {
    const phone = await createLockedPhone();
    await setBiometricEnabled(phone, isEnabled);
    jest.spyOn(phone.biometrics, 'authenticateUser').mockResolvedValue(isRecognized);

    await authenticateWithBiometrics(phone);

    expect(phone.store.get(lockStatusAtom)).toBe(expectedStatus);
  },
);
