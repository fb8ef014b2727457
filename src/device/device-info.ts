import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../services/device-info';

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? '',
  manufacturer: Platform.OS === 'android' ? Platform.constants.Manufacturer : '',
  listLanguageTags,
};

/** Each tag carries Android's 24-hour setting as its Unicode extension. */
function listLanguageTags(): string[] {
  const hourCycle = getCalendars()[0]?.uses24hourClock ? 'h23' : 'h12';
  return getLocales().map(({ languageTag }) => `${languageTag.split('-u-')[0]}-u-hc-${hourCycle}`);
}
