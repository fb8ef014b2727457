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
};

export function selectSim(preferences: SimPreferences): SimSelection {
  const { subscriptions, chosenSubId, threadSubId, defaultSubId, systemDefaultSubId } = preferences;
  const isAvailable = (subId: number | null): boolean =>
    subId !== null &&
    (subscriptions.length === 0 ||
      subscriptions.some((subscription) => subscription.subId === subId));

  const requiredSubId = chosenSubId ?? threadSubId;
  if (requiredSubId !== null) {
    return { subId: requiredSubId, isMissing: !isAvailable(requiredSubId) };
  }
  return {
    subId: [defaultSubId, systemDefaultSubId].find(isAvailable) ?? subscriptions[0]?.subId ?? null,
    isMissing: false,
  };
}
