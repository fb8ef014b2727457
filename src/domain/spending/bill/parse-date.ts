import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { minBy } from 'es-toolkit';

import type { Currency } from '../parsed-transaction';

const MONTH_PREFIXES = [
  ...'jan feb mar apr may jun jul aug sep oct nov dec'.split(' '),
  ...'जनवरी फरवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
];
const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const DAY_OFFSETS: Record<string, number> = { yesterday: -1, tomorrow: 1, tmrw: 1 };
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const DAY_COUNT = String.raw`(\d\d?|${NUMBER_WORDS.join('|')})`;
const DAY_COUNT_PATTERN = new RegExp(
  String.raw`in (?:the next )?${DAY_COUNT} day|\b${DAY_COUNT} days? (?:left|remain|to pay|to go|away)`,
);
const ONE_WEEK_PATTERN = /\bin (?:a|one|1) week\b/;
const MONTH_END_PATTERN = /\bend of (?:the |this )?month\b/;
const WEEKDAY_PATTERN =
  /\b(?:due|on|by|this|before) (sun|mon|tue|wed|thu|fri|sat)(?:[a-z]{0,3}day)?\b(?!,? (?:\d|[a-z]+ \d))/;
const DAY_OF_MONTH_PATTERN =
  /\b(?:due|on|by|before) (?:the )?(\d\d?)(?:st|nd|rd|th)(?= of (?:this|the|every)| to |[.,]|$)/;

/** Reads the lower-case `text` of a date term. Returns null for a time or an impossible date. */
export function parseDate(text: string, dateMs: number, currency: Currency): Date | null {
  if (text.includes(':')) {
    return null;
  }
  const numbers = text.match(/\d+/g)?.map(Number);
  if (numbers === undefined) {
    return addDays(dateMs, DAY_OFFSETS[text] ?? 0);
  }
  const [first = 0, second, third] = numbers;
  const monthIndex = MONTH_PREFIXES.findIndex((prefix) => text.includes(prefix));
  if (monthIndex !== -1 || second === undefined) {
    return createDate(second, monthIndex % 12, first, dateMs);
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
export function findImpliedDate(text: string, dateMs: number): Date | null {
  const date = new Date(dateMs);
  const dayCount = DAY_COUNT_PATTERN.exec(text)?.slice(1).find(Boolean);
  if (dayCount !== undefined) {
    return addDays(
      date,
      NUMBER_WORDS.includes(dayCount) ? NUMBER_WORDS.indexOf(dayCount) : Number(dayCount),
    );
  }
  if (ONE_WEEK_PATTERN.test(text)) {
    return addWeeks(date, 1);
  }
  if (MONTH_END_PATTERN.test(text)) {
    return lastDayOfMonth(date);
  }
  const weekday = WEEKDAY_PATTERN.exec(text)?.[1];
  if (weekday !== undefined) {
    return addDays(date, (WEEKDAY_PREFIXES.indexOf(weekday) - date.getDay() + 7) % 7);
  }
  const day = Number(DAY_OF_MONTH_PATTERN.exec(text)?.[1] ?? 0);
  const monthIndex = (date.getMonth() + (day < date.getDate() ? 1 : 0)) % 12;
  return day === 0 ? null : createDate(undefined, monthIndex, day, dateMs);
}
