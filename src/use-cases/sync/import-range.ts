import { noop } from 'es-toolkit';

import { saveImportedChecksum } from '../../database/imported-ranges';
import type { SystemMessage } from '../../domain/messages/system-message';
import type { MessageRange } from '../../services/message-store';
import { databaseRevisionAtom, type Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { cacheAnalyses } from '../ingest/analysis-cache';
import { importMessages } from './import-messages';

/** A read of the system store that is valid until the database is written after `revision`. */
export type PrefetchedRange = {
  range: MessageRange;
  messagesPromise: Promise<SystemMessage[]>;
  revision: number;
};

/**
 * Imports `range` in one transaction. It reads and analyzes `nextRange` while it waits for SQLite,
 * and resolves to the `prefetchedRange` of the next call.
 */
export function importRange(
  services: Services,
  range: MessageRange,
  nextRange: MessageRange | null,
  prefetchedRange: PrefetchedRange | null,
): Promise<PrefetchedRange | null> {
  const { messageStore, store } = services;
  const analysisController = new AbortController();
  return runInTransaction(services, async (transactionServices) => {
    const messages = await readRange(services, range, prefetchedRange);
    const messagesPromise =
      nextRange === null ? Promise.resolve([]) : messageStore.listMessages(nextRange.rangeKey);
    // The import of `nextRange` reports a failure of this read or of its analysis.
    messagesPromise
      .then((nextMessages) => cacheAnalyses(services, nextMessages, analysisController.signal))
      .catch(noop);

    await importMessages(transactionServices, messages);
    await saveImportedChecksum(transactionServices.database, range.rangeKey, range.checksum);
    const revision = store.get(databaseRevisionAtom);
    return nextRange && { range: nextRange, messagesPromise, revision };
  }).finally(() => analysisController.abort());
}

/** Call it inside the transaction, so that a message that the user deletes does not come back. */
function readRange(
  { messageStore, store }: Services,
  range: MessageRange,
  prefetchedRange: PrefetchedRange | null,
): Promise<SystemMessage[]> {
  const isPrefetchValid =
    prefetchedRange?.range === range &&
    prefetchedRange.revision === store.get(databaseRevisionAtom);
  return isPrefetchValid
    ? prefetchedRange.messagesPromise
    : messageStore.listMessages(range.rangeKey);
}
