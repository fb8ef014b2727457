import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatFileSize } from '../../i18n/format-number';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { FitStatus } from './use-attachment-fitting';

/** The progress of compression, or the reason why the draft was not sent. */
export function FitNotice({ status }: { status: FitStatus }): ReactNode {
  const { t } = useTranslation();
  switch (status.type) {
    case 'compressing':
      return (
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('attachments.fitting.compressing')}
            </Text>
            <ProgressBar
              fraction={status.fraction}
              accessibilityLabel={t('attachments.fitting.compressing')}
            />
          </View>
          <Button variant="text" label={t('common.cancel')} onPress={status.cancelCompression} />
        </View>
      );
    case 'tooLarge':
      return (
        <FailureBanner
          title={t('attachments.fitting.tooLargeTitle')}
          message={t('attachments.fitting.tooLargeMessage', {
            size: formatFileSize(status.sizeBytes),
            limit: formatFileSize(status.limitBytes),
          })}
        />
      );
    default:
      return (
        <FailureBanner
          title={t('attachments.fitting.failedTitle')}
          message={t(`attachments.fitting.${status.type}`)}
        />
      );
  }
}

function FailureBanner(texts: { title: string; message: string }): ReactNode {
  return (
    <View role="alert" style={styles.banner}>
      <Banner icon={errorIcon} tone="error" {...texts} />
    </View>
  );
}

const styles = StyleSheet.create({
  progressRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingEnd: 8,
    paddingStart: 16,
    paddingTop: 8,
  },
  progress: { flex: 1, gap: 6 },
  banner: { marginHorizontal: 12, marginTop: 8 },
});
