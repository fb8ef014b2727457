import themeIcon from '@iconify-icons/material-symbols/palette-outline';
import languageIcon from '@iconify-icons/material-symbols/translate-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '../../i18n/i18n';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { useSettings } from '../data/use-settings';
import { useSettingsUpdate } from '../data/use-settings-update';
import { ChoiceRow } from './choice-row';
import { getLanguageName } from './get-language-name';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSettingsUpdate();
  return (
    <SettingsGroup title={t('settings.groups.appearance')}>
      <ChoiceRow
        icon={themeIcon}
        title={t('settings.theme.title')}
        options={THEMES.map((theme) => ({ value: theme, label: t(`settings.theme.${theme}`) }))}
        value={settings.theme}
        onSelect={(theme) => saveSettings({ theme })}
      />
      <SettingsRow
        icon={languageIcon}
        label={t('settings.language.title')}
        description={getLanguageName(getLanguage())}
        onPress={() => router.navigate('/settings/language')}
      />
    </SettingsGroup>
  );
}
