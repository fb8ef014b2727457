import expiredIcon from '@iconify-icons/material-symbols/hide-image-outline-rounded';
import mediaIcon from '@iconify-icons/material-symbols/image-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../domain/messages/message';
import { formatDate } from '../../i18n/format-date';
import { formatFileSize } from '../../i18n/format-number';
import { IconTile } from '../../ui/icon-tile';
import { RowText } from '../../ui/row-text';
import { Text } from '../../ui/text';
import { useServices } from '../data/services-context';
import { DeferralReason } from './deferral-reason';
import { DownloadButton, SaveOriginalButton } from './download-buttons';

type Props = { message: Pick<Message, 'id' | 'download'> };

/** The content of an incoming bubble whose MMS is still on the carrier's server. It has no padding. */
export function DownloadPlaceholder({ message: { id, download } }: Props): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServices().clock.getTimeMs();
  if (download === null) {
    return null;
  }

  const isDownloading = download.state === 'queued' || download.state === 'downloading';
  const isPastExpiry = !isDownloading && download.expiresAtMs <= nowMs;
  const failure = isPastExpiry ? 'expired' : download.failure;
  const isExpired = failure === 'expired';
  const size = formatFileSize(download.sizeBytes);
  const date = formatDate(download.expiresAtMs, nowMs);
  return (
    <View style={styles.placeholder}>
      <View style={styles.summary}>
        <IconTile
          icon={isExpired ? expiredIcon : mediaIcon}
          tone={isExpired ? 'warning' : 'primary'}
        />
        <RowText
          label={t('messages.multimediaMessage')}
          description={isExpired ? size : t('groups.download.details', { size, date })}
          weight="medium"
        />
      </View>
      {failure !== null && !isDownloading && (
        <Text
          aria-live="polite"
          variant="bodySmall"
          color={isExpired ? 'onSurfaceVariant' : 'error'}
        >
          {t(`groups.download.failures.${failure}`)}
        </Text>
      )}
      {failure === null && download.state === 'deferred' && <DeferralReason messageId={id} />}
      {!isPastExpiry && <DownloadButton messageId={id} isDownloading={isDownloading} />}
      {download.failure === 'malformed' && <SaveOriginalButton messageId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: 6, maxWidth: '100%', paddingVertical: 2, width: 252 },
  summary: { alignItems: 'center', flexDirection: 'row', gap: 12 },
});
