import type { SpendingCategory } from '../merchants/spending-category';
import type { ParsedTransaction } from '../spending/parsed-transaction';

/** The message that a spending fact was read from. */
export type FactSource = {
  messageId: number;
  threadId: number;
  senderKey: string;
  occurredAtMs: number;
};

/** The user's version of a transaction. It is complete, so it outlives any re-analysis. */
export type TransactionCorrection = Pick<ParsedTransaction, 'type' | 'amountMinor' | 'currency'> & {
  /** Null keeps the value of the merchant, or of its rule. */
  merchantName: string | null;
  category: SpendingCategory | null;
  isExcluded: boolean;
};

/** The name and category that the user gave every payment of one merchant. */
export type MerchantRule = { merchantKey: string; name: string; category: SpendingCategory };

export type TransactionRecord = ParsedTransaction &
  FactSource & { correction: TransactionCorrection | null };

/** A transaction as Spending shows it: with duplicates, transfers and corrections resolved. */
export type LedgerEntry = Omit<ParsedTransaction, 'merchant'> &
  FactSource & {
    /** Of the merchant that the message names. A `MerchantRule` is stored under it. */
    sourceMerchantKey: string | null;
    sourceMerchantName: string | null;
    /** Of `merchantName`, so merchants that were renamed alike add up. */
    merchantKey: string | null;
    merchantName: string | null;
    category: SpendingCategory;
    exclusion: 'duplicate' | 'user' | null;
  };

export function isSpending({ type, exclusion }: LedgerEntry): boolean {
  return type === 'debit' && exclusion === null;
}

export function isIncome({ type, exclusion }: LedgerEntry): boolean {
  return type === 'credit' && exclusion === null;
}
