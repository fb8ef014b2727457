import { ACCOUNT_TAGS } from './tag-groups';
import {
  findNextIndex,
  findPreviousIndex,
  getLowerCaseText,
  isAttached,
  listIndexes,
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
};

const MIN_SUFFIX_LENGTH = 2;
const MAX_SUFFIX_LENGTH = 6;
const FULL_NUMBER_SUFFIX_LENGTH = 4;
const MAX_NUMBER_TERM_COUNT = 12;
/** "Your bank ending 2209" and "from x4288" mention an account without an account noun. */
const IMPLIED_ACCOUNT_TAGS: Tag[] = ['bank', 'from', 'to'];
const NUMBER_PREFIX_TAGS = new Set<Tag>([
  'mask',
  'numberLabel',
  'colon',
  'dash',
  'symbol',
  'separator',
  'account',
]);
const NUMBER_PART_TAGS = new Set<Tag>(['number', 'mask', 'dash']);
const MODIFIER_TAGS = new Set<Tag>(['word', 'article', 'income', 'reward', 'of', 'bank', 'symbol']);
const SIDES_BY_TAG = new Map<Tag, Account['side']>([
  ['from', 'source'],
  ['to', 'destination'],
  ['towards', 'destination'],
  ['in', 'destination'],
]);

/** Returns the accounts in the order in which the message mentions them. */
export function findAccounts(terms: Terms): Account[] {
  const { tags } = terms;
  const accounts: Account[] = [];
  listIndexes(tags, ACCOUNT_TAGS).forEach((index) => {
    // "Credit Card Account" and "Visa Debit Card" are one mention each.
    if (!ACCOUNT_TAGS.includes(tags[index - 1]!)) {
      const nextTag = tags[index + 1]!;
      const nounIndex = nextTag !== 'account' && ACCOUNT_TAGS.includes(nextTag) ? index + 1 : index;
      accounts.push(readAccount(terms, index, tags[nounIndex]!, readSuffix(terms, nounIndex)));
    }
  });
  if (accounts.length > 1) {
    accounts.sort((first, second) => first.index - second.index);
  }
  const maskIndex = tags.indexOf('mask');
  const firstIndex = accounts[0]?.index;
  if (firstIndex === undefined || (maskIndex !== -1 && maskIndex < firstIndex)) {
    return [...findImpliedAccounts(terms, firstIndex ?? tags.length), ...accounts];
  }
  return accounts;
}

function findImpliedAccounts(terms: Terms, endIndex: number): Account[] {
  const { tags } = terms;
  return listIndexes(tags, IMPLIED_ACCOUNT_TAGS)
    .filter(
      (index) => index + 1 < endIndex && (tags[index] === 'bank' || tags[index + 1] === 'mask'),
    )
    .map((index) => readAccount(terms, index + 1, 'account', readSuffix(terms, index)))
    .filter(({ isOwned, suffix }) => isOwned || suffix !== null);
}

function readAccount({ tags }: Terms, index: number, tag: Tag, suffix: string | null): Account {
  const previousIndex = findPreviousIndex(tags, index, MODIFIER_TAGS);
  const isOwned = tags[previousIndex] === 'your';
  const side = SIDES_BY_TAG.get(tags[isOwned ? previousIndex - 1 : previousIndex]!) ?? null;
  return { index, tag, suffix, isOwned, side };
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
  const digits = getLowerCaseText(terms, findLastDigitsIndex(terms, index));
  if (digits.length < MIN_SUFFIX_LENGTH || digits.includes('.') || digits.includes(',')) {
    return null;
  }
  return digits.length > MAX_SUFFIX_LENGTH ? digits.slice(-FULL_NUMBER_SUFFIX_LENGTH) : digits;
}

/** Skips the leading digits of "159***8802" and "074-260***-789". */
function findLastDigitsIndex(terms: Terms, firstIndex: number): number {
  const { tags } = terms;
  let lastIndex = firstIndex;
  for (let index = firstIndex + 1; index < firstIndex + MAX_NUMBER_TERM_COUNT; index++) {
    if (!NUMBER_PART_TAGS.has(tags[index]!) || !isAttached(terms, index)) {
      break;
    }
    if (tags[index] === 'number') {
      lastIndex = index;
    }
  }
  return lastIndex;
}

export function isCard({ tag }: Account): boolean {
  return tag === 'card' || tag === 'creditCard' || tag === 'debitCard';
}
