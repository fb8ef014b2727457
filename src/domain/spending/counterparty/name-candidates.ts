import { getRangeText, type Tag, type TermRange, type Terms } from '../terms/terms';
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

/** Returns the introduced names, and every other run of words from its first capital. */
export function listNameCandidates({ terms, names }: AlertFields): TermRange[] {
  const { text, tags, tokens, tokenIndexes } = terms;
  const candidates: TermRange[] = names.slice();
  let startIndex = tags.indexOf('word');
  while (startIndex !== -1) {
    let endIndex = startIndex + 1;
    while (tags[endIndex] === 'word') {
      endIndex++;
    }
    if (!NON_NAME_END_TAGS.has(tags[endIndex]!)) {
      while (startIndex < endIndex && text.includes(tokens[tokenIndexes[startIndex]!]!)) {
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

/** A run of words is only the start of a name such as "STOP & SHOP 0412". */
export function getCandidateText(terms: Terms, { startIndex, endIndex }: TermRange): string {
  const isComplete = terms.tags[startIndex] === 'name';
  return getRangeText(terms, {
    startIndex,
    endIndex: isComplete ? endIndex : findNameEndIndex(terms, startIndex),
  });
}
