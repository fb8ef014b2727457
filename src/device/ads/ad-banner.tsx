import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { BannerAd, BannerAdSize } from 'react-native-google-mobile-ads';

import type { AdBannerProps } from '../../services/ads';

const UNIT_ID: string = Constants.expoConfig?.extra?.adBannerUnitId;
const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

export function AdBanner({ onLoad, onFailure }: AdBannerProps): ReactNode {
  return (
    <BannerAd
      unitId={UNIT_ID}
      size={BannerAdSize.BANNER}
      requestOptions={REQUEST_OPTIONS}
      onAdLoaded={onLoad}
      onAdFailedToLoad={onFailure}
    />
  );
}
