import { isValidPin, type AppLock } from '../../domain/app-lock/app-lock';
import type { Services } from '../../services/services';
import { runAllSteps } from '../concurrency/run-all-steps';
import { repostNotifications } from '../notifications/post-notifications';
import { readLockRecord, writeLockRecord } from './app-lock-store';
import { appLockAtom } from './lock-status';
import { startSession } from './session';

const ITERATION_COUNT = 100_000;

/** Must resolve before any screen renders. */
export async function loadAppLock(services: Services): Promise<AppLock | null> {
  const appLock = await readLockRecord(services, 'appLock');
  services.store.set(appLockAtom, appLock);
  await services.secureWindow.setSecure(appLock !== null);
  return appLock;
}

/** Turns App Lock on, or replaces its PIN. The caller verifies the current PIN first. */
export async function setPin(services: Services, pin: string): Promise<void> {
  if (!isValidPin(pin)) {
    throw new Error('pin must consist of 4 to 6 digits');
  }
  const { pinHasher } = services;
  const previousLock = await readLockRecord(services, 'appLock');
  const salt = await pinHasher.createSalt();
  await writeLockRecord(services, 'appLock', {
    pinHash: await pinHasher.deriveHash(pin, salt, ITERATION_COUNT),
    salt,
    iterationCount: ITERATION_COUNT,
    pinLength: pin.length,
    isBiometricEnabled: previousLock?.isBiometricEnabled ?? false,
  });
  startSession(services);
  await loadAppLock(services);
  if (previousLock === null) {
    await redactNotifications(services);
  }
}

/** The caller verifies the current PIN first. */
export async function removePin(services: Services): Promise<void> {
  await writeLockRecord(services, 'appLock', null);
  await loadAppLock(services);
}

export async function setBiometricEnabled(
  services: Services,
  isBiometricEnabled: boolean,
): Promise<void> {
  const appLock = await readLockRecord(services, 'appLock');
  await writeLockRecord(services, 'appLock', appLock && { ...appLock, isBiometricEnabled });
  await loadAppLock(services);
}

function redactNotifications(services: Services): Promise<void> {
  return runAllSteps([
    () => repostNotifications(services),
    () => services.notifier.cancelAllAlerts(),
    () => services.notifier.removeShortcuts(null),
  ]);
}
