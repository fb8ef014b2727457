import { getSettings } from '../../database/settings';
import { setLanguage } from '../../i18n/i18n';
import { resolveLanguage } from '../../i18n/languages';
import type { Services } from '../../services/services';

/** Selects the language of notifications, which are also posted while no screen is mounted. */
export async function applyLanguage({
  database,
  deviceInfo,
}: Pick<Services, 'database' | 'deviceInfo'>): Promise<void> {
  const { language } = await getSettings(database);
  const languageTags = deviceInfo.listLanguageTags();
  setLanguage(resolveLanguage(language, languageTags), languageTags);
}
