import notificationsIcon from '@iconify-icons/material-symbols/notifications-outline-rounded';
import contactsIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import simIcon from '@iconify-icons/material-symbols/sim-card-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../ui/settings-group';
import { useAccessActions } from '../data/use-access-actions';
import { useDeviceAccess } from '../data/use-device-access';
import { AccessRow } from '../settings/access-row';

export const OPTIONAL_PERMISSIONS = [
  { name: 'contacts', icon: contactsIcon },
  { name: 'notifications', icon: notificationsIcon },
  { name: 'phone', icon: simIcon },
] as const;

export function OptionalPermissions(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDeviceAccess();
  const { requestPermission } = useAccessActions();

  return (
    <SettingsGroup title={t('onboarding.permissions.title')}>
      {OPTIONAL_PERMISSIONS.map(({ name, icon }) => (
        <AccessRow
          key={name}
          icon={icon}
          label={t(`onboarding.permissions.${name}.label`)}
          description={t(`onboarding.permissions.${name}.description`)}
          isGranted={permissions[name] === 'granted'}
          action={{
            label: t('permissions.allow'),
            accessibilityLabel: t(`onboarding.permissions.${name}.allow`),
            onPress: () => requestPermission(name),
          }}
        />
      ))}
    </SettingsGroup>
  );
}
