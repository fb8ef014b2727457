import { useEventListener } from 'expo';
import { RecordingPresets, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { AUDIO_BITRATE } from '../../domain/attachments/media-encodings';
import type { AudioInputProps } from '../../services/media-views';
import { files } from '../files';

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
  // expo-audio leaves the file of a discarded recording in the cache.
  const unclaimedUriRef = useRef<string | null>(null);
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
      .then(() => {
        unclaimedUriRef.current = recorder.uri;
        recorder.record();
      })
      .catch(() => reportError());
    const timer = setInterval(() => reportProgress(), PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      if (unclaimedUriRef.current) {
        void files.deleteEntry(unclaimedUriRef.current);
      }
    };
  }, [recorder]);

  useEventListener(recorder, 'recordingStatusUpdate', ({ hasError }) => {
    if (hasError) {
      onError();
    }
  });

  useImperativeHandle(ref, () => ({
    stopRecording: async () => {
      const uri = unclaimedUriRef.current;
      unclaimedUriRef.current = null;
      await recorder.stop();
      if (!uri) {
        throw new Error('The recorder has no output file');
      }
      return { uri, contentType: 'audio/mp4' };
    },
  }));

  return null;
}
