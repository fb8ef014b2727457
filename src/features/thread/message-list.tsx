import downIcon from '@iconify-icons/material-symbols/arrow-downward-rounded';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';

import type { Schedule } from '../../domain/scheduling/schedule';
import type { Thread } from '../../domain/threads/thread';
import { IconButton } from '../../ui/icon-button';
import { createThemedStyles } from '../../ui/use-theme';
import { MessageRow } from './message-row';
import { MessageSheet } from './message-sheet';
import { ScheduledBubbles } from './scheduled-bubbles';
import type { ThreadMessage } from './use-thread-messages';

type Props = {
  listRef: Ref<LegendListRef>;
  thread: Thread;
  messages: ThreadMessage[];
  schedules: Schedule[];
  /** The message to open at and highlight. Null opens at the end. */
  anchorId: number | null;
  /** The thread continues after the last of `messages`. */
  hasNewerMessages: boolean;
  onOldestReached: () => void;
  onNewestReached: () => void;
  onShowLatest: () => void;
};

const ESTIMATED_ROW_HEIGHT = 72;

export function MessageList({
  listRef,
  thread,
  messages,
  schedules,
  anchorId,
  hasNewerMessages,
  onOldestReached,
  onNewestReached,
  onShowLatest,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const selectedMessage = messages.find(({ id }) => id === selectedId);
  const { kind, category, categorySource } = thread;
  const rowThread = useMemo(
    () => ({ kind, category, categorySource }),
    [kind, category, categorySource],
  );

  const [initialIndex] = useState(() =>
    anchorId === null ? null : findAnchorIndex(messages, anchorId),
  );

  function updateScrollDistance({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsFarFromEnd(distanceFromEnd > layoutMeasurement.height / 2);
  }

  return (
    <View style={styles.container}>
      <LegendList
        ref={listRef}
        data={messages}
        extraData={rowThread}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <MessageRow
            thread={rowThread}
            message={item}
            isHighlighted={item.id === anchorId}
            onSelect={setSelectedId}
          />
        )}
        ListFooterComponent={hasNewerMessages ? null : <ScheduledBubbles schedules={schedules} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd={initialIndex === null}
        initialScrollIndex={
          initialIndex === null ? undefined : { index: initialIndex, viewPosition: 0.5 }
        }
        maintainScrollAtEnd={!hasNewerMessages}
        maintainVisibleContentPosition
        onStartReached={onOldestReached}
        onEndReached={onNewestReached}
        onScroll={({ nativeEvent }) => updateScrollDistance(nativeEvent)}
        keyboardShouldPersistTaps="handled"
        style={styles.container}
      />
      {(isFarFromEnd || hasNewerMessages) && (
        <IconButton
          icon={downIcon}
          label={t('thread.jumpToLatest')}
          color="onPrimaryContainer"
          containerColor="primaryContainer"
          onPress={onShowLatest}
          style={styles.jumpButton}
        />
      )}
      {selectedMessage && (
        <MessageSheet
          thread={thread}
          message={selectedMessage}
          onDismiss={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}

/** An anchor that was deleted or is shown as a reaction has no row, and yields the preceding one. */
function findAnchorIndex(messages: ThreadMessage[], anchorId: number): number {
  const index = messages.findLastIndex(({ id }) => id <= anchorId);
  return Math.max(0, index);
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  jumpButton: {
    bottom: 12,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    end: 16,
    position: 'absolute',
  },
}));
