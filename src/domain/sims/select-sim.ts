import type { Subscription } from './subscription';

export type SimPreferences = {
  /** Empty without the phone permission. */
  subscriptions: Subscription[];
  /** The SIM that the user picked for this message. */
  chosenSubId: number | null;
  threadSubId: number | null;
  /** From the app's settings. */
  defaultSubId: number | null;
  systemDefaultSubId: number | null;
};

export type SimSelection = {
  subId: number | null;
  /** The SIM has been removed. Only the user may pick another. */
  isMissing: boolean;
  /** Without `subscriptions` a removal cannot be detected, so the user picks between these SIMs. */
  unverifiedChoice: { previousSubId: number; systemDefaultSubId: number } | null;
};

export function selectSim(preferences: SimPreferences): SimSelection {
  const { subscriptions, chosenSubId, threadSubId, defaultSubId, systemDefaultSubId } = preferences;
  const isAvailable = (subId: number | null): boolean =>
    subId !== null &&
    (subscriptions.length === 0 ||
      subscriptions.some((subscription) => subscription.subId === subId));

  const subId =
    chosenSubId ??
    threadSubId ??
    [defaultSubId, systemDefaultSubId].find(isAvailable) ??
    subscriptions[0]?.subId ??
    null;
  return {
    subId,
    isMissing: subId !== null && !isAvailable(subId),
    unverifiedChoice: findUnverifiedChoice(preferences, threadSubId ?? subId),
  };
}

export function mayBeRemoved({ isMissing, unverifiedChoice }: SimSelection): boolean {
  return isMissing || unverifiedChoice !== null;
}

function findUnverifiedChoice(
  { subscriptions, systemDefaultSubId }: SimPreferences,
  previousSubId: number | null,
): SimSelection['unverifiedChoice'] {
  if (subscriptions.length > 0 || previousSubId === null || systemDefaultSubId === null) {
    return null;
  }
  return previousSubId === systemDefaultSubId ? null : { previousSubId, systemDefaultSubId };
}
