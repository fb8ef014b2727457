import removeIcon from '@iconify-icons/material-symbols/close-rounded';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getAttachmentKind, type Attachment } from '../../domain/messages/attachment';
import { Icon } from '../../ui/icon';
import { RADIUS, SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import { AttachmentBubble } from './attachment-bubble';

type Props = {
  attachments: Attachment[];
  canRemove: boolean;
  onRemove: (attachment: Attachment) => void;
};

const PREVIEW_HEIGHT = 88;
/** How far the remove button's touch target extends past the preview. */
const REMOVE_BUTTON_OFFSET = 18;

export function DraftAttachments({ attachments, canRemove, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  if (attachments.length === 0) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.list}
    >
      {attachments.map((attachment) => (
        <View key={attachment.uri} style={styles.item}>
          <AttachmentBubble
            attachment={attachment}
            mediaHeight={PREVIEW_HEIGHT}
            style={styles.preview}
          />
          {canRemove && (
            <Touchable
              aria-label={t('attachments.remove', {
                name: t(`messages.attachmentKinds.${getAttachmentKind(attachment)}`),
              })}
              onPress={() => onRemove(attachment)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon source={removeIcon} size={16} color="onInverseSurface" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { alignItems: 'flex-end', paddingBottom: 2, paddingStart: 14 },
  item: { paddingEnd: REMOVE_BUTTON_OFFSET, paddingTop: REMOVE_BUTTON_OFFSET },
  preview: {
    backgroundColor: colors.surfaceContainer,
    borderRadius: RADIUS.field,
    justifyContent: 'center',
    maxWidth: 260,
    minHeight: PREVIEW_HEIGHT,
    minWidth: PREVIEW_HEIGHT,
  },
  removeButton: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    end: 0,
    height: SIZE.touchTarget,
    justifyContent: 'center',
    position: 'absolute',
    top: 0,
    width: SIZE.touchTarget,
  },
  removeBadge: {
    backgroundColor: colors.inverseSurface,
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    padding: 3,
  },
}));
