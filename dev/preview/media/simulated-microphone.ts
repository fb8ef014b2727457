import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { AudioInputProps } from '../../../src/services/media-views';
import { writeCacheFile } from '../../fakes/write-cache-file';
import { getMelodyAmplitude, synthesizeMelody } from '../../sample-inbox/synthesize-melody';

const PROGRESS_INTERVAL_MS = 100;

/** Records a synthesized melody, so that the preview needs no microphone. */
export function SimulatedMicrophone({ ref, onProgress }: AudioInputProps): null {
  const [startedAtMs] = useState(() => performance.now());
  const reportProgress = useEffectEvent((nowMs: number) =>
    onProgress(nowMs - startedAtMs, getMelodyAmplitude(nowMs - startedAtMs)),
  );

  useEffect(() => {
    const timer = setInterval(() => reportProgress(performance.now()), PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useImperativeHandle(ref, () => ({
    stopRecording: () =>
      writeCacheFile(window.preview.phone.files, synthesizeMelody(performance.now() - startedAtMs)),
  }));

  return null;
}
