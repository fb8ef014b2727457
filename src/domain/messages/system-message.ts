import type { Attachment } from './attachment';

export type MessageBox = 'inbox' | 'sent' | 'draft' | 'outbox' | 'failed' | 'queued';

export type DeliveryStatus = 'none' | 'pending' | 'delivered' | 'failed';

/** What an MMS notification says about content that is still on the carrier's server. */
export type PendingDownload = {
  contentLocation: string;
  transactionId: string;
  expiresAtMs: number;
  sizeBytes: number;
};

/** A row of Android's message store, before the store has assigned its `systemId`. */
export type NewSystemMessage = {
  isMms: boolean;
  box: MessageBox;
  /** The raw originating address. Null for an outgoing message or a withheld sender. */
  sender: string | null;
  /** Raw addresses. Empty for an incoming SMS; an incoming MMS usually lists the user too. */
  recipients: string[];
  /** For an MMS, its text/plain parts joined by line breaks. */
  body: string;
  subject: string | null;
  /** The store truncates the date of an MMS to whole seconds. */
  dateMs: number;
  subId: number | null;
  isRead: boolean;
  deliveryStatus: DeliveryStatus;
  /** The MMS parts other than SMIL and text/plain. */
  attachments: Attachment[];
  /** The carrier's Message-ID, which ties an MMS delivery report to its message. */
  mmsMessageId: string | null;
  /** Set when the row is an MMS notification. */
  pendingDownload: PendingDownload | null;
};

export type SystemMessage = NewSystemMessage & {
  /** `<sms|mms>:<row id>:<dateMs>`. Android reuses row ids, so the date is part of the identity. */
  systemId: string;
};
