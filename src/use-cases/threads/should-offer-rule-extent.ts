import { hasTransactionalMessages } from '../../database/threads/thread-content';
import { findBusiness } from '../../domain/senders/directory';
import { hasThreadPerCategory, type Thread } from '../../domain/threads/thread';
import type { Services } from '../../services/services';

/** True when silencing every message of the thread's sender could hide codes and alerts. */
export async function shouldOfferRuleExtent(
  { database }: Pick<Services, 'database'>,
  { kind, participantsKey }: Thread,
): Promise<boolean> {
  if (!hasThreadPerCategory(kind)) {
    return false;
  }
  return (
    findBusiness(participantsKey) !== null || hasTransactionalMessages(database, participantsKey)
  );
}
