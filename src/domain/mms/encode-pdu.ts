import { sumBy } from 'es-toolkit';

import { concatenateBytes } from '../bytes/concatenate-bytes';
import type { Attachment } from '../messages/attachment';
import { encodeBody } from './encode-body';
import type { MmsContent } from './message-content';
import { toPduAddress } from './pdu-address';
import { HEADER_CODES, MESSAGE_TYPES } from './pdu';
import {
  encodeField,
  encodeShortInteger,
  encodeText,
  encodeTextWithCharset,
  encodeUintvar,
} from './wsp-writer';

const MMS_VERSION_1_2 = 0x12;
const PERSONAL_MESSAGE_CLASS = 128;
const YES = 128;
const NO = 129;
/** Holds any safe integer in base 36. */
const TRANSACTION_ID_FIELD_LENGTH = 11;

export type MmsSendRequest = MmsContent & { transactionId: string; recipients: string[] };

/** A send request whose attachments have not been read. */
export type MmsDraft = Pick<MmsSendRequest, 'recipients' | 'subject' | 'body'> & {
  attachments: Omit<Attachment, 'uri'>[];
};

/** Unique for each attempt, and of a fixed length, so that a draft's encoded size is exact. */
export function createTransactionId(messageId: number, startedAtMs: number): string {
  return [messageId, startedAtMs]
    .map((field) => field.toString(36).padStart(TRANSACTION_ID_FIELD_LENGTH, '0'))
    .join('');
}

export function encodeSendRequest(request: MmsSendRequest): Uint8Array {
  const insertAddressToken = [1, 129];
  return encodePdu(MESSAGE_TYPES.sendRequest, request.transactionId, [
    encodeField(HEADER_CODES.from, insertAddressToken),
    encodeField(HEADER_CODES.messageClass, [PERSONAL_MESSAGE_CLASS]),
    encodeField(HEADER_CODES.deliveryReport, [YES]),
    encodeField(HEADER_CODES.readReport, [NO]),
    ...encodeMessage(request.recipients, request),
  ]);
}

/** The length that `encodeSendRequest` returns for `draft`. */
export function getEncodedSizeBytes(draft: MmsDraft): number {
  const emptyRequest = encodeSendRequest({
    ...draft,
    transactionId: createTransactionId(0, 0),
    attachments: draft.attachments.map((attachment) => ({
      ...attachment,
      bytes: new Uint8Array(),
    })),
  });
  const dataSizeBytes = sumBy(
    draft.attachments,
    ({ sizeBytes }) => sizeBytes + encodeUintvar(sizeBytes).length - encodeUintvar(0).length,
  );
  return emptyRequest.length + dataSizeBytes;
}

/** Answers a notification. `status` is one of `DELIVERY_STATUSES`. */
export function encodeNotificationResponse(transactionId: string, status: number): Uint8Array {
  return encodePdu(MESSAGE_TYPES.notificationResponse, transactionId, [
    encodeField(HEADER_CODES.status, [status]),
  ]);
}

/** Confirms the download of a message whose notification was answered as deferred. */
export function encodeAcknowledgement(transactionId: string): Uint8Array {
  return encodePdu(MESSAGE_TYPES.acknowledgement, transactionId, []);
}

/** Encodes To, Subject and the body, which must be the last chunks of a PDU. */
export function encodeMessage(recipients: string[], content: MmsContent): ArrayLike<number>[] {
  const { subject, body, attachments } = content;
  return [
    ...recipients.map((address) =>
      encodeField(HEADER_CODES.to, encodeTextWithCharset(toPduAddress(address))),
    ),
    subject === null ? [] : encodeField(HEADER_CODES.subject, encodeTextWithCharset(subject)),
    ...encodeBody(body, attachments),
  ];
}

/** Joins `chunks` after the three headers that start a PDU, in their required order. */
export function encodePdu(
  messageType: number,
  transactionId: string,
  chunks: ArrayLike<number>[],
): Uint8Array {
  return concatenateBytes([
    encodeField(HEADER_CODES.messageType, [messageType]),
    encodeField(HEADER_CODES.transactionId, encodeText(transactionId)),
    encodeField(HEADER_CODES.mmsVersion, encodeShortInteger(MMS_VERSION_1_2)),
    ...chunks,
  ]);
}
