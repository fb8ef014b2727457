import type { Amount } from './mark-amounts';
import { NOUN_TAGS, VERB_TAGS } from './tag-groups';
import { findNextIndex, findPreviousIndex, isCapitalized, type Tag, type Terms } from './terms';

export type AmountRole = 'transaction' | 'balance' | 'limit' | 'due' | 'minimum' | 'threshold';

const MAX_LABEL_DISTANCE = 20;
const LABEL_FILLER_TAGS = new Set<Tag>(['auxiliary', 'colon', 'dash', 'of', 'amountLabel']);
const MINIMUM_FILLER_TAGS = new Set<Tag>([...LABEL_FILLER_TAGS, 'due', 'payment', 'balance']);
/** A label before one of these tags describes something other than the amount after it. */
const LABEL_BOUNDARY_TAGS = new Set<Tag>([...VERB_TAGS, ...NOUN_TAGS, 'stop', 'amount']);

/** Decides what `amount` states from the label before it, or else from the label after it. */
export function getAmountRole(terms: Terms, { startIndex, endIndex }: Amount): AmountRole {
  const { tags } = terms;
  if (tags[findPreviousIndex(tags, startIndex, MINIMUM_FILLER_TAGS)] === 'minimum') {
    return 'minimum';
  }
  const nextIndex = findNextIndex(tags, endIndex - 1, LABEL_FILLER_TAGS);
  const role = getPrecedingRole(tags, startIndex);
  if (role === null) {
    return getFollowingRole(tags, nextIndex) ?? 'transaction';
  }
  // "Balance of Rs 230 used at" is a payment. A capitalized verb starts another statement.
  const isSubject = VERB_TAGS.has(tags[nextIndex]!) && !isCapitalized(terms, nextIndex);
  return isSubject && role !== 'threshold' ? 'transaction' : role;
}

function getPrecedingRole(tags: Tag[], amountIndex: number): AmountRole | null {
  const minIndex = Math.max(0, amountIndex - MAX_LABEL_DISTANCE);
  for (let index = amountIndex - 1; index >= minIndex; index--) {
    const tag = tags[index]!;
    if (LABEL_BOUNDARY_TAGS.has(tag)) {
      return null;
    }
    if (tag === 'balance' || tag === 'limit' || tag === 'due') {
      return tag;
    }
    if (tag === 'threshold' && amountIndex - index <= 2) {
      return tag;
    }
  }
  return null;
}

/** Reads "$10.12 bal", "$25 alert limit" and "$41 is due". */
function getFollowingRole(tags: Tag[], nextIndex: number): AmountRole | null {
  const labelIndex = tags[nextIndex] === 'word' ? nextIndex + 1 : nextIndex;
  const tag = tags[labelIndex];
  if (tag !== 'balance' && tag !== 'limit' && tag !== 'due' && tag !== 'minimum') {
    return null;
  }
  const labelsNextAmount = tags[findNextIndex(tags, labelIndex, MINIMUM_FILLER_TAGS)] === 'amount';
  return labelsNextAmount ? null : tag;
}
