import type { Amount } from './mark-amounts';
import { NOUN_TAGS, VERB_TAGS } from './tag-groups';
import { createTagMask } from './tag-mask';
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
  'lineBreak',
  'amount',
]);

const ALERT_SETTING_WORDS = new Set([
  'alert',
  'trigger',
  'threshold',
  'mark',
  'setting',
  'notification',
]);
const ROLE_MASK = createTagMask(['balance', 'limit', 'due', 'minimum', 'threshold', 'instruction']);
/** A term with one of these tags can give a role when it is directly before an amount. */
const PREFIX_TAGS = new Set<Tag>(['at', 'atSign', 'auxiliary', 'credited', 'separator', 'your']);

/** Decides what `amount` states from the label before it, or else from the label after it. */
export function getAmountRole(terms: Terms, { startIndex, endIndex }: Amount): AmountRole {
  const { tags } = terms;
  const prefixRole = PREFIX_TAGS.has(tags[startIndex - 1]!)
    ? getPrefixRole(terms, startIndex - 1, endIndex)
    : null;
  if (prefixRole === null && (terms.tagMask & ROLE_MASK) === 0) {
    return 'transaction';
  }
  const role = prefixRole ?? getPrecedingRole(tags, startIndex);
  const nextTag = tags[endIndex];
  if (nextTag === 'stop') {
    return role ?? 'transaction';
  }
  if (nextTag === 'instruction' && getFirstToken(terms, endIndex) === 'or') {
    return 'threshold';
  }
  const nextIndex = findNextIndex(tags, endIndex - 1, LABEL_FILLER_TAGS);
  if (role === null) {
    return getFollowingRole(tags, nextIndex) ?? 'transaction';
  }
  return VERB_TAGS.has(tags[nextIndex]!) && isSubject(terms, role, nextIndex)
    ? 'transaction'
    : role;
}

/** Reads "at $3.10", "reached $50", "> $50", "your $1 alert" and "Your A/c has Rs 310". */
function getPrefixRole(terms: Terms, index: number, amountEndIndex: number): AmountRole | null {
  switch (getLastToken(terms, index)) {
    case 'at':
    case '@':
      return 'price';
    case 'reached':
    case '>':
      return 'threshold';
    case 'your':
      return ALERT_SETTING_WORDS.has(getFirstToken(terms, amountEndIndex)) ||
        getFirstToken(terms, amountEndIndex + 1) === 'alert'
        ? 'threshold'
        : null;
    case 'has':
      return terms.tags[amountEndIndex] === 'debit' ? null : 'balance';
    default:
      return null;
  }
}

/** "Balance of Rs 230 used at" is a payment. A capitalized verb starts another statement. */
function isSubject(terms: Terms, role: AmountRole, verbIndex: number): boolean {
  const isRaisedLimit = role === 'limit' && terms.tags[verbIndex] === 'credited';
  return (
    role !== 'threshold' && role !== 'price' && !isRaisedLimit && !isCapitalized(terms, verbIndex)
  );
}

function getPrecedingRole(tags: Tag[], amountIndex: number): AmountRole | null {
  let index = amountIndex - 1;
  while (!LABEL_TAGS.has(tags[index]!)) {
    index--;
  }
  const tag = tags[index];
  switch (tag) {
    case 'balance':
    case 'due':
    case 'payment':
      // In "As of today, a $44 charge", the noun after the amount is its label.
      if (tags[amountIndex - 1] === 'article') {
        return null;
      }
      if (
        tags[index - 1] !== 'stop' &&
        tags[findPreviousIndex(tags, index, MINIMUM_FILLER_TAGS)] === 'minimum'
      ) {
        return 'minimum';
      }
      return tag === 'payment' ? null : tag;
    case 'limit':
      return labelsPreviousAmount(tags, index) ? null : tag;
    case 'lineBreak':
      // The line "Amount: $164" has a label of its own.
      return tags[index + 1] === 'amountLabel' ? null : getPrecedingRole(tags, index);
    case 'minimum':
    case 'threshold':
      return amountIndex - index <= MAX_QUALIFIER_DISTANCE ? tag : getPrecedingRole(tags, index);
    default:
      return null;
  }
}

/** Reads "$10.12 bal", "$25 alert limit", "$41 is due" and "$80 of your $100 limit". */
function getFollowingRole(tags: Tag[], nextIndex: number): AmountRole | null {
  const nextTag = tags[nextIndex]!;
  if (nextTag === 'your' && tags[nextIndex + 1] === 'amount' && tags.includes('limit')) {
    return 'limit';
  }
  const labelIndex = LABEL_MODIFIER_TAGS.has(nextTag) ? nextIndex + 1 : nextIndex;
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
