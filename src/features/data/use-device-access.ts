import { useSuspenseQuery } from '@tanstack/react-query';
import { zipObject } from 'es-toolkit';

import type { Subscription } from '../../domain/sims/subscription';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../services/permissions';
import type { Services } from '../../services/services';
import { DEVICE_QUERY_KEY } from './refetch-on-changes';
import { useServices } from './services-context';

export const ACCESS_QUERY_KEY = [DEVICE_QUERY_KEY, 'access'];

export type DeviceAccess = {
  isDefaultSmsApp: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** Empty without the phone permission. */
  subscriptions: Subscription[];
};

/** What Android lets the app do. Suspends only on the first call, which the root layout makes. */
export function useDeviceAccess(): DeviceAccess {
  const services = useServices();
  return useSuspenseQuery({ queryKey: ACCESS_QUERY_KEY, queryFn: () => readDeviceAccess(services) })
    .data;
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
