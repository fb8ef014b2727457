import { isSameBusiness } from '../ledger/is-same-business';
import type { FactSource } from '../ledger/ledger-entry';
import type { ParcelState, ParsedParcel } from '../spending/parsed-parcel';
import { DAY_MS } from '../time/durations';

export type ParcelRecord = ParsedParcel & FactSource;

export type OpenParcel = ParcelRecord & { trackerKey: string };

export const PARCEL_HISTORY_MS = 21 * DAY_MS;

/** How long a parcel is shown after its last message. Many couriers never confirm a delivery. */
const LIFETIMES_MS: Record<ParcelState, number> = {
  shipped: 7 * DAY_MS,
  delayed: 4 * DAY_MS,
  outForDelivery: DAY_MS,
  delivered: -Infinity,
  cancelled: -Infinity,
};

/** Lists the latest state of each parcel in transit, newest first. `records` are oldest first. */
export function listOpenParcels(records: ParcelRecord[], nowMs: number): OpenParcel[] {
  let parcels: OpenParcel[] = [];
  for (const record of records) {
    const previous = findSameParcel(parcels, record);
    const parcel = {
      ...record,
      trackingId: record.trackingId ?? previous?.trackingId ?? null,
      trackerKey: previous?.trackerKey ?? `parcel:${record.occurredAtMs}`,
    };
    parcels = [parcel, ...parcels.filter((other) => other !== previous)];
  }
  return parcels.filter((parcel) => isInTransit(parcel, nowMs));
}

/** When either message lacks a tracking id, it concerns the sender's latest open parcel. */
function findSameParcel(parcels: OpenParcel[], record: ParcelRecord): OpenParcel | undefined {
  return (
    parcels.find(({ trackingId }) => trackingId !== null && trackingId === record.trackingId) ??
    parcels.find(
      (parcel) =>
        (parcel.trackingId === null || record.trackingId === null) &&
        isSameBusiness(parcel.senderKey, record.senderKey) &&
        isInTransit(parcel, record.occurredAtMs),
    )
  );
}

function isInTransit({ state, occurredAtMs }: OpenParcel, timeMs: number): boolean {
  return timeMs - occurredAtMs < LIFETIMES_MS[state];
}
