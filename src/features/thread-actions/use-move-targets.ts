import type { Category } from '../../domain/classification/category';
import type { Thread } from '../../domain/threads/thread';
import { useInboxTabs } from '../data/use-inbox-tabs';

/** Lists the tabs other than the one that shows `thread`. */
export function useMoveTargets(thread: Thread): Category[] {
  return useInboxTabs()
    .filter(({ categories }) => !categories.includes(thread.category))
    .map(({ name }) => name);
}
