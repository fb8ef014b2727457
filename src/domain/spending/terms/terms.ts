import type { LEXICON } from './lexicon';

export type Tag =
  keyof typeof LEXICON | 'amount' | 'date' | 'lineBreak' | 'name' | 'number' | 'upiAddress';

/**
 * A message as a sequence of tagged terms. A term is a lexicon phrase, an amount, a date, a UPI
 * address or any other token. The arrays are parallel, so that searching `tags` is a native call.
 */
export type Terms = {
  text: string;
  lowerCaseText: string;
  tags: Tag[];
  startOffsets: number[];
  endOffsets: number[];
};

/** The terms from `startIndex` up to, but excluding, `endIndex`. */
export type TermRange = { startIndex: number; endIndex: number };

export function getRangeText(terms: Terms, { startIndex, endIndex }: TermRange): string {
  return terms.text.slice(terms.startOffsets[startIndex], terms.endOffsets[endIndex - 1]);
}

export function getLowerCaseText(terms: Terms, index: number): string {
  return terms.lowerCaseText.slice(terms.startOffsets[index], terms.endOffsets[index]);
}

export function getTermLength(terms: Terms, index: number): number {
  return terms.endOffsets[index]! - terms.startOffsets[index]!;
}

/** True when no white space separates the term at `index` from the previous term. */
export function isAttached(terms: Terms, index: number): boolean {
  return index > 0 && terms.startOffsets[index] === terms.endOffsets[index - 1];
}

export function isCapitalized(terms: Terms, index: number): boolean {
  const offset = terms.startOffsets[index]!;
  return terms.text[offset] !== terms.lowerCaseText[offset];
}

export function endsInUpperCase(terms: Terms, index: number): boolean {
  const offset = terms.endOffsets[index]! - 1;
  return terms.text[offset] !== terms.lowerCaseText[offset];
}

/** Bounds every search around a term, which keeps parsing linear in the length of the message. */
const MAX_SKIP_COUNT = 12;

/** Returns the first index after `index` whose tag is not in `skippedTags`. */
export function findNextIndex(tags: Tag[], index: number, skippedTags: Set<Tag>): number {
  let nextIndex = index + 1;
  while (skippedTags.has(tags[nextIndex]!) && nextIndex - index < MAX_SKIP_COUNT) {
    nextIndex++;
  }
  return nextIndex;
}

/** Returns the last index before `index` whose tag is not in `skippedTags`, or -1. */
export function findPreviousIndex(tags: Tag[], index: number, skippedTags: Set<Tag>): number {
  const minIndex = Math.max(0, index - MAX_SKIP_COUNT);
  let previousIndex = index - 1;
  while (previousIndex >= minIndex && skippedTags.has(tags[previousIndex]!)) {
    previousIndex--;
  }
  return previousIndex;
}

/** Returns the indexes of the terms with one of `searchedTags`, in the order of `searchedTags`. */
export function listIndexes(tags: Tag[], searchedTags: readonly Tag[]): number[] {
  const indexes: number[] = [];
  searchedTags.forEach((tag) => {
    for (let index = tags.indexOf(tag); index !== -1; index = tags.indexOf(tag, index + 1)) {
      indexes.push(index);
    }
  });
  return indexes;
}

export function findSentence(tags: Tag[], index: number): TermRange {
  const stopIndex = tags.indexOf('stop', index);
  return {
    startIndex: tags.lastIndexOf('stop', index) + 1,
    endIndex: stopIndex === -1 ? tags.length : stopIndex,
  };
}

export function setTags(tags: Tag[], { startIndex, endIndex }: TermRange, tag: Tag): void {
  for (let index = startIndex; index < endIndex; index++) {
    tags[index] = tag;
  }
}
