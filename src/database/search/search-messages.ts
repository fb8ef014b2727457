import { minBy, partition, without } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Category } from '../../domain/classification/category';
import { containsAllTerms, toIndexedText } from '../../domain/search/to-search-text';
import { selectValues } from '../json-parameters';
import type { Database, Schema } from '../schema';

export type SearchFilter = {
  /** From `toSearchTerms`. */
  terms: string[];
  /** Null searches every tab. */
  categories: Category[] | null;
  /** Starred messages, and the messages of starred threads. */
  isStarred: boolean;
  threadId: number | null;
};

/** The terms that SQLite matches. */
type IndexedTerms = {
  longTerms: string[];
  /** Shorter than a trigram, and matched through the trigrams that start with them. */
  shortTerms: string[];
};

type Candidate = { id: number; body: string; subject: string | null };

const TRIGRAM_LENGTH = 3;

/** A short term with more occurrences is usually found sooner by scanning the newest messages. */
const MAX_OCCURRENCE_COUNT = 2000;
const SCAN_BATCH_SIZE = 200;
/** When this many batches have not filled the page, the rarest scanned term moves to the index. */
const MAX_SCAN_BATCH_COUNT = 5;

/** Lists the ids of the newest `limit` hits that are older than `beforeId`. */
export async function searchMessageIds(
  database: Database,
  filter: SearchFilter,
  beforeId: number,
  limit: number,
): Promise<number[]> {
  const [longTerms, shortTerms] = partition(
    filter.terms,
    (term) => Array.from(term).length >= TRIGRAM_LENGTH,
  );
  let scannedTerms = await listCommonTerms(database, shortTerms);

  const hitIds: number[] = [];
  let cursor: number | undefined = beforeId;
  for (let batchCount = 1; cursor !== undefined && hitIds.length < limit; batchCount++) {
    const indexedTerms = { longTerms, shortTerms: without(shortTerms, ...scannedTerms) };
    const batchSize = scannedTerms.length === 0 ? limit : SCAN_BATCH_SIZE;
    const candidates = await listCandidates(database, filter, indexedTerms, cursor, batchSize);
    hitIds.push(...filterByTerms(candidates, scannedTerms).map(({ id }) => id));
    cursor = candidates[batchSize - 1]?.id;
    if (batchCount % MAX_SCAN_BATCH_COUNT === 0) {
      const rarestTerm = minBy(scannedTerms, (term) => filterByTerms(candidates, [term]).length);
      scannedTerms = scannedTerms.filter((term) => term !== rarestTerm);
    }
  }
  return hitIds.slice(0, limit);
}

function filterByTerms(candidates: Candidate[], terms: string[]): Candidate[] {
  return terms.length === 0
    ? candidates
    : candidates.filter((candidate) => containsAllTerms(toIndexedText(candidate), terms));
}

async function listCommonTerms(database: Database, shortTerms: string[]): Promise<string[]> {
  const commonTerms = [];
  for (const term of shortTerms) {
    const query = selectOccurrences(database, term).limit(1).offset(MAX_OCCURRENCE_COUNT);
    if ((await query.executeTakeFirst()) !== undefined) {
      commonTerms.push(term);
    }
  }
  return commonTerms;
}

function selectOccurrences(
  database: Database,
  shortTerm: string,
): SelectQueryBuilder<Schema, 'messageTrigrams', { doc: number }> {
  return database
    .selectFrom('messageTrigrams')
    .select('doc')
    .where('term', '>=', shortTerm)
    .where('term', '<', `${shortTerm}\u{10ffff}`);
}

async function listCandidates(
  database: Database,
  filter: SearchFilter,
  { longTerms, shortTerms }: IndexedTerms,
  beforeId: number,
  limit: number,
): Promise<Candidate[]> {
  const phrases = longTerms.map((term) => `"${term.replaceAll('"', '""')}"`).join(' ');
  // The unary plus makes SQLite filter the hits, instead of running the search once for each id.
  const [source, idColumn, filteredId] =
    longTerms.length === 0
      ? [sql`messages`, sql`messages.id`, sql`messages.id`]
      : [
          sql`messageSearch(${phrases}) AS hits CROSS JOIN messages ON messages.id = +hits.rowid`,
          sql`hits.rowid`,
          sql`+hits.rowid`,
        ];
  const conditions = [
    // FTS5 applies a rowid bound only when it is an integer, and drivers bind numbers as reals.
    sql`${idColumn} < CAST(${beforeId} AS INTEGER)`,
    ...shortTerms.map((term) => sql`${filteredId} IN ${selectOccurrences(database, term)}`),
    ...listFilterConditions(filter, filteredId),
  ];
  const { rows } = await sql<Candidate>`
    SELECT messages.id, body, subject
    FROM ${source} CROSS JOIN threads ON threads.id = threadId
    WHERE ${sql.join(conditions, sql` AND `)}
    ORDER BY ${idColumn} DESC
    LIMIT ${limit}
  `.execute(database);
  return rows;
}

/** A condition on `messageId` rejects a hit without reading its row. */
function listFilterConditions(
  { categories, isStarred, threadId }: SearchFilter,
  messageId: RawBuilder<unknown>,
): RawBuilder<unknown>[] {
  return [
    categories !== null && sql`threads.category IN ${selectValues(categories)}`,
    isStarred &&
      sql`${messageId} IN (
        SELECT id FROM messages WHERE isStarred = 1
        UNION ALL
        SELECT id FROM messages WHERE threadId IN (SELECT id FROM threads WHERE isStarred = 1))`,
    threadId !== null &&
      sql`${messageId} IN (SELECT id FROM messages WHERE threadId = ${threadId})`,
  ].filter((condition) => condition !== false);
}
