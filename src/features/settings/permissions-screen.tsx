import alarmIcon from '@iconify-icons/material-symbols/alarm-outline-rounded';
import defaultAppIcon from '@iconify-icons/material-symbols/chat-bubble-outline-rounded';
import locationIcon from '@iconify-icons/material-symbols/location-on-outline-rounded';
import microphoneIcon from '@iconify-icons/material-symbols/mic-outline-rounded';
import notificationsIcon from '@iconify-icons/material-symbols/notifications-outline-rounded';
import externalIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import contactsIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import cameraIcon from '@iconify-icons/material-symbols/photo-camera-outline-rounded';
import popupIcon from '@iconify-icons/material-symbols/picture-in-picture-outline-rounded';
import simIcon from '@iconify-icons/material-symbols/sim-card-outline-rounded';
import smsIcon from '@iconify-icons/material-symbols/sms-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionName } from '../../services/permissions';
import type { IconSource } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { useServices } from '../data/services-context';
import { useAccessActions } from '../data/use-access-actions';
import { useActionRunner } from '../data/use-action-runner';
import { useDeviceAccess } from '../data/use-device-access';
import { AccessRow } from './access-row';

const PERMISSION_ICONS: Record<PermissionName, IconSource> = {
  sms: smsIcon,
  contacts: contactsIcon,
  phone: simIcon,
  notifications: notificationsIcon,
  camera: cameraIcon,
  microphone: microphoneIcon,
  location: locationIcon,
  overlay: popupIcon,
  exactAlarms: alarmIcon,
};

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { isDefaultSmsApp } = useDeviceAccess();
  const { requestRole } = useAccessActions();
  const runAction = useActionRunner();

  return (
    <Screen title={t('permissions.title')} hasSurface={false} isScrollable>
      <SettingsGroup title={t('permissions.groups.texting')}>
        <AccessRow
          icon={defaultAppIcon}
          label={t('permissions.role.label')}
          description={t('permissions.role.description')}
          isGranted={isDefaultSmsApp}
          action={{ label: t('inbox.readOnly.action'), onPress: requestRole }}
        />
        <PermissionRow name="sms" />
        <PermissionRow name="contacts" />
        <PermissionRow name="phone" />
        <PermissionRow name="notifications" />
      </SettingsGroup>
      <SettingsGroup title={t('permissions.groups.onDemand')}>
        <PermissionRow name="camera" />
        <PermissionRow name="microphone" />
        <PermissionRow name="location" />
        <PermissionRow name="overlay" />
        <PermissionRow name="exactAlarms" />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={externalIcon}
          label={t('permissions.revoke.label')}
          description={t('permissions.revoke.description')}
          onPress={() => runAction(() => permissions.openAppSettings())}
        />
      </SettingsGroup>
    </Screen>
  );
}

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const status = useDeviceAccess().permissions[name];
  const { requestPermission } = useAccessActions();
  return (
    <AccessRow
      icon={PERMISSION_ICONS[name]}
      label={t(`permissions.names.${name}`)}
      description={t(`permissions.purposes.${name}`)}
      isGranted={status === 'granted'}
      action={{
        label: t(status === 'blocked' ? 'common.openSettings' : 'permissions.allow'),
        onPress: () => requestPermission(name),
      }}
    />
  );
}
