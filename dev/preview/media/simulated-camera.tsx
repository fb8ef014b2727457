import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';

import type { CameraPreviewProps } from '../../../src/services/media-views';
import { writeCacheFile } from '../../fakes/write-cache-file';
import { drawLandscape } from '../../sample-inbox/draw-landscape';
import { encodeCanvas, recordWebm } from './browser-media';
import { FILL_STYLE } from './playback-views';

const WIDTH = 720;
const HEIGHT = 1080;
const FRAME_INTERVAL_MS = 100;
const SIGN_LINES = ['Summit trail', 'Gate closes at 6 pm'];

/** Films a signpost in a drawn landscape, so that Scan text has something to read. */
export function SimulatedCamera({ ref, facing, onReady, onError }: CameraPreviewProps): ReactNode {
  const { files, media } = window.preview.phone;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportStatus = useEffectEvent(media.isCameraAvailable ? onReady : onError);

  useEffect(() => {
    const pendingLandscape = drawLandscape().then(({ bytes }) =>
      createImageBitmap(new Blob([bytes.slice()])),
    );
    const timer = setInterval(async () => {
      const landscape = await pendingLandscape;
      const context = canvasRef.current?.getContext('2d');
      if (context) {
        const panOffset = 80 * Math.sin(performance.now() / 2000);
        context.drawImage(landscape, panOffset - WIDTH / 2, 0, 2 * WIDTH, HEIGHT);
        if (facing === 'back') {
          drawSignpost(context);
        }
        reportStatus();
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [facing]);

  function getCanvas(): HTMLCanvasElement {
    if (canvasRef.current === null) {
      throw new Error('The camera is not mounted');
    }
    return canvasRef.current;
  }

  useImperativeHandle(ref, () => ({
    takePhoto: async () => writeCacheFile(files, await encodeCanvas(getCanvas(), 'image/jpeg')),
    recordVideo: async (maxDurationMs) => {
      const recorder = new MediaRecorder(getCanvas().captureStream());
      recorderRef.current = recorder;
      setTimeout(() => recorder.stop(), maxDurationMs);
      return writeCacheFile(files, await recordWebm(recorder));
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <canvas
      ref={canvasRef}
      width={WIDTH}
      height={HEIGHT}
      style={{ ...FILL_STYLE, objectFit: 'cover' }}
    />
  );
}

function drawSignpost(context: CanvasRenderingContext2D): void {
  context.fillStyle = 'hsl(250 30% 12%)';
  context.fillRect(WIDTH / 2 - 12, 900, 24, HEIGHT);
  context.fillStyle = 'hsl(45 60% 96%)';
  context.beginPath();
  context.roundRect(90, 720, WIDTH - 180, 200, 20);
  context.fill();
  context.fillStyle = 'black';
  context.font = '48px sans-serif';
  context.textAlign = 'center';
  SIGN_LINES.forEach((line, index) => context.fillText(line, WIDTH / 2, 800 + index * 72));
}
