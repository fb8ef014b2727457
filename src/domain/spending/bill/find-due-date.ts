import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { maxBy } from 'es-toolkit';

import type { Currency } from '../parsed-transaction';
import { createWordTest } from '../terms/phrase-trie';
import {
  findPreviousIndex,
  getFirstToken,
  getRangeText,
  includesAny,
  type Tag,
  type Terms,
} from '../terms/terms';
import { findImpliedDate, parseDate } from './parse-date';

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
  'weekday',
  'lineBreak',
  'amount',
]);
const OBLIGATION_TAGS = new Set<Tag>(['due', 'deadline', 'future']);
/** "3-5 working days" is a duration, and not the third of May. */
const isDurationWord = createWordTest('days, working, business, hours, hrs, weeks');
const DUE_SCORE = 4;
const DEADLINE_SCORE = 3;
const FUTURE_SCORE = 2;
const UNLABELLED_SCORE = 1;

/**
 * Returns the due date as `YYYY-MM-DD`. `dateMs` resolves a date that has no year, and `currency`
 * decides whether "04/02" starts with the month.
 */
export function findDueDate(terms: Terms, dateMs: number, currency: Currency): string | null {
  const candidates = terms.tags.flatMap((tag, index) => {
    if (
      (tag !== 'date' && tag !== 'relativeDate') ||
      isDurationWord(getFirstToken(terms, index + 1))
    ) {
      return [];
    }
    const text = getRangeText(terms, { startIndex: index, endIndex: index + 1 }).toLowerCase();
    const date = parseDate(text, dateMs, currency);
    const score =
      date === null ? 0 : scoreDueDate(terms.tags, index, differenceInCalendarDays(date, dateMs));
    return score === 0 ? [] : [{ date, score }];
  });
  const best = maxBy(candidates, ({ score }) => score);
  const isLabelled = best !== undefined && best.score >= DEADLINE_SCORE;
  const date = isLabelled
    ? best.date
    : (findImpliedDate(terms.lowerCaseText, dateMs) ?? best?.date);
  return date ? lightFormat(date, 'yyyy-MM-dd') : null;
}

/** `dayCount` is the number of days from the message to the date at `index`. */
function scoreDueDate(tags: Tag[], index: number, dayCount: number): number {
  const cueTag = tags[findPreviousIndex(tags, index, CUE_FILLER_TAGS)];
  if (cueTag === 'due') {
    return DUE_SCORE;
  }
  const isCollectionDate = dayCount > 0 && (cueTag === 'debited' || cueTag === 'initiated');
  if (cueTag === 'by' || cueTag === 'deadline' || isCollectionDate) {
    return DEADLINE_SCORE;
  }
  if (dayCount > 0) {
    return FUTURE_SCORE;
  }
  const followsDue = tags.lastIndexOf('due', index) > tags.lastIndexOf('stop', index);
  return (followsDue && cueTag !== 'bill') ||
    (tags[index] === 'relativeDate' && includesAny(tags, OBLIGATION_TAGS))
    ? UNLABELLED_SCORE
    : 0;
}
