/** A 'paused' schedule came from a backup and waits for the user's confirmation. */
export type ScheduledMessageState =
  'pending' | 'paused' | 'sending' | 'sent' | 'failed' | 'cancelled';
