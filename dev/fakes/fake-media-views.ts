import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { Files } from '../../src/services/files';
import type {
  AudioInputProps,
  CameraPreviewProps,
  MediaFile,
  MediaViews,
} from '../../src/services/media-views';
import type { FakeMedia } from './create-fake-media-services';
import type { FakePermissions } from './fake-permissions';
import { writeCacheFile } from './write-cache-file';

const CAMERA_FILE_SIZE_BYTES = 3_000_000;
const RECORDING_SIZE_BYTES = 36_000;

/** Views that render nothing, for Jest. The preview replaces them with ones that draw and play. */
export function createFakeMediaViews(
  files: Files,
  permissions: FakePermissions,
  media: FakeMedia,
): MediaViews {
  function writeCapture(contentType: string, sizeBytes: number): Promise<MediaFile> {
    return writeCacheFile(files, { contentType, bytes: new Uint8Array(sizeBytes) });
  }

  function AudioInput({ ref, onProgress }: AudioInputProps): null {
    const reportProgress = useEffectEvent(() => onProgress(media.durationMs, 1));
    useEffect(() => reportProgress(), []);
    useImperativeHandle(ref, () => ({
      stopRecording: async () => {
        permissions.requirePermission('microphone');
        return writeCapture('audio/mp4', RECORDING_SIZE_BYTES);
      },
    }));
    return null;
  }

  function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): null {
    const stopRecordingRef = useRef<() => void>(null);
    const reportStatus = useEffectEvent(media.isCameraAvailable ? onReady : onError);
    useEffect(() => reportStatus(), []);
    useImperativeHandle(ref, () => ({
      takePhoto: () => writeCapture('image/jpeg', CAMERA_FILE_SIZE_BYTES),
      recordVideo: async () => {
        permissions.requirePermission('microphone');
        await new Promise<void>((resolve) => {
          stopRecordingRef.current = resolve;
        });
        return writeCapture('video/mp4', CAMERA_FILE_SIZE_BYTES);
      },
      stopRecording: () => stopRecordingRef.current?.(),
    }));
    return null;
  }

  return {
    AudioInput,
    AudioOutput: () => null,
    CameraPreview,
    ImageView: () => null,
    VideoPlayer: () => null,
  };
}
