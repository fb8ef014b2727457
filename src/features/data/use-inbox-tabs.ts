import { listInboxTabs } from '../../domain/threads/inbox-tabs';
import { useDeviceAccess } from './use-device-access';

export function useInboxTabs(): ReturnType<typeof listInboxTabs> {
  const { permissions } = useDeviceAccess();
  return listInboxTabs({ canReadContacts: permissions.contacts === 'granted' });
}
