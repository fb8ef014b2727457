import { isEqual } from 'es-toolkit';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { isSpam } from '../../domain/messages/message-sorting';
import type { Thread } from '../../domain/threads/thread';
import { SECOND_MS } from '../../domain/time/durations';
import { formatDay } from '../../i18n/format-date';
import { getSenderName } from '../../i18n/thread-title';
import { Avatar } from '../../ui/avatar';
import { Text } from '../../ui/text';
import { DURATION_MS } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useServices } from '../data/services-context';
import { useCurrentMinuteMs } from '../data/use-current-minute';
import { MessageBubble } from './message-bubble';
import { MessageFooter } from './message-footer';
import type { LinkMode } from './message-text';
import { ReactionPill } from './reaction-pill';
import { ScamWarning } from './scam-warning';
import type { ThreadMessage } from './use-thread-messages';

type Props = {
  thread: Pick<Thread, 'kind' | 'category' | 'categorySource'>;
  message: ThreadMessage;
  isHighlighted: boolean;
  onSelect: (messageId: number) => void;
};

const AUTHOR_AVATAR_SIZE = 28;

/** An older message mounts because of scrolling, and does not animate. */
const MAX_ANIMATED_AGE_MS = 2 * SECOND_MS;

/** Props are compared by value, because a refetch creates new message objects. */
export const MessageRow = memo(function MessageRow({
  thread,
  message,
  isHighlighted,
  onSelect,
}: Props): ReactNode {
  const nowMs = useServices().clock.getTimeMs();
  const isLargeText = useIsLargeText();
  const [isTimeRevealed, setIsTimeRevealed] = useState(false);
  const { layout, senderKey, senderContact } = message;
  const isOutgoing = senderKey === null;
  const linkMode = getLinkMode(thread, message);
  const authorName =
    thread.kind === 'group' && !isOutgoing ? getSenderName(senderKey, senderContact) : null;
  const isNew = Math.abs(nowMs - message.dateMs) < MAX_ANIMATED_AGE_MS;

  return (
    <View>
      {layout.isFirstOfDay && <DaySeparator timeMs={message.dateMs} />}
      <Animated.View
        entering={isNew ? FadeInDown.duration(DURATION_MS.medium) : undefined}
        style={[styles.row, layout.isFirstOfRun && styles.firstOfRun]}
      >
        {authorName !== null && layout.isFirstOfRun && (
          <View style={styles.author}>
            <Avatar
              size={AUTHOR_AVATAR_SIZE}
              subject={{
                kind: 'person',
                name: authorName,
                photoUri: senderContact?.photoUri ?? null,
              }}
            />
            <Text variant="label" color="onSurfaceVariant" numberOfLines={1}>
              {authorName}
            </Text>
          </View>
        )}
        <View
          style={[
            isOutgoing ? styles.outgoing : styles.incoming,
            authorName !== null && styles.indented,
          ]}
        >
          {linkMode === 'disabled' && thread.category !== 'spam' && (
            <ScamWarning message={message} />
          )}
          <View style={isLargeText ? styles.wideBubble : styles.bubble}>
            <MessageBubble
              message={message}
              linkMode={linkMode}
              isHighlighted={isHighlighted}
              onPress={() => setIsTimeRevealed(!isTimeRevealed)}
              onLongPress={() => onSelect(message.id)}
            />
            <ReactionPill reactions={message.reactions} isOutgoing={isOutgoing} />
          </View>
          <MessageFooter
            message={message}
            hasTime={layout.isBeforePause || isTimeRevealed}
            areLinksDisabled={linkMode === 'disabled'}
          />
        </View>
      </Animated.View>
    </View>
  );
}, isEqual);

function DaySeparator({ timeMs }: { timeMs: number }): ReactNode {
  const nowMs = useCurrentMinuteMs();
  return (
    <Text role="heading" variant="label" color="onSurfaceVariant" isCentered style={styles.day}>
      {formatDay(timeMs, nowMs)}
    </Text>
  );
}

function getLinkMode(thread: Props['thread'], message: ThreadMessage): LinkMode {
  if (isSpam(thread, message)) {
    return 'disabled';
  }
  return thread.category === 'unknown' && message.senderKey !== null ? 'confirmed' : 'enabled';
}

const styles = StyleSheet.create({
  day: { paddingBottom: 2, paddingHorizontal: 16, paddingTop: 20 },
  row: { paddingHorizontal: 12 },
  firstOfRun: { paddingTop: 8 },
  author: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  incoming: { alignItems: 'flex-start' },
  outgoing: { alignItems: 'flex-end' },
  indented: { paddingStart: AUTHOR_AVATAR_SIZE },
  bubble: { maxWidth: '85%' },
  wideBubble: { maxWidth: '94%' },
});
