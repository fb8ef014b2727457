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
