import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';

/** Minutes before now, or a number of days before today and a time such as '18:30'. */
export type SampleTime = number | [ageDays: number, timeOfDay: string];

export function resolveSampleTime(time: SampleTime, nowMs: number): number {
  if (typeof time === 'number') {
    return nowMs - time * MINUTE_MS;
  }
  const [ageDays, timeOfDay] = time;
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return startOfDay(subDays(nowMs, ageDays)).getTime() + hours * HOUR_MS + minutes * MINUTE_MS;
}
