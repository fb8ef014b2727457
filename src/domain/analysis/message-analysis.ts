import type { CountryCode } from 'libphonenumber-js/min';

import type { Address } from '../addresses/parse-address';
import type { ContentCategory } from '../classification/category';
import type { Reason } from '../classification/reason';
import type { ParsedBill } from '../spending/parsed-bill';
import type { ParsedParcel } from '../spending/parsed-parcel';
import type { ParsedTransaction } from '../spending/parsed-transaction';

/** Increment when `analyzeMessage` gives other results, so that stored messages are re-analyzed. */
export const ANALYZER_VERSION = 3;

export type AnalysisInput = {
  sender: Address;
  body: string;
  /** Resolves due dates such as "tomorrow" and "15 Jan". */
  dateMs: number;
  /** The SIM's country. */
  countryCode: CountryCode;
  /** True when the user moved the sender to Transactions: facts are read in any `category`. */
  isMovedToTransactions: boolean;
};

export type MessageAnalysis = {
  category: ContentCategory;
  reasons: Reason[];
  oneTimeCode: string | null;
  transaction: ParsedTransaction | null;
  bill: ParsedBill | null;
  parcel: ParsedParcel | null;
};
