import { range } from 'es-toolkit';

import { SECOND_MS } from '../../../src/domain/time/durations';
import type { Files } from '../../../src/services/files';
import type { MediaReader } from '../../../src/services/media-services';
import {
  createCanvas,
  encodeCanvas,
  fillCanvas,
  readBlob,
  withMediaElement,
} from './browser-media';

const PEAK_SAMPLE_RATE_HZ = 8000;

export function createBrowserReader(files: Files): MediaReader {
  return {
    getDurationMs: async (uri) =>
      withMediaElement(await readBlob(files, uri), ({ duration }) => duration * SECOND_MS),

    listAudioPeaks: async (uri, peakCount) => {
      const context = new OfflineAudioContext({ length: 1, sampleRate: PEAK_SAMPLE_RATE_HZ });
      const audio = await context.decodeAudioData((await files.readBytes(uri)).slice().buffer);
      const samples = audio.getChannelData(0);
      const intervalLength = samples.length / peakCount;
      return range(peakCount).map((index) =>
        samples
          .subarray(index * intervalLength, (index + 1) * intervalLength)
          .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
      );
    },

    extractVideoFrame: async (uri, outputUri) =>
      withMediaElement(await readBlob(files, uri), async (video) => {
        const canvas = createCanvas(video.videoWidth, video.videoHeight);
        fillCanvas(canvas, video);
        await files.writeBytes(outputUri, (await encodeCanvas(canvas, 'image/jpeg')).bytes);
      }),
  };
}
