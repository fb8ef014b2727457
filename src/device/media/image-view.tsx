import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ImageViewProps } from '../../services/media-views';

export default function ImageView({ uri, contentFit, onLoad, onError }: ImageViewProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      contentFit={contentFit}
      // The viewer zooms, so it needs every pixel.
      allowDownscaling={contentFit === 'cover'}
      // A copy on disk would outlive a deleted message.
      cachePolicy="memory"
      onLoad={({ source }) => onLoad?.(source.width / source.height)}
      onError={() => onError?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}
