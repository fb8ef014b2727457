import { compact, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../domain/messages/message';
import { getMessageSorting } from '../../domain/messages/message-sorting';
import type { Contact, Thread } from '../../domain/threads/thread';
import { formatDateTime } from '../../i18n/format-date';
import { formatFileSize } from '../../i18n/format-number';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Card } from '../../ui/card';
import { CATEGORY_ICONS, CATEGORY_TONES } from '../../ui/category-icons';
import { IconTile } from '../../ui/icon-tile';
import { RowText } from '../../ui/row-text';
import { Text } from '../../ui/text';
import { useDeviceAccess } from '../data/use-device-access';
import { ReasonList } from './reason-list';

type Props = { thread: Thread; message: Message; onDismiss: () => void };

export function MessageDetailsSheet({ thread, message, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { subscriptions } = useDeviceAccess();
  const { senderKey, senderAddress, senderContact, status, attachments } = message;
  const sim = subscriptions.find(({ subId }) => subId === message.subId);
  const recipients = thread.participants.map((participant) =>
    formatAddress(participant.senderKey, participant.contact),
  );

  return (
    <BottomSheet title={t('thread.details.title')} onDismiss={onDismiss}>
      {senderKey === null ? (
        <DetailRow label={t('thread.details.to')} value={recipients.join('\n')} />
      ) : (
        <DetailRow
          label={t('thread.details.from')}
          value={
            formatAddress(senderAddress ?? senderKey, senderContact) || t('messages.withheldSender')
          }
        />
      )}
      <DetailRow label={t('thread.details.date')} value={formatDateTime(message.dateMs)} />
      {status !== 'received' && (
        <DetailRow label={t('thread.details.status')} value={t(`thread.status.${status}`)} />
      )}
      <DetailRow
        label={t('thread.details.type')}
        value={message.isMms ? t('thread.details.mms') : t('thread.details.sms')}
      />
      {attachments.length > 0 && (
        <DetailRow
          label={t('thread.details.size')}
          value={formatFileSize(sumBy(attachments, ({ sizeBytes }) => sizeBytes))}
        />
      )}
      {sim && (
        <DetailRow
          label={t('thread.details.sim')}
          value={t('composer.sim.option', { number: sim.slotIndex + 1, carrier: sim.carrierName })}
        />
      )}
      {senderKey !== null && <SortingCard thread={thread} message={message} />}
    </BottomSheet>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function SortingCard({ thread, message }: Omit<Props, 'onDismiss'>): ReactNode {
  const { t } = useTranslation();
  const { category, source } = getMessageSorting(thread, message);
  const isBlockedByPhrase = source === 'blocked' && message.reasons.includes('blockedPhrase');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={CATEGORY_ICONS[category].filled} tone={CATEGORY_TONES[category]} />
        <RowText
          weight="medium"
          label={t('thread.details.sortedInto', { category: t(`common.categories.${category}`) })}
          description={
            isBlockedByPhrase ? t('reasons.blockedPhrase') : t(`thread.details.sources.${source}`)
          }
        />
      </View>
      {source === 'content' && <ReasonList message={message} color="onSurface" />}
      {category !== thread.category && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('thread.details.threadStays', { category: t(`common.categories.${thread.category}`) })}
        </Text>
      )}
    </Card>
  );
}

function formatAddress(address: string, contact: Contact | null): string {
  return compact([contact?.name, formatPhoneNumber(address)]).join('\n');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 24, paddingVertical: 7 },
  label: { flex: 1 },
  value: { flex: 2.1 },
  card: { gap: 8, marginHorizontal: 16, marginTop: 12 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 12 },
});
