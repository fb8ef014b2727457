import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttachmentKind } from '../../domain/messages/attachment';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Touchable } from '../../ui/touchable';
import type { AttachmentBubbleProps } from './attachment-bubble-props';
import { HiddenSummary, MissingSummary } from './attachment-summary';
import { AudioPlayer } from './audio-player';
import { FileCard } from './file-card';
import { MediaTile } from './media-tile';
import { useIsFileMissing } from './use-attachment-details';

type Props = AttachmentBubbleProps & {
  /** The height of a photo or a video. */
  mediaHeight: number;
};

export function AttachmentBubble({ mediaHeight, ...bubbleProps }: Props): ReactNode {
  const { attachment, style, onLongPress } = bubbleProps;
  const isMissing = useIsFileMissing(attachment);
  if (isMissing) {
    return (
      <Touchable role="group" onPress={onLongPress} onLongPress={onLongPress} style={style}>
        <MissingSummary attachment={attachment} />
      </Touchable>
    );
  }
  switch (getAttachmentKind(attachment)) {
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
