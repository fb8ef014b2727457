import type { NewSystemMessage } from './system-message';

export type MessageStatus = 'received' | 'queued' | 'sending' | 'sent' | 'delivered' | 'failed';

/** Why the radio or the carrier did not complete a transfer. */
export type TransportError = 'noService' | 'radioOff' | 'mobileDataOff' | 'generic';

export type SendFailure =
  | TransportError
  /** No result arrived, so the message may have gone out. */
  | 'unknownResult'
  | 'notDelivered'
  | 'notPermitted'
  | 'simMissing'
  | 'tooLarge';

/** An imported or restored message has no `sendFailure`, and may have gone out since it was stored. */
export function resolveSendFailure(sendFailure: SendFailure | null): SendFailure {
  return sendFailure ?? 'unknownResult';
}

/** Another app's unsent messages become 'failed', so that importing history never sends. */
export function getImportedStatus({ box, deliveryStatus }: NewSystemMessage): MessageStatus {
  if (box === 'inbox') {
    return 'received';
  }
  if (box !== 'sent' || deliveryStatus === 'failed') {
    return 'failed';
  }
  return deliveryStatus === 'delivered' ? 'delivered' : 'sent';
}
