import { lazy } from 'react';

import type { Ads } from '../../services/ads';

/** Evaluates the ad SDK on first use, so the background task never does. */
export const ads: Ads = {
  gatherConsent: async () => {
    const { gatherConsent } = await import('./ad-consent');
    return gatherConsent();
  },
  showPrivacyOptions: async () => {
    const { showPrivacyOptions } = await import('./ad-consent');
    return showPrivacyOptions();
  },
  Banner: lazy(async () => {
    const { AdBanner } = await import('./ad-banner');
    return { default: AdBanner };
  }),
};
