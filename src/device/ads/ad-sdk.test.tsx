import { render } from '@testing-library/react-native';
import { AdsConsent, BannerAd, MobileAds } from 'react-native-google-mobile-ads';

import { AdBanner } from './ad-banner';
import { gatherConsent } from './ad-consent';

jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: { gatherConsent: jest.fn() },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  BannerAd: jest.fn(),
  BannerAdSize: { BANNER: 'BANNER' },
  MobileAds: jest.fn().mockReturnValue({ initialize: jest.fn() }),
}));

beforeEach(() => jest.clearAllMocks());

test('a request is non-personalised and has no targeting', async () => {
  await render(<AdBanner onLoad={jest.fn()} onFailure={jest.fn()} />);

  const [{ requestOptions }] = BannerAd.mock.lastCall;
  expect(requestOptions).toEqual({ requestNonPersonalizedAdsOnly: true });
});

test.each([
  { canRequestAds: true, expectedCallCount: 1 },
  { canRequestAds: false, expectedCallCount: 0 },
])(
  'canRequestAds=$canRequestAds initializes the SDK $expectedCallCount times',
  async ({ canRequestAds, expectedCallCount }) => {
    AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds });

    await gatherConsent();

    expect(MobileAds().initialize).toHaveBeenCalledTimes(expectedCallCount);
  },
);
