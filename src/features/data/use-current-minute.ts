import { useSyncExternalStore } from 'react';

import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';
import type { Unsubscribe } from '../../services/unsubscribe';
import { useServices } from './services-context';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** The start of the current minute. The caller re-renders when it changes. */
export function useCurrentMinuteMs(): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    startPolling,
    () => Math.floor(clock.getTimeMs() / MINUTE_MS) * MINUTE_MS,
  );
}

function startPolling(onPoll: () => void): Unsubscribe {
  const timer = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
