import { useQueryClient } from '@tanstack/react-query';

import type { PermissionName, PermissionStatus } from '../../services/permissions';
import { syncWithPhone } from '../../use-cases/sync/sync-with-phone';
import { useServices } from './services-context';
import { ACCESS_QUERY_KEY } from './use-device-access';

type AccessRequests = {
  requestRole(): Promise<boolean>;
  /** Opens Android's settings instead of the dialog when the permission is 'blocked'. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
};

export function useAccessRequests(): AccessRequests {
  const services = useServices();
  const queryClient = useQueryClient();

  async function refreshAccess(): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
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
