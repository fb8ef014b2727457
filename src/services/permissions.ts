export const PERMISSION_NAMES = [
  'sms',
  'contacts',
  'phone',
  'notifications',
  'camera',
  'microphone',
  'location',
  'overlay',
  'exactAlarms',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** 'blocked' means that Android shows no dialog any more, and only its settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type Permissions = {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** 'overlay' and 'exactAlarms' open their page in Android's settings and resolve on return. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
};
