import checkIcon from '@iconify-icons/material-symbols/check-circle-rounded';
import notificationsIcon from '@iconify-icons/material-symbols/notifications-outline-rounded';
import contactsIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import simIcon from '@iconify-icons/material-symbols/sim-card-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { useAccessRequests, useDeviceAccess } from '../data/use-device-access';

export const OPTIONAL_PERMISSIONS = [
  { name: 'contacts', icon: contactsIcon },
  { name: 'notifications', icon: notificationsIcon },
  { name: 'phone', icon: simIcon },
] as const;

export function OptionalPermissions(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDeviceAccess();
  const { requestPermission } = useAccessRequests();

  return (
    <SettingsGroup title={t('onboarding.permissions.title')}>
      {OPTIONAL_PERMISSIONS.map(({ name, icon }) => (
        <SettingsRow
          key={name}
          icon={icon}
          label={t(`onboarding.permissions.${name}.label`)}
          description={t(`onboarding.permissions.${name}.description`)}
          trailing={
            permissions[name] === 'granted' ? (
              <View accessible role="img" aria-label={t('onboarding.permissions.allowed')}>
                <Icon source={checkIcon} color="success" />
              </View>
            ) : (
              <Button
                variant="tonal"
                label={t('onboarding.permissions.allow')}
                accessibilityLabel={t(`onboarding.permissions.${name}.allow`)}
                onPress={() => void requestPermission(name)}
              />
            )
          }
        />
      ))}
    </SettingsGroup>
  );
}
