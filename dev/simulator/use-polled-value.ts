import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 150;

/** Follows mutable state of a fake that emits no event. `getValue` must return a primitive. */
export function usePolledValue<Value>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToInterval, getValue);
}

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
