import { useDeviceAccess } from '../data/use-device-access';

/** Null when there is no choice of SIM, or `subId` is not in the phone. */
export function useSimSlotIndex(subId: number | null): number | null {
  const { subscriptions } = useDeviceAccess();
  const subscription = subscriptions.find((candidate) => candidate.subId === subId);
  return subscription && subscriptions.length > 1 ? subscription.slotIndex : null;
}
