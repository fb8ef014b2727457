import type { Amount } from './mark-amounts';
import { createTagSet, findNextIndex, isCapitalized, type Tag, type Terms } from './terms';

export type AmountRole = 'transaction' | 'balance' | 'limit' | 'due' | 'minimum' | 'threshold';

const MAX_LABEL_DISTANCE = 20;
const LABEL_FILLER_TAGS = createTagSet('auxiliary', 'colon', 'dash', 'of', 'amountLabel');
const MINIMUM_FILLER_TAGS = createTagSet(...LABEL_FILLER_TAGS, 'due', 'payment');
const VERB_TAGS = createTagSet('debited', 'credited', 'paid', 'received', 'reversed');
/** A label before one of these tags describes something other than the amount after it. */
const LABEL_BOUNDARY_TAGS = createTagSet(
  ...VERB_TAGS,
  ...(['stop', 'amount', 'youPaid', 'paidYou', 'debit', 'credit', 'payment'] as const),
  ...(['transaction', 'refund', 'income', 'fee', 'cash', 'instalment'] as const),
);

/** Decides what `amount` states from the label before it, or else from the label after it. */
export function getAmountRole(terms: Terms, amount: Amount): AmountRole {
  const { tags } = terms;
  const nextIndex = findNextIndex(tags, amount.endIndex - 1, LABEL_FILLER_TAGS);
  // "Cr." after a balance is its sign, whereas "Rs 50 debited" is a movement despite any label.
  const isSubject =
    VERB_TAGS.has(tags[nextIndex]!) && terms.text[terms.endOffsets[nextIndex]! - 1] !== '.';
  const role = getPrecedingRole(tags, amount.startIndex);
  if (role !== null) {
    return isSubject && role !== 'threshold' && !isCapitalized(terms, nextIndex)
      ? 'transaction'
      : role;
  }
  return getFollowingRole(terms, nextIndex) ?? 'transaction';
}

function getPrecedingRole(tags: Tag[], amountIndex: number): AmountRole | null {
  const minIndex = Math.max(0, amountIndex - MAX_LABEL_DISTANCE);
  let index = amountIndex - 1;
  while (index >= minIndex && MINIMUM_FILLER_TAGS.has(tags[index]!)) {
    index--;
  }
  if (index >= 0 && tags[index] === 'minimum') {
    return 'minimum';
  }
  for (index = amountIndex - 1; index >= minIndex; index--) {
    const tag = tags[index]!;
    if (tag === 'balance' || tag === 'limit' || tag === 'due') {
      return tag;
    }
    if (tag === 'threshold' && amountIndex - index <= 2) {
      return tag;
    }
    if (LABEL_BOUNDARY_TAGS.has(tag)) {
      return null;
    }
  }
  return null;
}

/** Reads "$10.12 bal", "$25 alert limit" and "$41 is due". */
function getFollowingRole(terms: Terms, nextIndex: number): AmountRole | null {
  const { tags } = terms;
  const labelIndex = tags[nextIndex] === 'word' ? nextIndex + 1 : nextIndex;
  const tag = tags[labelIndex];
  if (tag !== 'balance' && tag !== 'limit' && tag !== 'due' && tag !== 'minimum') {
    return null;
  }
  const labelsNextAmount = tags[findNextIndex(tags, labelIndex, MINIMUM_FILLER_TAGS)] === 'amount';
  return labelsNextAmount ? null : tag;
}
