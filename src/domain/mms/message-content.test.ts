import {
  buildBytes,
  buildData,
  buildPart,
  buildRetrieveConfirmation,
} from '../../../test/pdu-builders';
import { decodePdu } from './decode-pdu';
import { getMessageContent } from './message-content';

const TEXT_PLAIN = 0x83;

function decodeContent(headers, parts) {
  return getMessageContent(decodePdu(buildRetrieveConfirmation(headers, parts)));
}

test('joins text parts in the order of the presentation', () => {
  const parts = [
    buildPart([TEXT_PLAIN], 'unnamed'),
    buildPart([TEXT_PLAIN, 0x8e, 'b.txt\0'], 'second'),
    buildPart([TEXT_PLAIN, 0xc0, '"<a>\0'], 'first'),
    buildPart(['application/smil\0'], '<smil><text src="cid:a"/><text src="b.txt"/></smil>'),
  ];

  expect(decodeContent([], parts)).toMatchObject({
    body: 'first\nsecond\nunnamed',
    attachments: [],
  });
});

test('decodes a text part with its charset', () => {
  const part = buildPart([buildData(TEXT_PLAIN, 0x81, 0x84)], buildBytes('caf', 0xe9));

  expect(decodeContent([], [part]).body).toBe('café');
});

test('adds no line for an empty text part', () => {
  const parts = [buildPart([TEXT_PLAIN], ''), buildPart([TEXT_PLAIN], 'Hi')];

  expect(decodeContent([], parts).body).toBe('Hi');
});

test('does not list an application/smil+xml part as an attachment', () => {
  const part = buildPart(['application/smil+xml\0'], '<smil/>');

  expect(decodeContent([], [part]).attachments).toEqual([]);
});

test.each([
  ['application/octet-stream', 'IMG_1.JPG', 'image/jpeg'],
  ['video/*', 'clip.3gp', 'video/3gpp'],
  ['application/octet-stream', 'notes.txt', 'application/octet-stream'],
  ['application/pdf', 'scan.jpg', 'application/pdf'],
])('treats %s named %s as %s', (declaredType, fileName, expected) => {
  const part = buildPart([declaredType, 0, 0x8e, fileName, 0], 'x');

  expect(decodeContent([], [part]).attachments).toMatchObject([{ contentType: expected }]);
});

test('lower-cases the content type of an attachment', () => {
  expect(decodeContent([], [buildPart([0x87], 'BEGIN:VCARD')]).attachments).toMatchObject([
    { contentType: 'text/x-vcard' },
  ]);
});

test.each([
  ['=?utf-8?B?Y2Fmw6k=?=', 'café'],
  ['=?ISO-8859-1?Q?caf=E9_au?= =?utf-8?Q?_lait?=', 'café au lait'],
  ['=?utf-8?B??=', null],
  ['NoSubject', null],
])('shows the subject %s as %s', (subject, expected) => {
  expect(decodeContent([0x96, subject, 0], []).subject).toBe(expected);
});
