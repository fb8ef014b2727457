import type { TokenizedText } from '../../text/tokenize-text';
import { countDateTokens, countMonthFirstDateTokens } from './count-date-tokens';
import { findLongestPhrase } from './phrase-trie';
import {
  endsInUpperCase,
  getFirstToken,
  isAttached,
  isTokenAttached,
  type Tag,
  type Terms,
} from './terms';
import { DATE_KEYWORD, type Vocabulary } from './vocabulary';

/** Several times the length of any alert. The limit bounds the cost of every later rule. */
const MAX_TOKEN_COUNT = 300;
const BALANCE_VALUE_PATTERN = /^\$|\.\d\d$/;

/**
 * Groups the tokens of a message into tagged terms. With an `endTag`, scanning ends at the first
 * such term that follows a statement about money.
 */
export function scanTerms(
  { text, lowerCaseText, tokens }: TokenizedText,
  vocabulary: Vocabulary,
  endTag?: 'footer',
): Terms {
  const terms: Terms = {
    text,
    lowerCaseText,
    tokens,
    tags: ['stop'],
    tokenIndexes: [0],
    tokenOffsets: [],
    numberIndexes: [],
    accountIndexes: [],
    introducerIndexes: [],
    keywords: [],
  };
  const endTokenIndex = appendTerms(terms, vocabulary, endTag);
  terms.tokenIndexes[terms.tags.length] = endTokenIndex;
  terms.tags.push('stop');
  return terms;
}

/** Returns the index of the first token that is in no term. */
function appendTerms(terms: Terms, { trie }: Vocabulary, endTag: Tag | undefined): number {
  const { tokens, tags, tokenIndexes, keywords } = terms;
  const tokenCount = Math.min(tokens.length, MAX_TOKEN_COUNT);
  let tokenIndex = 0;
  for (let index = 1; tokenIndex < tokenCount; index++) {
    tokenIndexes[index] = tokenIndex;
    const token = tokens[tokenIndex]!;
    let node = trie.get(token);
    if (node === undefined) {
      // The lexicon lists every ASCII symbol, so a token that sorts before ":" is a number.
      if (token > ':') {
        tags[index] = 'word';
        tokenIndex++;
      } else {
        tokenIndex += appendNumber(terms, index, tokenIndex);
      }
      continue;
    }
    if (node.children?.has(tokens[tokenIndex + 1]!)) {
      node = findLongestPhrase(node, tokens, tokenIndex);
    }
    const keyword = node.value;
    tokenIndex += node.tokenCount;
    if (keyword === null) {
      tags[index] = 'word';
      continue;
    }
    tags[index] = keyword.tag;
    if (keyword.isSignificant) {
      keywords.push(keyword);
    }
    if (keyword.indexListName !== null) {
      terms[keyword.indexListName].push(index);
    }
    if (keyword.isContextual) {
      if (keyword.tag === endTag && startsFooter(terms, index)) {
        tags.pop();
        return tokenIndexes[index]!;
      }
      tokenIndex = resolveLastTerm(terms, tokenIndex);
      index = tags.length - 1;
    }
  }
  return tokenIndex;
}

/** Tags the number or date at `tokenIndex`, and returns its token count. */
function appendNumber(terms: Terms, index: number, tokenIndex: number): number {
  const { tags } = terms;
  const previousTag = tags[index - 1];
  tags[index] = 'number';
  if (previousTag === 'mask' || previousTag === 'reference' || previousTag === 'numberLabel') {
    return 1;
  }
  const dateTokenCount =
    previousTag === 'INR' || previousTag === 'USD' ? 0 : countDateTokens(terms.tokens, tokenIndex);
  if (dateTokenCount === 0) {
    terms.numberIndexes.push(index);
    return 1;
  }
  tags[index] = 'date';
  terms.keywords.push(DATE_KEYWORD);
  return dateTokenCount;
}

/** False for the first word of a name, as in "To Call Taxi". */
function startsFooter(terms: Terms, index: number): boolean {
  const previousTag = terms.tags[index - 1];
  return previousTag !== 'to' && previousTag !== 'at' && hasStatement(terms.tags);
}

function hasStatement(tags: Tag[]): boolean {
  return (
    tags.includes('INR') ||
    tags.includes('USD') ||
    (tags.includes('number') && (tags.includes('debited') || tags.includes('credited')))
  );
}

/** Corrects the last term from its neighbours, and returns the index of the token after it. */
function resolveLastTerm(terms: Terms, nextTokenIndex: number): number {
  const { tags, tokens } = terms;
  const index = tags.length - 1;
  const tokenIndex = nextTokenIndex - 1;
  switch (tags[index]) {
    case 'stop':
      if (tokens[tokenIndex - 1]?.length === 1 && followsInitial(terms, index)) {
        tags[index] = 'symbol';
      }
      return nextTokenIndex;
    case 'month': {
      const dateTokenCount = countMonthFirstDateTokens(tokens, tokenIndex);
      tags[index] = dateTokenCount === 0 ? 'month' : 'date';
      return tokenIndex + Math.max(1, dateTokenCount);
    }
    case 'offer':
      // "Avail $52" and "Avail 52.10" state a balance, whereas "Avail Rs 500 off" is an offer.
      if (
        tokens[tokenIndex] === 'avail' &&
        BALANCE_VALUE_PATTERN.test(tokens[nextTokenIndex] ?? '')
      ) {
        tags[index] = 'balance';
      }
      return nextTokenIndex;
    case 'link':
      return skipAttachedTokens(terms, nextTokenIndex);
    case 'atSign':
      if (!isInsideUpiAddress(terms, index)) {
        terms.introducerIndexes.push(index);
        return nextTokenIndex;
      }
      mergeUpiAddress(terms, index);
      return nextTokenIndex + 1;
    default:
      return nextTokenIndex;
  }
}

/** The full stop in "K.P. OPTICALS" or "U.S. Bank" does not end a sentence. */
function followsInitial(terms: Terms, stopIndex: number): boolean {
  const { tags } = terms;
  const index = stopIndex - 1;
  return (
    (tags[index] === 'word' || tags[index] === 'article') &&
    (getFirstToken(terms, index - 1) === '.' || !isAttached(terms, index))
  );
}

function skipAttachedTokens(terms: Terms, startTokenIndex: number): number {
  let tokenIndex = startTokenIndex;
  while (isTokenAttached(terms, tokenIndex) && terms.tokens[tokenIndex] !== '\n') {
    tokenIndex++;
  }
  return tokenIndex;
}

/** False for the "@" of "spent @NIMBUS" and "spent@NIMBUS", which means "at". */
function isInsideUpiAddress(terms: Terms, atSignIndex: number): boolean {
  const tokenIndex = terms.tokenIndexes[atSignIndex]!;
  return (
    terms.tags[atSignIndex - 1] !== 'debited' &&
    isTokenAttached(terms, tokenIndex + 1) &&
    isTokenAttached(terms, tokenIndex) &&
    terms.tokens[tokenIndex + 1]! >= 'a'
  );
}

/** Replaces the "@" and the attached terms before it with one term. */
function mergeUpiAddress(terms: Terms, atSignIndex: number): void {
  let index = atSignIndex - 1;
  while (isAttached(terms, index) && !precedesUpiAddress(terms, index - 1)) {
    index--;
  }
  terms.tags.length = terms.tokenIndexes.length = index + 1;
  terms.tags[index] = 'upiAddress';
  for (const indexes of [terms.numberIndexes, terms.accountIndexes, terms.introducerIndexes]) {
    while ((indexes.at(-1) ?? 0) >= index) {
      indexes.pop();
    }
  }
  // The phrase "to pay" has consumed the preposition of "to pay98@paytm".
  if (getFirstToken(terms, index) === 'to') {
    terms.tags.splice(index, 0, 'to');
    terms.tokenIndexes.push(terms.tokenIndexes[index]! + 1);
    terms.introducerIndexes.push(index);
  }
}

/** The dash of "UPI-asha@ybl" precedes the address, and that of "asha-1@ybl" is a part of it. */
function precedesUpiAddress(terms: Terms, index: number): boolean {
  const tag = terms.tags[index];
  if (tag === 'dash') {
    return endsInUpperCase(terms, index - 1);
  }
  return tag === 'colon' || tag === 'slash' || tag === 'separator' || tag === 'lineBreak';
}
