import { memoize } from 'es-toolkit';
import type { NotNull } from 'kysely';

import { identifyMerchant } from '../../domain/merchants/identify-merchant';
import { OUTDATED_MESSAGE_COLUMNS, type OutdatedMessage } from '../messages/outdated-messages';
import type { Database } from '../schema';

/** `merchantKey` is that of the message's stored transaction. */
export type MerchantMessage = OutdatedMessage & { merchantKey: string };

export async function listMerchantMessages(database: Database): Promise<MerchantMessage[]> {
  const rows = await database
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .innerJoin('transactions', 'transactions.messageId', 'messages.id')
    .select([...OUTDATED_MESSAGE_COLUMNS, 'merchant'])
    .where('merchant', 'is not', null)
    .$narrowType<{ merchant: NotNull }>()
    .execute();
  const identifyMerchantMemoized = memoize(identifyMerchant);
  return rows.map(({ merchant, ...message }) => ({
    ...message,
    merchantKey: identifyMerchantMemoized(merchant).merchantKey,
  }));
}
