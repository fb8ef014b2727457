import { saveCorrection } from '../../database/spending/corrections';
import { saveMerchantRule } from '../../database/spending/merchant-rules';
import type { TransactionCorrection } from '../../domain/ledger/ledger-entry';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';

/** With a `merchantKey`, the name and category apply to all of that merchant's transactions. */
export function correctTransaction(
  services: Pick<Services, 'database'>,
  messageId: number,
  correction: TransactionCorrection,
  merchantKey: string | null,
): Promise<void> {
  return runInTransaction(services, async ({ database }) => {
    const { merchantName: name, category } = correction;
    if (merchantKey === null || name === null || category === null) {
      return saveCorrection(database, messageId, correction);
    }
    await saveMerchantRule(database, { merchantKey, name, category });
    await saveCorrection(database, messageId, {
      ...correction,
      merchantName: null,
      category: null,
    });
  });
}
