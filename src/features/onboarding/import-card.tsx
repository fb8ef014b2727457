import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import inboxIcon from '@iconify-icons/material-symbols/move-to-inbox-outline-rounded';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countMessages } from '../../database/messages/count-messages';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/use-theme';
import { syncStatusAtom } from '../../use-cases/sync/sync-status';
import { syncWithPhone } from '../../use-cases/sync/sync-with-phone';
import { useServices } from '../data/services-context';
import { useAccessActions } from '../data/use-access-actions';
import { useDeviceAccess } from '../data/use-device-access';
import { CategoryCounts } from './category-counts';

export function ImportCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { permissions } = useDeviceAccess();
  const { requestPermission } = useAccessActions();
  const status = useAtomValue(syncStatusAtom);
  const { data: messageCount } = useQuery({
    queryKey: ['messageCount'],
    queryFn: () => countMessages(services.database),
    enabled: status.state === 'idle',
  });

  if (permissions.sms !== 'granted') {
    return (
      <Banner
        icon={inboxIcon}
        title={t('onboarding.import.noAccess')}
        message={t('onboarding.import.noAccessMessage')}
        action={{
          label: t('permissions.allow'),
          onPress: () => requestPermission('sms'),
        }}
        style={styles.margins}
      />
    );
  }
  if (status.state === 'failed') {
    return (
      <Banner
        icon={errorIcon}
        tone="error"
        title={t('onboarding.import.failed')}
        message={t('onboarding.import.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => void syncWithPhone(services) }}
        style={styles.margins}
      />
    );
  }
  if (status.state === 'importing') {
    return (
      <ProgressCard
        title={t('onboarding.import.inProgress')}
        message={t('onboarding.import.progress', status)}
        fraction={status.importedCount / status.totalCount}
      />
    );
  }
  if (messageCount === undefined) {
    return (
      <ProgressCard
        title={t('onboarding.import.inProgress')}
        message={t('onboarding.import.starting')}
        fraction={0}
      />
    );
  }
  if (messageCount === 0) {
    return (
      <ProgressCard
        title={t('onboarding.import.empty')}
        message={t('onboarding.import.emptyMessage')}
        fraction={1}
      />
    );
  }
  return (
    <ProgressCard
      title={t('onboarding.import.done')}
      message={t('onboarding.import.doneMessage', { count: messageCount })}
      fraction={1}
    />
  );
}

type ProgressCardProps = { title: string; message: string; fraction: number };

function ProgressCard({ title, message, fraction }: ProgressCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={[styles.margins, styles.card, { backgroundColor: colors.surface }]}>
      <View>
        <Text aria-live="polite" variant="title">
          {title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
      <CategoryCounts />
    </Card>
  );
}

const styles = StyleSheet.create({
  margins: { marginBottom: 16, marginHorizontal: 16 },
  card: { gap: 18, paddingVertical: 20 },
});
