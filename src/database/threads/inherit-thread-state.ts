import { uniqBy } from 'es-toolkit';

import type { Database } from '../schema';
import { findThread } from './get-threads';
import { mergeThreads } from './merge-threads';
import { refreshThreads } from './refresh-threads';
import { setThreadFlags } from './set-thread-flags';
import { hasIncomingMessages } from './thread-content';

/** Re-analysis moved a message between these two threads of one sender. */
export type ThreadChange = { sourceId: number; targetId: number; isTargetNew: boolean };

/**
 * A new target is archived or muted as its source was. A source that has no incoming message left
 * merges into its target, with its pin, star, replies and draft, unless that would put them in Spam.
 */
export async function inheritThreadState(
  database: Database,
  changes: ThreadChange[],
): Promise<void> {
  for (const { sourceId, targetId } of changes.filter(({ isTargetNew }) => isTargetNew)) {
    const { isArchived, isMuted } = (await findThread(database, sourceId))!;
    await setThreadFlags(database, [targetId], { isArchived, isMuted });
  }
  for (const { sourceId, targetId } of uniqBy(changes, (change) => change.sourceId)) {
    const target = await findThread(database, targetId);
    if (target?.category !== 'spam' && !(await hasIncomingMessages(database, sourceId))) {
      await mergeThreads(database, sourceId, targetId);
      await refreshThreads(database, [targetId]);
    }
  }
}
