import { maxBy } from 'es-toolkit';

import { getAmountRole } from '../terms/get-amount-role';
import type { Amount } from '../terms/mark-amounts';
import { findPreviousIndex, type Tag, type Terms } from '../terms/terms';

/** From the least to the most likely to be the sum that the user should pay. */
const AMOUNT_KINDS = ['unrelated', 'minimum', 'unlabelled', 'labelled', 'total'] as const;

const LABEL_TOKEN_COUNT = 6;
const LABEL_FILLER_TAGS = new Set<Tag>([
  'of',
  'colon',
  'dash',
  'article',
  'auxiliary',
  'amountLabel',
]);
const LABEL_TAGS = new Set<Tag>(['due', 'bill', 'instalment', 'payment']);
const UNRELATED_TAGS = new Set<Tag>(['offer', 'reward', 'refund']);
const CLAUSE_BOUNDARY_TAGS = new Set<Tag>(['stop', 'separator', 'lineBreak', 'amount', 'date']);
const TOTAL_WORDS = new Set(['total', 'tot', 'net', 'tad']);
const OTHER_SUM_WORDS = new Set([
  'late',
  'previous',
  'prev',
  'last',
  'arrears',
  'penalty',
  'fine',
  'assured',
  'insured',
  'cover',
]);

/** Returns the total, or the minimum payment when the message states only that. */
export function findBillAmount(terms: Terms, amounts: Amount[]): Amount | null {
  const amount = maxBy(amounts, (candidate) =>
    AMOUNT_KINDS.indexOf(getAmountKind(terms, candidate)),
  );
  return amount === undefined || getAmountKind(terms, amount) === 'unrelated' ? null : amount;
}

function getAmountKind(terms: Terms, amount: Amount): (typeof AMOUNT_KINDS)[number] {
  const { tags } = terms;
  const role = getAmountRole(terms, amount);
  if (role === 'minimum') {
    return 'minimum';
  }
  const labelTag = tags[findPreviousIndex(tags, amount.startIndex, LABEL_FILLER_TAGS)]!;
  const labelWords = listLabelWords(terms, amount);
  if (
    role === 'limit' ||
    role === 'threshold' ||
    role === 'price' ||
    labelTag === 'paid' ||
    UNRELATED_TAGS.has(labelTag) ||
    UNRELATED_TAGS.has(tags[amount.endIndex]!) ||
    labelWords.some((word) => OTHER_SUM_WORDS.has(word))
  ) {
    return 'unrelated';
  }
  // The total outstanding includes purchases and instalments that are not yet billed.
  if (labelWords.includes('outstanding')) {
    return 'unlabelled';
  }
  if (labelWords.some((word) => TOTAL_WORDS.has(word))) {
    return 'total';
  }
  return LABEL_TAGS.has(labelTag) || LABEL_TAGS.has(tags[amount.endIndex]!)
    ? 'labelled'
    : 'unlabelled';
}

/** Returns the few tokens before `amount` that are in its clause. */
function listLabelWords({ tokens, tags, tokenIndexes }: Terms, { startIndex }: Amount): string[] {
  const boundaryIndex = tags
    .slice(0, startIndex)
    .findLastIndex((tag) => CLAUSE_BOUNDARY_TAGS.has(tag));
  return tokens
    .slice(tokenIndexes[boundaryIndex + 1], tokenIndexes[startIndex])
    .slice(-LABEL_TOKEN_COUNT);
}
