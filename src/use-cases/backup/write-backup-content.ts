import { memoize } from 'es-toolkit';

import { getPreferences } from '../../database/backup/get-preferences';
import { listMessagesAfter } from '../../database/backup/stored-messages';
import { listThreadsAfter } from '../../database/backup/stored-threads';
import { listSupersededPlaceholderIds } from '../../database/mms/downloads';
import type { Database } from '../../database/schema';
import { getCorrections } from '../../database/spending/corrections';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  MESSAGES_PATH,
  PREFERENCES_PATH,
  THREADS_PATH,
  type Manifest,
  type MessageRecord,
  type ThreadRecord,
} from '../../domain/backup/backup-format';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { listQueuedDownloadResults } from '../mms/queued-downloads';
import { reportProgress, type BackupTask } from './backup-task';
import { writeJson, writeJsonLines, type AppendRecords } from './json-files';
import type { MediaCollector } from './media-collector';
import { toMessageRecord, toThreadRecord } from './to-records';

const PAGE_SIZE = 200;

/** Writes the files of a backup to `directoryUri`. `expectedMessageCount` scales the progress. */
export async function writeBackupContent(
  services: Services,
  directoryUri: string,
  media: MediaCollector,
  expectedMessageCount: number,
  task: BackupTask,
): Promise<Manifest> {
  const { clock, database, deviceInfo, files } = services;
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAtMs: clock.getTimeMs(),
    appVersion: deviceInfo.appVersion,
    messageCount: await writeJsonLines(files, directoryUri + MESSAGES_PATH, (appendRecords) =>
      writeMessages(services, media, appendRecords, (count) =>
        reportProgress(task, 'collecting', count / expectedMessageCount),
      ),
    ),
    threadCount: await writeJsonLines(files, directoryUri + THREADS_PATH, (appendRecords) =>
      writeThreads(services, media, appendRecords),
    ),
  };
  await writeJson(files, directoryUri + PREFERENCES_PATH, await getPreferences(database));
  await writeJson(files, directoryUri + MANIFEST_PATH, manifest);
  return manifest;
}

async function writeMessages(
  services: Services,
  media: MediaCollector,
  appendRecords: AppendRecords<MessageRecord>,
  onProgress: (messageCount: number) => void,
): Promise<number> {
  const getCountryCode = memoize((subId: number | null) =>
    services.telephony.getCountryCode(subId),
  );
  // An interrupted download would otherwise be saved as both its placeholder and its MMS.
  const supersededIds = await listSupersededPlaceholderIds(
    services.database,
    (await listQueuedDownloadResults(services)).map(({ messageId }) => messageId),
  );
  let messageCount = 0;
  for await (const messages of readPages(services, listMessagesAfter)) {
    const corrections = await getCorrections(
      services.database,
      messages.map(({ id }) => id),
    );
    const records: MessageRecord[] = [];
    for (const message of messages.filter(({ id }) => !supersededIds.includes(id))) {
      records.push(
        toMessageRecord(message, await media.copyAttachments(message.attachments), {
          countryCode: getCountryCode(message.subId),
          correction: corrections.get(message.id) ?? null,
        }),
      );
    }
    await appendRecords(records);
    messageCount += records.length;
    onProgress(messageCount);
  }
  return messageCount;
}

async function writeThreads(
  services: Services,
  media: MediaCollector,
  appendRecords: AppendRecords<ThreadRecord>,
): Promise<number> {
  let threadCount = 0;
  for await (const threads of readPages(services, listThreadsAfter)) {
    const records: ThreadRecord[] = [];
    for (const thread of threads) {
      records.push(await toThreadRecord(thread, media));
    }
    await appendRecords(records);
    threadCount += records.length;
  }
  return threadCount;
}

/** Each page is its own transaction, so messages are sent and received during a backup. */
async function* readPages<Row extends { id: number }>(
  services: Services,
  listPage: (database: Database, afterId: number, limit: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let cursor: number | undefined = -1;
  while (cursor !== undefined) {
    const afterId: number = cursor;
    const rows = await runInTransaction(services, ({ database }) =>
      listPage(database, afterId, PAGE_SIZE),
    );
    cursor = rows.at(-1)?.id;
    if (rows.length > 0) {
      yield rows;
    }
  }
}
