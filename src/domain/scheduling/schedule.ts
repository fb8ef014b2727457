import type { MessageContent } from '../messages/message';

/** A scheduled message that has been neither sent nor cancelled. */
export type Schedule = MessageContent & {
  id: number;
  threadId: number;
  subId: number | null;
  sendAtMs: number;
  /** Restored from a backup, or due during an edit. It is not sent until the user confirms it. */
  isPaused: boolean;
};

export type ScheduledMessageState =
  'pending' | 'paused' | 'sending' | 'sent' | 'failed' | 'cancelled';
