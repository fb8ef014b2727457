import type { ComponentType } from 'react';

export type AdConsent = {
  canRequestAds: boolean;
  /** True where the law requires a way to change the consent later. */
  hasPrivacyOptions: boolean;
};

/** Callbacks only, so that no app data can reach the ad SDK. */
export type AdBannerProps = { onLoad: () => void; onFailure: () => void };

export type Ads = {
  /** Shows the consent form if the user's region requires an answer. Rejects while offline. */
  gatherConsent(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  /** A non-personalised banner. Mount it only when `canRequestAds` is true. It may suspend. */
  Banner: ComponentType<AdBannerProps>;
};
