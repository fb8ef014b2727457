import failureIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import reminderIcon from '@iconify-icons/material-symbols/event-outline-rounded';
import notificationsOffIcon from '@iconify-icons/material-symbols/notifications-off-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationChannel } from '../../services/notifier';
import { Banner } from '../../ui/banner';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import type { IconSource } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { SettingsGroup } from '../../ui/settings-group';
import { ExternalLinkRow, SettingsRow } from '../../ui/settings-rows';
import { useServices } from '../data/services-context';
import { useAccessActions } from '../data/use-access-actions';
import { useActionRunner } from '../data/use-action-runner';
import { useDeviceAccess } from '../data/use-device-access';

const CHANNELS: { channel: NotificationChannel; icon: IconSource }[] = [
  { channel: 'people', icon: CATEGORY_ICONS.people.outlined },
  { channel: 'transactions', icon: CATEGORY_ICONS.transactions.outlined },
  { channel: 'unknown', icon: CATEGORY_ICONS.unknown.outlined },
  { channel: 'reminders', icon: reminderIcon },
  { channel: 'failures', icon: failureIcon },
];
const SILENT_CATEGORIES = ['promotions', 'spam'] as const;

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const runAction = useActionRunner();
  const status = useDeviceAccess().permissions.notifications;
  const { requestPermission } = useAccessActions();

  return (
    <Screen title={t('settings.notifications.title')} hasSurface={false} isScrollable>
      {status !== 'granted' && (
        <Banner
          icon={notificationsOffIcon}
          title={t('settings.notifications.off')}
          message={t('settings.notifications.offMessage')}
          action={{
            label: t(status === 'blocked' ? 'common.openSettings' : 'permissions.allow'),
            onPress: () => requestPermission('notifications'),
          }}
          style={styles.banner}
        />
      )}
      <SettingsGroup title={t('settings.notifications.sounds')}>
        {CHANNELS.map(({ channel, icon }) => (
          <ExternalLinkRow
            key={channel}
            icon={icon}
            label={t(`notifications.channels.${channel}`)}
            description={t(`settings.notifications.channels.${channel}`)}
            onPress={() => runAction(() => notifier.openChannelSettings(channel))}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('settings.notifications.silent')}>
        {SILENT_CATEGORIES.map((category) => (
          <SettingsRow
            key={category}
            icon={CATEGORY_ICONS[category].outlined}
            label={t(`common.categories.${category}`)}
            description={t(`settings.notifications.silentCategories.${category}`)}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: 16, marginHorizontal: 16 } });
