import type { ParsedTransaction } from '../../domain/spending/parsed-transaction';

export type SpendingSchema = {
  /** What each message states. Duplicates and transfers are resolved when a month is read. */
  transactions: ParsedTransaction & { messageId: number };
};
