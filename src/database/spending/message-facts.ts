import type { MessageAnalysis } from '../../domain/analysis/message-analysis';
import { insertRows, selectValues } from '../json-parameters';
import type { Database } from '../schema';

export type AnalyzedMessage = { messageId: number; analysis: MessageAnalysis };

export async function insertMessageFacts(
  database: Database,
  messages: AnalyzedMessage[],
): Promise<void> {
  const rows = messages.flatMap(({ messageId, analysis: { transaction } }) =>
    transaction === null ? [] : [{ messageId, ...transaction }],
  );
  await insertRows(database, 'transactions', rows);
}

export async function deleteMessageFacts(database: Database, messageIds: number[]): Promise<void> {
  await database
    .deleteFrom('transactions')
    .where('messageId', 'in', selectValues(messageIds))
    .execute();
}
