import type { Subscription } from '../../domain/sims/subscription';
import { useDeviceAccess } from '../data/use-device-access';

export function useSimSlotIndex(subId: number | null): number | null {
  return findSimSlotIndex(useDeviceAccess().subscriptions, subId);
}

/** Null when there is no choice of SIM, or `subId` is not in the phone. */
export function findSimSlotIndex(
  subscriptions: Subscription[],
  subId: number | null,
): number | null {
  if (subscriptions.length < 2) {
    return null;
  }
  return subscriptions.find((subscription) => subscription.subId === subId)?.slotIndex ?? null;
}
