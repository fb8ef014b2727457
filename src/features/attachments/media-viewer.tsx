import failedIcon from '@iconify-icons/material-symbols/hide-image-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAttachmentKind, type Attachment } from '../../domain/messages/attachment';
import { formatFileSize } from '../../i18n/format-number';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { useServices } from '../data/services-context';
import { FullScreenOverlay } from './full-screen-overlay';
import { useExportActions } from './use-export-actions';
import { ZoomableView } from './zoomable-view';

type ContentProps = { attachment: Attachment; aspectRatio: number };
type Props = ContentProps & { onDismiss: () => void };

export function MediaViewer({ attachment, aspectRatio, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const actions = useExportActions(attachment);
  return (
    <FullScreenOverlay
      isDark
      title={t(`messages.attachmentKinds.${getAttachmentKind(attachment)}`)}
      subtitle={formatFileSize(attachment.sizeBytes)}
      actions={
        <>
          <IconButton {...actions.save} />
          <IconButton {...actions.share} />
        </>
      }
      onDismiss={onDismiss}
    >
      <ViewerContent attachment={attachment} aspectRatio={aspectRatio} />
    </FullScreenOverlay>
  );
}

function ViewerContent({ attachment, aspectRatio }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const { ImageView, VideoPlayer } = useServices().mediaViews;
  const actions = useExportActions(attachment);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon={failedIcon}
        title={t('attachments.viewer.failedTitle')}
        message={t('attachments.viewer.failedMessage')}
        action={{ label: actions.open.label, onPress: actions.open.onPress }}
      />
    );
  }
  if (getAttachmentKind(attachment) === 'video') {
    return (
      <View style={styles.player}>
        <VideoPlayer uri={attachment.uri} onError={() => setHasFailed(true)} />
      </View>
    );
  }
  return (
    <ZoomableView aspectRatio={aspectRatio}>
      <ImageView uri={attachment.uri} contentFit="contain" onError={() => setHasFailed(true)} />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({ player: { flex: 1 } });
