import { sumBy } from 'es-toolkit';

import { getImportedChecksums } from '../../database/imported-ranges';
import { waitUntilIdle } from '../../database/wait-until-idle';
import type { MessageRange } from '../../services/message-store';
import type { Services } from '../../services/services';
import { createProcessLock } from '../concurrency/create-process-lock';
import { runAllSteps } from '../concurrency/run-all-steps';
import { importRange, type PrefetchedRange } from './import-range';
import { syncStatusAtom } from './sync-status';

/** A range is one transaction, so this bounds how long a send or a screen waits for an import. */
export const SMS_RANGE_SIZE = 500;
/** Smaller, because Android needs one more query for the addresses of each MMS. */
export const MMS_RANGE_SIZE = 50;

const runExclusively = createProcessLock();

/**
 * Imports, newest first, each range of the system store that changed since it was last read. That
 * covers the first import, its resumption and catch-up. It never deletes, because Android also hides
 * rows that still exist.
 */
export function syncMessages(services: Services): Promise<void> {
  return runExclusively(services, async () => {
    try {
      if ((await services.permissions.getStatus('sms')) !== 'granted') {
        services.store.set(syncStatusAtom, { state: 'noAccess' });
        return;
      }
      await importRanges(services, await listChangedRanges(services));
      services.store.set(syncStatusAtom, { state: 'idle' });
    } catch (error) {
      services.store.set(syncStatusAtom, { state: 'failed' });
      throw error;
    }
  });
}

async function listChangedRanges({ database, messageStore }: Services): Promise<MessageRange[]> {
  const ranges = await messageStore.listRanges(SMS_RANGE_SIZE, MMS_RANGE_SIZE);
  const importedChecksums = await getImportedChecksums(database);
  return ranges
    .filter(({ rangeKey, checksum }) => importedChecksums.get(rangeKey) !== checksum)
    .sort((first, second) => second.newestDateMs - first.newestDateMs);
}

/** A range that fails is read again by the next sync, and does not keep the others from importing. */
function importRanges(services: Services, ranges: MessageRange[]): Promise<void> {
  const totalCount = sumBy(ranges, ({ messageCount }) => messageCount);
  let importedCount = 0;
  let prefetchedRange: PrefetchedRange | null = null;
  return runAllSteps(
    ranges.map((range, index) => async () => {
      services.store.set(syncStatusAtom, { state: 'importing', importedCount, totalCount });
      const nextRange = ranges[index + 1] ?? null;
      prefetchedRange = await importRange(services, range, nextRange, prefetchedRange);
      importedCount += range.messageCount;
      await waitUntilIdle(services.database);
    }),
  );
}
