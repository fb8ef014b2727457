import { decodeBody } from './decode-body';
import { MalformedPduError, tryDecode } from './malformed-pdu-error';
import {
  ADDRESS_PRESENT_TOKEN,
  HEADER_CODES,
  MESSAGE_TYPES,
  RELATIVE_TIME_TOKEN,
  STATUS_OK,
  type Expiry,
  type Pdu,
} from './pdu';
import { HIGH_BIT, LENGTH_QUOTE, WspReader, type WspValue } from './wsp-reader';
import { toInteger, toText, toToken } from './wsp-values';

const MAX_MESSAGE_TYPE = 151;
const MAX_HEADER_COUNT = 2000;
const FREE_TEXT_HEADERS: (string | number)[] = [
  HEADER_CODES.to,
  HEADER_CODES.cc,
  HEADER_CODES.bcc,
  HEADER_CODES.subject,
  HEADER_CODES.responseText,
  HEADER_CODES.retrieveText,
  HEADER_CODES.storeStatusText,
  HEADER_CODES.statusText,
];

/**
 * For each PDU type that has no body, the fields without which it cannot be acted on. Carriers omit
 * other mandatory headers.
 */
const REQUIRED_FIELDS: Record<number, (keyof Pdu)[]> = {
  [MESSAGE_TYPES.sendConfirmation]: ['responseStatus'],
  [MESSAGE_TYPES.notification]: ['contentLocation'],
  [MESSAGE_TYPES.notificationResponse]: ['transactionId', 'status'],
  [MESSAGE_TYPES.acknowledgement]: ['transactionId'],
  [MESSAGE_TYPES.deliveryReport]: ['messageId', 'status'],
  [MESSAGE_TYPES.outgoingReadReport]: ['messageId'],
  [MESSAGE_TYPES.incomingReadReport]: ['messageId'],
};

/** Decodes a PDU of any type in linear time. Throws only `MalformedPduError`. */
export function decodePdu(bytes: Uint8Array): Pdu {
  const reader = new WspReader(bytes);
  const pdu = createEmptyPdu(readMessageType(reader));
  for (let headerCount = 0; reader.hasBytes(); headerCount += 1) {
    if (headerCount > MAX_HEADER_COUNT) {
      throw reader.createError(`header count exceeds ${MAX_HEADER_COUNT}`);
    }
    if (reader.peekByte() <= LENGTH_QUOTE) {
      // No header starts with a control character. Carriers append null bytes and line breaks.
      break;
    }
    const header = toToken(reader.readValue());
    const value = FREE_TEXT_HEADERS.includes(header) ? reader.readTextValue() : reader.readValue();
    if (header === HEADER_CODES.contentType && hasBody(pdu, reader)) {
      // Content-Type is always the last header before a body.
      return { ...pdu, parts: decodeBody(value, reader) };
    }
    // The value's length has located the next header, so a malformed value loses only its field.
    tryDecode(() => setHeader(pdu, header, value));
  }
  if (isBodyRequired(pdu)) {
    throw reader.createError('data ends before the Content-Type header');
  }
  return checkRequiredFields(pdu);
}

/** Like `decodePdu`, but returns null for a malformed PDU. */
export function tryDecodePdu(bytes: Uint8Array): Pdu | null {
  return tryDecode(() => decodePdu(bytes));
}

function readMessageType(reader: WspReader): number {
  if (reader.readByte() !== HIGH_BIT + HEADER_CODES.messageType) {
    throw new MalformedPduError('first header is not X-Mms-Message-Type');
  }
  const messageType = reader.readByte();
  if (messageType < MESSAGE_TYPES.sendRequest || messageType > MAX_MESSAGE_TYPE) {
    throw new MalformedPduError(`unknown messageType=${messageType}`);
  }
  return messageType;
}

function createEmptyPdu(messageType: number): Pdu {
  return {
    messageType,
    transactionId: null,
    messageId: null,
    from: null,
    to: [],
    cc: [],
    subject: null,
    contentLocation: null,
    messageSizeBytes: null,
    expiry: null,
    status: null,
    responseStatus: null,
    retrieveStatus: null,
    parts: [],
  };
}

function setHeader(pdu: Pdu, header: string | number, value: WspValue): void {
  switch (header) {
    case HEADER_CODES.transactionId:
      pdu.transactionId = toText(value);
      break;
    case HEADER_CODES.messageId:
      pdu.messageId = toText(value);
      break;
    case HEADER_CODES.from:
      pdu.from = toSender(value);
      break;
    case HEADER_CODES.to:
      pdu.to.push(toText(value));
      break;
    case HEADER_CODES.cc:
      pdu.cc.push(toText(value));
      break;
    case HEADER_CODES.subject:
      pdu.subject = toText(value);
      break;
    case HEADER_CODES.contentLocation:
      pdu.contentLocation = toText(value) || null;
      break;
    case HEADER_CODES.messageSize:
      pdu.messageSizeBytes = toInteger(value);
      break;
    case HEADER_CODES.expiry:
      pdu.expiry = toExpiry(value);
      break;
    case HEADER_CODES.status:
      pdu.status = toOctet(value);
      break;
    case HEADER_CODES.responseStatus:
      pdu.responseStatus = toOctet(value);
      break;
    case HEADER_CODES.retrieveStatus:
      pdu.retrieveStatus = toOctet(value);
      break;
  }
}

/** Returns null for the Insert-address-token, which asks the carrier to fill in the sender. */
function toSender(value: WspValue): string | null {
  if (value.form !== 'data') {
    return toText(value) || null;
  }
  const { reader } = value;
  if (reader.peekByte() >= HIGH_BIT && reader.readByte() !== ADDRESS_PRESENT_TOKEN) {
    return null;
  }
  return toText(reader.readTextValue());
}

function toExpiry(value: WspValue): Expiry | null {
  if (value.form !== 'data') {
    return null;
  }
  const isRelative = value.reader.readByte() === RELATIVE_TIME_TOKEN;
  return { isRelative, seconds: toInteger(value.reader.readValue()) };
}

function toOctet(value: WspValue): number | null {
  return value.form === 'octet' ? value.octet : null;
}

function hasBody(pdu: Pdu, reader: WspReader): boolean {
  const isBodyAllowed = !(pdu.messageType in REQUIRED_FIELDS);
  return isBodyRequired(pdu) || (isBodyAllowed && reader.hasBytes());
}

function isBodyRequired({ messageType, retrieveStatus }: Pdu): boolean {
  if (messageType === MESSAGE_TYPES.retrieveConfirmation) {
    return (retrieveStatus ?? STATUS_OK) === STATUS_OK;
  }
  return messageType === MESSAGE_TYPES.sendRequest;
}

function checkRequiredFields(pdu: Pdu): Pdu {
  const missingField = REQUIRED_FIELDS[pdu.messageType]?.find((field) => pdu[field] === null);
  if (missingField !== undefined) {
    throw new MalformedPduError(`${missingField} is missing from messageType=${pdu.messageType}`);
  }
  return pdu;
}
