import { getHourCycle } from '../../i18n/i18n';
import { getDateTimeFormat } from '../../i18n/intl-formats';

export type DayPeriod = 'am' | 'pm';

/** A time of day as the user types it. `period` is null on a 24-hour clock. */
export type TimeInput = { hourText: string; minuteText: string; period: DayPeriod | null };

export type NumberRange = { min: number; max: number };

export const MINUTE_RANGE: NumberRange = { min: 0, max: 59 };

const HOURS_PER_PERIOD = 12;
const SAMPLE_HOURS: Record<DayPeriod, number> = { am: 9, pm: 15 };

/** "AM" or "PM" in the app's language. Undefined on a 24-hour clock. */
export function findPeriodLabel(period: DayPeriod): string | undefined {
  return getDateTimeFormat({ hour: 'numeric', minute: '2-digit', hourCycle: getHourCycle() })
    .formatToParts(new Date(2000, 0, 1, SAMPLE_HOURS[period]))
    .find(({ type }) => type === 'dayPeriod')?.value;
}

export function toTimeInput(time: Date): TimeInput {
  const hours = time.getHours();
  const minuteText = String(time.getMinutes()).padStart(2, '0');
  const period = hours < HOURS_PER_PERIOD ? 'am' : 'pm';
  if (findPeriodLabel(period) === undefined) {
    return { hourText: String(hours).padStart(2, '0'), minuteText, period: null };
  }
  return { hourText: String(hours % HOURS_PER_PERIOD || HOURS_PER_PERIOD), minuteText, period };
}

/** Returns `hours` from 0 to 23, or null when a field is outside its range. */
export function parseTimeInput({
  hourText,
  minuteText,
  period,
}: TimeInput): { hours: number; minutes: number } | null {
  const hours = parseInteger(hourText, getHourRange(period));
  const minutes = parseInteger(minuteText, MINUTE_RANGE);
  if (hours === null || minutes === null) {
    return null;
  }
  if (period === null) {
    return { hours, minutes };
  }
  const periodStartHour = period === 'am' ? 0 : HOURS_PER_PERIOD;
  return { hours: periodStartHour + (hours % HOURS_PER_PERIOD), minutes };
}

export function getHourRange(period: DayPeriod | null): NumberRange {
  return period === null ? { min: 0, max: 23 } : { min: 1, max: HOURS_PER_PERIOD };
}

export function parseInteger(text: string, { min, max }: NumberRange): number | null {
  const value = Number(text);
  return /^\d+$/.test(text) && value >= min && value <= max ? value : null;
}
