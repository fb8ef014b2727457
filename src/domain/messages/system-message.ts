import { SECOND_MS } from '../time/durations';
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

/** Completes `fields` with the values of a plain SMS. */
export function createSystemMessage(
  fields: Pick<NewSystemMessage, 'box' | 'body' | 'dateMs'> & Partial<NewSystemMessage>,
): NewSystemMessage {
  return {
    isMms: false,
    sender: null,
    recipients: [],
    subject: null,
    subId: null,
    isRead: fields.box !== 'inbox',
    deliveryStatus: 'none',
    attachments: [],
    mmsMessageId: null,
    pendingDownload: null,
    ...fields,
  };
}

/** The `dateMs` that the system store reports for a message after storing it. */
export function toStoredDateMs({
  isMms,
  dateMs,
}: Pick<NewSystemMessage, 'isMms' | 'dateMs'>): number {
  return isMms ? dateMs - (dateMs % SECOND_MS) : dateMs;
}
