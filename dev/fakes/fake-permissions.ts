import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/permissions';

export type FakePermissions = Permissions & {
  /** The permissions that the app asked for, in order. */
  requestedNames: PermissionName[];
  getSettingsOpenCount(): number;
  isGranted(name: PermissionName): boolean;
  requirePermission(name: PermissionName): void;
  /** Grants or revokes a permission, as the user can in Android's settings. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the user's response to later requests. The default is 'granted'. */
  setResponse(name: PermissionName, status: PermissionStatus): void;
};

export function createFakePermissions(): FakePermissions {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const responses = new Map<PermissionName, PermissionStatus>();
  const requestedNames: PermissionName[] = [];
  let settingsOpenCount = 0;
  const getStatus = (name: PermissionName): PermissionStatus => statuses.get(name) ?? 'denied';

  return {
    requestedNames,
    getStatus: async (name) => getStatus(name),
    requestPermission: async (name) => {
      requestedNames.push(name);
      if (getStatus(name) === 'denied') {
        statuses.set(name, responses.get(name) ?? 'granted');
      }
      return getStatus(name);
    },
    openAppSettings: async () => {
      settingsOpenCount += 1;
    },
    getSettingsOpenCount: () => settingsOpenCount,
    isGranted: (name) => getStatus(name) === 'granted',
    requirePermission: (name) => {
      if (getStatus(name) !== 'granted') {
        throw new Error(`Permission is not granted: name=${name}`);
      }
    },
    setStatus: (name, status) => void statuses.set(name, status),
    setResponse: (name, status) => void responses.set(name, status),
  };
}
