import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageInThread } from '../../database/messages/messages-in-threads';
import { highlightExcerpt, highlightTerms } from '../../domain/search/highlight-terms';
import type { Thread } from '../../domain/threads/thread';
import { formatRowTime } from '../../i18n/format-date';
import { getSenderName, getThreadTitle } from '../../i18n/thread-title';
import { Text } from '../../ui/text';
import { ThreadAvatar } from '../../ui/thread-avatar';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useServices } from '../data/services-context';
import { HighlightedText } from './highlighted-text';

type RowProps = {
  thread: Thread;
  terms: string[];
  trailingText: string;
  path: string;
  children?: ReactNode;
};

export function ThreadHitRow({ thread, terms }: { thread: Thread; terms: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <HitRow
      thread={thread}
      terms={terms}
      trailingText={t(`common.categories.${thread.category}`)}
      path={`/thread/${thread.id}`}
    />
  );
}

export function MessageHitRow({
  message,
  thread,
  terms,
}: MessageInThread & { terms: string[] }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const maxLineCount = useIsLargeText() ? 4 : 2;
  const { body, senderContact, senderKey, subject } = message;
  const authorName = senderKey === null ? t('search.you') : getSenderName(senderKey, senderContact);
  return (
    <HitRow
      thread={thread}
      terms={[]}
      trailingText={formatRowTime(message.dateMs, clock.getTimeMs())}
      path={`/thread/${thread.id}?messageId=${message.id}`}
    >
      <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={maxLineCount}>
        {(senderKey === null || thread.kind === 'group') && `${authorName}: `}
        <HighlightedText segments={highlightExcerpt(`${subject ?? ''} ${body}`.trim(), terms)} />
      </Text>
    </HitRow>
  );
}

function HitRow({ thread, terms, trailingText, path, children }: RowProps): ReactNode {
  return (
    <Touchable onPress={() => router.push(path)} style={styles.row}>
      <ThreadAvatar thread={thread} size={44} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="medium" numberOfLines={1} style={styles.title}>
            <HighlightedText segments={highlightTerms(getThreadTitle(thread), terms)} />
          </Text>
          <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            {trailingText}
          </Text>
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: 16, paddingVertical: 12 },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
  titleLine: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
});
