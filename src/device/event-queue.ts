import { eventQueueModule } from '../../modules/telephony/event-queue-module';
import { telephonyModule } from '../../modules/telephony/telephony-module';
import type { EventQueue } from '../services/event-queue';

export const eventQueue: EventQueue = {
  listEvents: () => eventQueueModule.listEvents(),
  acknowledgeEvent: (eventId) => eventQueueModule.acknowledgeEvent(eventId),
  subscribe: (onEventQueued) => {
    // Both events only signal a change. The queue is the record that survives a crash.
    const subscriptions = [
      telephonyModule.addListener('onSmsReceived', () => onEventQueued()),
      eventQueueModule.addListener('onEventQueued', () => onEventQueued()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
