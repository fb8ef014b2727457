import * as fc from 'fast-check';

import { compactMp4 } from './compact-mp4';

const LOCATION = '+12.9762+077.5929/';
const FILE_TYPE_BOX = createBox('ftyp', encodeText('isom'));
const PADDING_BOX = createBox('free', new Array(4000).fill(0));
const MEDIA_DATA_BOX = createBox('mdat', encodeText('samples'));

function encodeText(text) {
  return [...new TextEncoder().encode(text)];
}

function encodeUint32(value) {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function createBox(type, ...contents) {
  const content = contents.flat();
  return [...encodeUint32(content.length + 8), ...encodeText(type), ...content];
}

function createMp4({ leadingBoxes = [], offsetTableType = 'stco', userData = [] }) {
  const header = [...FILE_TYPE_BOX, ...leadingBoxes.flat()];
  const chunkOffset = header.length + 8;
  const words = offsetTableType === 'co64' ? [0, 1, 0, chunkOffset] : [0, 1, chunkOffset];
  const sampleTable = createBox('stbl', createBox(offsetTableType, words.flatMap(encodeUint32)));
  const track = createBox('trak', createBox('mdia', createBox('minf', sampleTable)));
  return Uint8Array.from([...header, ...MEDIA_DATA_BOX, ...createBox('moov', track, userData)]);
}

test.each(['stco', 'co64'])('removes padding and shifts the offsets in %s', (offsetTableType) => {
  const paddedFile = createMp4({ leadingBoxes: [PADDING_BOX, PADDING_BOX], offsetTableType });

  expect(compactMp4(paddedFile)).toEqual(createMp4({ offsetTableType }));
});

test('erases the location', () => {
  const file = createMp4({ userData: createBox('udta', encodeText(LOCATION)) });

  expect(new TextDecoder().decode(compactMp4(file))).not.toContain(LOCATION);
});

test('keeps the layout of a fragmented file', () => {
  const file = createMp4({ leadingBoxes: [PADDING_BOX, createBox('moof')] });

  expect(compactMp4(file)).toEqual(file);
});

test('returns other formats unchanged', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      expect(compactMp4(bytes)).toEqual(bytes);
    }),
    { seed: 1 },
  );
});
