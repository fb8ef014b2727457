import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findThread } from '../../database/threads/get-threads';
import type { Thread } from '../../domain/threads/thread';
import { useServices } from './services-context';

/** `data` is null when `threadId` is null or no thread has it. */
export function useThread(threadId: number | null): UseQueryResult<Thread | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['thread', threadId],
    queryFn: () => (threadId === null ? null : findThread(database, threadId)),
  });
}
