import { ACCOUNT_TAGS } from '../terms/tag-groups';
import {
  endsInUpperCase,
  getFirstToken,
  isCapitalized,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import type { Alert } from './alert';
import { findNameEndIndex } from './mark-names';

const MIN_SINGLE_WORD_LENGTH = 5;
const FIELD_BOUNDARY_TAGS = new Set<Tag>([
  'lineBreak',
  'separator',
  'stop',
  'dash',
  'colon',
  'amount',
]);
const PRODUCT_TAGS = new Set<Tag>([
  'order',
  'bill',
  'mandate',
  'instalment',
  'payment',
  'debit',
  'refund',
]);

/** Reads a UPI address anywhere, or a name in the amount's sentence that only its layout marks. */
export function findUnlabelledName({ terms, sentence }: Alert): TermRange | null {
  const { tags } = terms;
  const addressIndex = tags.indexOf('upiAddress');
  if (addressIndex !== -1) {
    return { startIndex: addressIndex, endIndex: addressIndex + 1 };
  }
  let startIndex = tags.indexOf('word', sentence.startIndex);
  while (startIndex !== -1 && startIndex < sentence.endIndex) {
    // The first words of a message are its sender's name or a heading.
    if (startIndex > 1 && tags[startIndex - 1] !== 'word' && isCapitalized(terms, startIndex)) {
      const range = { startIndex, endIndex: findNameEndIndex(terms, startIndex) };
      if (!namesBank(tags, range) && isLaidOutAsName(terms, range)) {
        return range;
      }
    }
    startIndex = tags.indexOf('word', startIndex + 1);
  }
  return null;
}

function namesBank(tags: Tag[], { startIndex, endIndex }: TermRange): boolean {
  const isSignature = tags[startIndex - 1] === 'dash' && endIndex === tags.length - 1;
  const precedesAccount = ACCOUNT_TAGS.has(tags[endIndex]!) && tags[startIndex - 1] !== 'amount';
  return (
    isSignature || precedesAccount || tags[endIndex - 1] === 'bank' || tags[endIndex] === 'bank'
  );
}

/** True for a field of its own, "your Spotify subscription", and upper case among lower case. */
function isLaidOutAsName(terms: Terms, { startIndex, endIndex }: TermRange): boolean {
  const { tags, text } = terms;
  const previousTag = tags[startIndex - 1]!;
  const nextTag = tags[endIndex]!;
  if (
    nextTag === 'colon' ||
    previousTag === 'reference' ||
    previousTag === 'symbol' ||
    tags[startIndex - 2] === 'reference'
  ) {
    return false;
  }
  if (previousTag === 'your') {
    return PRODUCT_TAGS.has(nextTag);
  }
  if (FIELD_BOUNDARY_TAGS.has(previousTag) && FIELD_BOUNDARY_TAGS.has(nextTag)) {
    return true;
  }
  const isLong =
    tags[startIndex + 1] === 'word' ||
    getFirstToken(terms, startIndex).length >= MIN_SINGLE_WORD_LENGTH;
  return (
    (isLong || previousTag === 'amount') &&
    endsInUpperCase(terms, startIndex) &&
    text !== text.toUpperCase()
  );
}
