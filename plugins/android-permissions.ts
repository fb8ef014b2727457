function qualifyName(name: string): string {
  return `android.permission.${name}`;
}

/** Every permission of the app, with the feature that uses it. */
export const PERMISSIONS = [
  // Messaging
  'READ_SMS',
  'RECEIVE_MMS',
  'RECEIVE_SMS',
  'RECEIVE_WAP_PUSH',
  'SEND_SMS',
  'WAKE_LOCK',
  // Names, and the People tab
  'READ_CONTACTS',
  // The SIM picker, and leaving the user's own number out of groups
  'READ_PHONE_NUMBERS',
  'READ_PHONE_STATE',
  // Notifications, haptics and the pop-up
  'POST_NOTIFICATIONS',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  // Scheduled messages
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  // Attachments
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  // App Lock
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  // Uploading a backup in the background
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  // Ads and WebDAV backups
  'ACCESS_NETWORK_STATE',
  'INTERNET',
].map(qualifyName);

/** Permissions that libraries add to the merged manifest and that no feature uses. */
export const BLOCKED_PERMISSIONS = [
  ...[
    'ACCESS_ADSERVICES_AD_ID',
    'ACCESS_ADSERVICES_ATTRIBUTION',
    'ACCESS_ADSERVICES_TOPICS',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ].map(qualifyName),
  'com.google.android.gms.permission.AD_ID',
];
