import type { CSSProperties, ReactNode } from 'react';

import { SECOND_MS } from '../../../src/domain/time/durations';
import type {
  AudioOutputProps,
  ImageViewProps,
  VideoPlayerProps,
} from '../../../src/services/media-views';

export const FILL_STYLE: CSSProperties = {
  height: '100%',
  inset: 0,
  position: 'absolute',
  width: '100%',
};

const objectUrlsByBytes = new WeakMap<Uint8Array, string>();

/** A missing file becomes one byte, which fails to decode. URLs last as long as the page. */
function getObjectUrl(uri: string): string {
  const bytes = window.preview.phone.files.bytesByUri.get(uri) ?? new Uint8Array(1);
  const objectUrl = objectUrlsByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
  objectUrlsByBytes.set(bytes, objectUrl);
  return objectUrl;
}

export function ImageView({ uri, contentFit, onLoad, onError }: ImageViewProps): ReactNode {
  return (
    <img
      alt=""
      draggable={false}
      src={getObjectUrl(uri)}
      onLoad={({ currentTarget: image }) => onLoad?.(image.naturalWidth / image.naturalHeight)}
      onError={onError}
      style={{ ...FILL_STYLE, objectFit: contentFit }}
    />
  );
}

export function VideoPlayer({ uri, onError }: VideoPlayerProps): ReactNode {
  return <video autoPlay controls src={getObjectUrl(uri)} onError={onError} style={FILL_STYLE} />;
}

export function AudioOutput({
  uri,
  startPositionMs,
  onProgress,
  onEnd,
  onError,
}: AudioOutputProps): ReactNode {
  return (
    <audio
      autoPlay
      src={`${getObjectUrl(uri)}#t=${startPositionMs / SECOND_MS}`}
      onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime * SECOND_MS)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
