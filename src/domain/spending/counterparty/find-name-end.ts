import { ACCOUNT_TAGS, VERB_TAGS } from '../terms/tag-groups';
import {
  endsInUpperCase,
  getFirstToken,
  isAttached,
  isCapitalized,
  type Tag,
  type Terms,
} from '../terms/terms';

const MAX_NAME_TERM_COUNT = 16;
const MAX_STORE_NUMBER_LENGTH = 5;
export const MIN_REFERENCE_LENGTH = 9;
export const NAME_PREFIX_TAGS = new Set<Tag>([
  'colon',
  'dash',
  'nameLabel',
  'beneficiary',
  'symbol',
  'mask',
]);
const LABELLED_VALUE_TAGS = new Set<Tag>([...NAME_PREFIX_TAGS, 'word', 'number', 'upiAddress']);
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
]);
/** Terms that end a name in any letter case. */
const TERMINATOR_TAGS = new Set<Tag>([
  ...VERB_TAGS,
  ...[...ACCOUNT_TAGS].filter((tag) => tag !== 'loan'),
  'amount',
  'date',
  'upiAddress',
  'link',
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
const DOMAIN_TAGS = new Set<Tag>(['word', 'in', 'number']);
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

/** Returns `startIndex` when no name starts there. */
export function findNameEndIndex(terms: Terms, startIndex: number): number {
  const { tags } = terms;
  const maxIndex = startIndex + MAX_NAME_TERM_COUNT;
  let endIndex = startIndex;
  let hasWord = false;
  for (let index = startIndex; index < maxIndex; index++) {
    const tag = tags[index]!;
    if (tag === 'word') {
      hasWord = true;
      endIndex = index + 1;
      continue;
    }
    if (CONNECTOR_TAGS.has(tag)) {
      if (!joinsName(terms, index)) {
        break;
      }
    } else if ((NAME_PART_RULES.get(tag) ?? isNameKeyword)(terms, index, startIndex)) {
      // Whatever follows "at" is a name, even when each of its words is a keyword.
      hasWord ||= tag === 'nameLabel' || (tag !== 'number' && tags[startIndex - 1] === 'at');
      endIndex = index + 1;
    } else if (index === startIndex) {
      return tag === 'upiAddress' ? index + 1 : index;
    } else {
      if (tag === 'number' && index > startIndex + 1 && startsReference(terms, index - 1)) {
        endIndex = index - 1;
      }
      break;
    }
  }
  return hasWord ? endIndex : startIndex;
}

/** True for the "N" of "NIMBUS N072261234567". */
function startsReference(terms: Terms, index: number): boolean {
  return (
    terms.tags[index] === 'word' &&
    getFirstToken(terms, index + 1).length >= MIN_REFERENCE_LENGTH &&
    isAttached(terms, index + 1)
  );
}

type NamePartRule = (terms: Terms, index: number, startIndex: number) => boolean;

/** Whether a keyword is a part of the name that starts at `startIndex`. */
const NAME_PART_RULES = new Map<Tag, NamePartRule>([
  ...[...CAPITALIZED_NAME_TAGS].map((tag) => [tag, isCapitalizedPart] as const),
  ...[...TERMINATOR_TAGS].map((tag) => [tag, isLeadingKeyword] as const),
  ['loan', isLenderPart],
  ['number', isStoreNumber],
  // The "Merchant" of "Verified Merchant" labels nothing.
  ['nameLabel', ({ tags }, index) => !LABELLED_VALUE_TAGS.has(tags[index + 1]!)],
  // A Cash App user name, as in "to $jolene".
  ['USD', (terms, index, startIndex) => index === startIndex || isCapitalizedPart(terms, index)],
  ['in', isNameSuffix],
]);

/** The title of "Dr. Rao" and the first word of "at Visa Services". */
function isLeadingKeyword(terms: Terms, index: number, startIndex: number): boolean {
  if (index > startIndex) {
    return false;
  }
  const { tags } = terms;
  const tag = tags[index]!;
  return (
    tags[index + 1] === 'word' &&
    ((tags[index - 1] === 'at' && (tag === 'channel' || ACCOUNT_TAGS.has(tag))) ||
      getFirstToken(terms, index) === 'dr')
  );
}

/** "ROCKET MORTGAGE" is a lender, and "Home Loan XX12" is an account. */
function isLenderPart(terms: Terms, index: number, startIndex: number): boolean {
  const { tags } = terms;
  return tags[index - 1] === 'word'
    ? endsInUpperCase(terms, index) && tags[index + 1] !== 'mask' && tags[index + 1] !== 'number'
    : isLeadingKeyword(terms, index, startIndex);
}

function isStoreNumber(terms: Terms, index: number, startIndex: number): boolean {
  const { length } = getFirstToken(terms, index);
  return (
    length <= MAX_STORE_NUMBER_LENGTH ||
    ((length < MIN_REFERENCE_LENGTH ? index > startIndex : index === startIndex + 1) &&
      terms.tags[index - 1] !== 'dash' &&
      isAttached(terms, index))
  );
}

function isCapitalizedPart(terms: Terms, index: number): boolean {
  const { tags } = terms;
  if (tags[index] !== 'bank' && !isCapitalized(terms, index)) {
    return false;
  }
  // The change of letter case in "NIMBUS Payment" ends the name.
  return (
    tags[index - 1] !== 'word' ||
    !endsInUpperCase(terms, index - 1) ||
    endsInUpperCase(terms, index)
  );
}

/** "Amazon.in" and "Drive-In". */
function isNameSuffix(terms: Terms, index: number, startIndex: number): boolean {
  const previousTag = terms.tags[index - 1];
  return (
    previousTag === 'stop' || previousTag === 'dash' || isNameKeyword(terms, index, startIndex)
  );
}

function isNameKeyword(terms: Terms, index: number, startIndex: number): boolean {
  return !VALUE_TAGS.has(terms.tags[index + 1]!) && hasNameCase(terms, index, startIndex);
}

/** True for a keyword that is written like a name: "at IN-N-OUT" and "To Success Xerox". */
function hasNameCase(terms: Terms, index: number, startIndex: number): boolean {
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
  if (
    (tag === 'stop' && !DOMAIN_TAGS.has(tags[index + 1]!)) ||
    !isAttached(terms, index + 1) ||
    !isAttached(terms, index)
  ) {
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
