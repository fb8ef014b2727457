import { getRemainingLockoutMs, type MonotonicTime } from '../../domain/app-lock/lockout';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { createProcessLock } from '../concurrency/create-process-lock';
import { readLockRecord, writeLockRecord } from './app-lock-store';
import { startSession } from './session';

type PinResult = 'accepted' | 'rejected' | 'lockedOut';

const runExclusively = createProcessLock();

/** Unlocks the app if `pin` is correct. Every screen that asks for the PIN shares its attempt limit. */
export function authenticateWithPin(services: Services, pin: string): Promise<PinResult> {
  return runExclusively(services, async () => {
    const appLock = await readLockRecord(services, 'appLock');
    if (appLock === null) {
      throw new Error('authenticateWithPin was called while App Lock is off');
    }
    const attempts = await readLockRecord(services, 'failedPinAttempts');
    const now = getMonotonicTime(services);
    if (getRemainingLockoutMs(attempts, now) > 0) {
      return 'lockedOut';
    }

    // Counted first, so that killing the process during the check gains no attempt.
    await writeLockRecord(services, 'failedPinAttempts', {
      count: (attempts?.count ?? 0) + 1,
      lastAttemptTime: now,
    });
    const pinHash = await services.pinHasher.deriveHash(pin, appLock.salt, appLock.iterationCount);
    if (pinHash !== appLock.pinHash) {
      return 'rejected';
    }
    await unlockApp(services);
    return 'accepted';
  });
}

/** Shows Android's prompt, which has its own attempt limit, if the user has enabled it. */
export async function authenticateWithBiometrics(services: Services): Promise<void> {
  const appLock = await readLockRecord(services, 'appLock');
  if (!appLock?.isBiometricEnabled) {
    return;
  }
  const labels = {
    title: i18n.t('lock.biometric.unlock'),
    cancel: i18n.t('lock.biometric.usePin'),
  };
  if (await services.biometrics.authenticateUser(labels)) {
    await unlockApp(services);
  }
}

export async function readRemainingLockoutMs(services: Services): Promise<number> {
  const attempts = await readLockRecord(services, 'failedPinAttempts');
  return getRemainingLockoutMs(attempts, getMonotonicTime(services));
}

async function unlockApp(services: Services): Promise<void> {
  await writeLockRecord(services, 'failedPinAttempts', null);
  startSession(services);
}

function getMonotonicTime({ bootCounter, clock }: Services): MonotonicTime {
  return { bootCount: bootCounter.getBootCount(), uptimeMs: clock.getUptimeMs() };
}
