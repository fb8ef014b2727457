import type { TransportError } from '../domain/messages/message-status';
import type { DeliveryStatus } from '../domain/messages/system-message';
import type { Unsubscribe } from './unsubscribe';

export type TelephonyEventPayload =
  | {
      type: 'smsReceived';
      address: string | null;
      body: string;
      /** The `dateMs` of the stored row. */
      timestamp: number;
      subId: number | null;
      /** Null when the system store refused the row. */
      systemId: string | null;
    }
  | {
      type: 'smsSendResult';
      messageId: number;
      partIndex: number;
      partCount: number;
      error: TransportError | null;
    }
  | { type: 'smsDeliveryResult'; messageId: number; deliveryStatus: DeliveryStatus }
  | { type: 'mmsPushReceived'; pduUri: string; subId: number | null }
  | {
      type: 'mmsDownloadResult';
      messageId: number;
      pduUri: string | null;
      error: TransportError | null;
      httpStatus: number | null;
    }
  | {
      type: 'mmsSendResult';
      messageId: number;
      /** The carrier's response. */
      pduUri: string | null;
      error: TransportError | null;
    }
  /** From a notification or the pop-up. */
  | { type: 'replyRequested'; threadId: number; body: string }
  | { type: 'markReadRequested'; threadId: number }
  | { type: 'notificationDismissed'; threadId: number; newestMessageId: number }
  | { type: 'retryRequested'; messageId: number }
  /** The dialer's quick reply to a declined call. */
  | { type: 'callReplyRequested'; addresses: string[]; body: string; subId: number | null }
  /** The alarm fired, the clock or time zone changed, or exact alarms were granted. */
  | { type: 'wakeUp' }
  /** The phone booted or the app was updated. Both clear alarms and notifications. */
  | { type: 'restarted' };

export type TelephonyEvent = TelephonyEventPayload & {
  /** Unique across installations. */
  eventId: string;
  occurredAtMs: number;
};

export type TelephonyEventOf<Type extends TelephonyEvent['type']> = Extract<
  TelephonyEvent,
  { type: Type }
>;

/** The durable queue that the broadcast receivers write to before JavaScript starts. */
export type EventQueue = {
  /** Lists the unacknowledged events in the order in which they were queued. */
  listEvents(): Promise<TelephonyEvent[]>;
  /** Removes the event, its `pduUri` file and its generic notification. */
  acknowledgeEvent(eventId: string): Promise<void>;
  subscribe(onEventQueued: () => void): Unsubscribe;
};
