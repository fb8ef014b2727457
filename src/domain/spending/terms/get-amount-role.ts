import type { Amount } from './mark-amounts';
import { NOUN_TAGS, VERB_TAGS } from './tag-groups';
import {
  findNextIndex,
  findPreviousIndex,
  getFirstToken,
  getLastToken,
  isCapitalized,
  type Tag,
  type Terms,
} from './terms';

export type AmountRole =
  'transaction' | 'balance' | 'limit' | 'due' | 'minimum' | 'threshold' | 'price';

const MAX_QUALIFIER_DISTANCE = 2;
const LABEL_FILLER_TAGS = new Set<Tag>(['auxiliary', 'colon', 'dash', 'of', 'amountLabel']);
const MINIMUM_FILLER_TAGS = new Set<Tag>([...LABEL_FILLER_TAGS, 'due', 'payment', 'balance']);
const LABEL_MODIFIER_TAGS = new Set<Tag>(['word', 'your', 'transaction']);
const AMOUNT_PHRASE_TAGS = new Set<Tag>(['amount', 'word']);
const ROLE_TAGS = new Set<Tag>(['balance', 'limit', 'due', 'minimum']);
/** The nearest of these tags before an amount is its label. */
const LABEL_TAGS = new Set<Tag>([
  ...ROLE_TAGS,
  ...VERB_TAGS,
  ...NOUN_TAGS,
  'threshold',
  'after',
  'stop',
  'amount',
]);

/** Decides what `amount` states from the label before it, or else from the label after it. */
export function getAmountRole(terms: Terms, { startIndex, endIndex }: Amount): AmountRole {
  const { tags } = terms;
  const previousTag = tags[startIndex - 1];
  if (previousTag === 'at' || previousTag === 'atSign') {
    return 'price';
  }
  if (
    (previousTag === 'credited' && getFirstToken(terms, startIndex - 1) === 'reached') ||
    (previousTag === 'separator' && getFirstToken(terms, startIndex - 1) === '>') ||
    (tags[endIndex] === 'instruction' && getFirstToken(terms, endIndex) === 'or')
  ) {
    return 'threshold';
  }
  const nextIndex = findNextIndex(tags, endIndex - 1, LABEL_FILLER_TAGS);
  // "Your A/c has Rs 310 Cr".
  const isHeld = previousTag === 'auxiliary' && getLastToken(terms, startIndex - 1) === 'has';
  const role =
    isHeld && tags[nextIndex] !== 'debit' ? 'balance' : getPrecedingRole(tags, startIndex);
  if (role === null) {
    return getFollowingRole(tags, nextIndex) ?? 'transaction';
  }
  // "Balance of Rs 230 used at" is a payment. A capitalized verb starts another statement.
  const isSubject = VERB_TAGS.has(tags[nextIndex]!) && !isCapitalized(terms, nextIndex);
  const isRaisedLimit = role === 'limit' && tags[nextIndex] === 'credited';
  return isSubject && role !== 'threshold' && !isRaisedLimit ? 'transaction' : role;
}

function getPrecedingRole(tags: Tag[], amountIndex: number): AmountRole | null {
  let index = amountIndex - 1;
  while (!LABEL_TAGS.has(tags[index]!)) {
    index--;
  }
  const tag = tags[index];
  switch (tag) {
    case 'limit':
      return labelsPreviousAmount(tags, index) ? null : tag;
    case 'minimum':
    case 'threshold':
      return amountIndex - index <= MAX_QUALIFIER_DISTANCE ? tag : getPrecedingRole(tags, index);
    case 'balance':
    case 'due':
    case 'payment':
      if (tags[findPreviousIndex(tags, index, MINIMUM_FILLER_TAGS)] === 'minimum') {
        return 'minimum';
      }
      return tag === 'payment' ? null : tag;
    default:
      return null;
  }
}

/** Reads "$10.12 bal", "$25 alert limit", "$41 is due" and "$80 of your $100 limit". */
function getFollowingRole(tags: Tag[], nextIndex: number): AmountRole | null {
  const isShareOfLimit =
    tags[nextIndex] === 'your' && tags[nextIndex + 1] === 'amount' && tags.includes('limit');
  if (isShareOfLimit) {
    return 'limit';
  }
  const labelIndex = LABEL_MODIFIER_TAGS.has(tags[nextIndex]!) ? nextIndex + 1 : nextIndex;
  const tag = tags[labelIndex]!;
  if (!ROLE_TAGS.has(tag)) {
    return null;
  }
  const labelsNextAmount = tags[findNextIndex(tags, labelIndex, MINIMUM_FILLER_TAGS)] === 'amount';
  return labelsNextAmount && !labelsPreviousAmount(tags, labelIndex) ? null : (tag as AmountRole);
}

/** True for the "limit" of "over your $25 alert limit: $71". */
function labelsPreviousAmount(tags: Tag[], labelIndex: number): boolean {
  const amountIndex = labelIndex - (LABEL_MODIFIER_TAGS.has(tags[labelIndex - 1]!) ? 2 : 1);
  if (tags[labelIndex] !== 'limit' || tags[amountIndex] !== 'amount') {
    return false;
  }
  const introducerTag = tags[findPreviousIndex(tags, amountIndex, AMOUNT_PHRASE_TAGS)];
  return introducerTag === 'your' || introducerTag === 'threshold';
}
