import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../services/device-info';

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? '',
  manufacturer: Platform.OS === 'android' ? Platform.constants.Manufacturer : '',
  listLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
