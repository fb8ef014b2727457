import { sql, type RawBuilder } from 'kysely';

import type { NumberActivity, RecipientCount } from '../../domain/groups/own-number-evidence';
import { MINUTE_MS } from '../../domain/time/durations';
import { selectValues } from '../json-parameters';
import { getFirstMessageId } from '../messages/allocate-message-ids';
import type { Database } from '../schema';
import { listSenderThreadIds } from '../threads/get-threads';

/** Ids are proportional to time. The window is symmetric, because MMS dates are truncated. */
const ECHO_ID_WINDOW = getFirstMessageId(5 * MINUTE_MS);

/** True for a row of `messages` that repeats what the user had just sent in the same thread. */
const IS_ECHO: RawBuilder<boolean> = sql`EXISTS (
  SELECT 1 FROM messages AS sent
  WHERE sent.threadId = messages.threadId AND sent.senderKey IS NULL AND sent.body = messages.body
    AND sent.id BETWEEN messages.id - ${ECHO_ID_WINDOW} AND messages.id + ${ECHO_ID_WINDOW}
)`;

export async function addRecipientCounts(
  database: Database,
  counts: RecipientCount[],
): Promise<void> {
  // `WHERE true` tells SQLite's parser that ON CONFLICT is not a join constraint.
  await sql`
    INSERT INTO recipientCounts (subId, senderKey, messageCount, isSoleRecipient, isSelfAddressed)
    SELECT value ->> 'subId', value ->> 'senderKey', value ->> 'messageCount',
      value ->> 'isSoleRecipient', value ->> 'isSelfAddressed'
    FROM json_each(${JSON.stringify(counts)}) WHERE true
    ON CONFLICT DO UPDATE SET
      messageCount = messageCount + excluded.messageCount,
      isSoleRecipient = isSoleRecipient | excluded.isSoleRecipient,
      isSelfAddressed = isSelfAddressed | excluded.isSelfAddressed
  `.execute(database);
}

export function listRecipientCounts(database: Database): Promise<RecipientCount[]> {
  return database.selectFrom('recipientCounts').selectAll().execute();
}

export async function getNumberActivity(
  database: Database,
  senderKey: string,
): Promise<NumberActivity> {
  const threadIds = await listSenderThreadIds(database, [senderKey]);
  const hasMessage = (condition: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`EXISTS (SELECT 1 FROM messages WHERE threadId IN ${selectValues(threadIds)} AND ${condition})`;
  // A placeholder has no content yet, so it may turn out to be an echo.
  const isFromSender = sql`senderKey = ${senderKey} AND id NOT IN (SELECT messageId FROM mmsDownloads)`;
  const { rows } = await sql<{ activity: NumberActivity }>`
    SELECT CASE
      WHEN ${hasMessage(sql`${isFromSender} AND NOT ${IS_ECHO}`)} THEN 'author'
      WHEN ${hasMessage(isFromSender)} THEN 'echo'
      WHEN ${hasMessage(sql`senderKey IS NULL`)} THEN 'addressee'
      ELSE 'none'
    END AS activity
  `.execute(database);
  return rows[0]?.activity ?? 'none';
}

export async function listEchoIds(
  database: Database,
  threadId: number,
  ownSenderKeys: string[],
): Promise<number[]> {
  const rows = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('senderKey', 'in', ownSenderKeys)
    .where(IS_ECHO)
    .execute();
  return rows.map(({ id }) => id);
}

export async function listRejectedOwnNumbers(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('rejectedOwnNumbers').select('senderKey').execute();
  return rows.map(({ senderKey }) => senderKey);
}

export async function insertRejectedOwnNumber(
  database: Database,
  senderKey: string,
): Promise<void> {
  await database.insertInto('rejectedOwnNumbers').orIgnore().values({ senderKey }).execute();
}
