import { RecordingPresets, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { AUDIO_BITRATE } from '../../domain/attachments/media-encodings';
import type { AudioInputProps } from '../../services/media-views';

/** Mono AAC in MP4, which both Android and iOS play. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  bitRate: AUDIO_BITRATE,
  isMeteringEnabled: true,
  numberOfChannels: 1,
  sampleRate: 16_000,
};
const PROGRESS_INTERVAL_MS = 100;

export default function AudioInput({ ref, onProgress, onError }: AudioInputProps): null {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const reportError = useEffectEvent(onError);
  const reportProgress = useEffectEvent(() => {
    const { isRecording, durationMillis, metering: decibels = -Infinity } = recorder.getStatus();
    if (isRecording) {
      onProgress(durationMillis, 10 ** (decibels / 20));
    }
  });

  useEffect(() => {
    recorder
      .prepareToRecordAsync()
      .then(() => recorder.record())
      .catch(() => reportError());
    const timer = setInterval(() => reportProgress(), PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  useImperativeHandle(ref, () => ({
    stopRecording: async () => {
      const { uri } = recorder;
      await recorder.stop();
      if (!uri) {
        throw new Error('The recorder has no output file');
      }
      return { uri, contentType: 'audio/mp4' };
    },
  }));

  return null;
}
