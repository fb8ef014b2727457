import { useLayoutEffect, useSyncExternalStore } from 'react';

import { setLanguage } from '../../i18n/i18n';
import { resolveLanguage, type Language } from '../../i18n/languages';
import { useServices } from '../data/services-context';
import { useSettings } from '../data/use-settings';

/** Keeps i18next on the language of the setting, or of the phone, which can change in the background. */
export function useAppLanguage(): Language {
  const { appActivity, deviceInfo } = useServices();
  // A snapshot must be comparable by identity, which a new array is not.
  const joinedTags = useSyncExternalStore(appActivity.subscribe, () =>
    deviceInfo.listLanguageTags().join(','),
  );
  const language = resolveLanguage(useSettings().language, joinedTags.split(','));

  useLayoutEffect(() => setLanguage(language, joinedTags.split(',')), [language, joinedTags]);
  return language;
}
