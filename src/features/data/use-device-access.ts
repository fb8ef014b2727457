import { useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { zipObject } from 'es-toolkit';

import type { Subscription } from '../../domain/sims/subscription';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../services/permissions';
import type { Services } from '../../services/services';
import { syncWithPhone } from '../../use-cases/sync/sync-with-phone';
import { DEVICE_QUERY_KEY } from './refetch-on-changes';
import { useServices } from './services-context';

const QUERY_KEY = [DEVICE_QUERY_KEY, 'access'];

export type DeviceAccess = {
  isDefaultSmsApp: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** Empty without the phone permission. */
  subscriptions: Subscription[];
};

export type AccessRequests = {
  requestRole(): Promise<boolean>;
  /** Opens Android's settings instead of the dialog when the permission is 'blocked'. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
};

/** What Android lets the app do. Suspends only on the first call, which the root layout makes. */
export function useDeviceAccess(): DeviceAccess {
  const services = useServices();
  return useSuspenseQuery({ queryKey: QUERY_KEY, queryFn: () => readDeviceAccess(services) }).data;
}

export function useAccessRequests(): AccessRequests {
  const services = useServices();
  const queryClient = useQueryClient();

  async function refreshAccess(): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    void syncWithPhone(services);
  }

  return {
    requestRole: async () => {
      const isHeld = await services.smsRole.requestRole();
      await refreshAccess();
      return isHeld;
    },
    requestPermission: async (name) => {
      const currentStatus = await services.permissions.getStatus(name);
      if (currentStatus === 'blocked') {
        await services.permissions.openAppSettings();
      }
      if (currentStatus !== 'denied') {
        return currentStatus;
      }
      const status = await services.permissions.requestPermission(name);
      await refreshAccess();
      return status;
    },
  };
}

async function readDeviceAccess({
  permissions,
  smsRole,
  telephony,
}: Services): Promise<DeviceAccess> {
  const [isDefaultSmsApp, subscriptions, statuses] = await Promise.all([
    smsRole.isHeld(),
    telephony.listSubscriptions(),
    Promise.all(PERMISSION_NAMES.map((name) => permissions.getStatus(name))),
  ]);
  return { isDefaultSmsApp, subscriptions, permissions: zipObject(PERMISSION_NAMES, statuses) };
}
