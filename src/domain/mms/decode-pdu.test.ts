import {
  buildBytes,
  buildData,
  buildPart,
  buildRetrieveConfirmation,
} from '../../../test/pdu-builders';
import { decodePdu } from './decode-pdu';

const TEXT_PLAIN = 0x83;
const IMAGE_JPEG = 0x9e;
const MULTIPART_MIXED = 0xa3;
const NOTIFICATION = buildBytes(
  0x8c,
  0x82,
  0x98,
  'T1\0',
  0x8d,
  0x92,
  0x83,
  'http://mms.example/1\0',
);

function decodeHeaders(...headers) {
  return decodePdu(buildRetrieveConfirmation(headers));
}

function decodeParts(...parts) {
  return decodePdu(buildRetrieveConfirmation([], parts)).parts;
}

describe('headers', () => {
  test('decodes a notification', () => {
    const bytes = buildBytes(
      NOTIFICATION,
      0x89,
      buildData(0x80, '+1555/TYPE=PLMN\0'),
      0x8e,
      buildData(1, 2),
    );

    expect(decodePdu(bytes)).toMatchObject({
      messageType: 130,
      transactionId: 'T1',
      contentLocation: 'http://mms.example/1',
      from: '+1555/TYPE=PLMN',
      messageSizeBytes: 258,
    });
  });

  test.each([
    [0x80, false],
    [0x81, true],
  ])('decodes expiry token %i as isRelative=%s', (token, isRelative) => {
    const bytes = buildBytes(NOTIFICATION, 0x88, buildData(token, buildData(1, 0)));

    expect(decodePdu(bytes).expiry).toEqual({ isRelative, seconds: 256 });
  });

  test.each([
    ['null padding', [0x81, 0, 0]],
    ['a line break', ['\r\n']],
    ['a Content-Type', [0x84, MULTIPART_MIXED]],
    ['a size written as text', [0x8e, '1024\0']],
    ['an expiry without a time', [0x88, buildData(0x81)]],
    ['an empty From', [0x89, 0]],
  ])('ignores %s at the end of a notification', (_form, chunks) => {
    expect(decodePdu(buildBytes(NOTIFICATION, ...chunks))).toEqual(decodePdu(NOTIFICATION));
  });

  test('reads the headers that follow a Content-Type in a notification', () => {
    expect(decodePdu(buildBytes(NOTIFICATION, 0x84, TEXT_PLAIN, 0x96, 'Hi\0')).subject).toBe('Hi');
  });

  test.each([
    ['with a charset', buildData(0x80, buildData(0xea, '+1555\0'))],
    ['without its token', buildData('+1555\0')],
    ['without its length', '+1555\0'],
  ])('decodes a sender %s', (_form, value) => {
    expect(decodeHeaders(0x89, value).from).toBe('+1555');
  });

  test('decodes the insert-address token as no sender', () => {
    expect(decodeHeaders(0x89, buildData(0x81)).from).toBeNull();
  });

  test('collects repeated To and Cc headers', () => {
    expect(decodeHeaders(0x97, 'a\0', 0x82, 'b\0', 0x97, 'c\0')).toMatchObject({
      to: ['a', 'c'],
      cc: ['b'],
    });
  });

  test.each([
    ['an octet', [0xbf, 0x81]],
    ['text', [0xb7, 'com.example\0']],
    ['data with a long length', [0xa0, buildData('x'.repeat(40))]],
    ['a textual name', ['X-Carrier\0', 'value\0']],
    ['a textual name and an empty value', ['X-Carrier\0', 0]],
    ['a textual name and an integer', ['X-Carrier\0', buildData(1, 0)]],
    ['a count and an address', [0xa0, buildData(0x81, '+1555/TYPE=PLMN\0')]],
    ['a Content-Type as a parameter', [0xb2, buildData('cid:a\0', 0x82, IMAGE_JPEG)]],
    ['non-ASCII status text that lacks its quote', [0xb6, 'Доставлено\0']],
  ])('skips an unknown header with %s', (_form, header) => {
    expect(decodeHeaders(...header, 0x96, 'Hi\0').subject).toBe('Hi');
  });

  test.each([
    ['quoted UTF-8', buildData(0xea, 0x7f, 'नमस्ते\0'), 'नमस्ते'],
    ['UTF-8 without a charset', buildBytes(0x7f, 'Привет\0'), 'Привет'],
    ['UTF-8 without a charset or a quote', buildBytes('Привет\0'), 'Привет'],
    ['a length without a charset', buildData('Hi\0'), 'Hi'],
    ['any-charset', buildData(0x80, 'Hi\0'), 'Hi'],
    ['a charset name', buildData('ISO-8859-1\0', 'caf', 0xe9, 0), 'café'],
    ['UCS-2', buildData(buildData(0x03, 0xe8), 0, 'H', 0, 'i', 0), 'Hi'],
    [
      'little-endian UTF-16',
      buildData(buildData(0x03, 0xf7), 0x7f, 0xff, 0xfe, 'H\0i\0\0\0'),
      'Hi',
    ],
    ['no text', buildData(0xea, 0), ''],
  ])('decodes a subject in %s', (_form, value, expected) => {
    expect(decodeHeaders(0x96, value).subject).toBe(expected);
  });

  test('accepts a retrieve error that ends with its Content-Type', () => {
    expect(decodePdu(buildBytes(0x8c, 0x84, 0x99, 0xe2, 0x84, MULTIPART_MIXED)).parts).toEqual([]);
  });

  test('accepts a retrieve error without a body', () => {
    expect(decodePdu(buildBytes(0x8c, 0x84, 0x99, 0xe2)).retrieveStatus).toBe(226);
  });
});

describe('parts', () => {
  test.each([
    ['a short integer', IMAGE_JPEG, 'image/jpeg'],
    ['a long integer', buildData(buildData(0x20)), 'image/png'],
    ['an unassigned number', 0xfe, 'application/octet-stream'],
    ['text', 'video/mp4\0', 'video/mp4'],
    ['text with parameters', 'audio/amr; rate=8000\0', 'audio/amr'],
  ])('decodes a content type written as %s', (_form, value, expected) => {
    expect(decodeParts(buildPart([value], 'x'))).toMatchObject([{ contentType: expected }]);
  });

  test.each([
    ['the name parameter', [buildData(IMAGE_JPEG, 0x85, 'a.jpg\0')]],
    ['the WSP 1.4 filename parameter', [buildData(IMAGE_JPEG, 0x98, '"a.jpg"\0')]],
    ['an untyped parameter', [buildData(IMAGE_JPEG, 'Name\0', 'a.jpg\0')]],
    ['a parameter after a Q-value', [buildData(IMAGE_JPEG, 0x80, 0x33, 0x85, 'a.jpg\0')]],
    ['Content-Disposition', [IMAGE_JPEG, 0xae, buildData(0x81, 0x86, 'a.jpg\0')]],
    ['a textual header', [IMAGE_JPEG, 'Content-Disposition\0', 'inline; filename="a.jpg"\0']],
  ])('reads the file name from %s', (_source, headers) => {
    expect(decodeParts(buildPart(headers, 'x'))).toMatchObject([{ fileName: 'a.jpg' }]);
  });

  test('reads a non-ASCII file name that lacks its quote', () => {
    const part = buildPart([buildData(IMAGE_JPEG, 0x85, '写真.jpg\0')], 'x');

    expect(decodeParts(part)).toMatchObject([{ fileName: '写真.jpg' }]);
  });

  test.each([
    ['Level', [0x82, 0x91]],
    ['Type as an integer', [0x83, buildData(0x02, 0x01)]],
    ['Padding', [0x88, 0x80]],
    ['Secure', [0x90, 0]],
    ['Creation-date', [0x93, buildData(0x6b, 0x3f, 0, 0)]],
    ['Size', [0x96, buildData(1, 0)]],
    ['Start-info', [0x9a, 'info\0']],
    ['of an unknown name with no value', ['x-flag\0', 0]],
  ])('skips the parameter %s', (_name, parameter) => {
    const part = buildPart([buildData(IMAGE_JPEG, ...parameter, 0x85, 'a.jpg\0')], 'x');

    expect(decodeParts(part)).toMatchObject([{ fileName: 'a.jpg' }]);
  });

  test.each([
    ['Content-Location', [IMAGE_JPEG, 0x8e, 'unterminated']],
    ['Content-ID', [IMAGE_JPEG, 0xc0, buildData('unterminated')]],
    ['Content-Disposition', [IMAGE_JPEG, 0xae, buildData('unterminated')]],
    ['name parameter', [buildData(IMAGE_JPEG, 0x85, buildData('unterminated'))]],
  ])('keeps the data of a part with a malformed %s', (_name, headers) => {
    expect(decodeParts(buildPart(headers, 'photo'))).toMatchObject([
      { bytes: buildBytes('photo') },
    ]);
  });

  test('keeps a part with no data', () => {
    expect(decodeParts(buildPart([TEXT_PLAIN], ''))).toMatchObject([{ bytes: buildBytes() }]);
  });

  test.each([
    ['base64', 'Y2Fm\r\nw6k='],
    ['Quoted-Printable', 'ca=\r\nf=C3=a9'],
    ['8bit', 'café'],
  ])('applies the transfer encoding %s', (encoding, data) => {
    const [part] = decodeParts(
      buildPart([TEXT_PLAIN, 'Content-Transfer-Encoding\0', encoding, 0], data),
    );

    expect(part.bytes).toEqual(buildBytes('café'));
  });

  test('keeps binary data that is labelled as base64', () => {
    const jpeg = buildBytes(0xff, 0xd8, 'JFIF');
    const part = buildPart([IMAGE_JPEG, 'Content-Transfer-Encoding\0base64\0'], jpeg);

    expect(decodeParts(part)).toMatchObject([{ bytes: jpeg }]);
  });

  test('skips an empty nested multipart', () => {
    const parts = decodeParts(buildPart([MULTIPART_MIXED], ''), buildPart([TEXT_PLAIN], 'x'));

    expect(parts).toMatchObject([{ contentType: 'text/plain' }]);
  });

  test('decodes a WSP multipart that kept its boundary parameter', () => {
    const entries = buildBytes(1, buildPart([IMAGE_JPEG], 'x'));
    const part = buildPart([buildData('multipart/related\0', 'boundary\0b1\0')], entries);

    expect(decodeParts(part)).toMatchObject([{ contentType: 'image/jpeg' }]);
  });

  test('ignores bytes after the last entry', () => {
    const bytes = buildBytes(buildRetrieveConfirmation([], [buildPart([TEXT_PLAIN], 'x')]), '\r\n');

    expect(decodePdu(bytes).parts).toHaveLength(1);
  });

  test('flattens a nested multipart', () => {
    const nestedPart = buildPart([MULTIPART_MIXED], buildBytes(1, buildPart([IMAGE_JPEG], 'x')));

    expect(decodeParts(nestedPart, buildPart([TEXT_PLAIN], 'y'))).toMatchObject([
      { contentType: 'image/jpeg' },
      { contentType: 'text/plain' },
    ]);
  });

  test.each([
    ['the end', ''],
    ['the null padding', '\0\0'],
  ])('reads up to %s when the entry count is zero', (_end, padding) => {
    const bytes = buildBytes(buildRetrieveConfirmation([]), buildPart([TEXT_PLAIN], 'x'), padding);

    expect(decodePdu(bytes).parts).toHaveLength(1);
  });

  test('decodes a body that is not a multipart as one part', () => {
    expect(decodePdu(buildBytes(0x8c, 0x84, 0x84, TEXT_PLAIN, 'Hi')).parts).toMatchObject([
      { contentType: 'text/plain', bytes: buildBytes('Hi') },
    ]);
  });
});

describe('errors', () => {
  const BODY_START = buildBytes(0x8c, 0x84, 0x84, MULTIPART_MIXED);

  test.each([
    ['data ends inside a value at offset=0', buildBytes()],
    ['first header is not X-Mms-Message-Type', buildBytes('<html>')],
    ['unknown messageType=255', buildBytes(0x8c, 0xff)],
    ['contentLocation is missing', buildBytes(0x8c, 0x82)],
    ['data ends before the Content-Type header', buildBytes(0x8c, 0x84)],
    ['uintvar exceeds 5 bytes', buildBytes(BODY_START, new Uint8Array(6).fill(0xff))],
    [
      'byteCount=4294967295 exceeds',
      buildBytes(BODY_START, 1, 1, 0x8f, 0xff, 0xff, 0xff, 0x7f, TEXT_PLAIN),
    ],
    [
      'part count exceeds 1000',
      buildBytes(BODY_START, 0, ...Array(1001).fill(buildPart([TEXT_PLAIN], ''))),
    ],
  ])('reports "%s"', (expected, bytes) => {
    expect(() => decodePdu(bytes)).toThrow(expected);
  });

  test('refuses multiparts nested more than 8 levels deep', () => {
    let part = buildPart([TEXT_PLAIN], 'x');
    for (let depth = 0; depth < 8; depth += 1) {
      part = buildPart([MULTIPART_MIXED], buildBytes(1, part));
    }

    expect(() => decodeParts(part)).toThrow('multipart nesting exceeds 8 levels');
  });
});
