import type { Amount } from '../terms/mark-amounts';
import type { Tag, TermRange, Terms } from '../terms/terms';
import type { Account } from './find-accounts';
import type { Name } from './mark-names';

export type Direction = 'debit' | 'credit';

/** A message that has a transaction amount, with everything that the rules read from it. */
export type Alert = {
  /** The message without its footer. */
  terms: Terms;
  amount: Amount;
  /** The sentence that contains `amount`. */
  sentence: TermRange;
  sentenceTags: Set<Tag>;
  messageTags: Set<Tag>;
  accounts: Account[];
  names: Name[];
};
