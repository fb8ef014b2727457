import type { TokenizedText } from '../../text/tokenize-text';
import type { LEXICON } from './lexicon';

export type Tag = keyof typeof LEXICON | 'amount' | 'date' | 'name' | 'number' | 'upiAddress';

/**
 * A message as a sequence of tagged terms. A term is a lexicon phrase, a date, a UPI address or any
 * other token. An empty 'stop' term at each end bounds every search.
 */
export type Terms = Omit<TokenizedText, 'isPlain'> & {
  tags: Tag[];
  /** Has the bit of each scanned tag, also when a later step replaces that tag. */
  tagMask: number;
  /** The index in `tokens` of each term's first token. */
  tokenIndexes: number[];
  /** Caches the offset in `text` of tokens that occur more than once. */
  tokenOffsets: number[] | null;
  /** The indexes of the terms that each reader starts from, so that none visits every term. */
  numberIndexes: number[];
  accountIndexes: number[];
  introducerIndexes: number[];
  /** The sum of the movement model's weights for the terms. */
  weightSum: number;
};

/** The terms from `startIndex` up to, but excluding, `endIndex`. */
export type TermRange = { startIndex: number; endIndex: number };

export function getFirstToken(terms: Terms, index: number): string {
  return terms.tokens[terms.tokenIndexes[index]!] ?? '';
}

export function getLastToken(terms: Terms, index: number): string {
  return terms.tokens[terms.tokenIndexes[index + 1]! - 1] ?? '';
}

function getTokenOffset(terms: Terms, tokenIndex: number): number {
  const { lowerCaseText, tokens } = terms;
  const token = tokens[tokenIndex];
  if (token === undefined) {
    return lowerCaseText.length;
  }
  const firstOffset = lowerCaseText.indexOf(token);
  if (!lowerCaseText.includes(token, firstOffset + 1)) {
    return firstOffset;
  }
  terms.tokenOffsets ??= [];
  return (terms.tokenOffsets[tokenIndex] ??= lowerCaseText.indexOf(
    token,
    getTokenEndOffset(terms, tokenIndex - 1),
  ));
}

function getTokenEndOffset(terms: Terms, tokenIndex: number): number {
  return tokenIndex < 0 ? 0 : getTokenOffset(terms, tokenIndex) + terms.tokens[tokenIndex]!.length;
}

export function getStartOffset(terms: Terms, index: number): number {
  return getTokenOffset(terms, terms.tokenIndexes[index]!);
}

function getEndOffset(terms: Terms, index: number): number {
  return getTokenEndOffset(terms, (terms.tokenIndexes[index + 1] ?? terms.tokens.length) - 1);
}

/** Returns the terms as the message writes them, without a final full stop. */
export function getRangeText(terms: Terms, { startIndex, endIndex }: TermRange): string {
  const { text, lowerCaseText, tokens, tokenIndexes } = terms;
  const firstTokenIndex = tokenIndexes[startIndex]!;
  let endTokenIndex = tokenIndexes[endIndex]!;
  if (tokens[endTokenIndex - 1] === '.') {
    endTokenIndex--;
  }
  const startOffset = getTokenOffset(terms, firstTokenIndex);
  let endOffset = startOffset;
  for (let tokenIndex = firstTokenIndex; tokenIndex < endTokenIndex; tokenIndex++) {
    const token = tokens[tokenIndex]!;
    endOffset = lowerCaseText.indexOf(token, endOffset) + token.length;
  }
  return text.slice(startOffset, endOffset);
}

/** True when no white space separates the token at `tokenIndex` from the previous token. */
export function isTokenAttached(terms: Terms, tokenIndex: number): boolean {
  const { lowerCaseText, tokens } = terms;
  const token = tokens[tokenIndex];
  if (
    tokenIndex === 0 ||
    token === undefined ||
    !lowerCaseText.includes(tokens[tokenIndex - 1] + token)
  ) {
    return false;
  }
  return lowerCaseText[getTokenEndOffset(terms, tokenIndex - 1)] === token[0];
}

/** True when no white space separates the term at `index` from the previous term. */
export function isAttached(terms: Terms, index: number): boolean {
  return isTokenAttached(terms, terms.tokenIndexes[index] ?? 0);
}

export function isCapitalized(terms: Terms, index: number): boolean {
  return isTokenCapitalized(terms, terms.tokenIndexes[index]!);
}

/** Also true for "iPhone", because a token that `text` lacks needs no offset. */
export function isTokenCapitalized(terms: Terms, tokenIndex: number): boolean {
  const { text } = terms;
  if (!text.includes(terms.tokens[tokenIndex] ?? '')) {
    return true;
  }
  const offset = getTokenOffset(terms, tokenIndex);
  return text[offset] !== terms.lowerCaseText[offset];
}

export function endsInUpperCase(terms: Terms, index: number): boolean {
  const offset = getEndOffset(terms, index) - 1;
  return terms.text[offset] !== terms.lowerCaseText[offset];
}

/** Returns the first index after `index` whose tag is not in `skippedTags`. */
export function findNextIndex(tags: Tag[], index: number, skippedTags: Set<Tag>): number {
  let nextIndex = index + 1;
  while (skippedTags.has(tags[nextIndex]!)) {
    nextIndex++;
  }
  return nextIndex;
}

/** Returns the last index before `index` whose tag is not in `skippedTags`. */
export function findPreviousIndex(tags: Tag[], index: number, skippedTags: Set<Tag>): number {
  let previousIndex = index - 1;
  while (skippedTags.has(tags[previousIndex]!)) {
    previousIndex--;
  }
  return previousIndex;
}

/** Returns the first of `tags` that is in `tagSet`. */
export function findFirstTag(tags: Tag[], tagSet: Set<Tag>): Tag | undefined {
  // Passing the method, and not a closure, keeps the loop out of the bytecode interpreter.
  return tags.find(tagSet.has, tagSet);
}

export function includesAny(tags: Tag[], tagSet: Set<Tag>): boolean {
  return tags.some(tagSet.has, tagSet);
}

export function findSentence(tags: Tag[], index: number): TermRange {
  return { startIndex: tags.lastIndexOf('stop', index) + 1, endIndex: tags.indexOf('stop', index) };
}

export function setTags(tags: Tag[], { startIndex, endIndex }: TermRange, tag: Tag): void {
  for (let index = startIndex; index < endIndex; index++) {
    tags[index] = tag;
  }
}
