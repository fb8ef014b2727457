import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';

import { SECOND_MS } from '../../domain/time/durations';
import type { AudioOutputProps } from '../../services/media-views';

const PROGRESS_INTERVAL_MS = 100;

export default function AudioOutput({
  uri,
  startPositionMs,
  onProgress,
  onEnd,
  onError,
}: AudioOutputProps): null {
  const player = useAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    player.seekTo(startPositionMs / SECOND_MS).catch(() => reportError());
    player.play();
  }, [player, startPositionMs]);

  useEventListener(player, 'playbackStatusUpdate', (status) => {
    if (status.error) {
      onError();
    } else if (status.didJustFinish) {
      onEnd();
    } else if (status.playing) {
      onProgress(status.currentTime * SECOND_MS);
    }
  });

  return null;
}
