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
 * A source that `changes` left with no incoming message passes its flags to the targets that were
 * created for it, also by the `earlierChanges` of previous batches. It then merges into its target,
 * with its pin, star, replies and draft, unless that would put them in Spam.
 */
export async function inheritThreadState(
  database: Database,
  changes: ThreadChange[],
  earlierChanges: ThreadChange[],
): Promise<void> {
  for (const { sourceId, targetId } of uniqBy(changes, (change) => change.sourceId)) {
    if (await hasIncomingMessages(database, sourceId)) {
      continue;
    }
    const newTargetIds = [...earlierChanges, ...changes]
      .filter((change) => change.sourceId === sourceId && change.isTargetNew)
      .map((change) => change.targetId);
    await copyFlags(database, sourceId, newTargetIds);
    if ((await findThread(database, targetId))?.category !== 'spam') {
      await mergeThreads(database, sourceId, targetId);
      await refreshThreads(database, [targetId]);
    }
  }
}

async function copyFlags(database: Database, sourceId: number, targetIds: number[]): Promise<void> {
  const { category, isArchived, isMuted } = (await findThread(database, sourceId))!;
  // Muting a sender's offers must not mute its payment alerts.
  if (category !== 'promotions' && category !== 'spam') {
    await setThreadFlags(database, targetIds, { isArchived, isMuted });
  }
}
