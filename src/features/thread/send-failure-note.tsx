import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../domain/messages/message';
import { resolveSendFailure } from '../../domain/messages/message-status';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { retryMessage } from '../../use-cases/sending/retry-message';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useSimGuard } from '../sims/use-sim-guard';

export function SendFailureNote({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { mutate: retryFromSim } = useAction((subId: number | null) =>
    retryMessage(services, message.id, subId),
  );
  const { requestSend, simDialog } = useSimGuard(message.subId, retryFromSim);

  return (
    <View style={styles.note}>
      <View role="alert" style={styles.lines}>
        <View style={styles.status}>
          <Icon source={errorIcon} size={15} color="error" />
          <Text variant="label" weight="semibold" color="error">
            {t('thread.status.failed')}
          </Text>
        </View>
        <Text variant="label" color="onSurfaceVariant" style={styles.cause}>
          {t(`messages.sendFailures.${resolveSendFailure(message.sendFailure)}`)}
        </Text>
      </View>
      <Button
        variant="tonal"
        tone="error"
        label={t('notifications.labels.retry')}
        onPress={requestSend}
      />
      {simDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: 12, maxWidth: '100%', paddingEnd: 2 },
  lines: { alignItems: 'flex-end', flexShrink: 1 },
  cause: { textAlign: 'right' },
  status: { alignItems: 'center', flexDirection: 'row', gap: 4 },
});
