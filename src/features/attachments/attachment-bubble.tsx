import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttachmentKind } from '../../domain/messages/attachment';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Touchable } from '../../ui/touchable';
import type { AttachmentBubbleProps } from './attachment-bubble-props';
import { HiddenSummary } from './attachment-summary';
import { AudioPlayer } from './audio-player';
import { FileCard } from './file-card';
import { MediaTile } from './media-tile';

type Props = AttachmentBubbleProps & {
  /** The height of a photo or a video. */
  mediaHeight: number;
};

/** Media that is missing or undecodable falls back to a FileCard. */
export function AttachmentBubble({ mediaHeight, ...bubbleProps }: Props): ReactNode {
  switch (getAttachmentKind(bubbleProps.attachment)) {
    case 'image':
    case 'video':
      return <MediaTile {...bubbleProps} height={mediaHeight} />;
    case 'audio':
      return <AudioPlayer {...bubbleProps} />;
    case 'contact':
    case 'file':
      return <FileCard {...bubbleProps} />;
  }
}

/** For spam. The file is neither read nor decoded until the user confirms. */
export function HiddenAttachmentBubble(props: Props): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'hidden' | 'confirming' | 'shown'>('hidden');
  if (state === 'shown') {
    return <AttachmentBubble {...props} />;
  }
  return (
    <>
      <Touchable
        onPress={() => setState('confirming')}
        onLongPress={props.onLongPress}
        style={props.style}
      >
        <HiddenSummary attachment={props.attachment} />
      </Touchable>
      {state === 'confirming' && (
        <ConfirmDialog
          title={t('attachments.hidden.title')}
          message={t('attachments.hidden.message')}
          confirmLabel={t('attachments.hidden.show')}
          isDanger
          onConfirm={() => setState('shown')}
          onDismiss={() => setState('hidden')}
        />
      )}
    </>
  );
}
