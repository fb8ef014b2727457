import playIcon from '@iconify-icons/material-symbols/play-arrow-rounded';
import { Suspense, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAttachmentKind, type Attachment } from '../../domain/messages/attachment';
import { formatDuration } from '../../i18n/format-duration';
import type { ImageViewProps } from '../../services/media-views';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { DARK_THEME, RADIUS } from '../../ui/theme';
import { ThemeContext } from '../../ui/use-theme';
import { useServices } from '../data/services-context';
import { useDurationMs, usePosterUri } from './use-attachment-details';

type Props = Pick<ImageViewProps, 'onLoad' | 'onError'> & { attachment: Attachment };

/** A photo, or a video's first frame. It fills its parent. */
export function Thumbnail({ attachment, ...handlers }: Props): ReactNode {
  const { ImageView } = useServices().mediaViews;
  return (
    <Suspense>
      {getAttachmentKind(attachment) === 'video' ? (
        <VideoThumbnail attachment={attachment} {...handlers} />
      ) : (
        <ImageView uri={attachment.uri} contentFit="cover" {...handlers} />
      )}
    </Suspense>
  );
}

function VideoThumbnail({ attachment, onLoad, onError }: Props): ReactNode {
  const { ImageView } = useServices().mediaViews;
  const { data: posterUri, isLoadingError } = usePosterUri(attachment);
  const { data: durationMs } = useDurationMs(attachment);

  useEffect(() => {
    if (isLoadingError) {
      onError?.();
    }
  }, [isLoadingError, onError]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.video]}>
      {posterUri !== undefined && <ImageView uri={posterUri} contentFit="cover" onLoad={onLoad} />}
      <ThemeContext value={DARK_THEME}>
        <View style={styles.badge}>
          <Icon source={playIcon} />
          {durationMs !== undefined && (
            <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.duration}>
              {formatDuration(durationMs)}
            </Text>
          )}
        </View>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  video: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    alignItems: 'center',
    backgroundColor: DARK_THEME.colors.surfaceElevated,
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    opacity: 0.9,
    padding: 6,
  },
  duration: { paddingEnd: 6 },
});
