import { random } from 'es-toolkit';

import type { MmsAttachment } from '../../src/domain/mms/message-content';

const WIDTH = 960;
const HEIGHT = 720;
const RIDGE_COUNT = 4;
const RIDGE_STEP = 120;

/** Draws mountains at sunset as a JPEG, different on each call. */
export async function drawLandscape(): Promise<MmsAttachment> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  drawSky(context);
  for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
    drawRidge(context, ridgeIndex);
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return { contentType: 'image/jpeg', fileName: 'sunset.jpg', bytes };
}

function drawSky(context: OffscreenCanvasRenderingContext2D): void {
  const gradient = context.createLinearGradient(0, 0, 0, HEIGHT * 0.6);
  gradient.addColorStop(0, 'hsl(235 55% 62%)');
  gradient.addColorStop(1, 'hsl(28 95% 75%)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'hsl(48 100% 88%)';
  context.arc(random(0.2, 0.8) * WIDTH, HEIGHT * 0.4, 64, 0, 2 * Math.PI);
  context.fill();
}

function drawRidge(context: OffscreenCanvasRenderingContext2D, ridgeIndex: number): void {
  context.beginPath();
  context.moveTo(0, HEIGHT);
  for (let x = 0; x <= WIDTH; x += RIDGE_STEP) {
    context.lineTo(x, HEIGHT * (random(0.4, 0.54) + ridgeIndex * 0.13));
  }
  context.lineTo(WIDTH, HEIGHT);
  context.fillStyle = `hsl(250 30% ${56 - ridgeIndex * 12}%)`;
  context.fill();
}
