import { LEXICON } from './lexicon';
import { splitPhrases } from './phrase-trie';

const MONTHS = new Set(splitPhrases(LEXICON.month));
const ORDINAL_SUFFIXES = new Set(['st', 'nd', 'rd', 'th']);
const MONTH_PREFIXES = new Set(['-', '/', 'of']);
const YEAR_PREFIXES = new Set(['-', '/', ',', "'", '’']);

/**
 * Returns the token count of the date or time that starts with the number at `index`, or 0.
 * Reads "04/03/26", "2026-03-04", "04.03.2026", "19:42:08", "04Mar26" and "4th March 2026".
 */
export function countDateTokens(tokens: string[], index: number): number {
  const token = tokens[index]!;
  const nextToken = tokens[index + 1]!;
  if (token.length > 2 && (nextToken !== '-' || !isFullYear(token))) {
    return token[2] === '.' && token[5] === '.' ? 1 : 0;
  }
  if (nextToken === '-' || nextToken === '/' || nextToken === ':') {
    const secondPart = tokens[index + 2];
    if (isShortNumber(secondPart)) {
      return tokens[index + 3] === nextToken && isNumber(tokens[index + 4]) ? 5 : 3;
    }
    return nextToken !== ':' && MONTHS.has(secondPart!) ? skipYear(tokens, index + 3) - index : 0;
  }
  let monthIndex = ORDINAL_SUFFIXES.has(nextToken) ? index + 2 : index + 1;
  if (MONTH_PREFIXES.has(tokens[monthIndex]!)) {
    monthIndex++;
  }
  return MONTHS.has(tokens[monthIndex]!) ? skipYear(tokens, monthIndex + 1) - index : 0;
}

/** Returns the token count of a date such as "Mar 4, 2026", whose month is at `index`, or 0. */
export function countMonthFirstDateTokens(tokens: string[], index: number): number {
  const dayIndex = tokens[index + 1] === '.' || tokens[index + 1] === '-' ? index + 2 : index + 1;
  if (!isShortNumber(tokens[dayIndex])) {
    return 0;
  }
  return skipYear(tokens, dayIndex + (ORDINAL_SUFFIXES.has(tokens[dayIndex + 1]!) ? 2 : 1)) - index;
}

/** Returns the index after the year that starts at `index`, or `index` when there is none. */
function skipYear(tokens: string[], index: number): number {
  const yearIndex = YEAR_PREFIXES.has(tokens[index]!) ? index + 1 : index;
  const year = tokens[yearIndex];
  const isYear = isShortNumber(year) ? tokens[yearIndex + 1] !== ':' : isFullYear(year);
  return isYear ? yearIndex + 1 : index;
}

function isNumber(token = ''): boolean {
  return token >= '0' && token < ':';
}

function isShortNumber(token = ''): boolean {
  return token.length <= 2 && token >= '0' && token < ':';
}

function isFullYear(token = ''): boolean {
  return token.length === 4 && token.startsWith('20');
}
