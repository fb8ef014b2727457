import groupIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import notificationsOffIcon from '@iconify-icons/material-symbols/notifications-off-outline-rounded';
import notificationsIcon from '@iconify-icons/material-symbols/notifications-outline-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { useDeviceAccess } from '../data/use-device-access';
import { useSettings } from '../data/use-settings';
import { DefaultSimRow } from './default-sim-row';
import { PopupRow } from './popup-row';

export function MessageSettings(): ReactNode {
  const { t } = useTranslation();
  const { isGroupMmsPreferred } = useSettings();
  const canNotify = useDeviceAccess().permissions.notifications === 'granted';
  return (
    <SettingsGroup title={t('settings.groups.messages')}>
      <SettingsRow
        icon={canNotify ? notificationsIcon : notificationsOffIcon}
        label={t('settings.notifications.title')}
        description={t(
          canNotify ? 'settings.notifications.description' : 'settings.notifications.off',
        )}
        onPress={() => router.navigate('/settings/notifications')}
      />
      <PopupRow />
      <DefaultSimRow />
      <SettingsRow
        icon={groupIcon}
        label={t('groups.settings.title')}
        description={t(isGroupMmsPreferred ? 'groups.modes.group' : 'groups.modes.separate')}
        onPress={() => router.navigate('/settings/groups')}
      />
    </SettingsGroup>
  );
}
