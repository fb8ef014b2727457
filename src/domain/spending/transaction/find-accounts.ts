import {
  createTagSet,
  findNextIndex,
  getLowerCaseText,
  isAttached,
  type Tag,
  type Terms,
} from '../terms/terms';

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

const MAX_MODIFIER_COUNT = 7;
const MIN_SUFFIX_LENGTH = 2;
const MAX_SUFFIX_LENGTH = 6;
const ACCOUNT_TAGS = createTagSet(
  ...(['account', 'card', 'debitCard', 'creditCard', 'wallet', 'termDeposit', 'bank'] as const),
  'loan',
);
const NUMBER_PREFIX_TAGS = createTagSet(
  ...(['mask', 'numberLabel', 'colon', 'dash', 'symbol', 'separator'] as const),
);
const MODIFIER_TAGS = createTagSet('word', 'article', 'income', 'offer', 'of', 'bank', 'symbol');
const SIDES_BY_TAG: Partial<Record<Tag, Account['side']>> = {
  from: 'source',
  to: 'destination',
  towards: 'destination',
  in: 'destination',
};

export function findAccounts(terms: Terms): Account[] {
  const { tags } = terms;
  const accounts: Account[] = [];
  for (let index = 0; index < tags.length; index++) {
    if (!ACCOUNT_TAGS.has(tags[index]!)) {
      continue;
    }
    const startIndex = index;
    let tag = tags[index]!;
    // "Bank Credit Card Account" is one mention, of the most specific kind.
    while (ACCOUNT_TAGS.has(tags[index + 1]!)) {
      index++;
      tag = tag === 'bank' || tags[index] !== 'account' ? tags[index]! : tag;
    }

    let previousIndex = startIndex - 1;
    const minIndex = Math.max(0, startIndex - MAX_MODIFIER_COUNT);
    while (previousIndex > minIndex && MODIFIER_TAGS.has(tags[previousIndex]!)) {
      previousIndex--;
    }
    const isOwned = tags[previousIndex] === 'your';
    const side = SIDES_BY_TAG[tags[isOwned ? previousIndex - 1 : previousIndex]!] ?? null;
    const suffix = readSuffix(terms, index);
    if (tag !== 'bank' || isOwned || suffix !== null) {
      accounts.push({ index, tag, suffix, isOwned, side });
    }
  }
  return accounts;
}

function readSuffix(terms: Terms, accountIndex: number): string | null {
  const { tags } = terms;
  let index = findNextIndex(tags, accountIndex, NUMBER_PREFIX_TAGS);
  if (tags[index] === 'word' && isAttached(terms, index + 1)) {
    // A product code, as in "CK3390".
    index++;
  }
  if (tags[index] === 'number' && tags[index + 1] === 'mask' && isAttached(terms, index + 1)) {
    // Leading digits, as in "159***8802".
    index = findNextIndex(tags, index, NUMBER_PREFIX_TAGS);
  }
  if (tags[index] !== 'number') {
    return null;
  }
  const digits = getLowerCaseText(terms, index);
  if (digits.length < MIN_SUFFIX_LENGTH || digits.includes('.') || digits.includes(',')) {
    return null;
  }
  return digits.length > MAX_SUFFIX_LENGTH ? digits.slice(-4) : digits;
}
