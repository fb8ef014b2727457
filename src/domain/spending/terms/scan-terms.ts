import type { TokenizedText } from '../../text/tokenize-text';
import { LEXICON } from './lexicon';
import { createPhraseTrie, findLongestPhrase, splitPhrases } from './phrase-trie';
import { endsInUpperCase, getTermLength, isAttached, type Tag, type Terms } from './terms';

const TRIE = createPhraseTrie<Tag>(LEXICON);

const MONTH = `(?:${splitPhrases(LEXICON.month).join('|')})(?![a-z])`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:[-/,]? ?20\d\d|[-/' ]?'?\d\d(?![:.]\d))`;
const DATE_OR_TIME_PATTERN = new RegExp(
  `(?:${[
    String.raw`\d\d?[-/]\d\d?(?:[-/](?:20)?\d\d)?`,
    String.raw`\d\d?(?::\d\d){1,2}(?: ?[ap]m\b)?`,
    String.raw`\d\d?\.\d\d?\.(?:20)?\d\d`,
    String.raw`20\d\d[-/]\d\d[-/]\d\d`,
    `${DAY}(?:[-/ ]| of )?${MONTH}${YEAR}?`,
    String.raw`[a-z]+\.?[- ]${DAY}(?:(?:,? |[,-])20\d\d)?`,
  ].join('|')})(?!\\d)`,
  'y',
);
const MAX_UPI_ADDRESS_TERM_COUNT = 30;

/**
 * Groups the tokens of a message into tagged terms. Scanning ends at the first term with `endTag`
 * that follows a statement about money.
 */
export function scanTerms({ text, lowerCaseText, tokens }: TokenizedText, endTag?: Tag): Terms {
  const tags: Tag[] = [];
  const startOffsets: number[] = [];
  const endOffsets: number[] = [];
  const terms = { text, lowerCaseText, tags, startOffsets, endOffsets };
  const tokenCount = tokens.length;
  let tokenEndOffset = 0;
  let endOffset = 0;

  for (let index = 0; index < tokenCount; index++) {
    const token = tokens[index]!;
    let startOffset = lowerCaseText.indexOf(token, tokenEndOffset);
    tokenEndOffset = startOffset + token.length;
    if (startOffset < endOffset) {
      continue;
    }

    let tag: Tag;
    const node = TRIE.get(token);
    if (node === undefined) {
      tag = getUnlistedTag(token);
    } else if (node.children === null) {
      tag = node.tag!;
    } else {
      const phrase = findLongestPhrase(node, tokens, index);
      tag = phrase.tag ?? 'word';
      for (let count = phrase.tokenCount; count > 1; count--) {
        const nextToken = tokens[++index]!;
        tokenEndOffset = lowerCaseText.indexOf(nextToken, tokenEndOffset) + nextToken.length;
      }
    }
    endOffset = tokenEndOffset;

    if (tag === 'number' ? canStartDate(tags, token) : tag === 'month') {
      DATE_OR_TIME_PATTERN.lastIndex = startOffset;
      if (DATE_OR_TIME_PATTERN.test(lowerCaseText)) {
        tag = 'date';
        endOffset = DATE_OR_TIME_PATTERN.lastIndex;
      }
    } else if (tag === 'stop' && followsInitial(terms, startOffset)) {
      tag = 'symbol';
    } else if (tag === 'link') {
      endOffset = findWordEndOffset(lowerCaseText, endOffset);
    } else if (tag === 'atSign' && isInsideUpiAddress(terms, startOffset)) {
      tag = 'upiAddress';
      startOffset = popUpiUserName(terms);
      endOffset += tokens[index + 1]!.length;
    } else if (tag === endTag && hasStatement(tags)) {
      break;
    }
    tags.push(tag);
    startOffsets.push(startOffset);
    endOffsets.push(endOffset);
  }
  return terms;
}

function hasStatement(tags: Tag[]): boolean {
  return (
    tags.includes('INR') ||
    tags.includes('USD') ||
    (tags.includes('number') && (tags.includes('debited') || tags.includes('credited')))
  );
}

function getUnlistedTag(token: string): Tag {
  const firstCharacter = token[0]!;
  if (firstCharacter > '9') {
    return firstCharacter === 'x' && token.startsWith('xxx') ? 'mask' : 'word';
  }
  if (firstCharacter >= '0') {
    return 'number';
  }
  return token === '\n' ? 'lineBreak' : 'symbol';
}

function canStartDate(tags: Tag[], token: string): boolean {
  if (token.length > 2 && token[2] !== '.' && !token.startsWith('20')) {
    return false;
  }
  const previousTag = tags.at(-1);
  return previousTag !== 'INR' && previousTag !== 'USD' && previousTag !== 'mask';
}

/** The full stop in "K.P. OPTICALS" or "U.S. Bank" does not end a sentence. */
function followsInitial(terms: Terms, offset: number): boolean {
  const { tags, text } = terms;
  const index = tags.length - 1;
  return (
    (tags[index] === 'word' || tags[index] === 'article') &&
    getTermLength(terms, index) === 1 &&
    text[offset] === '.' &&
    (!isAttached(terms, index) || text[offset - 2] === '.')
  );
}

function findWordEndOffset(text: string, offset: number): number {
  let endOffset = offset;
  while (endOffset < text.length && text[endOffset]! > ' ') {
    endOffset++;
  }
  return endOffset;
}

/** False for the "@" of "spent @NIMBUS" and "spent@NIMBUS", which means "at". */
function isInsideUpiAddress({ lowerCaseText, tags }: Terms, atSignOffset: number): boolean {
  const nextCharacter = lowerCaseText[atSignOffset + 1] ?? '';
  const previousCharacter = lowerCaseText[atSignOffset - 1] ?? '';
  const followsVerb = tags.at(-1) === 'debited';
  return previousCharacter > ' ' && nextCharacter >= 'a' && nextCharacter <= 'z' && !followsVerb;
}

/** Removes the terms before the "@" of a UPI address and returns the offset of the first. */
function popUpiUserName(terms: Terms): number {
  const { tags, startOffsets, endOffsets } = terms;
  const minIndex = tags.length - MAX_UPI_ADDRESS_TERM_COUNT;
  let index = tags.length - 1;
  while (index > minIndex && isAttached(terms, index) && !precedesUpiAddress(terms, index - 1)) {
    index--;
  }
  const startOffset = startOffsets[index]!;
  tags.length = startOffsets.length = endOffsets.length = index;
  return startOffset;
}

/** The dash of "UPI-asha@ybl" precedes the address, and that of "asha-1@ybl" is a part of it. */
function precedesUpiAddress(terms: Terms, index: number): boolean {
  const tag = terms.tags[index];
  if (tag === 'dash') {
    return index === 0 || endsInUpperCase(terms, index - 1);
  }
  return tag === 'colon' || tag === 'slash' || tag === 'separator' || tag === 'lineBreak';
}
