import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import {
  BILL_HISTORY_MS,
  listOpenBills,
  type BillRecord,
  type OpenBill,
} from '../../domain/trackers/list-open-bills';
import {
  listOpenParcels,
  PARCEL_HISTORY_MS,
  type OpenParcel,
  type ParcelRecord,
} from '../../domain/trackers/list-open-parcels';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import { listFacts } from './list-facts';
import { copyTrackerMarks, excludeMarkedTrackers } from './tracker-marks';

export async function listDueBills(database: Database, nowMs: number): Promise<OpenBill[]> {
  const records = await listBillRecords(database, nowMs);
  // Payments are many, so only those since the oldest bill without a receipt are read.
  const startMs = Math.min(...listOpenBills(records, [], nowMs).map((bill) => bill.occurredAtMs));
  const payments = await listFacts(database, 'transactions', { startMs, endMs: Infinity });
  return excludeMarkedTrackers(database, listOpenBills(records, payments, nowMs), 'dismissed');
}

export async function listArrivingParcels(
  database: Database,
  nowMs: number,
): Promise<OpenParcel[]> {
  const records = await listParcelRecords(database, nowMs);
  return excludeMarkedTrackers(database, listOpenParcels(records, nowMs), 'dismissed');
}

/** True when one of `messageIds` states a bill that is due on the day of `nowMs` or the next. */
export async function hasImminentBill(
  database: Database,
  messageIds: number[],
  nowMs: number,
): Promise<boolean> {
  const dueDates = [nowMs, addDays(nowMs, 1)].map((date) => lightFormat(date, 'yyyy-MM-dd'));
  const row = await database
    .selectFrom('bills')
    .select('messageId')
    .where('messageId', 'in', selectValues(messageIds))
    .where('dueDate', 'in', dueDates)
    .executeTakeFirst();
  return row !== undefined;
}

/** Runs `changeFacts`, and copies the marks of each bill and parcel whose `trackerKey` it changes. */
export async function preserveTrackerMarks<Result>(
  database: Database,
  nowMs: number,
  changeFacts: () => Promise<Result>,
): Promise<Result> {
  const previousKeys = await getTrackerKeys(database, nowMs);
  const result = await changeFacts();
  for (const [source, trackerKey] of await getTrackerKeys(database, nowMs)) {
    const previousKey = previousKeys.get(source);
    if (previousKey !== undefined && previousKey !== trackerKey) {
      await copyTrackerMarks(database, previousKey, trackerKey);
    }
  }
  return result;
}

/** Maps `<table>:<messageId>` to the `trackerKey` of the card that shows that fact. */
async function getTrackerKeys(database: Database, nowMs: number): Promise<Map<string, string>> {
  const bills = listOpenBills(await listBillRecords(database, nowMs), [], nowMs);
  const parcels = listOpenParcels(await listParcelRecords(database, nowMs), nowMs);
  return new Map([
    ...bills.map(({ messageId, trackerKey }) => [`bills:${messageId}`, trackerKey] as const),
    ...parcels.map(({ messageId, trackerKey }) => [`parcels:${messageId}`, trackerKey] as const),
  ]);
}

function listBillRecords(database: Database, nowMs: number): Promise<BillRecord[]> {
  return listFacts(database, 'bills', { startMs: nowMs - BILL_HISTORY_MS, endMs: Infinity });
}

function listParcelRecords(database: Database, nowMs: number): Promise<ParcelRecord[]> {
  return listFacts(database, 'parcels', { startMs: nowMs - PARCEL_HISTORY_MS, endMs: Infinity });
}
