import type { PermissionName } from '../../services/permissions';
import { useAccessRequests } from './use-access-requests';
import { useAction } from './use-action';

type AccessActions = { requestRole(): void; requestPermission(name: PermissionName): void };

/** The requests of `useAccessRequests` as press handlers, which tell the user when they fail. */
export function useAccessActions(): AccessActions {
  const requests = useAccessRequests();
  const { mutate: requestRole } = useAction(requests.requestRole);
  const { mutate: requestPermission } = useAction(requests.requestPermission);
  return { requestRole, requestPermission };
}
