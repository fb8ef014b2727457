import { decodeText } from './charsets';

test.each([
  [null, 'e0a4a8', 'न'],
  [4, '636166e9', 'café'],
  [2251, 'c4e0', 'Да'],
  [1015, 'feff0928', 'न'],
  [17, '93fa967b', '日本'],
  [18, 'c6fccbdc', '日本'],
  [39, '1b2442467c4b5c1b2842', '日本'],
  [38, 'c7d1b1db', '한글'],
  [2026, 'a4a4a4e5', '中文'],
  ['gb2312', 'd6d0cec4', '中文'],
  ['ISO8859_5', 'b4d0', 'Да'],
  ['cp1251', 'c4e0', 'Да'],
  [112, 'ba', 'ș'],
  [2086, '84a0', 'Да'],
  [3, '636166c3a9', 'café'],
  ['x-unknown', '4869', 'Hi'],
])('decodes charset=%s', (charset, hex, expected) => {
  expect(decodeText(new Uint8Array(Buffer.from(hex, 'hex')), charset)).toBe(expected);
});

test.each([
  ['Latin-1', '636166e9', 'café'],
  ['UTF-8 that is cut inside a character', 'd094d0', 'Д\ufffd'],
  ['big-endian UTF-16', 'feff00480069', 'Hi'],
  ['little-endian UTF-16', 'fffe48006900', 'Hi'],
])('detects %s without a charset', (_encoding, hex, expected) => {
  expect(decodeText(new Uint8Array(Buffer.from(hex, 'hex')), null)).toBe(expected);
});
