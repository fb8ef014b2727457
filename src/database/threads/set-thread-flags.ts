import { mapValues } from 'es-toolkit';

import type { Thread } from '../../domain/threads/thread';
import { toFlag } from '../flag';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';

export type ThreadFlags = Partial<
  Pick<Thread, 'isArchived' | 'isMuted' | 'isPinned' | 'isStarred'>
>;

export async function setThreadFlags(
  database: Database,
  threadIds: number[],
  flags: ThreadFlags,
): Promise<void> {
  await database
    .updateTable('threads')
    .set(mapValues(flags, (value) => toFlag(value === true)))
    .where('id', 'in', selectValues(threadIds))
    .execute();
}
