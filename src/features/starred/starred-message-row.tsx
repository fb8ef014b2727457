import starIcon from '@iconify-icons/material-symbols/star-rounded';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageInThread } from '../../database/messages/messages-in-threads';
import { updateMessages } from '../../database/messages/update-messages';
import { formatRowTime } from '../../i18n/format-date';
import { getThreadTitle } from '../../i18n/thread-title';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { ThreadAvatar } from '../../ui/thread-avatar';
import { useToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { getAuthorPrefix, getSnippetText } from '../thread-list/snippet-text';

export const StarredMessageRow = memo(function StarredMessageRow({
  message,
  thread,
}: MessageInThread): ReactNode {
  const { t } = useTranslation();
  const { clock, database } = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();
  const authorPrefix = getAuthorPrefix(thread, message);

  async function removeStar(): Promise<void> {
    await updateMessages(database, [message.id], { isStarred: 0 });
    showToast(t('inbox.toasts.unstarred'), {
      label: t('common.undo'),
      onPress: () => runAction(() => updateMessages(database, [message.id], { isStarred: 1 })),
    });
  }

  return (
    <View style={styles.container}>
      <Touchable
        onPress={() => router.navigate(`/thread/${thread.id}?messageId=${message.id}`)}
        style={styles.row}
      >
        <ThreadAvatar thread={thread} />
        <View style={styles.lines}>
          <View style={styles.titleLine}>
            <Text weight="medium" numberOfLines={1} style={styles.title}>
              {getThreadTitle(thread)}
            </Text>
            <Text
              variant="label"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.3}
              style={styles.time}
            >
              {formatRowTime(message.dateMs, clock.getTimeMs())}
            </Text>
          </View>
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={3}>
            {authorPrefix !== null && `${authorPrefix} `}
            {getSnippetText(message)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={starIcon}
        color="primary"
        label={t('inbox.actions.unstar')}
        onPress={() => runAction(removeStar)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: 6 },
  row: {
    borderRadius: RADIUS.card,
    flex: 1,
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: 10,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 3, justifyContent: 'center' },
  titleLine: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'space-between',
  },
  time: { flexShrink: 0 },
  title: { flexShrink: 1 },
});
