import chatsIcon from '@iconify-icons/material-symbols/forum-outline-rounded';
import externalLinkIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import autostartIcon from '@iconify-icons/material-symbols/rocket-launch-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../ui/icon';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { useServices } from '../data/services-context';

/** These phones start a broadcast receiver only when the app has their Autostart permission. */
const XIAOMI_MANUFACTURER_PATTERN = /xiaomi|redmi|poco/i;

export function DeliveryNotes(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo, permissions } = useServices();
  return (
    <SettingsGroup title={t('onboarding.notes.title')}>
      <SettingsRow
        icon={chatsIcon}
        label={t('onboarding.notes.rcs')}
        description={t('onboarding.notes.rcsMessage')}
      />
      {XIAOMI_MANUFACTURER_PATTERN.test(deviceInfo.manufacturer) && (
        <SettingsRow
          icon={autostartIcon}
          label={t('onboarding.notes.autostart')}
          description={t('onboarding.notes.autostartMessage')}
          trailing={<Icon source={externalLinkIcon} color="primary" size={20} isDirectional />}
          onPress={() => void permissions.openAppSettings()}
        />
      )}
    </SettingsGroup>
  );
}
