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
import type { Database } from '../schema';
import { listFacts } from './list-facts';
import { excludeMarkedTrackers } from './tracker-marks';

export async function listDueBills(database: Database, nowMs: number): Promise<OpenBill[]> {
  const records = await listFacts(database, 'bills', {
    startMs: nowMs - BILL_HISTORY_MS,
    endMs: Infinity,
  });
  // Payments are many, so only those since the oldest bill without a receipt are read.
  const startMs = Math.min(...listOpenBills(records, [], nowMs).map((bill) => bill.occurredAtMs));
  const payments = await listFacts(database, 'transactions', { startMs, endMs: Infinity });
  return excludeMarkedTrackers(database, listOpenBills(records, payments, nowMs), 'dismissed');
}

export async function listArrivingParcels(
  database: Database,
  nowMs: number,
): Promise<OpenParcel[]> {
  const records = await listFacts(database, 'parcels', {
    startMs: nowMs - PARCEL_HISTORY_MS,
    endMs: Infinity,
  });
  return excludeMarkedTrackers(database, listOpenParcels(records, nowMs), 'dismissed');
}
