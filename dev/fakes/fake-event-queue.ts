import type { Clock } from '../../src/services/clock';
import type {
  EventQueue,
  TelephonyEvent,
  TelephonyEventPayload,
} from '../../src/services/event-queue';
import type { Files } from '../../src/services/files';
import { createEmitter } from './create-emitter';

export type FakeEventQueue = EventQueue & {
  queueEvent(payload: TelephonyEventPayload): TelephonyEvent;
  /** Queues `event` again with its `eventId`, as if its acknowledgement had been lost. */
  repeatEvent(event: TelephonyEvent): void;
};

export function createFakeEventQueue(clock: Clock, files: Files): FakeEventQueue {
  const { subscribe, emitChange } = createEmitter();
  const events = new Map<string, TelephonyEvent>();
  let eventCount = 0;

  function addEvent(event: TelephonyEvent): TelephonyEvent {
    events.set(event.eventId, event);
    emitChange();
    return event;
  }

  return {
    subscribe,
    listEvents: async () => [...events.values()],
    acknowledgeEvent: async (eventId) => {
      const event = events.get(eventId);
      events.delete(eventId);
      if (event !== undefined && 'pduUri' in event && event.pduUri !== null) {
        await files.deleteEntry(event.pduUri);
      }
    },
    queueEvent: (payload) =>
      addEvent({ ...payload, eventId: `event-${++eventCount}`, occurredAtMs: clock.getTimeMs() }),
    repeatEvent: addEvent,
  };
}
