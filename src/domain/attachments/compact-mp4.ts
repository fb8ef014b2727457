import { sumBy } from 'es-toolkit';

type Box = { type: string; start: number; contentStart: number; end: number };

const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const TYPE_OFFSET = 4;
/** A chunk offset table starts with a version, flags and an entry count. */
const OFFSET_TABLE_HEADER_SIZE = 8;
const PADDING_TYPES = ['free', 'skip'];
/** Bounds the work for each chunk offset in a malformed file. */
const MAX_PADDING_BOX_COUNT = 16;
const METADATA_TYPES = ['meta', 'udta', 'uuid'];
const FREE_TYPE_BYTES = [0x66, 0x72, 0x65, 0x65];

/**
 * Removes the padding that Android's muxers reserve, which can exceed a whole MMS, and erases the
 * metadata boxes, which hold the location. Other formats, and fragmented MP4, keep their layout.
 */
export function compactMp4(sourceBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(sourceBytes);
  const view = new DataView(bytes.buffer);
  const boxes = listBoxes(view, 0, bytes.length);
  const movies = boxes.filter(({ type }) => type === 'moov');
  const tracks = listChildren(view, movies, ['trak']);
  const metadataBoxes = [
    ...boxes.filter(({ type }) => METADATA_TYPES.includes(type)),
    ...listChildren(view, [...movies, ...tracks], METADATA_TYPES),
  ];
  for (const { start, contentStart, end } of metadataBoxes) {
    bytes.set(FREE_TYPE_BYTES, start + TYPE_OFFSET);
    bytes.fill(0, contentStart, end);
  }
  if (movies.length === 0 || boxes.some(({ type }) => type === 'moof')) {
    return bytes;
  }

  const paddingBoxes = boxes
    .filter(({ type }) => PADDING_TYPES.includes(type))
    .slice(0, MAX_PADDING_BOX_COUNT);
  const mediaInfoBoxes = listChildren(view, listChildren(view, tracks, ['mdia']), ['minf']);
  const sampleTables = listChildren(view, mediaInfoBoxes, ['stbl']);
  for (const offsetTable of listChildren(view, sampleTables, ['stco', 'co64'])) {
    shiftChunkOffsets(view, offsetTable, paddingBoxes);
  }
  return removeBoxes(bytes, paddingBoxes);
}

/** Stops at the first box whose size is invalid, or which extends to the end of the file. */
function listBoxes(view: DataView, startOffset: number, endOffset: number): Box[] {
  const boxes: Box[] = [];
  let start = startOffset;
  while (start + HEADER_SIZE <= endOffset) {
    const hasLargeSize = view.getUint32(start) === 1 && start + LARGE_HEADER_SIZE <= endOffset;
    const headerSize = hasLargeSize ? LARGE_HEADER_SIZE : HEADER_SIZE;
    // The file is in memory, so the high 32 bits of a 64-bit size or offset are zero.
    const size = view.getUint32(hasLargeSize ? start + headerSize - 4 : start);
    if (size < headerSize || start + size > endOffset) {
      break;
    }
    const type = String.fromCharCode(...new Uint8Array(view.buffer, start + TYPE_OFFSET, 4));
    boxes.push({ type, start, contentStart: start + headerSize, end: start + size });
    start += size;
  }
  return boxes;
}

function listChildren(view: DataView, parents: Box[], types: string[]): Box[] {
  return parents
    .flatMap(({ contentStart, end }) => listBoxes(view, contentStart, end))
    .filter(({ type }) => types.includes(type));
}

function shiftChunkOffsets(view: DataView, table: Box, removedBoxes: Box[]): void {
  const entrySize = table.type === 'co64' ? 8 : 4;
  const firstEntryEnd = table.contentStart + OFFSET_TABLE_HEADER_SIZE + entrySize;
  for (let entryEnd = firstEntryEnd; entryEnd <= table.end; entryEnd += entrySize) {
    const offset = view.getUint32(entryEnd - 4);
    const shift = sumBy(removedBoxes, ({ start, end }) => (end <= offset ? end - start : 0));
    view.setUint32(entryEnd - 4, offset - shift);
  }
}

/** Modifies `bytes`. `boxes` are in file order. */
function removeBoxes(bytes: Uint8Array, boxes: Box[]): Uint8Array {
  let removedCount = 0;
  for (const [index, { start, end }] of boxes.entries()) {
    bytes.copyWithin(start - removedCount, end, boxes[index + 1]?.start);
    removedCount += end - start;
  }
  return bytes.slice(0, bytes.length - removedCount);
}
