import { SECOND_MS } from '../../domain/time/durations';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import { sessionStatusAtom } from './lock-status';

const BACKGROUND_TIMEOUT_MS = 30 * SECOND_MS;

/** Records that the user has authenticated, which can complete after the app has left the foreground. */
export function startSession({
  appActivity,
  store,
}: Pick<Services, 'appActivity' | 'store'>): void {
  store.set(sessionStatusAtom, appActivity.isActive() ? 'unlocked' : 'concealed');
}

/**
 * Conceals the content as the app leaves the foreground, so that no frame shows it on a return that
 * locks. Unsubscribing locks, because the process can outlive its activity.
 */
export function startAutoLock({
  appActivity,
  clock,
  store,
}: Pick<Services, 'appActivity' | 'clock' | 'store'>): Unsubscribe {
  let backgroundedAtUptimeMs: number | null = null;

  function handleBackground(): void {
    backgroundedAtUptimeMs ??= clock.getUptimeMs();
    if (store.get(sessionStatusAtom) === 'unlocked') {
      store.set(sessionStatusAtom, 'concealed');
    }
  }

  function handleForeground(): void {
    const isWithinTimeout =
      backgroundedAtUptimeMs !== null &&
      clock.getUptimeMs() - backgroundedAtUptimeMs < BACKGROUND_TIMEOUT_MS;
    backgroundedAtUptimeMs = null;
    if (store.get(sessionStatusAtom) === 'concealed') {
      store.set(sessionStatusAtom, isWithinTimeout ? 'unlocked' : 'locked');
    }
  }

  const unsubscribe = appActivity.subscribe(() =>
    appActivity.isActive() ? handleForeground() : handleBackground(),
  );
  return () => {
    unsubscribe();
    store.set(sessionStatusAtom, 'locked');
  };
}
