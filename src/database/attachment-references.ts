import { sql } from 'kysely';

import type { Database } from './schema';

/**
 * Lists the `file:` URIs of drafts, unsent schedules and messages. It is one statement, so that it
 * sees a file that is moving from one of them to another.
 */
export async function listReferencedFileUris(database: Database): Promise<string[]> {
  const { rows } = await sql<{ uri: string }>`
    SELECT value ->> 'uri' AS uri FROM drafts, json_each(drafts.attachments)
    UNION
    SELECT value ->> 'uri' FROM scheduledMessages, json_each(scheduledMessages.attachments)
    WHERE messageId IS NULL AND state != 'cancelled'
    UNION
    SELECT uri FROM attachments WHERE uri LIKE 'file:%'
  `.execute(database);
  return rows.map(({ uri }) => uri);
}
