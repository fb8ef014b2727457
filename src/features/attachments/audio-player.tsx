import pauseIcon from '@iconify-icons/material-symbols/pause-rounded';
import playIcon from '@iconify-icons/material-symbols/play-arrow-rounded';
import { clamp } from 'es-toolkit';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { SECOND_MS } from '../../domain/time/durations';
import { formatDuration } from '../../i18n/format-duration';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SIZE } from '../../ui/theme';
import { useDirection } from '../../ui/use-direction';
import { createThemedStyles } from '../../ui/use-theme';
import { useServices } from '../data/services-context';
import type { AttachmentBubbleProps } from './attachment-bubble-props';
import { FileCard } from './file-card';
import { useAudioPeaks, useDurationMs } from './use-attachment-details';
import { useAudioPlayback } from './use-audio-playback';
import { Waveform } from './waveform';

const TRACK_WIDTH = 128;
const TAP_SLOP = 12;
const SEEK_STEP_MS = 5 * SECOND_MS;

export function AudioPlayer(props: AttachmentBubbleProps): ReactNode {
  const { attachment, style, onLongPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = useDirection();
  const { AudioOutput } = useServices().mediaViews;
  const { data: durationMs = 0, isError: isUndecodable } = useDurationMs(attachment);
  const peaks = useAudioPeaks(attachment);
  const { positionMs, outputProps, togglePlayback, seekTo } = useAudioPlayback(attachment.uri);

  function seekToTrackOffset(offset: number): void {
    const fraction = clamp(offset / TRACK_WIDTH, 0, 1);
    seekTo(durationMs * (direction === 'rtl' ? 1 - fraction : fraction));
  }

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS;
    seekTo(clamp(positionMs + stepMs, 0, durationMs));
  }

  const tapGesture = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(seekToTrackOffset, x);
    },
  });

  if (isUndecodable) {
    return <FileCard {...props} />;
  }
  return (
    <View style={[styles.player, style]}>
      <IconButton
        icon={outputProps ? pauseIcon : playIcon}
        label={t(outputProps ? 'attachments.audio.pause' : 'attachments.audio.play')}
        color="onPrimary"
        containerColor="primary"
        onPress={togglePlayback}
        onLongPress={onLongPress}
        style={styles.button}
      />
      <GestureDetector gesture={tapGesture}>
        <Pressable
          role="slider"
          aria-label={t('attachments.audio.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationMs)}
          aria-valuenow={Math.round(positionMs)}
          aria-valuetext={formatDuration(positionMs)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={seekByStep}
          onLongPress={onLongPress}
          style={styles.track}
        >
          <Waveform
            peaks={peaks}
            height={28}
            color="primary"
            playedFraction={durationMs > 0 ? positionMs / durationMs : 0}
          />
        </Pressable>
      </GestureDetector>
      <Text
        variant="label"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.5}
        style={styles.duration}
      >
        {formatDuration(positionMs > 0 ? positionMs : durationMs)}
      </Text>
      <Suspense>{outputProps && <AudioOutput {...outputProps} />}</Suspense>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: {
    alignItems: 'center',
    backgroundColor: colors.surfaceContainer,
    flexDirection: 'row',
    gap: 8,
    padding: 4,
    paddingEnd: 16,
  },
  // The border shrinks the circle and keeps the touch target.
  button: { borderColor: colors.surfaceContainer, borderWidth: 4 },
  track: { height: SIZE.touchTarget, justifyContent: 'center', width: TRACK_WIDTH },
  duration: { fontVariant: ['tabular-nums'], marginStart: 4 },
}));
