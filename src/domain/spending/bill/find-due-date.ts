import { addDays, differenceInCalendarDays, isExists, lightFormat } from 'date-fns';
import { minBy } from 'es-toolkit';

import type { Currency } from '../parsed-transaction';
import { findPreviousIndex, getRangeText, type Tag, type Terms } from '../terms/terms';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const CUE_FILLER_TAGS = new Set<Tag>([
  'on',
  'auxiliary',
  'colon',
  'dash',
  'of',
  'for',
  'article',
  'word',
  'conjunction',
  'payment',
  'separator',
]);
const DAY_COUNT_PATTERN = /\b(?:due|pay) (?:with)?in (\d\d?) days?/;
const WEEKDAY_PATTERN = /\bdue (?:on |by |this )?(sun|mon|tue|wed|thu|fri|sat)(?:[a-z]{0,3}day)?\b/;
const DAY_OF_MONTH_PATTERN = /\b(?:due|due on|by|before) (?:the )?(\d\d?)(?:st|nd|rd|th)\b/;

/**
 * Returns the due date as `YYYY-MM-DD`. `dateMs` resolves a date that has no year, and `currency`
 * decides whether "04/02" starts with the month.
 */
export function findDueDate(terms: Terms, dateMs: number, currency: Currency): string | null {
  const index = findDueDateIndex(terms);
  const date =
    index === null
      ? findImpliedDate(terms.lowerCaseText, dateMs)
      : parseDate(getDateText(terms, index), dateMs, currency);
  return date === null ? null : lightFormat(date, 'yyyy-MM-dd');
}

function findDueDateIndex(terms: Terms): number | null {
  const { tags } = terms;
  let bestIndex = null;
  let bestScore = 0;
  let isAfterCue = false;
  for (let index = 0; index < tags.length; index++) {
    const tag = tags[index];
    if (tag === 'due' || tag === 'future' || tag === 'mandate' || tag === 'stop') {
      isAfterCue = tag !== 'stop';
    } else if (
      (tag === 'date' || tag === 'relativeDate') &&
      !getDateText(terms, index).includes(':')
    ) {
      const score = scoreDueDate(terms, index, isAfterCue);
      if (score > bestScore) {
        bestIndex = index;
        bestScore = score;
      }
    }
  }
  return bestIndex;
}

function scoreDueDate({ tags }: Terms, index: number, isAfterCue: boolean): number {
  const cueTag = tags[findPreviousIndex(tags, index, CUE_FILLER_TAGS)];
  if (cueTag === 'due') {
    return 3;
  }
  if (cueTag === 'by' || cueTag === 'deadline') {
    return 2;
  }
  return isAfterCue && cueTag !== 'bill' ? 1 : 0;
}

function parseDate(text: string, dateMs: number, currency: Currency): Date | null {
  const numbers = text.match(/\d+/g)?.map(Number);
  if (numbers === undefined) {
    return addDays(dateMs, Number(text === 'tomorrow') - Number(text === 'yesterday'));
  }
  const [first = 0, second, third] = numbers;
  const monthIndex = MONTH_PREFIXES.findIndex((prefix) => text.includes(prefix));
  if (monthIndex !== -1 || second === undefined) {
    return createDate(second, monthIndex, first, dateMs);
  }
  if (first > 31) {
    return createDate(first, second - 1, third ?? 0, dateMs);
  }
  const isMonthFirst = second > 12 || (currency === 'USD' && first <= 12);
  return isMonthFirst
    ? createDate(third, first - 1, second, dateMs)
    : createDate(third, second - 1, first, dateMs);
}

/** Without a `year`, returns the matching date that is nearest to `dateMs`. */
function createDate(
  year: number | undefined,
  monthIndex: number,
  day: number,
  dateMs: number,
): Date | null {
  const currentYear = new Date(dateMs).getFullYear();
  const years =
    year === undefined ? [currentYear - 1, currentYear, currentYear + 1] : [2000 + (year % 100)];
  const dates = years
    .filter((candidateYear) => isExists(candidateYear, monthIndex, day))
    .map((candidateYear) => new Date(candidateYear, monthIndex, day));
  return minBy(dates, (date) => Math.abs(differenceInCalendarDays(date, dateMs))) ?? null;
}

/** Reads "due in 3 days", "due Friday" and "due on the 5th". */
function findImpliedDate(text: string, dateMs: number): Date | null {
  const date = new Date(dateMs);
  const dayCount = DAY_COUNT_PATTERN.exec(text)?.[1];
  if (dayCount !== undefined) {
    return addDays(date, Number(dayCount));
  }
  const weekday = WEEKDAY_PATTERN.exec(text)?.[1];
  if (weekday !== undefined) {
    return addDays(date, (WEEKDAY_PREFIXES.indexOf(weekday) - date.getDay() + 7) % 7);
  }
  const day = Number(DAY_OF_MONTH_PATTERN.exec(text)?.[1] ?? 0);
  const monthIndex = (date.getMonth() + (day < date.getDate() ? 1 : 0)) % 12;
  return day === 0 ? null : createDate(undefined, monthIndex, day, dateMs);
}

function getDateText(terms: Terms, index: number): string {
  return getRangeText(terms, { startIndex: index, endIndex: index + 1 }).toLowerCase();
}
