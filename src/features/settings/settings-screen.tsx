import infoIcon from '@iconify-icons/material-symbols/info-outline-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { useServices } from '../data/services-context';
import { AppearanceSettings } from './appearance-settings';
import { MessageSettings } from './message-settings';
import { PrivacySettings } from './privacy-settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <Screen title={t('settings.title')} hasSurface={false} isScrollable>
      <AppearanceSettings />
      <MessageSettings />
      <PrivacySettings />
      <SettingsGroup>
        <SettingsRow
          icon={infoIcon}
          label={t('settings.about.title')}
          description={t('settings.about.version', { version: deviceInfo.appVersion })}
          onPress={() => router.navigate('/settings/about')}
        />
      </SettingsGroup>
    </Screen>
  );
}
