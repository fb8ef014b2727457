import type { Category } from '../../domain/classification/category';
import { listInboxTabs } from '../../domain/threads/inbox-tabs';
import type { Thread } from '../../domain/threads/thread';
import { useDeviceAccess } from '../data/use-device-access';

/** Lists the tabs other than the one that shows `thread`. */
export function useMoveTargets(thread: Thread): Category[] {
  const { permissions } = useDeviceAccess();
  return listInboxTabs({ canReadContacts: permissions.contacts === 'granted' })
    .filter(({ categories }) => !categories.includes(thread.category))
    .map(({ name }) => name);
}
