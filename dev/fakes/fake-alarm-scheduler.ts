import type { AlarmScheduler } from '../../src/services/alarm-scheduler';
import type { FakeClock } from './fake-clock';
import type { FakeEventQueue } from './fake-event-queue';

export type FakeAlarmScheduler = AlarmScheduler & {
  getTriggerAtMs(): number | null;
  /** Runs whenever `clock` is advanced or set. The owner of a running clock must also poll it. */
  fireDueAlarm(): void;
};

export function createFakeAlarmScheduler(
  clock: FakeClock,
  eventQueue: FakeEventQueue,
): FakeAlarmScheduler {
  let triggerAtMs: number | null = null;

  function fireDueAlarm(): void {
    if (triggerAtMs !== null && triggerAtMs <= clock.getTimeMs()) {
      triggerAtMs = null;
      eventQueue.queueEvent({ type: 'wakeUp' });
    }
  }
  clock.subscribe(fireDueAlarm);

  return {
    fireDueAlarm,
    getTriggerAtMs: () => triggerAtMs,
    setAlarm: async (timeMs) => {
      triggerAtMs = timeMs;
    },
    cancelAlarm: async () => {
      triggerAtMs = null;
    },
  };
}
