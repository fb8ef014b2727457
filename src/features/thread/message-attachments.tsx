import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE } from '../../ui/theme';
import { AttachmentBubble, HiddenAttachmentBubble } from '../attachments/attachment-bubble';
import { getCornerStyle } from './get-corner-style';
import type { ThreadMessage } from './use-thread-messages';

type Props = {
  message: ThreadMessage;
  isSpam: boolean;
  isFollowedByText: boolean;
  style: StyleProp<ViewStyle>;
  onLongPress: () => void;
};

const MEDIA_HEIGHT = 186;

/** One bubble for each attachment. */
export function MessageAttachments({
  message: { attachments, layout, senderKey },
  isSpam,
  isFollowedByText,
  style,
  onLongPress,
}: Props): ReactNode {
  const isOutgoing = senderKey === null;
  const Bubble = isSpam && !isOutgoing ? HiddenAttachmentBubble : AttachmentBubble;
  return attachments.map((attachment, index) => {
    const isLastBubble = index === attachments.length - 1 && !isFollowedByText;
    const cornerStyle = getCornerStyle(isOutgoing, {
      isFirstOfRun: layout.isFirstOfRun && index === 0,
      isLastOfRun: layout.isLastOfRun && isLastBubble,
    });
    return (
      <Bubble
        key={attachment.uri}
        attachment={attachment}
        mediaHeight={MEDIA_HEIGHT}
        style={[styles.bubble, cornerStyle, style]}
        onLongPress={onLongPress}
      />
    );
  });
}

const styles = StyleSheet.create({
  bubble: { borderRadius: RADIUS.bubble, margin: SIZE.bubbleMargin, maxWidth: '100%' },
});
