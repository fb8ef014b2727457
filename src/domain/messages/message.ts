import type { ContentCategory } from '../classification/category';
import type { Reason } from '../classification/reason';
import type { Contact } from '../threads/thread';
import type { Attachment } from './attachment';
import type { Download } from './download';
import type { MessageStatus, SendFailure } from './message-status';

export type Message = {
  /** Ascending ids are in time order. */
  id: number;
  threadId: number;
  systemId: string | null;
  /** The author. Null for an outgoing message. */
  senderKey: string | null;
  /** The author as the network spelled it. */
  senderAddress: string | null;
  senderContact: Contact | null;
  body: string;
  subject: string | null;
  dateMs: number;
  status: MessageStatus;
  sendFailure: SendFailure | null;
  subId: number | null;
  isMms: boolean;
  isRead: boolean;
  isStarred: boolean;
  isBlocked: boolean;
  /** From sender and body alone; see `getMessageSorting`. Null for an outgoing message. */
  category: ContentCategory | null;
  reasons: Reason[];
  oneTimeCode: string | null;
  attachments: Attachment[];
  /** Set while the content of an MMS is still on the carrier's server. */
  download: Download | null;
};

/** What the user composes. */
export type MessageContent = { body: string; attachments: Attachment[] };
