import type { Generated } from 'kysely';

import type { RecipientCount } from '../../domain/groups/own-number-evidence';
import type { Flag } from '../flag';

export type MmsNotification = {
  downloadUrl: string;
  /** The transaction id that `response` must carry. */
  transactionId: string;
  subId: number | null;
  expiresAtMs: number;
  /** The response to send to the carrier. 'acknowledged' reports a download after 'deferred'. */
  response: 'deferred' | 'retrieved' | 'acknowledged' | null;
};

export type MmsSchema = {
  /** A row outlives its placeholder, so that a repeated notification is still recognized. */
  mmsNotifications: MmsNotification & { isResponseSent: Generated<Flag> };
  /** Each group member's result for the current attempt to send a message. */
  deliveryReports: { messageId: number; senderKey: string; isDelivered: Flag };
  /** `subId` is -1 for messages that have none, because a primary key cannot be null. */
  recipientCounts: RecipientCount;
  /** The numbers that the user removed from their own, which are not learned again. */
  rejectedOwnNumbers: { senderKey: string };
};
