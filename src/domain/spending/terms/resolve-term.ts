import { countMonthFirstDateTokens } from './count-date-tokens';
import { getTagBit } from './tag-mask';
import {
  endsInUpperCase,
  getFirstToken,
  getLastToken,
  isAttached,
  isTokenAttached,
  isTokenCapitalized,
  type Tag,
  type Terms,
} from './terms';

const BALANCE_VALUE_PATTERN = /^\$|\.\d\d$/;

/** False for the first word of a name, as in "To Call Taxi". */
export function startsFooter(terms: Terms, index: number): boolean {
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
export function resolveLastTerm(terms: Terms, nextTokenIndex: number): number {
  const { tags, tokens } = terms;
  const index = tags.length - 1;
  const tokenIndex = nextTokenIndex - 1;
  switch (tags[index]) {
    case 'initial':
      tags[index] = 'word';
      return isInitial(terms, index, nextTokenIndex) ? nextTokenIndex : tokenIndex;
    case 'month': {
      const dateTokenCount = countMonthFirstDateTokens(tokens, tokenIndex);
      tags[index] = dateTokenCount === 0 ? 'month' : 'date';
      return tokenIndex + Math.max(1, dateTokenCount);
    }
    case 'avail':
      // "Avail $52" and "Avail 52.10" state a balance, whereas "Avail Rs 500 off" is an offer.
      tags[index] = BALANCE_VALUE_PATTERN.test(tokens[nextTokenIndex] ?? '') ? 'balance' : 'offer';
      terms.tagMask |= getTagBit(tags[index]);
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

/** The full stop in "K.P. OPTICALS" ends no sentence, and that in "to RAMESH K. Use the app" does. */
function isInitial(terms: Terms, index: number, nextTokenIndex: number): boolean {
  const previousToken = index > 1 ? getLastToken(terms, index - 1) : '';
  if (previousToken === '.') {
    return true;
  }
  const nextToken = terms.tokens[nextTokenIndex] ?? '';
  const endsName =
    terms.tags[index - 1] === 'word' &&
    (nextToken === '' || (nextToken.length > 1 && isTokenCapitalized(terms, nextTokenIndex)));
  return !endsName && !isAttached(terms, index);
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
