import { AUDIO_BITRATE } from '../../src/domain/attachments/media-encodings';
import type { MmsAttachment } from '../../src/domain/mms/message-content';
import { SECOND_MS } from '../../src/domain/time/durations';

const BITS_PER_SAMPLE = 8;
/** Makes the file as large as a phone's recording of the same duration. */
const SAMPLE_RATE_HZ = AUDIO_BITRATE / BITS_PER_SAMPLE;
const NOTE_DURATION_MS = 545;
const NOTE_FREQUENCIES_HZ = [262, 330, 392, 440, 392, 330, 294, 330];
const NOTE_AMPLITUDES = [0.12, 0.3, 0.5, 0.36, 0.6, 0.22, 0.44, 0.14, 0.32, 0.56, 0.4];

export function getMelodyAmplitude(positionMs: number): number {
  const notePosition = positionMs / NOTE_DURATION_MS;
  const amplitude = NOTE_AMPLITUDES[Math.floor(notePosition) % NOTE_AMPLITUDES.length] ?? 0;
  return amplitude * Math.sin(Math.PI * (notePosition % 1));
}

export function synthesizeMelody(durationMs: number): MmsAttachment {
  const sampleCount = (durationMs / SECOND_MS) * SAMPLE_RATE_HZ;
  const samples = Array.from({ length: sampleCount }, (_, index) => getSample(index));
  return { contentType: 'audio/wav', fileName: 'melody.wav', bytes: encodeWav(samples) };
}

function getSample(sampleIndex: number): number {
  const seconds = sampleIndex / SAMPLE_RATE_HZ;
  const noteIndex = Math.floor((seconds * SECOND_MS) / NOTE_DURATION_MS);
  const frequencyHz = NOTE_FREQUENCIES_HZ[noteIndex % NOTE_FREQUENCIES_HZ.length] ?? 0;
  const amplitude = getMelodyAmplitude(seconds * SECOND_MS);
  return 128 + 127 * amplitude * Math.sin(2 * Math.PI * frequencyHz * seconds);
}

function encodeWav(samples: number[]): Uint8Array {
  const format = [
    ...encodeLittleEndian(1, 2), // PCM
    ...encodeLittleEndian(1, 2), // Channel count
    ...encodeLittleEndian(SAMPLE_RATE_HZ, 4),
    ...encodeLittleEndian(SAMPLE_RATE_HZ, 4), // Bytes per second
    ...encodeLittleEndian(1, 2), // Bytes per frame
    ...encodeLittleEndian(BITS_PER_SAMPLE, 2),
  ];
  const chunks = [...encodeChunk('fmt ', format), ...encodeChunk('data', samples)];
  return Uint8Array.from(encodeChunk('RIFF', [...new TextEncoder().encode('WAVE'), ...chunks]));
}

function encodeChunk(id: string, content: number[]): number[] {
  return [...new TextEncoder().encode(id), ...encodeLittleEndian(content.length, 4), ...content];
}

function encodeLittleEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
}
