import { ACCOUNT_TAGS } from './tag-groups';
import { findNextIndex, findPreviousIndex, isAttached, type Tag, type Terms } from './terms';

/** A mention of an account, card or wallet. */
export type AccountMention = { index: number; tag: Tag; suffix: string | null };

export type Account = AccountMention & {
  /** True when the message calls it "your" account. */
  isOwned: boolean;
  /** From the preposition before it: "from" a source, and "to" or "in" a destination. */
  side: 'source' | 'destination' | null;
  /** True after "using", "via" or "with". */
  isInstrument: boolean;
};

const MIN_SUFFIX_LENGTH = 2;
const MAX_SUFFIX_LENGTH = 6;
const FULL_NUMBER_SUFFIX_LENGTH = 4;
const MASK_INTRODUCER_TAGS = new Set<Tag>(['bank', 'from', 'to', 'in', 'stop']);
const NUMBER_PREFIX_TAGS = new Set<Tag>([
  'mask',
  'numberLabel',
  'colon',
  'dash',
  'symbol',
  'separator',
  'account',
]);
const DIGIT_GROUP_SEPARATOR_TAGS = new Set<Tag>(['mask', 'dash']);
const MODIFIER_TAGS = new Set<Tag>([
  'word',
  'name',
  'number',
  'article',
  'income',
  'reward',
  'of',
  'bank',
  'symbol',
]);
const SIDES_BY_TAG = new Map<Tag, Account['side']>([
  ['from', 'source'],
  ['to', 'destination'],
  ['towards', 'destination'],
  ['in', 'destination'],
]);

/**
 * Returns the accounts in the order in which the message mentions them. After the sentence that has
 * `amountIndex`, an account without digits is skipped, because it is advice: "Keep your card safe".
 */
export function findAccounts(terms: Terms, amountIndex: number): AccountMention[] {
  const { tags, accountIndexes } = terms;
  const accounts: AccountMention[] = [];
  for (let position = 0; position < accountIndexes.length; position++) {
    const index = accountIndexes[position]!;
    if (position > 0 && ACCOUNT_TAGS.has(tags[index - 1]!)) {
      continue;
    }
    const suffix = readSuffix(terms, index);
    const account =
      suffix === null
        ? readCompoundMention(terms, index, amountIndex)
        : { index, tag: tags[index]!, suffix };
    if (account !== null) {
      accounts.push(account);
    }
  }

  // "From x4288" mentions an account without an account noun.
  const maskIndex = tags.indexOf('mask');
  const isFirst = maskIndex !== -1 && (accounts.length === 0 || maskIndex < accounts[0]!.index);
  if (isFirst && MASK_INTRODUCER_TAGS.has(tags[maskIndex - 1]!)) {
    accounts.unshift({ index: maskIndex, tag: 'account', suffix: readSuffix(terms, maskIndex) });
  }
  return accounts;
}

/** "Visa Debit Card" is one mention, and "Savings Bank" is none. */
function readCompoundMention(
  terms: Terms,
  index: number,
  amountIndex: number,
): AccountMention | null {
  const { tags } = terms;
  const nextTag = tags[index + 1]!;
  const isCompound = nextTag !== 'account' && ACCOUNT_TAGS.has(nextTag);
  const suffix = isCompound ? readSuffix(terms, index + 1) : null;
  return nextTag !== 'bank' && (suffix !== null || index < tags.indexOf('stop', amountIndex))
    ? { index, tag: isCompound ? nextTag : tags[index]!, suffix }
    : null;
}

/** Adds what the words before the mention say about the account. */
export function readAccount(tags: Tag[], { index, tag, suffix }: AccountMention): Account {
  const previousIndex = findPreviousIndex(tags, index, MODIFIER_TAGS);
  const isOwned = tags[previousIndex] === 'your';
  const prepositionTag = tags[isOwned ? previousIndex - 1 : previousIndex]!;
  const side = SIDES_BY_TAG.get(prepositionTag) ?? null;
  const isInstrument = prepositionTag === 'via' || prepositionTag === 'with';
  return { index, tag, suffix, isOwned, side, isInstrument };
}

function readSuffix(terms: Terms, nounIndex: number): string | null {
  const { tags } = terms;
  let index = nounIndex + 1;
  let tag = tags[index]!;
  while (tag !== 'number') {
    if (!NUMBER_PREFIX_TAGS.has(tag) && !precedesDigits(terms, index)) {
      return null;
    }
    tag = tags[++index]!;
  }
  const nextTag = tags[index + 1];
  if (nextTag === 'mask' || nextTag === 'dash') {
    index = findLastDigitsIndex(terms, index);
  }
  const digits = terms.tokens[terms.tokenIndexes[index]!]!;
  if (digits.length < MIN_SUFFIX_LENGTH || digits.includes('.') || digits.includes(',')) {
    return null;
  }
  return digits.length > MAX_SUFFIX_LENGTH ? digits.slice(-FULL_NUMBER_SUFFIX_LENGTH) : digits;
}

/** True for the product code of "CK3390" and the noun of "card purchase x4821". */
function precedesDigits(terms: Terms, index: number): boolean {
  const { tags } = terms;
  return tags[index] === 'word'
    ? tags[index + 1] === 'number' && isAttached(terms, index + 1)
    : tags[index] === 'debit' && tags[index + 1] === 'mask';
}

/** Skips the leading digits of "159***8802" and "074-260***-789". */
function findLastDigitsIndex(terms: Terms, index: number): number {
  const nextIndex = findNextIndex(terms.tags, index, DIGIT_GROUP_SEPARATOR_TAGS);
  const isContinued =
    terms.tags[nextIndex] === 'number' &&
    isAttached(terms, index + 1) &&
    isAttached(terms, nextIndex);
  return isContinued ? findLastDigitsIndex(terms, nextIndex) : index;
}

export function isCard({ tag }: AccountMention): boolean {
  return tag === 'card' || tag === 'creditCard' || tag === 'debitCard';
}

export function isSource({ side, isInstrument }: Account): boolean {
  return side === 'source' || isInstrument;
}

export function hasSuffix({ suffix }: AccountMention): boolean {
  return suffix !== null;
}
