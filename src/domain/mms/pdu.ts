/** Values of X-Mms-Message-Type. All numbers in this file are from OMA-TS-MMS_ENC 1.3. */
export const MESSAGE_TYPES = {
  sendRequest: 128,
  sendConfirmation: 129,
  notification: 130,
  notificationResponse: 131,
  retrieveConfirmation: 132,
  acknowledgement: 133,
  deliveryReport: 134,
  outgoingReadReport: 135,
  incomingReadReport: 136,
} as const;

export const HEADER_CODES = {
  bcc: 0x01,
  cc: 0x02,
  contentLocation: 0x03,
  contentType: 0x04,
  deliveryReport: 0x06,
  expiry: 0x08,
  from: 0x09,
  messageClass: 0x0a,
  messageId: 0x0b,
  messageType: 0x0c,
  mmsVersion: 0x0d,
  messageSize: 0x0e,
  readReport: 0x10,
  responseStatus: 0x12,
  responseText: 0x13,
  status: 0x15,
  subject: 0x16,
  to: 0x17,
  transactionId: 0x18,
  retrieveStatus: 0x19,
  retrieveText: 0x1a,
  storeStatusText: 0x26,
  statusText: 0x36,
} as const;

export const ADDRESS_PRESENT_TOKEN = 128;
export const RELATIVE_TIME_TOKEN = 129;

/** The success value of X-Mms-Response-Status and X-Mms-Retrieve-Status. */
export const STATUS_OK = 128;

/** Values of X-Mms-Status. */
export const DELIVERY_STATUSES = {
  expired: 128,
  retrieved: 129,
  rejected: 130,
  deferred: 131,
  unrecognized: 132,
  forwarded: 134,
  unreachable: 135,
} as const;

export type PduPart = {
  /** Without parameters, in the sender's letter case. */
  contentType: string;
  /** An IANA name or MIBenum. */
  charset: string | number | null;
  fileName: string | null;
  contentId: string | null;
  contentLocation: string | null;
  /** After transfer decoding. Usually a view of the PDU's bytes, not a copy. */
  bytes: Uint8Array;
};

/** `seconds` counts from the Unix epoch, or from the PDU's arrival when `isRelative`. */
export type Expiry = { isRelative: boolean; seconds: number };

/** A PDU of any type. Addresses keep their suffix, as in `+14155550100/TYPE=PLMN`. */
export type Pdu = {
  messageType: number;
  transactionId: string | null;
  messageId: string | null;
  from: string | null;
  to: string[];
  cc: string[];
  subject: string | null;
  contentLocation: string | null;
  messageSizeBytes: number | null;
  expiry: Expiry | null;
  status: number | null;
  responseStatus: number | null;
  retrieveStatus: number | null;
  /** The leaf parts of the body, with nested multiparts flattened. */
  parts: PduPart[];
};
