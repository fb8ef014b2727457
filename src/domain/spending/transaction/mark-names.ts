import {
  createTagSet,
  endsInUpperCase,
  findNextIndex,
  getTermLength,
  isAttached,
  isCapitalized,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';

/** A possible counterparty, and the preposition or label before it. */
export type Name = TermRange & { introducerTag: Tag };

const MAX_NAME_TERM_COUNT = 16;
const INTRODUCER_TAGS = createTagSet(
  ...(['at', 'atSign', 'to', 'towards', 'from', 'by', 'for', 'on', 'with', 'of'] as const),
  ...(['nameLabel', 'beneficiary', 'youPaid'] as const),
);
const PREFIX_TAGS = createTagSet('colon', 'dash', 'nameLabel', 'beneficiary');
const ACCOUNT_TAGS = createTagSet('account', 'card', 'debitCard', 'creditCard', 'wallet');
/** Keywords that also occur in names, as in "CREDIT CORNER" and "THE DEPOSIT BAR". */
const AMBIGUOUS_TAGS = createTagSet(
  ...(['article', 'month', 'bank', 'debit', 'credit', 'payment', 'refund', 'income'] as const),
  ...(['fee', 'bill', 'instalment', 'loan', 'offer', 'order', 'code', 'threshold'] as const),
  ...(['minimum', 'foreignCurrency', 'INR', 'USD', 'wallet'] as const),
);
const CONNECTOR_TAGS = createTagSet('and', 'of', 'symbol', 'mask', 'dash', 'slash', 'stop');

/**
 * Returns the names that follow a preposition or a label, and changes the tags of their terms to
 * 'name' so that a keyword inside a name is not read as a statement about the payment.
 */
export function markNames(terms: Terms): Name[] {
  const { tags } = terms;
  const names: Name[] = [];
  for (let index = 0; index < tags.length; index++) {
    const introducerTag = tags[index]!;
    if (!INTRODUCER_TAGS.has(introducerTag)) {
      continue;
    }
    const startIndex = findNextIndex(tags, index, PREFIX_TAGS);
    const endIndex = findNameEndIndex(terms, startIndex);
    if (endIndex > startIndex && (introducerTag === 'at' || !namesAccount(tags, endIndex))) {
      names.push({ introducerTag, startIndex, endIndex });
      for (index = startIndex; index < endIndex; index++) {
        tags[index] = 'name';
      }
      index--;
    }
  }
  return names;
}

/** True for the "HDFC Bank" of "from HDFC Bank A/c" and "from HDFC Bank XX1234". */
function namesAccount(tags: Tag[], endIndex: number): boolean {
  const lastTag = tags[endIndex - 1];
  const nextTag = tags[endIndex]!;
  if (lastTag === 'upiAddress') {
    return false;
  }
  return (
    ACCOUNT_TAGS.has(nextTag) ||
    lastTag === 'wallet' ||
    nextTag === 'numberLabel' ||
    (nextTag === 'mask' && lastTag === 'bank')
  );
}

/** Returns `startIndex` when no name starts there. */
export function findNameEndIndex(terms: Terms, startIndex: number): number {
  const { tags } = terms;
  if (tags[startIndex] === 'upiAddress') {
    return startIndex + 1;
  }
  let endIndex = startIndex;
  let hasWord = false;
  for (let index = startIndex; index < startIndex + MAX_NAME_TERM_COUNT; index++) {
    const tag = tags[index]!;
    if (tag === 'word' || tag === 'name') {
      hasWord = true;
      endIndex = index + 1;
    } else if (CONNECTOR_TAGS.has(tag)) {
      if (index === startIndex || !joinsName(terms, index)) {
        break;
      }
    } else if (isNamePart(terms, index, startIndex)) {
      endIndex = index + 1;
    } else {
      break;
    }
  }
  return hasWord ? endIndex : startIndex;
}

function isNamePart(terms: Terms, index: number, startIndex: number): boolean {
  const { tags } = terms;
  const tag = tags[index]!;
  if (tag === 'number') {
    // A longer number on its own is a reference or a phone number.
    return getTermLength(terms, index) <= 5 || (index > startIndex && isAttached(terms, index));
  }
  if (!AMBIGUOUS_TAGS.has(tag) || !isCapitalized(terms, index)) {
    return false;
  }
  return (
    index === startIndex ||
    tags[index - 1] !== 'word' ||
    endsInUpperCase(terms, index) ||
    !endsInUpperCase(terms, index - 1)
  );
}

function joinsName(terms: Terms, index: number): boolean {
  const { tags } = terms;
  const isTight = isAttached(terms, index) && isAttached(terms, index + 1);
  switch (tags[index]) {
    case 'stop':
      // "Amazon.in" continues a name, and "AMAZON.Avl Bal" starts a sentence.
      return isTight && isCapitalized(terms, index + 1) === endsInUpperCase(terms, index + 1);
    case 'dash':
      return isTight && !isSignature(tags, index + 1);
    case 'slash':
      return isTight && tags[index + 1] === 'word';
    case 'mask':
      return terms.text[terms.startOffsets[index]!] === '*' || tags[index + 1] !== 'number';
    default:
      return true;
  }
}

/** True for the "Canara Bank" of "to ORCHID-Canara Bank". */
function isSignature(tags: Tag[], index: number): boolean {
  return tags[index] === 'bank' || tags[index + 1] === 'bank' || tags[index + 2] === 'bank';
}
