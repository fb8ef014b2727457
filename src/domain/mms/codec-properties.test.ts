import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { encodeNotification, encodeRetrieveConfirmation } from '../../../dev/fakes/carrier-pdus';
import { decodePdu, tryDecodePdu } from './decode-pdu';
import { createTransactionId, encodeSendRequest, getEncodedSizeBytes } from './encode-pdu';
import { MalformedPduError } from './malformed-pdu-error';
import { getMessageContent } from './message-content';
import { fromPduAddress } from './pdu-address';

const PARAMETERS = { seed: 20270108, numRuns: 300 };

const headerText = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 60 })
  .filter((text) => text === text.trim() && !text.includes('"'));
const address = fc.oneof(fc.stringMatching(/^\+\d{7,14}$/), fc.emailAddress());
const attachment = fc.record({
  contentType: fc.constantFrom(
    'image/jpeg',
    'video/mp4',
    'audio/amr',
    'text/x-vcard',
    'application/pdf',
  ),
  fileName: headerText,
  bytes: fc.oneof(
    fc.uint8Array({ maxLength: 300, size: 'max' }),
    fc.constantFrom(127, 128, 16_383, 16_384).map((length) => new Uint8Array(length)),
  ),
});
const sendRequest = fc.record({
  transactionId: fc
    .tuple(fc.maxSafeNat(), fc.maxSafeNat())
    .map((fields) => createTransactionId(...fields)),
  recipients: fc.array(address, { minLength: 1, maxLength: 20 }),
  subject: fc.option(headerText),
  body: fc.string({ unit: 'grapheme', maxLength: 200 }),
  attachments: fc.array(attachment, { maxLength: 3 }),
});
const validPdu = fc.oneof(
  sendRequest.map(encodeSendRequest),
  sendRequest.map((request) =>
    encodeRetrieveConfirmation('T1', {
      ...request,
      attachments: [],
      from: '+14155550101',
      to: request.recipients,
    }),
  ),
  fc
    .record({
      from: address,
      subject: headerText,
      contentLocation: headerText,
      sizeBytes: fc.nat(),
      expirySeconds: fc.nat(),
    })
    .map((notification) => encodeNotification('T1', notification)),
);
/** Headers are in the first kilobyte; a change to attachment data would test nothing. */
const alteredPdu = fc
  .tuple(validPdu, fc.array(fc.tuple(fc.nat(1024), fc.nat(255)), { minLength: 1, maxLength: 8 }))
  .map(([bytes, changes]) => {
    const alteredBytes = bytes.slice();
    for (const [offset, byte] of changes) {
      alteredBytes[offset % bytes.length] = byte;
    }
    return alteredBytes;
  });

/** Jest compares typed arrays slowly, one element at a time. */
function toComparableContent({ subject, body, attachments }) {
  return {
    subject,
    body,
    attachments: attachments.map((item) => ({
      ...item,
      bytes: Buffer.from(item.bytes).toString('hex'),
    })),
  };
}

test('a send request round-trips its content', async () => {
  const property = fc.property(sendRequest, (request) => {
    const content = getMessageContent(decodePdu(encodeSendRequest(request)));

    expect(toComparableContent(content)).toEqual(toComparableContent(request));
  });
  await fc.assert(property, PARAMETERS);
});

test('a send request round-trips its recipients', async () => {
  const property = fc.property(sendRequest, (request) => {
    expect(decodePdu(encodeSendRequest(request)).to.map(fromPduAddress)).toEqual(
      request.recipients,
    );
  });
  await fc.assert(property, PARAMETERS);
});

test('getEncodedSizeBytes equals the length of the encoded request', async () => {
  const property = fc.property(sendRequest, (request) => {
    const attachments = request.attachments.map(({ bytes, ...item }) => ({
      ...item,
      sizeBytes: bytes.length,
    }));

    expect(getEncodedSizeBytes({ ...request, attachments })).toBe(
      encodeSendRequest(request).length,
    );
  });
  await fc.assert(property, PARAMETERS);
});

test('a truncated message throws MalformedPduError', async () => {
  const property = fc.property(sendRequest.map(encodeSendRequest), fc.nat(), (bytes, length) => {
    expect(() => decodePdu(bytes.subarray(0, length % bytes.length))).toThrow(MalformedPduError);
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
});

test('an altered PDU throws nothing but MalformedPduError', async () => {
  const property = fc.property(alteredPdu, (bytes) => {
    expect(() => {
      const pdu = tryDecodePdu(bytes);
      return pdu && getMessageContent(pdu);
    }).not.toThrow();
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 2000 });
});

test('the parts of an altered PDU are never larger than the PDU', async () => {
  const property = fc.property(alteredPdu, (bytes) => {
    const parts = tryDecodePdu(bytes)?.parts ?? [];

    expect(sumBy(parts, (part) => part.bytes.length)).toBeLessThan(bytes.length);
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
});
