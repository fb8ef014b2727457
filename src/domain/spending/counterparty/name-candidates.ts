import {
  getFirstToken,
  getRangeText,
  isAttached,
  isCapitalized,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import type { AlertFields } from '../transaction/alert';
import { findNameEndIndex } from './find-name-end';

/** Words before one of these are a label, or the name of a bank or of its product. */
const NON_NAME_END_TAGS = new Set<Tag>([
  'colon',
  'bank',
  'numberLabel',
  'namedAccount',
  'creditCard',
  'debitCard',
]);

const LEADING_KEYWORD_TAGS = new Set<Tag>(['article', 'weekday', 'month', 'threshold']);

/** Returns the introduced names, and every other run of words from its first capital. */
export function listNameCandidates({ terms, names }: AlertFields): TermRange[] {
  const { tags } = terms;
  const candidates: TermRange[] = names.slice();
  let startIndex = tags.indexOf('word');
  while (startIndex !== -1) {
    let endIndex = startIndex + 1;
    while (tags[endIndex] === 'word') {
      endIndex++;
    }
    if (!NON_NAME_END_TAGS.has(tags[endIndex]!)) {
      while (startIndex < endIndex && !isCapitalized(terms, startIndex)) {
        startIndex++;
      }
      if (startIndex < endIndex) {
        candidates.push({ startIndex, endIndex });
      }
    }
    startIndex = tags.indexOf('word', endIndex);
  }
  return candidates;
}

/** A run of words is only a part of a name such as "STOP & SHOP 0412". */
export function getCandidateText(terms: Terms, candidate: TermRange): string {
  const { startIndex } = candidate;
  return getRangeText(
    terms,
    terms.tags[startIndex] === 'name'
      ? candidate
      : {
          startIndex: findFirstTermIndex(terms, startIndex),
          endIndex: findNameEndIndex(terms, startIndex),
        },
  );
}

/** Steps back to the start of "U-HAUL", "7-ELEVEN", "KOHL'S" and "The Souled Store". */
function findFirstTermIndex(terms: Terms, index: number): number {
  const { tags } = terms;
  const previousTag = tags[index - 1]!;
  if (LEADING_KEYWORD_TAGS.has(previousTag)) {
    return getFirstToken(terms, index - 1).length > 2 && isCapitalized(terms, index - 1)
      ? index - 1
      : index;
  }
  const partIndex = previousTag === 'dash' || previousTag === 'symbol' ? index - 2 : index - 1;
  const isNamePart =
    (tags[partIndex] === 'word' || tags[partIndex] === 'number') &&
    (previousTag === 'symbol' || getFirstToken(terms, partIndex).length <= 2);
  return isNamePart && isAttached(terms, index) && isAttached(terms, partIndex + 1)
    ? findFirstTermIndex(terms, partIndex)
    : index;
}
