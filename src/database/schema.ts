import type { Generated, Kysely } from 'kysely';

import type { Category, ContentCategory } from '../domain/classification/category';
import type { Attachment } from '../domain/messages/attachment';
import type { DownloadFailure, DownloadState } from '../domain/messages/download';
import type { MessageStatus, SendFailure } from '../domain/messages/message-status';
import type { PendingDownload } from '../domain/messages/system-message';
import type { ScheduledMessageState } from '../domain/scheduling/schedule';
import type { RuleScope } from '../domain/threads/sender-rule';
import type { CategorySource, Contact, ThreadKind } from '../domain/threads/thread';
import type { BackupSchema } from './backup/backup-schema';
import type { Flag } from './flag';
import type { MmsSchema } from './mms/mms-schema';
import type { SpendingSchema } from './spending/spending-schema';

export type ThreadsTable = {
  id: Generated<number>;
  participantsKey: string;
  kind: ThreadKind;
  category: Category;
  categorySource: Generated<CategorySource>;
  name: string | null;
  subId: number | null;
  lastMessageId: number | null;
  /** Of the newest message, draft or schedule. Null hides an empty thread from every list. */
  lastActivityAtMs: number | null;
  /** Maintained by triggers on `messages`. */
  unreadCount: Generated<number>;
  isPinned: Generated<Flag>;
  isStarred: Generated<Flag>;
  isMuted: Generated<Flag>;
  isArchived: Generated<Flag>;
};

export type MessagesTable = {
  /** Derived from `dateMs`, so every index, the search index included, is in time order. */
  id: number;
  threadId: number;
  /** Null until the message is in the system store. */
  systemId: string | null;
  /** The author. Null for an outgoing message. */
  senderKey: string | null;
  /** The author as the network spelled it, which re-analysis and spam reports need. */
  senderAddress: string | null;
  body: string;
  subject: string | null;
  dateMs: number;
  status: MessageStatus;
  subId: number | null;
  isMms: Flag;
  isRead: Flag;
  isStarred: Generated<Flag>;
  /** Arrived from a blocked sender or with a blocked phrase. */
  isBlocked: Generated<Flag>;
  /** From sender and body alone; rules and contacts decide the thread. Null when outgoing. */
  category: ContentCategory | null;
  /** Comma-separated `Reason` values. */
  reasons: Generated<string>;
  oneTimeCode: string | null;
  /** Null when outgoing, and 0 while the message is marked for re-analysis. */
  analyzerVersion: number | null;
};

/** A row for each category that occurs in a thread. Maintained by triggers on `messages`. */
type ContentCountsTable = {
  threadId: number;
  category: ContentCategory | 'outgoing';
  messageCount: number;
};

/** The latest attempt to send a message. */
type SendsTable = {
  messageId: number;
  startedAtMs: number;
  /** JSON `number[]` */
  sentPartIndexes: Generated<string>;
  failure: SendFailure | null;
  isFailureNotified: Generated<Flag>;
  mmsMessageId: string | null;
};

type MmsDownloadsTable = PendingDownload & {
  messageId: number;
  state: Generated<DownloadState>;
  startedAtMs: number | null;
  failure: DownloadFailure | null;
};

type DraftsTable = {
  threadId: number;
  body: string;
  /** JSON `Attachment[]` */
  attachments: string;
  /** The SIM picked in the composer. Null uses the thread's SIM. */
  chosenSubId: number | null;
  updatedAtMs: number;
};

export type ScheduledMessagesTable = {
  id: Generated<number>;
  threadId: number;
  body: string;
  /** JSON `Attachment[]` */
  attachments: string;
  subId: number | null;
  sendAtMs: number;
  createdAtMs: number;
  state: ScheduledMessageState;
  /** The outgoing message, once the schedule is claimed. A trigger copies its status to `state`. */
  messageId: number | null;
};

type SenderRulesTable = {
  senderKey: string;
  scope: RuleScope;
  category: Category;
  isBlocked: Flag;
  reportedAtMs: number | null;
};

export type Schema = BackupSchema & MessagingSchema & MmsSchema & SpendingSchema;

type MessagingSchema = {
  threads: ThreadsTable;
  messages: MessagesTable;
  /** The ids of deleted messages, which no new message may have. Filled by a trigger on `messages`. */
  reservedMessageIds: { id: number };
  contentCounts: ContentCountsTable;
  /** Contentless FTS5 index; `rowid` is the message's id. */
  messageSearch: { rowid: number; text: string };
  /** Each occurrence of a trigram (`term`) in the search index; `doc` is the message's id. */
  messageTrigrams: { term: string; doc: number };
  attachments: Attachment & { id: Generated<number>; messageId: number };
  sends: SendsTable;
  mmsDownloads: MmsDownloadsTable;
  /** The unread messages that belong in the notification shade. */
  notifications: { messageId: number; isPosted: Generated<Flag> };
  drafts: DraftsTable;
  scheduledMessages: ScheduledMessagesTable;
  senderRules: SenderRulesTable;
  blockedPhrases: { phrase: string };
  /** A mirror of the phone's contacts. Empty without the contacts permission. */
  contacts: Contact & { senderKey: string };
  /** The checksum that each range of the system store had when it was last imported. */
  importedRanges: { rangeKey: string; checksum: string };
  processedEvents: { id: Generated<number>; eventId: string };
  /** `value` is JSON. */
  settings: { key: string; value: string };
};

/**
 * The connection or a transaction on it. Inside a transaction use only the transaction: the
 * connection waits until the transaction ends.
 */
export type Database = Kysely<Schema>;
