import type { MessageAnalysis } from '../../domain/analysis/message-analysis';
import { insertRows, selectValues } from '../json-parameters';
import type { Database } from '../schema';

export type AnalyzedMessage = { messageId: number; analysis: MessageAnalysis };

const FACT_TABLES = [
  { table: 'transactions', factName: 'transaction' },
  { table: 'bills', factName: 'bill' },
  { table: 'parcels', factName: 'parcel' },
] as const;

export async function insertMessageFacts(
  database: Database,
  messages: AnalyzedMessage[],
): Promise<void> {
  for (const { table, factName } of FACT_TABLES) {
    const rows = [];
    for (const { messageId, analysis } of messages) {
      const fact = analysis[factName];
      if (fact !== null) {
        rows.push({ messageId, ...fact });
      }
    }
    await insertRows(database, table, rows);
  }
}

export async function deleteMessageFacts(database: Database, messageIds: number[]): Promise<void> {
  for (const { table } of FACT_TABLES) {
    await database.deleteFrom(table).where('messageId', 'in', selectValues(messageIds)).execute();
  }
}
