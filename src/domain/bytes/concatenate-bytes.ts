import { sumBy } from 'es-toolkit';

export function concatenateBytes(chunks: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
