import { ACCOUNT_TAGS } from './tag-groups';
import {
  findNextIndex,
  findPreviousIndex,
  getFirstToken,
  isAttached,
  type Tag,
  type Terms,
} from './terms';

/** A mention of an account, card or wallet. */
export type Account = {
  index: number;
  tag: Tag;
  suffix: string | null;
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
 * Returns the accounts in the order in which the message mentions them. From `footerIndex` on, an
 * account without digits is skipped, because it is advice such as "Keep your card safe".
 */
export function findAccounts(terms: Terms, footerIndex: number): Account[] {
  const { tags, accountIndexes } = terms;
  const accounts: Account[] = [];
  for (let position = 0; position < accountIndexes.length; position++) {
    const index = accountIndexes[position]!;
    // "Visa Debit Card" is one mention, and "Savings Bank" is none.
    if (!ACCOUNT_TAGS.has(tags[index - 1]!) && tags[index + 1] !== 'bank') {
      const nextTag = tags[index + 1]!;
      const nounIndex = nextTag !== 'account' && ACCOUNT_TAGS.has(nextTag) ? index + 1 : index;
      const suffix = readSuffix(terms, nounIndex);
      if (suffix !== null || index < footerIndex) {
        accounts.push(readAccount(terms, index, tags[nounIndex]!, suffix));
      }
    }
  }

  // "From x4288" mentions an account without an account noun.
  const maskIndex = tags.indexOf('mask');
  if (
    maskIndex !== -1 &&
    maskIndex < (accounts[0]?.index ?? Infinity) &&
    MASK_INTRODUCER_TAGS.has(tags[maskIndex - 1]!)
  ) {
    accounts.unshift(readAccount(terms, maskIndex, 'account', readSuffix(terms, maskIndex)));
  }
  return accounts;
}

function readAccount({ tags }: Terms, index: number, tag: Tag, suffix: string | null): Account {
  const previousIndex = findPreviousIndex(tags, index, MODIFIER_TAGS);
  const isOwned = tags[previousIndex] === 'your';
  const prepositionTag = tags[isOwned ? previousIndex - 1 : previousIndex]!;
  const side = SIDES_BY_TAG.get(prepositionTag) ?? null;
  const isInstrument = prepositionTag === 'via' || prepositionTag === 'with';
  return { index, tag, suffix, isOwned, side, isInstrument };
}

function readSuffix(terms: Terms, nounIndex: number): string | null {
  const { tags } = terms;
  let index = findNextIndex(tags, nounIndex, NUMBER_PREFIX_TAGS);
  if (tags[index] === 'word' && isAttached(terms, index + 1)) {
    // A product code, as in "CK3390".
    index++;
  }
  if (tags[index] !== 'number') {
    return null;
  }
  const hasDigitGroups = DIGIT_GROUP_SEPARATOR_TAGS.has(tags[index + 1]!);
  const digits = getFirstToken(terms, hasDigitGroups ? findLastDigitsIndex(terms, index) : index);
  if (digits.length < MIN_SUFFIX_LENGTH || digits.includes('.') || digits.includes(',')) {
    return null;
  }
  return digits.length > MAX_SUFFIX_LENGTH ? digits.slice(-FULL_NUMBER_SUFFIX_LENGTH) : digits;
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

export function isCard({ tag }: Account): boolean {
  return tag === 'card' || tag === 'creditCard' || tag === 'debitCard';
}

export function hasSuffix({ suffix }: Account): boolean {
  return suffix !== null;
}
