import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SECOND_MS } from '../../domain/time/durations';
import type { CameraPreviewProps, MediaFile } from '../../services/media-views';

export default function CameraPreview({
  ref,
  mode,
  facing,
  isFlashOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => toMediaFile(await cameraRef.current?.takePictureAsync(), 'image/jpeg'),
    recordVideo: async (maxDurationMs) => {
      const maxDuration = Math.floor(maxDurationMs / SECOND_MS);
      return toMediaFile(await cameraRef.current?.recordAsync({ maxDuration }), 'video/mp4');
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode={mode}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isFlashOn && mode === 'video'}
      videoQuality="480p"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function toMediaFile(capture: { uri: string } | undefined, contentType: string): MediaFile {
  if (capture === undefined) {
    throw new Error(`The camera returned no file: contentType=${contentType}`);
  }
  return { uri: capture.uri, contentType };
}
