import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../../services/media-views';

export default function VideoPlayer({ uri, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  return (
    <VideoView
      player={player}
      // Full screen is a separate activity, which App Lock could not cover.
      fullscreenOptions={{ enable: false }}
      // A SurfaceView ignores the opacity of its parent.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
