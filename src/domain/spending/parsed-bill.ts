import type { Currency } from './parsed-transaction';

export type BillKind =
  | 'creditCard'
  | 'electricity'
  | 'gas'
  | 'insurance'
  | 'internet'
  | 'loan'
  | 'phone'
  | 'water'
  | 'other';

/** A reminder that a bill is due, or the biller's receipt for it. */
export type ParsedBill = {
  state: 'due' | 'paid';
  kind: BillKind;
  /** The total, never the minimum payment, unless the message states only that. */
  amountMinor: number;
  currency: Currency;
  /** A calendar date as `YYYY-MM-DD`. Null when `state` is 'paid'. */
  dueDate: string | null;
  accountSuffix: string | null;
};
