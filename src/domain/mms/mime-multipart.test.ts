import { buildBytes } from '../../../test/pdu-builders';
import { decodePdu } from './decode-pdu';

function decodeLines(lines, lineBreak = '\r\n') {
  const contentType = 'multipart/mixed; boundary="b+1"\0';
  return decodePdu(buildBytes(0x8c, 0x84, 0x84, contentType, lines.join(lineBreak))).parts;
}

test.each(['\r\n', '\n'])('decodes a part whose lines end in %j', (lineBreak) => {
  const lines = [
    'This is a multi-part message in MIME format.',
    '--b+1',
    'Content-Type: image/jpeg;',
    '\tname="beach.jpg"',
    'Content-Transfer-Encoding: base64',
    '',
    '/9j/',
    '--b+1--',
  ];

  expect(decodeLines(lines, lineBreak)).toMatchObject([
    { contentType: 'image/jpeg', fileName: 'beach.jpg', bytes: buildBytes(0xff, 0xd8, 0xff) },
  ]);
});

test('decodes a part without headers as plain text', () => {
  expect(decodeLines(['--b+1', '', 'Note: café', '--b+1--'])).toMatchObject([
    { contentType: 'text/plain', bytes: buildBytes('Note: café') },
  ]);
});

test('flattens a nested multipart whose boundary extends the outer one', () => {
  const parts = decodeLines([
    '--b+1',
    'Content-Type: multipart/alternative; boundary=b+12',
    '',
    ...['--b+12', '', 'first', '--b+12--'],
    ...['--b+1', '', 'second', '--b+1--'],
  ]);

  expect(parts).toMatchObject([{ bytes: buildBytes('first') }, { bytes: buildBytes('second') }]);
});

test('reports a missing closing boundary', () => {
  expect(() => decodeLines(['--b+1', '', 'trunc'])).toThrow('before the closing MIME boundary');
});
