export const CURRENCIES = ['INR', 'USD'] as const;

export type Currency = (typeof CURRENCIES)[number];

/** A 'transfer' moves money between the user's own accounts and is in no total. */
export type TransactionType = 'debit' | 'credit' | 'transfer';

/** The facts that one message states about money that moved. */
export type ParsedTransaction = {
  type: TransactionType;
  amountMinor: number;
  currency: Currency;
  /** The payee or payer, as the message writes it. */
  merchant: string | null;
  /** The visible last digits of the user's account or card. */
  accountSuffix: string | null;
  accountKind: 'bankAccount' | 'card' | 'wallet' | null;
  /** The visible last digits of the account on the other side. */
  counterpartySuffix: string | null;
  /** The balance afterwards, in `currency`. A credit limit is not a balance. */
  balanceMinor: number | null;
  referenceNumber: string | null;
  purpose: 'refund' | 'income' | 'cashWithdrawal' | 'fee' | 'cardBillPayment' | null;
};
