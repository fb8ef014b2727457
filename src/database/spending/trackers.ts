import {
  BILL_HISTORY_MS,
  listOpenBills,
  type OpenBill,
} from '../../domain/trackers/list-open-bills';
import {
  listOpenParcels,
  PARCEL_HISTORY_MS,
  type OpenParcel,
} from '../../domain/trackers/list-open-parcels';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import { listFacts } from './list-facts';
import type { TrackerMark } from './spending-schema';

export async function listDueBills(database: Database, nowMs: number): Promise<OpenBill[]> {
  const records = await listFacts(database, 'bills', {
    startMs: nowMs - BILL_HISTORY_MS,
    endMs: Infinity,
  });
  // Payments are many, so only those since the oldest bill without a receipt are read.
  const startMs = Math.min(...listOpenBills(records, [], nowMs).map((bill) => bill.occurredAtMs));
  const payments = await listFacts(database, 'transactions', { startMs, endMs: Infinity });
  return excludeMarked(database, listOpenBills(records, payments, nowMs), 'dismissed');
}

export async function listArrivingParcels(
  database: Database,
  nowMs: number,
): Promise<OpenParcel[]> {
  const records = await listFacts(database, 'parcels', {
    startMs: nowMs - PARCEL_HISTORY_MS,
    endMs: Infinity,
  });
  return excludeMarked(database, listOpenParcels(records, nowMs), 'dismissed');
}

export async function excludeMarked<Tracker extends { trackerKey: string }>(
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
