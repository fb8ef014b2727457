import type { Clock } from '../../src/services/clock';
import { createEmitter, type Emitter } from './create-emitter';

export type FakeClock = Clock & {
  getBootCount(): number;
  /** Lets `durationMs` elapse. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock, as the user can in Android's settings. */
  setTime(timeMs: number): void;
  recordBoot(): void;
  subscribe: Emitter['subscribe'];
};

/** `getBaseTimeMs` is `Date.now` for a running clock, or a constant for a stopped one. */
export function createFakeClock(getBaseTimeMs: () => number): FakeClock {
  const { subscribe, emitChange } = createEmitter();
  let elapsedOffsetMs = 0;
  let wallOffsetMs = 0;
  let bootedAtMs = getBaseTimeMs();
  let bootCount = 1;
  const getTrueTimeMs = (): number => getBaseTimeMs() + elapsedOffsetMs;

  return {
    subscribe,
    getTimeMs: () => getTrueTimeMs() + wallOffsetMs,
    getUptimeMs: () => getTrueTimeMs() - bootedAtMs,
    getBootCount: () => bootCount,
    advanceTime: (durationMs) => {
      elapsedOffsetMs += durationMs;
      emitChange();
    },
    setTime: (timeMs) => {
      wallOffsetMs = timeMs - getTrueTimeMs();
      emitChange();
    },
    recordBoot: () => {
      bootedAtMs = getTrueTimeMs();
      bootCount += 1;
    },
  };
}
