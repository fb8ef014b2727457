import { refreshThreads } from '../../database/threads/refresh-threads';
import { getOrCreateThreadId } from '../../database/threads/route-messages';
import { resolveParticipants } from '../../domain/threads/resolve-participants';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { learnOwnSenderKeys } from '../ingest/learn-own-sender-keys';

/**
 * Resolves to the id of the thread with `recipients`, whose numbers are read in the country of `subId`.
 * A new thread is in no list until it has a message, a draft or a schedule.
 */
export function openThread(
  services: Services,
  recipients: string[],
  subId: number | null = null,
): Promise<number> {
  return runInTransaction(services, async (transactionServices) => {
    const { database, telephony } = transactionServices;
    const ownSenderKeys = await learnOwnSenderKeys(transactionServices, [{ recipients }]);
    const countryCode = telephony.getCountryCode(subId);
    const participants = resolveParticipants(null, recipients, countryCode, ownSenderKeys);
    const threadId = await getOrCreateThreadId(database, { ...participants, sorting: null });
    await refreshThreads(database, [threadId]);
    return threadId;
  });
}
