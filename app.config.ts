import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { BLOCKED_PERMISSIONS, PERMISSIONS } from './plugins/android-permissions.ts';
import { withBackupDisabled } from './plugins/with-backup-disabled.ts';
import { withDocumentScannerDisabled } from './plugins/with-document-scanner-disabled.ts';

// Google's sample IDs, which serve only test ads.
const TEST_AD_APP_ID = 'ca-app-pub-3940256099942544~3347511713';
const TEST_AD_BANNER_UNIT_ID = 'ca-app-pub-3940256099942544/9214589741';

const PRIMARY_COLOR = '#2F4FD6';

const config: ExpoConfig = {
  name: 'Messages',
  slug: 'sms-sorting-messaging',
  version: packageJson.version,
  scheme: 'smssorting',
  platforms: ['android'],
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  userInterfaceStyle: 'automatic',
  android: {
    package: 'com.smssorting.messaging',
    adaptiveIcon: {
      backgroundColor: PRIMARY_COLOR,
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    allowBackup: false,
    permissions: PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  extra: {
    adBannerUnitId: process.env.ADMOB_BANNER_UNIT_ID || TEST_AD_BANNER_UNIT_ID,
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    // Takes effect only because package.json lists expo-camera in buildFromSource.
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-image-picker',
    'expo-local-authentication',
    ['expo-localization', { supportsRTL: true }],
    ['expo-location', { isAndroidBackgroundLocationEnabled: false }],
    // The sitemap route renders outside the root layout, and so outside App Lock.
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon.png',
        imageWidth: 144,
        backgroundColor: '#ECEFF9',
        dark: { image: './assets/icon.png', backgroundColor: '#1B1E28' },
      },
    ],
    ['expo-sqlite', { enableFTS: true }],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    [
      'react-native-google-mobile-ads',
      { androidAppId: process.env.ADMOB_APP_ID || TEST_AD_APP_ID, delayAppMeasurementInit: true },
    ],
  ],
};

export default withBackupDisabled(withDocumentScannerDisabled(config));
