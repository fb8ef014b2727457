import { useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';

import { countScheduledMessages } from '../../database/schedules';
import { getUnreadCounts } from '../../database/threads/inbox-counts';
import type { InboxTab } from '../../domain/threads/inbox-tabs';
import { useServices } from '../data/services-context';

export function useUnreadCount({ categories }: InboxTab): number {
  const { database } = useServices();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: ['unreadCounts'],
    queryFn: () => getUnreadCounts(database),
    select: (counts) => sumBy(categories, (category) => counts[category]),
  });
  return unreadCount;
}

export function useScheduledCount(): number {
  const { database } = useServices();
  const { data: scheduledCount = 0 } = useQuery({
    queryKey: ['scheduledCount'],
    queryFn: () => countScheduledMessages(database),
  });
  return scheduledCount;
}
