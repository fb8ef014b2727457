import { sql } from 'kysely';

import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import type { TrackerMark } from './spending-schema';

export async function excludeMarkedTrackers<Tracker extends { trackerKey: string }>(
  database: Database,
  trackers: Tracker[],
  mark: TrackerMark,
): Promise<Tracker[]> {
  const rows = await database
    .selectFrom('trackerMarks')
    .select('trackerKey')
    .where('trackerKey', 'in', selectValues(trackers.map(({ trackerKey }) => trackerKey)))
    .where('mark', '=', mark)
    .execute();
  return trackers.filter(({ trackerKey }) => !rows.some((row) => row.trackerKey === trackerKey));
}

export async function insertTrackerMark(
  database: Database,
  trackerKey: string,
  mark: TrackerMark,
): Promise<void> {
  await database.insertInto('trackerMarks').orIgnore().values({ trackerKey, mark }).execute();
}

export async function copyTrackerMarks(
  database: Database,
  sourceKey: string,
  targetKey: string,
): Promise<void> {
  await sql`
    INSERT OR IGNORE INTO trackerMarks (trackerKey, mark)
    SELECT ${targetKey}, mark FROM trackerMarks WHERE trackerKey = ${sourceKey}
  `.execute(database);
}

export async function deleteTrackerMark(
  database: Database,
  trackerKey: string,
  mark: TrackerMark,
): Promise<void> {
  await database
    .deleteFrom('trackerMarks')
    .where('trackerKey', '=', trackerKey)
    .where('mark', '=', mark)
    .execute();
}
