import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import { selectValues } from '../json-parameters';
import type { Database, MessagesTable, Schema } from '../schema';

/** What is needed to change a message both here and in the system store. */
export type MessageReference = Pick<
  Selectable<MessagesTable>,
  'id' | 'dateMs' | 'status' | 'systemId' | 'threadId'
>;

export function listReferences(
  database: Database,
  messageIds: number[],
): Promise<MessageReference[]> {
  return selectReferences(database).where('id', 'in', selectValues(messageIds)).execute();
}

export function listThreadReferences(
  database: Database,
  threadIds: number[],
): Promise<MessageReference[]> {
  return selectReferences(database).where('threadId', 'in', selectValues(threadIds)).execute();
}

export function listUnreadReferences(
  database: Database,
  threadIds: number[],
): Promise<MessageReference[]> {
  return selectReferences(database)
    .where('threadId', 'in', selectValues(threadIds))
    .where('isRead', '=', sql.lit(0))
    .execute();
}

export function listLastReferences(
  database: Database,
  threadIds: number[],
): Promise<MessageReference[]> {
  const lastMessageIds = database
    .selectFrom('threads')
    .select('lastMessageId')
    .where('id', 'in', selectValues(threadIds));
  return selectReferences(database).where('id', 'in', lastMessageIds).execute();
}

export function toSystemIds(references: MessageReference[]): string[] {
  return references.flatMap(({ systemId }) => systemId ?? []);
}

function selectReferences(
  database: Database,
): SelectQueryBuilder<Schema, 'messages', MessageReference> {
  return database.selectFrom('messages').select(['id', 'dateMs', 'status', 'systemId', 'threadId']);
}
