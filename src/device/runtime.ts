import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Runtime } from './reload-on-time-zone-change';

export const runtime: Runtime = {
  getTimeZone: () => getCalendars()[0].timeZone,
  reloadApp: () => reloadAppAsync(),
};
