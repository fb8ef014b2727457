import { BackupError } from '../../domain/backup/backup-error';
import {
  EMPTY_PREFERENCES,
  MESSAGES_PATH,
  PREFERENCES_PATH,
  THREADS_PATH,
  type ThreadRecord,
} from '../../domain/backup/backup-format';
import { convertElement } from '../../domain/backup/xml/convert-elements';
import type { Files } from '../../services/files';
import { reportProgress, type BackupTask } from '../backup/backup-task';
import { readTextChunks, writeJson, writeJsonLines } from '../backup/json-files';
import { XmlMessageReader } from './xml-message-reader';

/**
 * Rewrites an "SMS Backup & Restore" file as the content of a backup in `directoryUri`. Resolves to
 * the number of its elements that cannot be imported.
 */
export async function convertXmlBackup(
  files: Files,
  xmlUri: string,
  directoryUri: string,
  task: BackupTask,
): Promise<number> {
  const reader = new XmlMessageReader(files, directoryUri);
  const drafts: ThreadRecord[] = [];
  let unusableCount = 0;
  try {
    await writeJsonLines(files, directoryUri + MESSAGES_PATH, async (appendRecords) => {
      for await (const { text, fraction } of readTextChunks(files, xmlUri)) {
        const results = (await reader.readChunk(text)).map(convertElement);
        await appendRecords(
          results.flatMap((result) => (result.type === 'message' ? result.record : [])),
        );
        drafts.push(...results.flatMap((result) => (result.type === 'draft' ? result.record : [])));
        unusableCount += results.filter(({ type }) => type === 'unusable').length;
        reportProgress(task, 'opening', fraction);
      }
    });
  } finally {
    await reader.closePartFile();
  }
  if (reader.position !== 'afterRoot') {
    throw new BackupError(reader.position === 'beforeRoot' ? 'notBackup' : 'damaged');
  }
  await writeJsonLines(files, directoryUri + THREADS_PATH, (appendRecords) =>
    appendRecords(drafts),
  );
  await writeJson(files, directoryUri + PREFERENCES_PATH, EMPTY_PREFERENCES);
  return unusableCount;
}
