import { getAmountRole } from '../terms/get-amount-role';
import type { Amount } from '../terms/mark-amounts';
import { AUXILIARY_TAGS, NOUN_TAGS, VERB_TAGS } from '../terms/tag-groups';
import { findNextIndex, getFirstToken, includesAny, type Tag, type Terms } from '../terms/terms';

const ADDEND_COUNT = 2;
const CARD_DIGITS_PATTERN = /^\d{4}$/;
const ASSERTION_TAGS = new Set<Tag>([...VERB_TAGS, 'completed']);
const MOVEMENT_TAGS = new Set<Tag>([...ASSERTION_TAGS, ...NOUN_TAGS, 'name', 'channel']);

/** Sets the `role` of each of `amounts`, and returns the one that moved. */
export function findTransactionAmount(terms: Terms, amounts: Amount[]): Amount | null {
  let firstCandidate: Amount | null = null;
  let candidateCount = 0;
  for (let index = 0; index < amounts.length; index++) {
    const amount = amounts[index]!;
    amount.role = getAmountRole(terms, amount);
    if (isCandidate(amount)) {
      firstCandidate ??= amount;
      candidateCount++;
    }
  }
  return candidateCount === 1 ? firstCandidate : selectAmount(terms, amounts);
}

/** Returns the first amount that has no other role, unless the amount after it supersedes it. */
function selectAmount(terms: Terms, amounts: Amount[]): Amount | null {
  let index = amounts.length > ADDEND_COUNT ? countAddends(terms, amounts) : 0;
  while (index < amounts.length && !isCandidate(amounts[index]!)) {
    index++;
  }
  const amount = amounts[index];
  if (amount === undefined) {
    return amounts.find(isDue) ?? null;
  }
  const nextAmount = amounts[index + 1];
  return nextAmount !== undefined &&
    isCandidate(nextAmount) &&
    (isSuperseded(terms.tags, amount, nextAmount) ||
      isCardNumber(terms, amount, nextAmount) ||
      isTotalWithTax(terms, nextAmount) ||
      isOverdraftFee(terms, nextAmount))
    ? nextAmount
    : amount;
}

function isCandidate({ amountMinor, role }: Amount): boolean {
  return amountMinor > 0 && role === 'transaction';
}

/** Returns 2 for "Rs 150 + GST Rs 27 = Rs 177", and 0 when the message has no sum. */
function countAddends(terms: Terms, amounts: Amount[]): number {
  const isSum =
    terms.tokens.includes('+') &&
    getFirstToken(terms, amounts[ADDEND_COUNT]!.startIndex - 1) === '=';
  return isSum ? ADDEND_COUNT : 0;
}

function isSuperseded(tags: Tag[], amount: Amount, nextAmount: Amount): boolean {
  const stopIndex = tags.indexOf('stop', amount.endIndex);
  const isSameSentence = stopIndex > nextAmount.startIndex;
  if (
    amount.currency === 'foreignCurrency' ||
    (amount.currency === 'USD' && nextAmount.currency === 'INR')
  ) {
    // "EUR 42 (billed as INR 3,918)".
    const startIndex = Math.max(amount.endIndex, tags.lastIndexOf('stop', nextAmount.startIndex));
    const tagsBetween = tags.slice(startIndex, nextAmount.endIndex + 2);
    const isEquivalent =
      isSameSentence || tagsBetween.includes('amountLabel') || tagsBetween.includes('debited');
    return isEquivalent && !tagsBetween.includes('fee');
  }
  if (!isSameSentence) {
    // "$487 available. Latest: $12 purchase".
    return (
      !includesAny(tags.slice(0, stopIndex), MOVEMENT_TAGS) &&
      includesAny(tags.slice(stopIndex), MOVEMENT_TAGS)
    );
  }
  const precedingTags = tags.slice(
    tags.lastIndexOf('stop', amount.startIndex),
    nextAmount.startIndex,
  );
  if (includesAny(precedingTags, ASSERTION_TAGS)) {
    return false;
  }
  const afterIndex = precedingTags.indexOf('after');
  if (afterIndex !== -1) {
    // "You have $140 left after a $20 purchase".
    return !precedingTags.slice(0, afterIndex).some((tag) => NOUN_TAGS.has(tag));
  }
  // "For your order of Rs 900, a refund of Rs 300" and "..., Rs 300 was refunded".
  const verbTag = tags[findNextIndex(tags, nextAmount.endIndex - 1, AUXILIARY_TAGS)];
  return verbTag === 'reversed' || tags.indexOf('refund') === nextAmount.startIndex - 2;
}

/** True for the first number of "Card used: 3381. Cost: $70". */
function isCardNumber(terms: Terms, { currency, startIndex }: Amount, nextAmount: Amount): boolean {
  return (
    currency === null &&
    nextAmount.currency === 'USD' &&
    CARD_DIGITS_PATTERN.test(getFirstToken(terms, startIndex))
  );
}

/** True for the second amount of "Rs 499 plus GST, total Rs 588.82". */
function isTotalWithTax(terms: Terms, { startIndex }: Amount): boolean {
  return (
    terms.tags[startIndex - 1] === 'word' &&
    getFirstToken(terms, startIndex - 1) === 'total' &&
    terms.tokens.includes('gst')
  );
}

/** An overdraft notice quotes the payment that caused it, which an earlier alert reported. */
function isOverdraftFee(terms: Terms, { endIndex }: Amount): boolean {
  return terms.tags[endIndex + 1] === 'fee' && getFirstToken(terms, endIndex) === 'overdraft';
}

/** In "your bill of Rs 1,486 due on 18 June was paid", the amount due is the one that moved. */
function isDue({ amountMinor, role }: Amount): boolean {
  return amountMinor > 0 && (role === 'due' || role === 'minimum');
}
