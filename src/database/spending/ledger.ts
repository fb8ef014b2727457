import { sql } from 'kysely';

import { buildLedger } from '../../domain/ledger/build-ledger';
import type { LedgerEntry, TransactionRecord } from '../../domain/ledger/ledger-entry';
import { REFERENCE_WINDOW_MS } from '../../domain/ledger/mark-duplicates';
import type { Currency } from '../../domain/spending/parsed-transaction';
import { selectValues } from '../json-parameters';
import { getFirstMessageId } from '../messages/allocate-message-ids';
import type { Database } from '../schema';
import { listFacts, type FactFilter } from './list-facts';
import { listMerchantRules } from './merchant-rules';

/** The details of a transaction that the user added to a message in which none was found. */
const NO_DETAILS = {
  merchant: null,
  accountSuffix: null,
  accountKind: null,
  counterpartySuffix: null,
  balanceMinor: null,
  referenceNumber: null,
  purpose: null,
};

const CURRENCY_SAMPLE_SIZE = 25;

/** Lists the entries from `startMs` to before `endMs`, in every currency, newest first. */
export async function listLedgerEntries(
  database: Database,
  startMs: number,
  endMs: number,
): Promise<LedgerEntry[]> {
  // An entry's duplicate or transfer counterpart can be just outside the range.
  const entries = await loadLedger(database, {
    startMs: startMs - REFERENCE_WINDOW_MS,
    endMs: endMs + REFERENCE_WINDOW_MS,
  });
  return entries.filter(({ occurredAtMs }) => occurredAtMs >= startMs && occurredAtMs < endMs);
}

/** Maps messages to their entries, as `listLedgerEntries` resolves them. */
export async function getMessageEntries(
  database: Database,
  messageIds: number[],
): Promise<Map<number, LedgerEntry>> {
  const relatedIds = await listSameAmountIds(database, messageIds);
  const entries = await loadLedger(database, [...messageIds, ...relatedIds]);
  return new Map(entries.map((entry) => [entry.messageId, entry]));
}

/** The most frequent currency of the latest transactions. */
export async function findMainCurrency(database: Database): Promise<Currency | null> {
  const latest = database
    .selectFrom('transactions')
    .select('currency')
    .orderBy('messageId', 'desc')
    .limit(CURRENCY_SAMPLE_SIZE);
  const row = await database
    .selectFrom(latest.as('latest'))
    .select('currency')
    .groupBy('currency')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .executeTakeFirst();
  return row?.currency ?? null;
}

/** Lists the transactions that can be a duplicate or a transfer counterpart of one of `messageIds`. */
export async function listSameAmountIds(
  database: Database,
  messageIds: number[],
): Promise<number[]> {
  const idRange = getFirstMessageId(REFERENCE_WINDOW_MS);
  const { rows } = await sql<{ messageId: number }>`
    SELECT other.messageId
    FROM transactions AS own
    CROSS JOIN transactions AS other
      ON other.messageId BETWEEN own.messageId - ${idRange} AND own.messageId + ${idRange}
    WHERE own.messageId IN ${selectValues(messageIds)} AND other.amountMinor = own.amountMinor
  `.execute(database);
  return rows.map(({ messageId }) => messageId);
}

async function loadLedger(database: Database, filter: FactFilter): Promise<LedgerEntry[]> {
  const [transactions, corrections, rules] = await Promise.all([
    listFacts(database, 'transactions', filter),
    listFacts(database, 'transactionCorrections', filter),
    listMerchantRules(database),
  ]);
  const records = new Map<number, TransactionRecord>(
    transactions.map((row) => [row.messageId, { ...row, correction: null }]),
  );
  for (const { merchantName, category, isExcluded, ...facts } of corrections) {
    const { messageId, type, amountMinor, currency } = facts;
    records.set(messageId, {
      ...(records.get(messageId) ?? { ...NO_DETAILS, ...facts }),
      correction: {
        type,
        amountMinor,
        currency,
        merchantName,
        category,
        isExcluded: isExcluded === 1,
      },
    });
  }
  return buildLedger([...records.values()], rules);
}
