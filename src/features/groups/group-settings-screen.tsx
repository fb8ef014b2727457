import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen';
import { OwnNumberSettings } from './own-number-settings';
import { SendModeSettings } from './send-mode-settings';

export function GroupSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('groups.settings.title')} hasSurface={false} isScrollable>
      <SendModeSettings />
      <OwnNumberSettings />
    </Screen>
  );
}
