import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getAttachmentKind } from '../../domain/messages/attachment';
import { formatDuration } from '../../i18n/format-duration';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';
import type { AttachmentBubbleProps } from './attachment-bubble-props';
import { FileCard } from './file-card';
import { MediaViewer } from './media-viewer';
import { Thumbnail } from './thumbnail';
import { useDurationMs } from './use-attachment-details';

type Props = AttachmentBubbleProps & { height: number };

const MIN_ASPECT_RATIO = 3 / 4;
const INITIAL_ASPECT_RATIO = 4 / 3;
const MAX_ASPECT_RATIO = 16 / 9;

/** Only the width follows the picture, so loading it never moves the rows of a list. */
export function MediaTile({ height, ...bubbleProps }: Props): ReactNode {
  const { attachment, style, onLongPress } = bubbleProps;
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.surfaceContainerHigh;
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { data: durationMs } = useDurationMs(attachment);
  const kindLabel = t(`messages.attachmentKinds.${getAttachmentKind(attachment)}`);
  const width = height * clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  if (isUndecodable) {
    return <FileCard {...bubbleProps} />;
  }
  return (
    <>
      <Touchable
        aria-label={
          durationMs === undefined ? kindLabel : `${kindLabel}, ${formatDuration(durationMs)}`
        }
        onPress={openViewer}
        onLongPress={onLongPress}
        style={[style, { backgroundColor, height, width }]}
      >
        <Thumbnail
          attachment={attachment}
          onLoad={setAspectRatio}
          onError={() => setIsUndecodable(true)}
        />
      </Touchable>
      {isViewerOpen && (
        <MediaViewer
          attachment={attachment}
          aspectRatio={aspectRatio}
          onDismiss={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
