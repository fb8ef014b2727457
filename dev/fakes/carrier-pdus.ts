import { encodeMessage, encodePdu } from '../../src/domain/mms/encode-pdu';
import type { MmsContent } from '../../src/domain/mms/message-content';
import {
  ADDRESS_PRESENT_TOKEN,
  HEADER_CODES,
  MESSAGE_TYPES,
  RELATIVE_TIME_TOKEN,
  STATUS_OK,
} from '../../src/domain/mms/pdu';
import { toPduAddress } from '../../src/domain/mms/pdu-address';
import {
  encodeField,
  encodeText,
  encodeTextWithCharset,
  encodeWithLength,
} from '../../src/domain/mms/wsp-writer';

/** A message on the carrier's server. */
export type CarrierMessage = MmsContent & { from: string; to: string[] };

type Notification = Pick<CarrierMessage, 'from' | 'subject'> & {
  contentLocation: string;
  sizeBytes: number;
  expirySeconds: number;
};

export function encodeNotification(transactionId: string, notification: Notification): Uint8Array {
  const { from, subject, contentLocation, sizeBytes, expirySeconds } = notification;
  const expiry = encodeWithLength([RELATIVE_TIME_TOKEN, ...encodeLongInteger(expirySeconds)]);
  return encodePdu(MESSAGE_TYPES.notification, transactionId, [
    encodeFrom(from),
    subject === null ? [] : encodeField(HEADER_CODES.subject, encodeTextWithCharset(subject)),
    encodeField(HEADER_CODES.messageSize, encodeLongInteger(sizeBytes)),
    encodeField(HEADER_CODES.expiry, expiry),
    encodeField(HEADER_CODES.contentLocation, encodeText(contentLocation)),
  ]);
}

export function encodeRetrieveConfirmation(
  transactionId: string,
  message: CarrierMessage,
): Uint8Array {
  return encodePdu(MESSAGE_TYPES.retrieveConfirmation, transactionId, [
    encodeField(HEADER_CODES.messageId, encodeText(`${transactionId}@mms.example`)),
    encodeField(HEADER_CODES.retrieveStatus, [STATUS_OK]),
    encodeFrom(message.from),
    ...encodeMessage(message.to, message),
  ]);
}

export function encodeRetrieveError(transactionId: string, retrieveStatus: number): Uint8Array {
  return encodePdu(MESSAGE_TYPES.retrieveConfirmation, transactionId, [
    encodeField(HEADER_CODES.retrieveStatus, [retrieveStatus]),
  ]);
}

export function encodeSendConfirmation(
  transactionId: string,
  responseStatus: number,
  mmsMessageId: string,
): Uint8Array {
  return encodePdu(MESSAGE_TYPES.sendConfirmation, transactionId, [
    encodeField(HEADER_CODES.responseStatus, [responseStatus]),
    encodeField(HEADER_CODES.messageId, encodeText(mmsMessageId)),
  ]);
}

export function encodeDeliveryReport(
  mmsMessageId: string,
  recipient: string,
  status: number,
): Uint8Array {
  return encodePdu(MESSAGE_TYPES.deliveryReport, mmsMessageId, [
    encodeField(HEADER_CODES.messageId, encodeText(mmsMessageId)),
    encodeField(HEADER_CODES.to, encodeTextWithCharset(toPduAddress(recipient))),
    encodeField(HEADER_CODES.status, [status]),
  ]);
}

function encodeFrom(address: string): number[] {
  const value = [ADDRESS_PRESENT_TOKEN, ...encodeTextWithCharset(toPduAddress(address))];
  return encodeField(HEADER_CODES.from, encodeWithLength(value));
}

function encodeLongInteger(value: number): number[] {
  return encodeWithLength([24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff));
}
