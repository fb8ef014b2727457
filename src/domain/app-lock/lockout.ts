import { SECOND_MS } from '../time/durations';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 30 * SECOND_MS;

/** A point in time that setting the clock does not move. */
export type MonotonicTime = { bootCount: number; uptimeMs: number };

export type FailedAttempts = { count: number; lastAttemptTime: MonotonicTime };

/** The fifth consecutive failure starts a lockout, and so does each later one. */
export function getRemainingLockoutMs(attempts: FailedAttempts | null, now: MonotonicTime): number {
  if (attempts === null || attempts.count < MAX_FAILED_ATTEMPT_COUNT) {
    return 0;
  }
  const { bootCount, uptimeMs } = attempts.lastAttemptTime;
  // After a reboot, only the time since the boot is known to have elapsed.
  const hasRebooted = now.bootCount !== bootCount || now.uptimeMs < uptimeMs;
  const elapsedMs = hasRebooted ? now.uptimeMs : now.uptimeMs - uptimeMs;
  return Math.max(0, LOCKOUT_DURATION_MS - elapsedMs);
}
