import { partition } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

import type { Category } from '../../domain/classification/category';
import { containsAllTerms, toIndexedText } from '../../domain/search/to-search-text';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';

export type SearchFilter = {
  /** From `toSearchTerms`. */
  terms: string[];
  /** Null searches every tab. */
  categories: Category[] | null;
  /** Starred messages, and the messages of starred threads. */
  isStarred: boolean;
  threadId: number | null;
};

type Candidate = { id: number; body: string; subject: string | null };

const TRIGRAM_LENGTH = 3;

/** A short term with more occurrences is found sooner by reading the newest messages. */
const MAX_OCCURRENCE_COUNT = 2000;
const SCAN_BATCH_SIZE = 200;

/** Lists the ids of the newest `limit` hits that are older than `beforeId`. */
export async function searchMessageIds(
  database: Database,
  filter: SearchFilter,
  beforeId: number,
  limit: number,
): Promise<number[]> {
  const [indexedTerms, shortTerms] = partition(
    filter.terms,
    (term) => Array.from(term).length >= TRIGRAM_LENGTH,
  );
  const conditions = [
    ...listFilterConditions(filter),
    ...(await listRareTermConditions(database, shortTerms)),
  ];
  const batchSize = shortTerms.length === 0 ? limit : SCAN_BATCH_SIZE;

  const hitIds: number[] = [];
  let cursor: number | undefined = beforeId;
  while (cursor !== undefined && hitIds.length < limit) {
    const candidates = await listCandidates(database, indexedTerms, conditions, cursor, batchSize);
    const hits = candidates.filter(
      (row) => shortTerms.length === 0 || containsAllTerms(toIndexedText(row), shortTerms),
    );
    hitIds.push(...hits.map(({ id }) => id));
    cursor = candidates[batchSize - 1]?.id;
  }
  return hitIds.slice(0, limit);
}

async function listCandidates(
  database: Database,
  indexedTerms: string[],
  conditions: RawBuilder<unknown>[],
  beforeId: number,
  limit: number,
): Promise<Candidate[]> {
  const phrases = indexedTerms.map((term) => `"${term.replaceAll('"', '""')}"`).join(' ');
  const [source, idColumn] =
    indexedTerms.length === 0
      ? [sql`messages`, sql`messages.id`]
      : [
          sql`messageSearch(${phrases}) AS hits CROSS JOIN messages ON messages.id = +hits.rowid`,
          sql`hits.rowid`,
        ];
  // FTS5 applies a rowid bound only when it is an integer, and drivers bind numbers as reals.
  const { rows } = await sql<Candidate>`
    SELECT messages.id, body, subject
    FROM ${source} CROSS JOIN threads ON threads.id = threadId
    WHERE ${sql.join([sql`${idColumn} < CAST(${beforeId} AS INTEGER)`, ...conditions], sql` AND `)}
    ORDER BY ${idColumn} DESC
    LIMIT ${limit}
  `.execute(database);
  return rows;
}

function listFilterConditions({
  categories,
  isStarred,
  threadId,
}: SearchFilter): RawBuilder<unknown>[] {
  return [
    categories !== null && sql`threads.category IN ${selectValues(categories)}`,
    isStarred && sql`(messages.isStarred = 1 OR threads.isStarred = 1)`,
    threadId !== null && sql`threadId = ${threadId}`,
  ].filter((condition) => condition !== false);
}

/** A trigram query cannot find a shorter term, but the trigrams that start with it can. */
async function listRareTermConditions(
  database: Database,
  shortTerms: string[],
): Promise<RawBuilder<unknown>[]> {
  const conditions = [];
  for (const term of shortTerms) {
    const rows = await database
      .selectFrom('messageTrigrams')
      .select('doc')
      .where('term', '>=', term)
      .where('term', '<', `${term}\u{10ffff}`)
      .limit(MAX_OCCURRENCE_COUNT)
      .execute();
    if (rows.length < MAX_OCCURRENCE_COUNT) {
      conditions.push(sql`messages.id IN ${selectValues(rows.map(({ doc }) => doc))}`);
    }
  }
  return conditions;
}
