import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { uniqBy } from 'es-toolkit';

import { MINUTE_MS } from '../time/durations';

export type PresetName =
  | 'thisAfternoon'
  | 'thisEvening'
  | 'tonight'
  | 'tomorrowMorning'
  | 'tomorrowAfternoon'
  | 'mondayMorning';

export type Preset = { name: PresetName; sendAtMs: number };

const MAX_PRESET_COUNT = 4;
const MIN_DELAY_MS = 15 * MINUTE_MS;

/** The suggested send times, earliest first, in the phone's time zone. */
export function listPresets(nowMs: number): Preset[] {
  const today = startOfDay(nowMs);
  const tomorrow = addDays(today, 1);
  const presets = [
    createPreset('thisAfternoon', today, 13),
    createPreset('thisEvening', today, 18),
    createPreset('tonight', today, 21),
    createPreset('tomorrowMorning', tomorrow, 8),
    createPreset('tomorrowAfternoon', tomorrow, 13),
    createPreset('mondayMorning', nextMonday(today), 8),
  ];
  return uniqBy(presets, ({ sendAtMs }) => sendAtMs)
    .filter(({ sendAtMs }) => sendAtMs >= nowMs + MIN_DELAY_MS)
    .slice(0, MAX_PRESET_COUNT);
}

function createPreset(name: PresetName, day: Date, hour: number): Preset {
  return { name, sendAtMs: setHours(day, hour).getTime() };
}
