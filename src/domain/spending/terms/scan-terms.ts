import type { TokenizedText } from '../../text/tokenize-text';
import { LEXICON } from './lexicon';
import { createPhraseTrie, matchPhrase } from './phrase-trie';
import { getTermLength, isAttached, type Tag, type Terms } from './terms';

const TRIE = createPhraseTrie<Tag>(LEXICON);

const MONTH = `(?:${LEXICON.month.split(/,\s+/).join('|')})(?![a-z])`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? ?20\d\d|[-/' ]?(?:20)?\d\d(?!:\d\d\b(?!:\d\d:)))`;
const DATE_OR_TIME_PATTERN = new RegExp(
  `(?:${[
    String.raw`\d\d?[-/]\d\d?(?:[-/](?:20)?\d\d)?`,
    String.raw`\d\d?(?::\d\d){1,2}(?: ?[ap]m\b)?`,
    String.raw`\d\d?\.\d\d?\.(?:20)?\d\d`,
    String.raw`20\d\d[-/]\d\d[-/]\d\d`,
    `${DAY}[-/ ]?${MONTH}${YEAR}?`,
    String.raw`[a-z]+\.?[- ]${DAY}(?:,? 20\d\d)?`,
  ].join('|')})(?!\\d)`,
  'y',
);
const MAX_UPI_ADDRESS_TERM_COUNT = 30;

/** Groups the tokens of `text` into tagged terms. The result can be changed by its caller. */
export function scanTerms({ text, lowerCaseText, tokens }: TokenizedText): Terms {
  const tags: Tag[] = [];
  const startOffsets: number[] = [];
  const endOffsets: number[] = [];
  const terms = { text, lowerCaseText, tags, startOffsets, endOffsets };
  let offset = 0;
  let termEndOffset = 0;

  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    let startOffset = lowerCaseText.indexOf(token, offset);
    offset = startOffset + token.length;
    if (startOffset < termEndOffset) {
      continue;
    }

    let tag: Tag = 'number';
    if (token[0]! > '9' || token[0]! < '0') {
      const phrase = matchPhrase(TRIE, tokens, index);
      tag = phrase?.tag ?? getUnlistedTag(token);
      for (let count = phrase?.tokenCount ?? 1; count > 1; count--) {
        const nextToken = tokens[++index]!;
        offset = lowerCaseText.indexOf(nextToken, offset) + nextToken.length;
      }
    }
    termEndOffset = offset;

    if (tag === 'month' || (tag === 'number' && canStartDate(terms, token))) {
      DATE_OR_TIME_PATTERN.lastIndex = startOffset;
      if (DATE_OR_TIME_PATTERN.test(lowerCaseText)) {
        tag = 'date';
        termEndOffset = DATE_OR_TIME_PATTERN.lastIndex;
      }
    } else if (tag === 'stop' && followsInitial(terms, startOffset)) {
      tag = 'symbol';
    } else if (tag === 'link') {
      termEndOffset = findWordEndOffset(lowerCaseText, offset);
    } else if (tag === 'atSign' && isInsideUpiAddress(terms, startOffset)) {
      tag = 'upiAddress';
      startOffset = popUpiUserName(terms);
      termEndOffset += tokens[index + 1]!.length;
    }
    tags.push(tag);
    startOffsets.push(startOffset);
    endOffsets.push(termEndOffset);
  }
  return terms;
}

function getUnlistedTag(token: string): Tag {
  if (token === '\n') {
    return 'lineBreak';
  }
  return token[1] === 'x' && token.startsWith('xxx') ? 'mask' : 'word';
}

function canStartDate({ tags }: Terms, token: string): boolean {
  const previousTag = tags[tags.length - 1];
  if (previousTag === 'INR' || previousTag === 'USD' || previousTag === 'mask') {
    return false;
  }
  return token.length <= 2 || token[2] === '.' || token.startsWith('20');
}

/** The full stop in "K.P. OPTICALS" or "U.S. Bank" does not end a sentence. */
function followsInitial(terms: Terms, offset: number): boolean {
  const index = terms.tags.length - 1;
  return (
    (terms.tags[index] === 'word' || terms.tags[index] === 'article') &&
    getTermLength(terms, index) === 1 &&
    terms.text[offset] === '.' &&
    (!isAttached(terms, index) || terms.text[offset - 2] === '.')
  );
}

function findWordEndOffset(text: string, offset: number): number {
  let endOffset = offset;
  while (endOffset < text.length && text[endOffset]! > ' ') {
    endOffset++;
  }
  return endOffset;
}

function isInsideUpiAddress({ lowerCaseText, tags }: Terms, atSignOffset: number): boolean {
  const nextCharacter = lowerCaseText[atSignOffset + 1] ?? '';
  const previousCharacter = lowerCaseText[atSignOffset - 1] ?? '';
  const isPreposition = tags.at(-1) === 'debited';
  return previousCharacter > ' ' && nextCharacter >= 'a' && nextCharacter <= 'z' && !isPreposition;
}

/** Removes the terms before the "@" of a UPI address and returns the offset of the first. */
function popUpiUserName(terms: Terms): number {
  const { tags, startOffsets, endOffsets } = terms;
  const minIndex = tags.length - MAX_UPI_ADDRESS_TERM_COUNT;
  let index = tags.length - 1;
  while (index > minIndex && isAttached(terms, index) && !endsLabel(tags, index - 1)) {
    index--;
  }
  const startOffset = startOffsets[index]!;
  tags.length = startOffsets.length = endOffsets.length = index;
  return startOffset;
}

function endsLabel(tags: Tag[], index: number): boolean {
  const tag = tags[index];
  if (tag === 'dash') {
    return tags[index - 1] === 'channel' || tags[index - 1] === 'nameLabel';
  }
  return tag === 'colon' || tag === 'slash' || tag === 'separator' || tag === 'lineBreak';
}
