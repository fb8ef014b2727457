import type { TransactionCorrection } from '../../domain/ledger/ledger-entry';
import { toFlag } from '../flag';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';

export async function getCorrections(
  database: Database,
  messageIds: number[],
): Promise<Map<number, TransactionCorrection>> {
  const rows = await database
    .selectFrom('transactionCorrections')
    .selectAll()
    .where('messageId', 'in', selectValues(messageIds))
    .execute();
  return new Map(
    rows.map(({ messageId, ...row }) => [messageId, { ...row, isExcluded: row.isExcluded === 1 }]),
  );
}

/** Lists the messages on which the user saved a name and category for the whole merchant. */
export async function listMerchantRuleMessageIds(database: Database): Promise<number[]> {
  const rows = await database
    .selectFrom('transactionCorrections')
    .select('messageId')
    .where('merchantName', 'is', null)
    .where('category', 'is', null)
    .execute();
  return rows.map(({ messageId }) => messageId);
}

export async function saveCorrection(
  database: Database,
  messageId: number,
  correction: TransactionCorrection,
): Promise<void> {
  await database
    .insertInto('transactionCorrections')
    .orReplace()
    .values({ ...correction, messageId, isExcluded: toFlag(correction.isExcluded) })
    .execute();
}
