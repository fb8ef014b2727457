import failedIcon from '@iconify-icons/material-symbols/sync-problem-rounded';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { syncStatusAtom } from '../../use-cases/sync/sync-status';
import { syncWithPhone } from '../../use-cases/sync/sync-with-phone';
import { useServices } from '../data/services-context';

/** A catch-up reads a few ranges again and ends too quickly for its progress to be legible. */
const MAX_CATCH_UP_MESSAGE_COUNT = 600;

/** Null unless an import larger than a catch-up is running. */
const importProgressAtom = atom((get) => {
  const status = get(syncStatusAtom);
  return status.state === 'importing' && status.totalCount > MAX_CATCH_UP_MESSAGE_COUNT
    ? status
    : null;
});

/** True while an empty tab is likely to get threads from the running import. */
export const isImportingHistoryAtom = atom((get) => get(importProgressAtom) !== null);

export function ImportStatus({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { state } = useAtomValue(syncStatusAtom);
  const progress = useAtomValue(importProgressAtom);

  if (state === 'failed') {
    return (
      <Banner
        icon={failedIcon}
        tone="error"
        title={t('inbox.import.failedTitle')}
        message={t('inbox.import.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => syncWithPhone(services) }}
        style={style}
      />
    );
  }
  if (progress === null) {
    return null;
  }
  const { importedCount, totalCount } = progress;
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.labels}>
        <Text variant="bodySmall" weight="semibold">
          {t('inbox.import.title')}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('inbox.import.progress', { importedCount, totalCount })}
        </Text>
      </View>
      <ProgressBar
        fraction={importedCount / totalCount}
        accessibilityLabel={t('inbox.import.title')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12 },
  labels: {
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
