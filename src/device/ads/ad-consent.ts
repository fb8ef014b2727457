import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  MobileAds,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';

import type { AdConsent } from '../../services/ads';

export async function gatherConsent(): Promise<AdConsent> {
  return applyConsent(await AdsConsent.gatherConsent());
}

export async function showPrivacyOptions(): Promise<AdConsent> {
  return applyConsent(await AdsConsent.showPrivacyOptionsForm());
}

/** Initializing the SDK contacts the ad network, so it waits for `canRequestAds`. */
async function applyConsent({
  canRequestAds,
  privacyOptionsRequirementStatus,
}: AdsConsentInfo): Promise<AdConsent> {
  if (canRequestAds) {
    await MobileAds().initialize();
  }
  return {
    canRequestAds,
    hasPrivacyOptions:
      privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}
