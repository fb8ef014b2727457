import {
  messageRecordSchema,
  MESSAGES_PATH,
  PREFERENCES_PATH,
  preferencesSchema,
  threadRecordSchema,
  THREADS_PATH,
  type MessageRecord,
  type Preferences,
  type ThreadRecord,
} from '../../domain/backup/backup-format';
import type { Files } from '../../services/files';
import { readJson, readJsonLines, type RecordBatch } from '../backup/json-files';

export function readPreferences(files: Files, contentUri: string): Promise<Preferences> {
  return readJson(files, contentUri + PREFERENCES_PATH, preferencesSchema);
}

export function readMessageRecords(
  files: Files,
  contentUri: string,
): AsyncGenerator<RecordBatch<MessageRecord>> {
  return readJsonLines(files, contentUri + MESSAGES_PATH, messageRecordSchema);
}

export function readThreadRecords(
  files: Files,
  contentUri: string,
): AsyncGenerator<RecordBatch<ThreadRecord>> {
  return readJsonLines(files, contentUri + THREADS_PATH, threadRecordSchema);
}
