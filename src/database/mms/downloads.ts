import type { Selectable, Updateable } from 'kysely';

import type { DownloadState } from '../../domain/messages/download';
import type { PendingDownload } from '../../domain/messages/system-message';
import { selectValues } from '../json-parameters';
import type { Database, Schema } from '../schema';

/** The download of a placeholder, with the SIM and the date of its notification. */
export type DownloadRow = Selectable<Schema['mmsDownloads']> & {
  subId: number | null;
  dateMs: number;
};

export function listDownloads(database: Database, states: DownloadState[]): Promise<DownloadRow[]> {
  return database
    .selectFrom('mmsDownloads')
    .crossJoin('messages') // A cross join keeps SQLite from scanning the larger table.
    .selectAll('mmsDownloads')
    .select(['subId', 'dateMs'])
    .whereRef('messages.id', '=', 'messageId')
    .where('state', 'in', states)
    .orderBy('messageId')
    .execute();
}

export async function findPlaceholderId(
  database: Database,
  { contentLocation, transactionId }: PendingDownload,
): Promise<number | null> {
  const row = await database
    .selectFrom('mmsDownloads')
    .select('messageId')
    .where('contentLocation', '=', contentLocation)
    .where('transactionId', '=', transactionId)
    .executeTakeFirst();
  return row?.messageId ?? null;
}

/** Filters `placeholderIds` to those that a downloaded MMS of the same sender and date follows. */
export async function listSupersededPlaceholderIds(
  database: Database,
  placeholderIds: number[],
): Promise<number[]> {
  const allPlaceholderIds = database.selectFrom('mmsDownloads').select('messageId');
  const rows = await database
    .selectFrom('messages as placeholder')
    .crossJoin('messages as mms')
    .select('placeholder.id')
    .where('placeholder.id', 'in', selectValues(placeholderIds))
    .where('placeholder.id', 'in', allPlaceholderIds)
    .where('mms.id', 'not in', allPlaceholderIds)
    .where('mms.isMms', '=', 1)
    .whereRef('mms.id', '>', 'placeholder.id')
    .whereRef('mms.dateMs', '=', 'placeholder.dateMs')
    .whereRef('mms.senderKey', '=', 'placeholder.senderKey')
    .execute();
  return rows.map(({ id }) => id);
}

export async function hasOnlyPlaceholders(database: Database, threadId: number): Promise<boolean> {
  const row = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('id', 'not in', database.selectFrom('mmsDownloads').select('messageId'))
    .limit(1)
    .executeTakeFirst();
  return row === undefined;
}

export async function updateDownload(
  database: Database,
  messageId: number,
  changes: Updateable<Schema['mmsDownloads']>,
): Promise<void> {
  await database
    .updateTable('mmsDownloads')
    .set(changes)
    .where('messageId', '=', messageId)
    .execute();
}
