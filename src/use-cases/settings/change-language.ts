import { updateSettings } from '../../database/settings';
import type { Language } from '../../i18n/languages';
import type { Services } from '../../services/services';
import { configureNotifier } from '../notifications/configure-notifier';
import { applyLanguage } from './apply-language';

/** Also renames the notification channels. A null `language` follows the phone. */
export async function changeLanguage(services: Services, language: Language | null): Promise<void> {
  await updateSettings(services.database, { language });
  await applyLanguage(services);
  await configureNotifier(services);
}
