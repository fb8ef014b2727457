import { toFlag } from '../flag';
import type { Database } from '../schema';

export async function saveDeliveryReport(
  database: Database,
  report: { messageId: number; senderKey: string; isDelivered: boolean },
): Promise<void> {
  await database
    .insertInto('deliveryReports')
    .orReplace()
    .values({ ...report, isDelivered: toFlag(report.isDelivered) })
    .execute();
}

/** The recipients whose report for `messageId` equals `isDelivered`. */
export async function listReportedSenderKeys(
  database: Database,
  messageId: number,
  isDelivered: boolean,
): Promise<string[]> {
  const rows = await database
    .selectFrom('deliveryReports')
    .select('senderKey')
    .where('messageId', '=', messageId)
    .where('isDelivered', '=', toFlag(isDelivered))
    .execute();
  return rows.map(({ senderKey }) => senderKey);
}
