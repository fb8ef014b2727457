import type { MerchantRule, TransactionCorrection } from '../../domain/ledger/ledger-entry';
import type { ParsedBill } from '../../domain/spending/parsed-bill';
import type { ParsedParcel } from '../../domain/spending/parsed-parcel';
import type { ParsedTransaction } from '../../domain/spending/parsed-transaction';
import type { Flag } from '../flag';

export type TrackerMark = 'dismissed' | 'reminded';

export type SpendingSchema = {
  /** What each message states. Duplicates and transfers are resolved when a month is read. */
  transactions: ParsedTransaction & { messageId: number };
  bills: ParsedBill & { messageId: number };
  parcels: ParsedParcel & { messageId: number };
  transactionCorrections: Omit<TransactionCorrection, 'isExcluded'> & {
    messageId: number;
    isExcluded: Flag;
  };
  merchantRules: MerchantRule;
  /** What has happened to the card of a bill or parcel. */
  trackerMarks: { trackerKey: string; mark: TrackerMark };
};
