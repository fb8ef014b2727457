import { createTagMask } from '../terms/tag-mask';
import { findNextIndex, getFirstToken, getStartOffset, type Tag, type Terms } from '../terms/terms';

const UPI_REFERENCE_LENGTH = 12;
const MIN_LABELLED_LENGTH = 4;
const MIN_UNLABELLED_LENGTH = 9;
const LABEL_MASK = createTagMask(['reference', 'channel', 'slash']);
const LABEL_FILLER_TAGS = new Set<Tag>([
  'colon',
  'dash',
  'slash',
  'stop',
  'symbol',
  'mask',
  'numberLabel',
  'auxiliary',
  'reference',
  'channel',
  'debit',
  'credit',
]);
const IDENTIFIER_PATTERN = /(?:id[ :.-]+)?([a-z]{0,12}\d[a-z\d]{0,34})/y;

/** Returns the UPI reference, UTR, RRN or confirmation number, in upper case. */
export function findReferenceNumber(terms: Terms): string | null {
  if ((terms.tagMask & LABEL_MASK) === 0) {
    return null;
  }
  return (
    findIdentifierAfter(terms, 'reference', MIN_LABELLED_LENGTH) ??
    findIdentifierAfter(terms, 'channel', MIN_UNLABELLED_LENGTH) ??
    findNarrationReference(terms)
  );
}

function findIdentifierAfter(terms: Terms, labelTag: Tag, minLength: number): string | null {
  const { tags, lowerCaseText } = terms;
  for (
    let index = tags.indexOf(labelTag);
    index !== -1;
    index = tags.indexOf(labelTag, index + 1)
  ) {
    const valueIndex = findNextIndex(tags, index, LABEL_FILLER_TAGS);
    const valueTag = tags[valueIndex];
    if (valueTag === undefined || valueTag === 'amount' || valueTag === 'upiAddress') {
      continue;
    }
    if (valueTag === 'number' && getFirstToken(terms, valueIndex).length === UPI_REFERENCE_LENGTH) {
      return getFirstToken(terms, valueIndex);
    }
    IDENTIFIER_PATTERN.lastIndex = getStartOffset(terms, valueIndex);
    const identifier = IDENTIFIER_PATTERN.exec(lowerCaseText)?.[1];
    if (identifier !== undefined && identifier.length >= minLength) {
      return identifier.toUpperCase();
    }
  }
  return null;
}

/** Reads the number in "UPI/NIMBUS/607042918835". */
function findNarrationReference(terms: Terms): string | null {
  const { tags } = terms;
  for (let index = tags.indexOf('slash'); index !== -1; index = tags.indexOf('slash', index + 1)) {
    if (
      tags[index + 1] === 'number' &&
      getFirstToken(terms, index + 1).length === UPI_REFERENCE_LENGTH
    ) {
      return getFirstToken(terms, index + 1);
    }
  }
  return null;
}
