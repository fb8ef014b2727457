import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime } from '../../i18n/format-date';
import { getMessagePreview } from '../../i18n/message-preview';
import { getSenderName } from '../../i18n/thread-title';
import { getDirectionStyle } from '../../ui/get-direction-style';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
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

/** Extends a bubble of one short line to the minimum touch target. */
const HIT_SLOP = { bottom: 3, left: 6, right: 6, top: 3 };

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
        style={isHighlighted && !hasText && styles.highlighted}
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
  const color = isOutgoing ? 'onPrimary' : 'onSurface';

  return (
    <Touchable
      role="article"
      aria-current={isHighlighted}
      accessibilityHint={describeOrigin(message, t)}
      accessibilityActions={[{ name: 'longpress', label: t('thread.sheet.title') }]}
      onAccessibilityAction={onLongPress}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        isOutgoing && styles.outgoing,
        hasFactCard ? styles.factCard : getCornerStyle(isOutgoing, { ...layout, isFirstOfRun }),
        isHighlighted && styles.highlighted,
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
  bubble: {
    backgroundColor: colors.surfaceContainer,
    borderRadius: RADIUS.bubble,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  outgoing: { backgroundColor: colors.primary },
  factCard: { marginTop: 4, maxWidth: '100%', paddingBottom: 14, width: 340 },
  highlighted: {
    boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.primary}`,
    marginVertical: 4,
  },
}));
