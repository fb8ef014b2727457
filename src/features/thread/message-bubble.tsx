import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime } from '../../i18n/format-date';
import { getMessagePreview } from '../../i18n/message-preview';
import { getSenderName } from '../../i18n/thread-title';
import { getDirectionStyle } from '../../ui/get-direction-style';
import { Text } from '../../ui/text';
import { RADIUS, SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import { DownloadPlaceholder } from '../mms/download-placeholder';
import { MessageFactCard } from '../transactions/message-fact-card';
import { getCornerStyle } from './get-corner-style';
import { MessageAttachments } from './message-attachments';
import { MessageText, type LinkMode } from './message-text';
import type { ThreadMessage } from './use-thread-messages';

type Props = {
  message: ThreadMessage;
  linkMode: LinkMode;
  isHighlighted: boolean;
  onPress: () => void;
  onLongPress: () => void;
};

export function MessageBubble(props: Props): ReactNode {
  const { message, linkMode, isHighlighted, onLongPress } = props;
  const styles = useStyles();
  if (message.attachments.length === 0) {
    return <TextBubble {...props} />;
  }
  const hasText = message.body !== '' || Boolean(message.subject);
  return (
    <View style={{ alignItems: message.senderKey === null ? 'flex-end' : 'flex-start' }}>
      <MessageAttachments
        message={message}
        isSpam={linkMode === 'disabled'}
        isFollowedByText={hasText}
        style={isHighlighted && !hasText && styles.highlightedAttachment}
        onLongPress={onLongPress}
      />
      {hasText && <TextBubble {...props} />}
    </View>
  );
}

function TextBubble({ message, linkMode, isHighlighted, onPress, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { body, subject, download, entry, oneTimeCode, layout } = message;
  const isOutgoing = message.senderKey === null;
  const hasFactCard = linkMode !== 'disabled' && (entry !== null || oneTimeCode !== null);
  const isFirstOfRun = layout.isFirstOfRun && message.attachments.length === 0;
  const cornerStyle = !hasFactCard && getCornerStyle(isOutgoing, { ...layout, isFirstOfRun });
  const color = isOutgoing ? 'onPrimary' : 'onSurface';

  return (
    <Touchable
      role="article"
      aria-current={isHighlighted}
      accessibilityHint={describeOrigin(message, t)}
      accessibilityActions={[{ name: 'longpress', label: t('thread.sheet.title') }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.target,
        cornerStyle,
        hasFactCard && styles.factTarget,
        isHighlighted && styles.highlightedTarget,
      ]}
    >
      <View
        style={[
          styles.bubble,
          cornerStyle,
          isOutgoing && styles.outgoing,
          hasFactCard && styles.factBubble,
        ]}
      >
        {hasFactCard && <MessageFactCard entry={entry} oneTimeCode={oneTimeCode} />}
        {subject ? (
          <Text weight="semibold" color={color} style={getDirectionStyle(subject)}>
            {subject}
          </Text>
        ) : null}
        {download !== null && <DownloadPlaceholder message={message} />}
        {body !== '' && (
          <MessageText
            message={message}
            linkMode={linkMode}
            variant={hasFactCard ? 'bodySmall' : 'body'}
            color={hasFactCard ? 'onSurfaceVariant' : color}
            onLongPress={onLongPress}
          />
        )}
        {body === '' && !subject && download === null && (
          <Text color={color}>{getMessagePreview(message)}</Text>
        )}
      </View>
    </Touchable>
  );
}

/** Tells TalkBack what the side and the colour of a bubble show. */
function describeOrigin(
  { dateMs, senderContact, senderKey, status }: ThreadMessage,
  t: TFunction,
): string {
  const origin =
    status === 'received'
      ? getSenderName(senderKey ?? '', senderContact)
      : t(`thread.status.${status}`);
  return `${origin}, ${formatTime(dateMs)}`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding is the margin of the visible bubble, and makes one line a full touch target.
  target: { borderRadius: RADIUS.bubble, minWidth: SIZE.touchTarget, padding: SIZE.bubbleMargin },
  bubble: {
    backgroundColor: colors.surfaceContainer,
    borderRadius: RADIUS.bubble,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  outgoing: { backgroundColor: colors.primary },
  factTarget: { marginTop: 4, maxWidth: '100%', width: 344 },
  factBubble: { paddingBottom: 14 },
  highlightedTarget: { boxShadow: `0 0 0 2px ${colors.primary}`, marginVertical: 4 },
  highlightedAttachment: {
    boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.primary}`,
    marginVertical: 6,
  },
}));
