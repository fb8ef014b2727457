import { z } from 'zod/mini';

import { CATEGORIES } from '../classification/category';
import { SPENDING_CATEGORIES } from '../merchants/spending-category';
import { portableSettingsSchema } from '../settings/settings';
import { CURRENCIES } from '../spending/parsed-transaction';

// docs/backup.md describes this format. Every later release must read every released version.

export const FORMAT_NAME = 'sms-sorting-backup';
export const FORMAT_VERSION = 1;
export const BACKUP_CONTENT_TYPE = 'application/zip';

export const MANIFEST_PATH = 'manifest.json';
export const PREFERENCES_PATH = 'preferences.json';
export const THREADS_PATH = 'threads.jsonl';
export const MESSAGES_PATH = 'messages.jsonl';

/** Of a backup file, and of its content after extraction. */
export const MAX_BACKUP_BYTES = 32 * 1024 ** 3;

/** Of one JSON document, JSON line or XML attribute other than attachment data, in characters. */
export const MAX_RECORD_LENGTH = 8 * 1024 ** 2;

/** The native zip library reports progress, and can stop, only between top-level directories. */
const FILES_PER_MEDIA_DIRECTORY = 100;

/** The range of a JavaScript `Date`. */
export const MAX_TIME_MS = 8.64e15;

const timeSchema = z.int().check(z.gte(-MAX_TIME_MS), z.lte(MAX_TIME_MS));
const countSchema = z.int().check(z.nonnegative());
const nullableTextSchema = z.nullable(z.string());
const categorySchema = z.enum(CATEGORIES);
const contentCategorySchema = z.enum(CATEGORIES.filter((category) => category !== 'people'));

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

export const manifestSchema = z.extend(manifestHeaderSchema, {
  createdAtMs: timeSchema,
  appVersion: z.string(),
  messageCount: countSchema,
  threadCount: countSchema,
});

const attachmentRecordSchema = z.object({
  /** Null when the content could not be read. */
  path: z.nullable(z.string().check(z.regex(/^media-\d+\/\d+\.[a-z0-9]+$/))),
  contentType: z.string(),
  fileName: nullableTextSchema,
});

const contentShape = { body: z.string(), attachments: z.array(attachmentRecordSchema) };

const tabSchema = z.object({
  category: categorySchema,
  source: z.enum(['blocked', 'moved', 'contact', 'startedByUser', 'content']),
});

const annotationsSchema = z.object({
  isStarred: z.boolean(),
  isBlocked: z.boolean(),
  hasBlockedPhrase: z.boolean(),
  /** Of the SIM that carried the message. */
  countryCode: z.string(),
  contentCategory: z.nullable(contentCategorySchema),
  tab: tabSchema,
  correction: z.nullable(
    z.object({
      type: z.enum(['debit', 'credit', 'transfer']),
      amountMinor: z.int(),
      currency: z.enum(CURRENCIES),
      merchantName: nullableTextSchema,
      category: z.nullable(z.enum(SPENDING_CATEGORIES)),
      isExcluded: z.boolean(),
    }),
  ),
});

export const messageRecordSchema = z.object({
  ...contentShape,
  sender: nullableTextSchema,
  recipients: z.array(z.string()),
  subject: nullableTextSchema,
  dateMs: timeSchema,
  status: z.enum(['received', 'sent', 'delivered', 'failed']),
  isMms: z.boolean(),
  isRead: z.boolean(),
  pendingDownload: z.nullable(
    z.object({
      contentLocation: z.string(),
      transactionId: z.string(),
      expiresAtMs: z.int(),
      sizeBytes: z.int(),
    }),
  ),
  /** Null for a message from another app's file. */
  annotations: z.nullable(annotationsSchema),
});

export const threadRecordSchema = z.object({
  participants: z.array(z.string()).check(z.minLength(1)),
  /** Null for a thread from another app's file. */
  tab: z.nullable(tabSchema),
  lastActivityAtMs: timeSchema,
  name: nullableTextSchema,
  isPinned: z.boolean(),
  isStarred: z.boolean(),
  isMuted: z.boolean(),
  isArchived: z.boolean(),
  draft: z.nullable(z.object({ ...contentShape, updatedAtMs: timeSchema })),
  schedules: z.array(z.object({ ...contentShape, sendAtMs: timeSchema, createdAtMs: timeSchema })),
});

export const preferencesSchema = z.object({
  settings: z.partial(portableSettingsSchema),
  senderRules: z.array(
    z.object({
      senderKey: z.string(),
      scope: z.union([z.literal('all'), contentCategorySchema]),
      category: categorySchema,
      isBlocked: z.boolean(),
      reportedAtMs: z.nullable(z.int()),
    }),
  ),
  blockedPhrases: z.array(z.string().check(z.minLength(1))),
  /** The numbers that the user said are not theirs. */
  rejectedOwnNumbers: z._default(z.array(z.string()), []),
  merchantRules: z.array(
    z.object({ merchantKey: z.string(), name: z.string(), category: z.enum(SPENDING_CATEGORIES) }),
  ),
  trackerMarks: z.array(
    z.object({ trackerKey: z.string(), mark: z.enum(['dismissed', 'reminded']) }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type AttachmentRecord = z.infer<typeof attachmentRecordSchema>;
export type Annotations = z.infer<typeof annotationsSchema>;
export type MessageRecord = z.infer<typeof messageRecordSchema>;
export type ThreadRecord = z.infer<typeof threadRecordSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;

export const EMPTY_PREFERENCES: Preferences = {
  settings: {},
  senderRules: [],
  blockedPhrases: [],
  rejectedOwnNumbers: [],
  merchantRules: [],
  trackerMarks: [],
};

/** The extension lets a person open the file after unzipping the backup. */
export function getMediaPath(mediaIndex: number, contentType: string): string {
  const extension = /\/([a-z0-9]{2,4})$/.exec(contentType.toLowerCase())?.[1] ?? 'bin';
  return `media-${Math.floor(mediaIndex / FILES_PER_MEDIA_DIRECTORY)}/${mediaIndex}.${extension}`;
}
