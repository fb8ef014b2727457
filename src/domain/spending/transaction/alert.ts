import {
  hasSuffix,
  isCard,
  readAccount,
  type Account,
  type AccountMention,
} from '../terms/find-accounts';
import type { Amount } from '../terms/mark-amounts';
import { NOUN_TAGS } from '../terms/tag-groups';
import {
  findNextIndex,
  findSentence,
  includesAny,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import type { Name } from '../counterparty/mark-names';

export type Direction = 'debit' | 'credit';

/** The amounts, accounts and names of a message that has a transaction amount. */
export type AlertFields = {
  terms: Terms;
  amount: Amount;
  /** Every amount in the message, including `amount`. */
  amounts: Amount[];
  accountMentions: AccountMention[];
  names: Name[];
};

/** Adds the sentence structure, which only the rules read. */
export type Alert = AlertFields & {
  /** The sentence that contains `amount`. */
  sentence: TermRange;
  sentenceTags: Tag[];
  messageTags: Tag[];
  /** The tag of the sentence's first verb of movement, such as "debited" or "sent". */
  verbTag: Tag | null;
  verbIndex: number | null;
  accounts: Account[];
  /** The prepositions and labels that introduce a name, outside the footer. */
  introducerTags: Tag[];
};

const COUNTERPARTY_INTRODUCER_TAGS = new Set<Tag>([
  'at',
  'to',
  'from',
  'with',
  'atSign',
  'nameLabel',
]);
const FEE_LABEL_TAGS = new Set<Tag>([...NOUN_TAGS, 'stop', 'amount']);
const FEE_MODIFIER_TAGS = new Set<Tag>([
  'word',
  'dash',
  'cash',
  'failure',
  'transaction',
  'credit',
]);

export function isInSentence({ sentence }: Alert, index: number): boolean {
  return index >= sentence.startIndex && index < sentence.endIndex;
}

/** True when `tag` is in the amount's sentence, a heading or a narration, but not in a footer. */
export function mentionsTag({ terms, amount }: AlertFields, tag: Tag): boolean {
  const { tags } = terms;
  const index = tags.indexOf(tag);
  return (
    index !== -1 &&
    (index < tags.indexOf('stop', amount.startIndex) ||
      tags.lastIndexOf('narrationLabel', index) > tags.lastIndexOf('stop', index))
  );
}

export function hasName({ introducerTags }: Alert, introducerTag: Tag): boolean {
  return introducerTags.includes(introducerTag);
}

export function hasCounterparty({ introducerTags }: Alert): boolean {
  return includesAny(introducerTags, COUNTERPARTY_INTRODUCER_TAGS);
}

/** True when the message quotes an account's digits or a reference, which marketing rarely does. */
export function hasIdentifier({ accounts, messageTags }: Alert): boolean {
  return messageTags.includes('reference') || accounts.some(hasSuffix);
}

export function isRefund(fields: AlertFields): boolean {
  return isReversal(fields) || mentionsTag(fields, 'refund') || mentionsTag(fields, 'failure');
}

/** True when money has come back, whatever the message says about the original payment. */
export function isReversal(fields: AlertFields): boolean {
  const { tags } = fields.terms;
  const verbIndex = tags.indexOf('reversed');
  if (verbIndex === -1) {
    return fields.terms.tokens.includes('returned') && isReturnedToCard(fields);
  }
  return tags.lastIndexOf('future', verbIndex) < tags.lastIndexOf('stop', verbIndex);
}

/** "TARGET returned $54 to card 3318" is a refund, whereas a "returned" payment has bounced. */
function isReturnedToCard({ terms, accountMentions, amount }: AlertFields): boolean {
  const sentence = findSentence(terms.tags, amount.startIndex);
  const sentenceTags = terms.tags.slice(sentence.startIndex, sentence.endIndex);
  return (
    sentenceTags.includes('failure') &&
    !sentenceTags.some((tag) => NOUN_TAGS.has(tag) || tag === 'mandate') &&
    accountMentions
      .filter(isCard)
      .some((card) => readAccount(terms.tags, card).side === 'destination')
  );
}

/** True when the amount itself is a fee, as in "late fee of $29" and "$35 overdraft fee". */
export function isFee({ terms, amount }: AlertFields): boolean {
  const { tags } = terms;
  if (!tags.includes('fee')) {
    return false;
  }
  const labelTag = tags.slice(0, amount.startIndex).findLast((tag) => FEE_LABEL_TAGS.has(tag));
  const nextIndex = findNextIndex(tags, amount.endIndex - 1, FEE_MODIFIER_TAGS);
  return labelTag === 'fee' || (tags[nextIndex] === 'fee' && tags[nextIndex + 1] !== 'amount');
}

/** True when the sentence has a past-tense verb or a word such as "successful". */
export function isAsserted({ verbTag, sentenceTags }: Alert): boolean {
  return verbTag !== null || sentenceTags.includes('completed');
}

/** True in the amount's sentence, unless on a later line, where a footer can be. */
export function isNearAmount(alert: Alert, index: number): boolean {
  return (
    isInSentence(alert, index) &&
    alert.messageTags.lastIndexOf('lineBreak', index) < alert.amount.startIndex
  );
}

export function isPurchase(alert: Alert): boolean {
  const { accounts, amount, messageTags, sentenceTags } = alert;
  const isCardUse = messageTags[amount.endIndex] === 'at' && accounts.some(isCard);
  return (
    (isCardUse || sentenceTags.includes('debit') || sentenceTags.includes('transaction')) &&
    hasCounterparty(alert)
  );
}

/** Offers, limits and tariffs quote round amounts. */
export function hasFractionalAmount({ amount }: Alert): boolean {
  return amount.amountMinor % 100 !== 0;
}

/** True when the message has a date, a reference or a balance, as an account's entry does. */
export function hasEntryDetails({ messageTags: tags }: Alert): boolean {
  return tags.includes('date') || tags.includes('reference') || tags.includes('balance');
}
