import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { getHourCycle, i18n } from './i18n';
import { getDateTimeFormat } from './intl-formats';

const DAYS_PER_WEEK = 7;
const MAX_AGE_WITHOUT_YEAR_DAYS = 330;

/** "9:41 AM" */
export function formatTime(timeMs: number): string {
  return getDateTimeFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getHourCycle(),
  }).format(timeMs);
}

/** "Jan 2", or "Jan 2, 2025" outside the year of `nowMs`. */
export function formatDate(timeMs: number, nowMs: number): string {
  const year = isSameYear(timeMs, nowMs) ? undefined : 'numeric';
  return getDateTimeFormat({ day: 'numeric', month: 'short', year }).format(timeMs);
}

/** "Jan 2, 2027, 9:41 AM" */
export function formatDateTime(timeMs: number): string {
  return getDateTimeFormat({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getHourCycle(),
  }).format(timeMs);
}

/** "December" */
export function formatMonth(timeMs: number): string {
  return getDateTimeFormat({ month: 'long' }).format(timeMs);
}

/** "December 2026" */
export function formatMonthAndYear(timeMs: number): string {
  return getDateTimeFormat({ month: 'long', year: 'numeric' }).format(timeMs);
}

/** "9:41 AM", "Yesterday", "Wed", "Dec 19" or "Mar 2025", by age. */
export function formatRowTime(timeMs: number, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, timeMs);
  if (ageDays === 0) {
    return formatTime(timeMs);
  }
  if (ageDays === 1) {
    return i18n.t('common.yesterday');
  }
  if (ageDays > 0 && ageDays < DAYS_PER_WEEK) {
    return getDateTimeFormat({ weekday: 'short' }).format(timeMs);
  }
  if (Math.abs(ageDays) < MAX_AGE_WITHOUT_YEAR_DAYS) {
    return getDateTimeFormat({ day: 'numeric', month: 'short' }).format(timeMs);
  }
  return getDateTimeFormat({ month: 'short', year: 'numeric' }).format(timeMs);
}

/** "Today", "Yesterday", "Tomorrow", "Monday" in the past week, else "Thursday, December 31". */
export function formatDay(timeMs: number, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, timeMs);
  if (ageDays === 0) {
    return i18n.t('common.today');
  }
  if (Math.abs(ageDays) === 1) {
    return i18n.t(ageDays > 0 ? 'common.yesterday' : 'common.tomorrow');
  }
  if (ageDays > 0 && ageDays < DAYS_PER_WEEK) {
    return getDateTimeFormat({ weekday: 'long' }).format(timeMs);
  }
  const year = isSameYear(timeMs, nowMs) ? undefined : 'numeric';
  return getDateTimeFormat({ weekday: 'long', day: 'numeric', month: 'long', year }).format(timeMs);
}
