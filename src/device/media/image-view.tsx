import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ImageViewProps } from '../../services/media-views';

/**
 * The viewer zooms, so it decodes to this size instead of its own. `allowDownscaling={false}` has no
 * limit, and Android crashes when it draws a bitmap of more than 100 MB.
 */
const MAX_DECODED_SIZE = { width: 4096, height: 4096 };

export default function ImageView({ uri, contentFit, onLoad, onError }: ImageViewProps): ReactNode {
  return (
    <Image
      source={contentFit === 'contain' ? { uri, ...MAX_DECODED_SIZE } : { uri }}
      contentFit={contentFit}
      // A copy on disk would outlive a deleted message.
      cachePolicy="memory"
      onLoad={({ source }) => onLoad?.(source.width / source.height)}
      onError={() => onError?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}
