import { sumBy } from 'es-toolkit';
import { z } from 'zod/mini';

import { BackupError } from '../../domain/backup/backup-error';
import {
  FORMAT_VERSION,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from '../../domain/backup/backup-format';
import type { Files } from '../../services/files';
import { reportProgress, type BackupTask } from '../backup/backup-task';
import { readJson } from '../backup/json-files';
import { locateAttachments } from './locate-attachments';
import { readMessageRecords, readPreferences, readThreadRecords } from './read-backup-content';

type RecordTotals = {
  messageCount: number;
  /** Both dates are infinite when `messageCount` is 0. */
  oldestDateMs: number;
  newestDateMs: number;
  attachmentCount: number;
  missingAttachmentCount: number;
  mediaBytes: number;
  threadCount: number;
  scheduleCount: number;
  ruleCount: number;
};

export type BackupSummary = RecordTotals & {
  /** Null for another app's file. */
  createdAtMs: number | null;
  /** The elements of another app's file that cannot be imported. */
  unusableCount: number;
};

export async function validateBackup(
  files: Files,
  contentUri: string,
  task: BackupTask,
): Promise<BackupSummary> {
  const manifest = await readManifest(files, contentUri);
  const totals = await validateRecords(files, contentUri, task);
  if (
    totals.messageCount !== manifest.messageCount ||
    totals.threadCount !== manifest.threadCount
  ) {
    throw new BackupError('damaged');
  }
  return { ...totals, createdAtMs: manifest.createdAtMs, unusableCount: 0 };
}

/** Checks every record against its schema, and adds them up. */
export async function validateRecords(
  files: Files,
  contentUri: string,
  task: BackupTask,
): Promise<RecordTotals> {
  const { senderRules, blockedPhrases } = await readPreferences(files, contentUri);
  const totals: RecordTotals = {
    messageCount: 0,
    oldestDateMs: Infinity,
    newestDateMs: -Infinity,
    attachmentCount: 0,
    missingAttachmentCount: 0,
    mediaBytes: 0,
    threadCount: 0,
    scheduleCount: 0,
    ruleCount: senderRules.length + blockedPhrases.length,
  };
  for await (const { records } of readThreadRecords(files, contentUri)) {
    totals.threadCount += records.length;
    totals.scheduleCount += sumBy(records, ({ schedules }) => schedules.length);
  }
  for await (const { records, fraction } of readMessageRecords(files, contentUri)) {
    const datesMs = records.map(({ dateMs }) => dateMs);
    const attachmentRecords = records.flatMap((record) => record.attachments);
    const attachments = await locateAttachments(files, contentUri, attachmentRecords);
    totals.messageCount += records.length;
    totals.oldestDateMs = Math.min(totals.oldestDateMs, ...datesMs);
    totals.newestDateMs = Math.max(totals.newestDateMs, ...datesMs);
    totals.attachmentCount += attachments.length;
    totals.missingAttachmentCount += attachmentRecords.length - attachments.length;
    totals.mediaBytes += sumBy(attachments, ({ sizeBytes }) => sizeBytes);
    reportProgress(task, 'checking', fraction);
  }
  return totals;
}

async function readManifest(files: Files, contentUri: string): Promise<Manifest> {
  const json = await readJson(files, contentUri + MANIFEST_PATH, z.unknown());
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError('notBackup');
  }
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError('newerVersion');
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    throw new BackupError('damaged');
  }
  return manifest.data;
}
