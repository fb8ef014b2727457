import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Schedule, ScheduledMessageState } from '../domain/scheduling/schedule';
import type { Database, ScheduledMessagesTable, Schema } from './schema';
import { refreshThreads } from './threads/refresh-threads';

type ScheduleRow = Selectable<ScheduledMessagesTable>;

type ScheduleChanges = Partial<Pick<ScheduleRow, 'body' | 'sendAtMs' | 'state' | 'messageId'>>;

export const UNSENT_STATES: ScheduledMessageState[] = ['pending', 'paused'];

export async function insertSchedule(
  database: Database,
  { threadId, body, attachments, subId, sendAtMs, isPaused }: Omit<Schedule, 'id'>,
  createdAtMs: number,
): Promise<void> {
  await database
    .insertInto('scheduledMessages')
    .values({
      threadId,
      body,
      attachments: JSON.stringify(attachments),
      subId,
      sendAtMs,
      createdAtMs,
      state: isPaused ? 'paused' : 'pending',
    })
    .execute();
  await refreshThreads(database, [threadId]);
}

/** Resolves to false, and changes nothing, when the schedule has been sent or cancelled. */
export async function updateSchedule(
  database: Database,
  scheduleId: number,
  changes: ScheduleChanges,
): Promise<boolean> {
  const row = await database
    .updateTable('scheduledMessages')
    .set(changes)
    .where('id', '=', scheduleId)
    .where('state', 'in', UNSENT_STATES)
    .returning('threadId')
    .executeTakeFirst();
  if (row === undefined) {
    return false;
  }
  await refreshThreads(database, [row.threadId]);
  return true;
}

export async function findSchedule(
  database: Database,
  scheduleId: number,
): Promise<Schedule | null> {
  const row = await selectUnsentRows(database).where('id', '=', scheduleId).executeTakeFirst();
  return row ? toSchedule(row) : null;
}

/** Earliest first. */
export async function listSchedules(database: Database): Promise<Schedule[]> {
  const rows = await selectUnsentRows(database).execute();
  return rows.map(toSchedule);
}

/** Earliest first. */
export async function listThreadSchedules(
  database: Database,
  threadId: number,
): Promise<Schedule[]> {
  const rows = await selectUnsentRows(database).where('threadId', '=', threadId).execute();
  return rows.map(toSchedule);
}

export async function countScheduledMessages(database: Database): Promise<number> {
  const { count } = await database
    .selectFrom('scheduledMessages')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('state', 'in', UNSENT_STATES)
    .executeTakeFirstOrThrow();
  return count;
}

/** Includes the schedules that have been sent or cancelled. */
export async function listScheduleCreationTimes(
  database: Database,
  threadId: number,
): Promise<number[]> {
  const rows = await database
    .selectFrom('scheduledMessages')
    .select('createdAtMs')
    .where('threadId', '=', threadId)
    .execute();
  return rows.map(({ createdAtMs }) => createdAtMs);
}

function selectUnsentRows(
  database: Database,
): SelectQueryBuilder<Schema, 'scheduledMessages', ScheduleRow> {
  return database
    .selectFrom('scheduledMessages')
    .selectAll()
    .where('state', 'in', UNSENT_STATES)
    .orderBy('sendAtMs')
    .orderBy('id');
}

function toSchedule({
  id,
  threadId,
  body,
  attachments,
  subId,
  sendAtMs,
  state,
}: ScheduleRow): Schedule {
  const isPaused = state === 'paused';
  return { id, threadId, body, attachments: JSON.parse(attachments), subId, sendAtMs, isPaused };
}
