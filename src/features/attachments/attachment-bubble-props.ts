import type { StyleProp, ViewStyle } from 'react-native';

import type { Attachment } from '../../domain/messages/attachment';

export type AttachmentBubbleProps = {
  attachment: Attachment;
  /** The bubble's corners. */
  style: StyleProp<ViewStyle>;
  onLongPress?: () => void;
};
