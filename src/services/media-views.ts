import type { ComponentType, Ref } from 'react';

/** `uri` is a `file:` URI. */
export type MediaFile = { uri: string; contentType: string };

export type ImageViewProps = {
  uri: string;
  contentFit: 'cover' | 'contain';
  onLoad?: (aspectRatio: number) => void;
  onError?: () => void;
};

export type VideoPlayerProps = { uri: string; onError: () => void };

export type CameraMode = 'picture' | 'video';

export type CameraHandle = {
  takePhoto(): Promise<MediaFile>;
  /** Resolves after `stopRecording`, or after `maxDurationMs`. */
  recordVideo(maxDurationMs: number): Promise<MediaFile>;
  stopRecording(): void;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  mode: CameraMode;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export type AudioOutputProps = {
  uri: string;
  startPositionMs: number;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
  onError: () => void;
};

export type AudioInputHandle = { stopRecording(): Promise<MediaFile> };

export type AudioInputProps = {
  ref: Ref<AudioInputHandle>;
  /** `amplitude` is from 0 to 1. */
  onProgress: (durationMs: number, amplitude: number) => void;
  onError: () => void;
};

/** Components that own a native resource while they are mounted. Visible ones fill their parent. */
export type MediaViews = {
  /** Records from the microphone, and renders nothing. */
  AudioInput: ComponentType<AudioInputProps>;
  /** Plays `uri`, and renders nothing. */
  AudioOutput: ComponentType<AudioOutputProps>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  ImageView: ComponentType<ImageViewProps>;
  /** Starts playing, and has its own controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
