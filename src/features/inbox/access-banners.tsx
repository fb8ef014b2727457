import contactsIcon from '@iconify-icons/material-symbols/contacts-outline-rounded';
import smsIcon from '@iconify-icons/material-symbols/sms-outline-rounded';
import readOnlyIcon from '@iconify-icons/material-symbols/visibility-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../ui/banner';
import { useAccessActions } from '../data/use-access-actions';
import { useDeviceAccess } from '../data/use-device-access';
import { useSettings } from '../data/use-settings';
import { useSettingsUpdate } from '../data/use-settings-update';

type Props = { style: StyleProp<ViewStyle> };

/** Asks again for the SMS permission or, once that is granted, for the SMS role. */
export function SmsAccessBanner({ style }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDefaultSmsApp, permissions } = useDeviceAccess();
  const { requestPermission, requestRole } = useAccessActions();
  const roleAction = { label: t('inbox.readOnly.action'), onPress: requestRole };

  if (permissions.sms !== 'granted') {
    return (
      <Banner
        icon={smsIcon}
        tone="primary"
        title={t('inbox.smsPermission.title')}
        message={t('inbox.smsPermission.message')}
        action={{
          label: t(
            permissions.sms === 'blocked' ? 'common.openSettings' : 'inbox.smsPermission.action',
          ),
          onPress: () => requestPermission('sms'),
        }}
        secondaryAction={isDefaultSmsApp ? undefined : roleAction}
        style={style}
      />
    );
  }
  if (isDefaultSmsApp) {
    return null;
  }
  return (
    <Banner
      icon={readOnlyIcon}
      title={t('inbox.readOnly.title')}
      message={t('inbox.readOnly.message')}
      action={roleAction}
      style={style}
    />
  );
}

/** After "Not now", the inbox menu still offers the permission. */
export function ContactsBanner({ style }: Props): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSettingsUpdate();
  const { permissions } = useDeviceAccess();
  const { requestPermission } = useAccessActions();
  const { isContactsPromptDismissed } = useSettings();

  if (
    permissions.contacts === 'granted' ||
    permissions.sms !== 'granted' ||
    isContactsPromptDismissed
  ) {
    return null;
  }
  return (
    <Banner
      icon={contactsIcon}
      tone="neutral"
      title={t('inbox.contactsPermission.title')}
      message={t('inbox.contactsPermission.message')}
      action={{
        label: t('inbox.contactsPermission.action'),
        onPress: () => requestPermission('contacts'),
      }}
      secondaryAction={{
        label: t('common.notNow'),
        onPress: () => saveSettings({ isContactsPromptDismissed: true }),
      }}
      style={style}
    />
  );
}
