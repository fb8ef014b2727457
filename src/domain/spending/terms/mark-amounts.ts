import type { Currency } from '../parsed-transaction';
import {
  createTagSet,
  findNextIndex,
  findPreviousIndex,
  getLowerCaseText,
  isAttached,
  type Tag,
  type Terms,
} from './terms';

type CurrencyTag = Currency | 'foreignCurrency';

export type Amount = {
  startIndex: number;
  endIndex: number;
  amountMinor: number;
  /** Null when no currency mark is beside the number. */
  currency: CurrencyTag | null;
};

const MAX_AMOUNT_MINOR = 1e13;
const MAX_UNMARKED_INTEGER_LENGTH = 6;
const AMOUNT_CUE_TAGS = createTagSet('debited', 'credited', 'amountLabel', 'balance');
const DECIMAL_CUE_TAGS = createTagSet(
  ...AMOUNT_CUE_TAGS,
  ...(['debit', 'credit', 'payment', 'transaction', 'paid', 'youPaid', 'received'] as const),
  ...(['due', 'bill', 'instalment', 'income', 'refund', 'cash'] as const),
);
const CUE_FILLER_TAGS = createTagSet('by', 'with', 'for', 'of', 'colon', 'auxiliary');
const AUXILIARY_TAGS = createTagSet('auxiliary');

/** Returns every amount of money, and changes the tags of its terms to 'amount'. */
export function markAmounts(terms: Terms): Amount[] {
  const { tags } = terms;
  const amounts: Amount[] = [];
  for (
    let index = tags.indexOf('number');
    index !== -1;
    index = tags.indexOf('number', index + 1)
  ) {
    const amount = readAmount(terms, index);
    // The comparison also rejects NaN, which a version or an IP address gives.
    if (amount !== null && amount.amountMinor < MAX_AMOUNT_MINOR) {
      amounts.push(amount);
      for (let termIndex = amount.startIndex; termIndex < amount.endIndex; termIndex++) {
        tags[termIndex] = 'amount';
      }
    }
  }
  return amounts;
}

function readAmount(terms: Terms, numberIndex: number): Amount | null {
  const { tags } = terms;
  const previousTag = tags[numberIndex - 1];
  const nextTag = tags[numberIndex + 1];
  const hasPunctuation =
    previousTag === 'colon' || previousTag === 'stop' || previousTag === 'dash';
  const prefixIndex = numberIndex - (hasPunctuation ? 2 : 1);
  const prefixTag = tags[prefixIndex];

  let currency: CurrencyTag | null = null;
  let startIndex = numberIndex;
  if (isCurrencyTag(prefixTag) && !isInsideIdentifier(terms, prefixIndex)) {
    currency = prefixTag;
    startIndex = prefixIndex;
  }
  const hasSuffix = isCurrencyTag(nextTag) && !precedesNumber(tags, numberIndex + 1);
  if (hasSuffix) {
    currency = nextTag;
  }
  if (currency === null && (previousTag === 'mask' || !isUnmarkedAmount(terms, numberIndex))) {
    return null;
  }
  if (currency === 'USD' && tags[prefixIndex - 1] === 'word' && isAttached(terms, prefixIndex)) {
    // "S$", "C$" and "R$" are other countries' currencies.
    currency = getLowerCaseText(terms, prefixIndex - 1).length <= 2 ? 'foreignCurrency' : 'USD';
  }

  const digits = getLowerCaseText(terms, numberIndex).replaceAll(',', '');
  const isFraction = previousTag === 'stop' && prefixTag === 'USD' && !digits.includes('.');
  return {
    startIndex,
    endIndex: numberIndex + (hasSuffix || nextTag === 'amountSuffix' ? 2 : 1),
    amountMinor: Math.round(Number(isFraction ? `.${digits}` : digits) * 100),
    currency,
  };
}

function isCurrencyTag(tag: Tag | undefined): tag is CurrencyTag {
  return tag === 'INR' || tag === 'USD' || tag === 'foreignCurrency';
}

function precedesNumber(tags: Tag[], index: number): boolean {
  return tags[index + (tags[index + 1] === 'colon' ? 2 : 1)] === 'number';
}

/** True for the "RS" of a reference such as "8RS41977". */
function isInsideIdentifier(terms: Terms, index: number): boolean {
  return (
    terms.tags[index - 1] === 'number' &&
    isAttached(terms, index) &&
    isAttached(terms, index + 1) &&
    getLowerCaseText(terms, index) === 'rs'
  );
}

function isUnmarkedAmount(terms: Terms, index: number): boolean {
  const { tags } = terms;
  const nextTag = tags[index + 1];
  if (nextTag === 'amountSuffix') {
    return true;
  }
  const cueTag = tags[findPreviousIndex(tags, index, CUE_FILLER_TAGS)]!;
  const digits = getLowerCaseText(terms, index);
  if (!digits.includes('.')) {
    // A following word is a unit, as in "credited with 500 points".
    const hasUnit = nextTag === 'word' || nextTag === 'offer' || nextTag === 'symbol';
    return AMOUNT_CUE_TAGS.has(cueTag) && digits.length <= MAX_UNMARKED_INTEGER_LENGTH && !hasUnit;
  }
  if (DECIMAL_CUE_TAGS.has(cueTag)) {
    return nextTag !== 'symbol' && nextTag !== 'offer';
  }
  const verbTag = tags[findNextIndex(tags, index, AUXILIARY_TAGS)]!;
  return DECIMAL_CUE_TAGS.has(verbTag) && tags[index - 1] !== 'word';
}

/** An amount without a currency mark takes that of another amount, or else `defaultCurrency`. */
export function resolveCurrency(
  amount: Amount,
  amounts: Amount[],
  defaultCurrency: Currency,
): Currency | null {
  const currency =
    amount.currency ??
    amounts.find((other) => other.currency !== null)?.currency ??
    defaultCurrency;
  return currency === 'foreignCurrency' ? null : currency;
}
