import { ACCOUNT_TAGS, VERB_TAGS } from '../terms/tag-groups';
import {
  endsInUpperCase,
  findNextIndex,
  getFirstToken,
  isAttached,
  isCapitalized,
  setTags,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';

/** A possible counterparty, and the preposition or label before it. */
export type Name = TermRange & { introducerTag: Tag };

const MAX_NAME_TERM_COUNT = 16;
const MAX_STORE_NUMBER_LENGTH = 5;
const MIN_REFERENCE_LENGTH = 9;
const PREFIX_TAGS = new Set<Tag>(['colon', 'dash', 'nameLabel', 'beneficiary', 'symbol', 'mask']);
const LABELLED_VALUE_TAGS = new Set<Tag>([...PREFIX_TAGS, 'word', 'number', 'upiAddress']);
/** Keywords that are a part of a name when capitalized, as in "Credit Corner". */
const CAPITALIZED_NAME_TAGS = new Set<Tag>([
  'article',
  'month',
  'weekday',
  'bank',
  'debit',
  'credit',
  'payment',
  'refund',
  'income',
  'fee',
  'bill',
  'instalment',
  'offer',
  'reward',
  'order',
  'holding',
  'unit',
  'code',
  'threshold',
  'minimum',
  'foreignCurrency',
  'INR',
  'USD',
]);
/** Terms that end a name in any letter case. */
const TERMINATOR_TAGS = new Set<Tag>([
  ...VERB_TAGS,
  ...ACCOUNT_TAGS,
  'amount',
  'date',
  'upiAddress',
  'link',
  'stop',
  'lineBreak',
  'separator',
  'colon',
  'atSign',
  'your',
  'channel',
  'reference',
  'narrationLabel',
  'failure',
  'cash',
]);
const CONNECTOR_TAGS = new Set<Tag>(['and', 'of', 'symbol', 'mask', 'dash', 'slash', 'stop']);
/** A keyword before one of these tags is a preposition or a label. */
const VALUE_TAGS = new Set<Tag>([
  ...ACCOUNT_TAGS,
  'amount',
  'date',
  'colon',
  'your',
  'bank',
  'channel',
]);

/**
 * Returns the names that follow a preposition or a label, and changes the tags of their terms to
 * 'name' so that a keyword inside a name is not read as a statement about the payment.
 */
export function markNames(terms: Terms): Name[] {
  const { tags, introducerIndexes } = terms;
  const names: Name[] = [];
  for (let position = 0; position < introducerIndexes.length; position++) {
    const index = introducerIndexes[position]!;
    const introducerTag = tags[index]!;
    const nextTag = tags[index + 1];
    if (
      nextTag === 'date' ||
      nextTag === 'amount' ||
      nextTag === 'your' ||
      nextTag === 'account' ||
      introducerTag === 'name' ||
      (tags[index - 1] === 'completed' && isPostingTarget(terms, index))
    ) {
      continue;
    }
    const startIndex = nextTag === 'word' ? index + 1 : findNameStartIndex(tags, index);
    const endIndex = findNameEndIndex(terms, startIndex);
    if (endIndex > startIndex && (introducerTag === 'at' || !namesAccount(tags, endIndex))) {
      const name = { startIndex, endIndex, introducerTag };
      names.push(name);
      setTags(tags, name, 'name');
    }
  }
  return names;
}

function findNameStartIndex(tags: Tag[], introducerIndex: number): number {
  const isLabelOnly =
    tags[introducerIndex + 1] === 'nameLabel' &&
    (tags[introducerIndex + 2] === 'on' || tags[introducerIndex + 2] === 'stop');
  return isLabelOnly ? introducerIndex + 1 : findNextIndex(tags, introducerIndex, PREFIX_TAGS);
}

/** The words after "posted to" name the user's card or account. */
function isPostingTarget(terms: Terms, index: number): boolean {
  return terms.tags[index] === 'to' && getFirstToken(terms, index - 1) === 'posted';
}

/** True for the "Canara" of "from Canara Bank A/c" and "from Canara Bank XX1234". */
function namesAccount(tags: Tag[], endIndex: number): boolean {
  // When the user's account is mentioned separately, a name before an account is its holder's.
  const isHolder =
    tags[endIndex] === 'account' &&
    tags[endIndex - 1] === 'word' &&
    tags[endIndex - 2] === 'word' &&
    (tags.indexOf('account') < endIndex || tags[tags.indexOf('from', endIndex) + 1] === 'account');
  if (isHolder || tags[endIndex - 1] === 'upiAddress') {
    return false;
  }
  const nextIndex = tags[endIndex] === 'bank' ? endIndex + 1 : endIndex;
  const nextTag = tags[nextIndex]!;
  return (
    ACCOUNT_TAGS.has(nextTag) ||
    nextTag === 'numberLabel' ||
    (nextTag === 'mask' && tags[nextIndex - 1] === 'bank')
  );
}

/** Returns `startIndex` when no name starts there. */
export function findNameEndIndex(terms: Terms, startIndex: number): number {
  const { tags } = terms;
  if (tags[startIndex] === 'upiAddress') {
    return startIndex + 1;
  }
  const maxIndex = startIndex + MAX_NAME_TERM_COUNT;
  let endIndex = startIndex;
  let hasWord = false;
  for (let index = startIndex; index < maxIndex; index++) {
    const tag = tags[index]!;
    if (tag === 'word') {
      if (hasWord && tags[index + 1] === 'number' && startsReference(terms, index)) {
        break;
      }
      hasWord = true;
      endIndex = index + 1;
    } else if (CONNECTOR_TAGS.has(tag)) {
      if (!joinsName(terms, index)) {
        break;
      }
    } else if (isNamePart(terms, index, startIndex)) {
      // Whatever follows "at" is a name, even when each of its words is a keyword.
      hasWord ||= tag === 'nameLabel' || (tag !== 'number' && tags[startIndex - 1] === 'at');
      endIndex = index + 1;
    } else {
      break;
    }
  }
  return hasWord ? endIndex : startIndex;
}

/** True for the "N" of "NIMBUS N072261234567". */
function startsReference(terms: Terms, index: number): boolean {
  return (
    getFirstToken(terms, index + 1).length >= MIN_REFERENCE_LENGTH && isAttached(terms, index + 1)
  );
}

function isNamePart(terms: Terms, index: number, startIndex: number): boolean {
  const { tags } = terms;
  const tag = tags[index]!;
  if (tag === 'loan' && tags[index - 1] === 'word') {
    // "ROCKET MORTGAGE" is a lender, and "Home Loan XX12" is an account.
    return (
      endsInUpperCase(terms, index) && tags[index + 1] !== 'mask' && tags[index + 1] !== 'number'
    );
  }
  if (TERMINATOR_TAGS.has(tag)) {
    // The title of "Dr. Rao" and the first word of "at Visa Services".
    const isShopName = tags[index - 1] === 'at' && (tag === 'channel' || ACCOUNT_TAGS.has(tag));
    return (
      index === startIndex &&
      tags[index + 1] === 'word' &&
      (isShopName || getFirstToken(terms, index) === 'dr')
    );
  }
  if (tag === 'number') {
    const isStoreNumber = getFirstToken(terms, index).length <= MAX_STORE_NUMBER_LENGTH;
    return (
      isStoreNumber ||
      (index > startIndex && tags[index - 1] !== 'dash' && isAttached(terms, index))
    );
  }
  if (tag === 'nameLabel') {
    // The "Merchant" of "Verified Merchant" labels nothing.
    return !LABELLED_VALUE_TAGS.has(tags[index + 1]!);
  }
  if (tag === 'USD' && index === startIndex) {
    // A Cash App user name, as in "to $jolene".
    return true;
  }
  if (CAPITALIZED_NAME_TAGS.has(tag)) {
    // The change of letter case in "NIMBUS Payment" ends the name.
    const changesCase =
      tags[index - 1] === 'word' &&
      endsInUpperCase(terms, index - 1) &&
      !endsInUpperCase(terms, index);
    return !changesCase && (tag === 'bank' || isCapitalized(terms, index));
  }
  if (tag === 'in' && (tags[index - 1] === 'stop' || tags[index - 1] === 'dash')) {
    // "Amazon.in" and "Drive-In".
    return true;
  }
  return !VALUE_TAGS.has(tags[index + 1]!) && standsOut(terms, index, startIndex);
}

/** True for a keyword that is written like a name: "at IN-N-OUT" and "To Success Xerox". */
function standsOut(terms: Terms, index: number, startIndex: number): boolean {
  if (!isCapitalized(terms, index) || endsInUpperCase(terms, startIndex - 1)) {
    return false;
  }
  if (endsInUpperCase(terms, index)) {
    return terms.text !== terms.text.toUpperCase();
  }
  return (
    index === startIndex && terms.tags[index + 1] === 'word' && isCapitalized(terms, index + 1)
  );
}

function joinsName(terms: Terms, index: number): boolean {
  const { tags } = terms;
  const tag = tags[index];
  if (tag === 'mask') {
    return tags[index + 1] !== 'number' || isAttached(terms, index);
  }
  if (tag !== 'stop' && tag !== 'dash' && tag !== 'slash') {
    return true;
  }
  if (!isAttached(terms, index + 1) || !isAttached(terms, index)) {
    return false;
  }
  if (tag === 'stop') {
    // "Amazon.in" continues a name, and "AMAZON.Thank you" starts a sentence.
    return isCapitalized(terms, index + 1) === endsInUpperCase(terms, index + 1);
  }
  return tag === 'dash'
    ? !isSignature(tags, index + 1)
    : tags[index + 1] === 'word' || tags[index + 1] === 'bill';
}

/** True for the "Canara Bank" of "to ORCHID-Canara Bank". */
function isSignature(tags: Tag[], index: number): boolean {
  return tags.slice(index, index + 3).includes('bank');
}
