import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';

import { listMessages } from '../../database/messages/get-messages';
import { toAmountText } from '../../domain/ledger/amount-text';
import { isIncome, isSpending, type LedgerEntry } from '../../domain/ledger/ledger-entry';
import { i18n } from '../../i18n/i18n';
import { getAccountName, getEntryStatus } from '../../i18n/ledger-labels';
import type { Services } from '../../services/services';
import type { MonthSpending } from './load-month-spending';

const COLUMNS = [
  'date',
  'merchant',
  'category',
  'spent',
  'received',
  'notCounted',
  'currency',
  'account',
  'note',
  'message',
] as const;

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses a cell of several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

export async function exportMonthCsv(
  { database, documents, files }: Pick<Services, 'database' | 'documents' | 'files'>,
  { currency, entries, monthStartMs }: MonthSpending,
): Promise<'saved' | 'cancelled'> {
  const messages = await listMessages(
    database,
    entries.map(({ messageId }) => messageId),
  );
  const bodiesById = new Map(messages.map(({ id, body }) => [id, body]));
  const rows = entries.toReversed().map((entry) => toCells(entry, bodiesById.get(entry.messageId)));
  const csv = unparse(
    {
      fields: COLUMNS.map((column) => i18n.t(`spending.columns.${column}`)),
      data: rows.map((cells) => COLUMNS.map((column) => cells[column])),
    },
    { escapeFormulae: FORMULA_PATTERN, quotes: true },
  );

  const uri = `${files.cacheDirectoryUri}${files.createUniqueName()}.csv`;
  const fileName = `spending-${lightFormat(monthStartMs, 'yyyy-MM')}-${currency}.csv`;
  try {
    await files.writeBytes(uri, new TextEncoder().encode(BYTE_ORDER_MARK + csv));
    return await documents.saveDocument({ uri, fileName, contentType: 'text/csv' });
  } finally {
    await files.deleteEntry(uri);
  }
}

/** The amount is in one of three columns, so the sum of a column equals the app's total. */
function toCells(entry: LedgerEntry, body = ''): Record<(typeof COLUMNS)[number], string> {
  const amount = toAmountText(entry.amountMinor);
  return {
    date: lightFormat(entry.occurredAtMs, 'yyyy-MM-dd HH:mm'),
    merchant: entry.merchantName ?? '',
    category: entry.type === 'debit' ? i18n.t(`spending.categories.${entry.category}`) : '',
    spent: isSpending(entry) ? amount : '',
    received: isIncome(entry) ? amount : '',
    notCounted: isSpending(entry) || isIncome(entry) ? '' : amount,
    currency: entry.currency,
    account: getAccountName(entry),
    note: getEntryStatus(entry) ?? '',
    message: body,
  };
}
