import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  encodeAcknowledgement,
  encodeNotificationResponse,
  encodeSendRequest,
} from '../../src/domain/mms/encode-pdu';
import { DELIVERY_STATUSES } from '../../src/domain/mms/pdu';

const captureDirectory = mkdtempSync(join(tmpdir(), 'mms-capture-'));
afterAll(() => rmSync(captureDirectory, { recursive: true }));

/** Returns tshark's values of each of `fieldNames`. It reads a capture file and opens no socket. */
function dissectPdu(pdu, fieldNames) {
  const httpHeader =
    'HTTP/1.1 200 OK\r\nContent-Type: application/vnd.wap.mms-message\r\n' +
    `Content-Length: ${pdu.length}\r\n\r\n`;
  const hexDump = Buffer.concat([Buffer.from(httpHeader), pdu])
    .toString('hex')
    .replace(/../g, '$& ');
  const capturePath = join(captureDirectory, 'pdu.pcapng');
  execFileSync('text2pcap', ['-q', '-T', '80,49152', '-', capturePath], {
    input: `000000 ${hexDump}\n`,
    stdio: 'pipe',
  });
  const fieldOptions = fieldNames.flatMap((name) => ['-e', name]);
  const output = execFileSync(
    'tshark',
    ['-n', '-r', capturePath, '-Y', 'mmse', '-T', 'json', ...fieldOptions],
    {
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output)[0]._source.layers;
}

const GIF = Buffer.from(
  '47494638396101000100800000000000ffffff2c00000000010001000002024401003b',
  'hex',
);
const SEND_REQUEST = encodeSendRequest({
  transactionId: 'T1',
  recipients: ['+14155550101', 'maya@example.com'],
  subject: 'Trip',
  body: 'नमस्ते 👋',
  attachments: [
    { contentType: 'image/gif', fileName: 'beach.gif', bytes: GIF },
    { contentType: 'application/x-example', fileName: 'route.bin', bytes: new Uint8Array(20_000) },
  ],
});
const NOTIFICATION_RESPONSE = encodeNotificationResponse('T2', DELIVERY_STATUSES.retrieved);
const ACKNOWLEDGEMENT = encodeAcknowledgement('T3');

test.each([
  [
    'the headers of a send request',
    SEND_REQUEST,
    {
      'mmse.message_type': ['0x80'],
      'mmse.transaction_id': ['T1'],
      'mmse.mms_version': ['1.2'],
      'mmse.from': ['<insert address>'],
      'mmse.to': ['+14155550101/TYPE=PLMN', 'maya@example.com'],
      'mmse.subject': ['Trip'],
    },
  ],
  [
    'the parts of a send request',
    SEND_REQUEST,
    {
      'wsp.header.content_type': [
        'application/vnd.wap.multipart.related',
        'application/smil',
        'image/gif',
        'application/x-example',
        'text/plain',
      ],
      'wsp.header.content_location': ['smil.xml', 'part1.gif', 'part2.bin', 'text.txt'],
      'wsp.parameter.name': ['smil.xml', 'beach.gif', 'route.bin', 'text.txt'],
      'wsp.parameter.start': ['<smil.xml>'],
    },
  ],
  [
    'a notification response',
    NOTIFICATION_RESPONSE,
    { 'mmse.message_type': ['0x83'], 'mmse.transaction_id': ['T2'], 'mmse.status': ['0x81'] },
  ],
  [
    'an acknowledgement',
    ACKNOWLEDGEMENT,
    { 'mmse.message_type': ['0x85'], 'mmse.transaction_id': ['T3'] },
  ],
])('tshark reads %s', (_name, pdu, expected) => {
  expect(dissectPdu(pdu, Object.keys(expected))).toEqual(expected);
});

test.each([
  ['a send request', SEND_REQUEST],
  ['a notification response', NOTIFICATION_RESPONSE],
  ['an acknowledgement', ACKNOWLEDGEMENT],
])('tshark reports no fault in %s', (_name, pdu) => {
  const messages =
    dissectPdu(pdu, ['mmse.message_type', '_ws.expert.message'])['_ws.expert.message'] ?? [];

  expect(messages.filter((message) => !message.startsWith('HTTP/1.1'))).toEqual([]);
});
