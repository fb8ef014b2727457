import { MINOR_UNITS_PER_UNIT } from '../../ledger/amount-text';
import type { Currency } from '../parsed-transaction';
import type { AmountRole } from './get-amount-role';
import { AUXILIARY_TAGS, NOUN_TAGS, VERB_TAGS } from './tag-groups';
import {
  findNextIndex,
  findPreviousIndex,
  getFirstToken,
  isAttached,
  setTags,
  type Tag,
  type TermRange,
  type Terms,
} from './terms';

export type CurrencyTag = Currency | 'foreignCurrency';

export type Amount = TermRange & {
  amountMinor: number;
  /** Null when no currency mark is beside the number. */
  currency: CurrencyTag | null;
  /** 'transaction' until `findTransactionAmount` has read the amount's labels. */
  role: AmountRole;
};

const LAKH = 100_000;
/** A comparison with it also rejects NaN, which a version or an IP address gives. */
const MAX_AMOUNT_MINOR = 1e13;
const MAX_UNMARKED_INTEGER_LENGTH = 6;
/** "S$", "C$" and "R$" are other countries' currencies. */
const FOREIGN_DOLLAR_PREFIXES = new Set(['a', 'c', 'r', 's']);
const CURRENCY_TAGS = new Set<Tag>(['INR', 'USD', 'foreignCurrency']);
/** The terms that can continue an amount after its number. */
const AMOUNT_SUFFIX_TAGS = new Set<Tag>([...CURRENCY_TAGS, 'amountSuffix', 'lakh', 'separator']);
const INTEGER_CUE_TAGS = new Set<Tag>(['debited', 'credited', 'amountLabel', 'balance']);
const DECIMAL_CUE_TAGS = new Set<Tag>([
  ...VERB_TAGS,
  ...NOUN_TAGS,
  'amountLabel',
  'balance',
  'due',
  'bill',
  'channel',
  'completed',
  'mandate',
]);
const PREPOSITION_TAGS = new Set<Tag>(['by', 'with', 'for', 'of']);
const CUE_FILLER_TAGS = new Set<Tag>([...PREPOSITION_TAGS, 'colon', 'dash', 'auxiliary']);
/** Without a suffix, an integer can be an amount only after one of these. */
const INTEGER_PREFIX_TAGS = new Set<Tag>([
  ...CURRENCY_TAGS,
  ...CUE_FILLER_TAGS,
  ...INTEGER_CUE_TAGS,
  'stop',
  'debit',
  'credit',
]);
const GROUPED_NUMBER_PATTERN = /^\d\d?(?:,\d\d)*,\d{3}\.\d\d$/;

/** Returns every amount of money, and changes the tags of its terms to 'amount'. */
export function markAmounts(terms: Terms): Amount[] {
  const { tags, tokens, tokenIndexes, numberIndexes } = terms;
  const amounts: Amount[] = [];
  for (let position = 0; position < numberIndexes.length; position++) {
    const index = numberIndexes[position]!;
    const token = tokens[tokenIndexes[index]!]!;
    const previousTag = tags[index - 1]!;
    const canHaveSuffix = AMOUNT_SUFFIX_TAGS.has(tags[index + 1]!) && !endsClause(tags, index + 1);
    if (
      !canHaveSuffix &&
      (previousTag === 'INR' || (previousTag === 'USD' && !isForeignDollar(terms, index - 1)))
    ) {
      const amountMinor = parseAmountMinor(token, MINOR_UNITS_PER_UNIT);
      if (amountMinor < MAX_AMOUNT_MINOR) {
        amounts.push({
          startIndex: index - 1,
          endIndex: index + 1,
          amountMinor,
          currency: previousTag,
          role: 'transaction',
        });
        tags[index - 1] = tags[index] = 'amount';
      }
    } else if (canHaveSuffix || INTEGER_PREFIX_TAGS.has(previousTag) || token.includes('.')) {
      const amount = readIrregularAmount(terms, index);
      if (amount !== null && amount.amountMinor < MAX_AMOUNT_MINOR) {
        amounts.push(amount);
        setTags(tags, amount, 'amount');
      }
    }
  }
  return amounts;
}

function endsClause(tags: Tag[], index: number): boolean {
  return tags[index] === 'separator' && tags[index + 1] !== 'number';
}

function parseAmountMinor(token: string, multiplier: number): number {
  return Math.round(+(token.includes(',') ? token.replaceAll(',', '') : token) * multiplier);
}

/** Reads every form but the usual one, which is a currency mark directly before a number. */
function readIrregularAmount(terms: Terms, numberIndex: number): Amount | null {
  const { tags } = terms;
  const previousTag = tags[numberIndex - 1]!;
  const nextTag = tags[numberIndex + 1]!;
  const hasPunctuation =
    previousTag === 'colon' || previousTag === 'stop' || previousTag === 'dash';
  const prefixIndex = numberIndex - (hasPunctuation && numberIndex > 1 ? 2 : 1);
  const prefix = readCurrencyPrefix(terms, prefixIndex);
  // The "RS" of "$75 RS TRADERS" starts a name.
  const suffix =
    CURRENCY_TAGS.has(nextTag) && (prefix !== 'USD' || nextTag !== 'INR')
      ? readCurrencySuffix(tags, numberIndex + 1)
      : null;
  if (prefix === null && suffix === null && !isUnmarkedAmount(terms, numberIndex)) {
    return null;
  }

  const splitNumber = nextTag === 'separator' ? readSplitNumber(terms, numberIndex) : null;
  const token = splitNumber ?? getFirstToken(terms, numberIndex);
  const isFraction = previousTag === 'stop' && prefix !== null && !token.includes('.');
  const hasSuffix = suffix !== null || nextTag === 'amountSuffix' || nextTag === 'lakh';
  const multiplier = MINOR_UNITS_PER_UNIT * (nextTag === 'lakh' ? LAKH : 1);
  return {
    startIndex: prefix === null ? numberIndex : prefixIndex,
    endIndex: numberIndex + (splitNumber === null ? 1 : 3) + (hasSuffix ? 1 : 0),
    amountMinor: parseAmountMinor(isFraction ? `.${token}` : token, multiplier),
    currency: suffix ?? prefix,
    role: 'transaction',
  };
}

/** Joins "2, 50,000.00", which has a space after its first digit group. */
function readSplitNumber({ tokens, tokenIndexes }: Terms, numberIndex: number): string | null {
  const tokenIndex = tokenIndexes[numberIndex]!;
  const text = tokens.slice(tokenIndex, tokenIndex + 3).join('');
  return GROUPED_NUMBER_PATTERN.test(text) ? text : null;
}

function readCurrencyPrefix(terms: Terms, index: number): CurrencyTag | null {
  const tag = terms.tags[index];
  if (tag === 'INR' || tag === 'foreignCurrency') {
    return tag;
  }
  if (tag !== 'USD') {
    return null;
  }
  return isForeignDollar(terms, index) ? 'foreignCurrency' : tag;
}

function isForeignDollar(terms: Terms, index: number): boolean {
  return FOREIGN_DOLLAR_PREFIXES.has(getFirstToken(terms, index - 1)) && isAttached(terms, index);
}

/** Returns null when the mark at `index` is the prefix of the next amount. */
function readCurrencySuffix(tags: Tag[], index: number): CurrencyTag | null {
  const nextTag = tags[index + (tags[index + 1] === 'colon' ? 2 : 1)]!;
  return nextTag === 'number' || CURRENCY_TAGS.has(nextTag) ? null : (tags[index] as CurrencyTag);
}

/** A number without a currency mark is an amount only beside a word about money. */
function isUnmarkedAmount(terms: Terms, index: number): boolean {
  const { tags } = terms;
  const nextTag = tags[index + 1];
  if (nextTag === 'amountSuffix') {
    return true;
  }
  if (nextTag === 'reward' || nextTag === 'symbol' || nextTag === 'holding' || nextTag === 'unit') {
    return false;
  }
  const digits = getFirstToken(terms, index);
  const isInteger = !digits.includes('.');
  if (isInteger && (digits.length > MAX_UNMARKED_INTEGER_LENGTH || nextTag === 'word')) {
    return false;
  }
  const cueTag = tags[findPreviousIndex(tags, index, CUE_FILLER_TAGS)]!;
  if (isInteger) {
    // "Dr by 800" and "Deposit 1,500" are amounts, and "Debit 4410" is a card.
    const isEntry =
      (cueTag === 'debit' || cueTag === 'credit') &&
      (PREPOSITION_TAGS.has(tags[index - 1]!) || digits.includes(','));
    return isEntry || INTEGER_CUE_TAGS.has(cueTag);
  }
  if (hasSign(terms, index)) {
    return true;
  }
  const verbTag = tags[findNextIndex(tags, index, AUXILIARY_TAGS)]!;
  return (
    DECIMAL_CUE_TAGS.has(cueTag) || (DECIMAL_CUE_TAGS.has(verbTag) && tags[index - 1] !== 'word')
  );
}

/** True for "-39.00" and "+$39", but not for the dash of "Bal-39.00" or "NIMBUS - $39". */
export function hasSign(terms: Terms, index: number): boolean {
  const token = getFirstToken(terms, index - 1);
  return (
    (token === '-' || token === '+') && isAttached(terms, index) && !isAttached(terms, index - 1)
  );
}
