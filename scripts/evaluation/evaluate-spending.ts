import path from 'node:path';

import {
  getPercent,
  measureBills,
  measureCategories,
  measureParcels,
  measureTransactions,
  meetsTarget,
  type Figure,
} from './spending-figures';

const PROJECT_DATA_DIRECTORY = path.join(__dirname, '../../data/spending');
const BLIND_SET_PATH = path.join(PROJECT_DATA_DIRECTORY, 'blind/transactions.jsonl');

/** Measures the four files in `data/spending/<setName>`. */
export async function measureProjectSet(setName: 'development' | 'holdout'): Promise<Figure[]> {
  const directory = path.join(PROJECT_DATA_DIRECTORY, setName);
  return [
    ...(await measureTransactions(path.join(directory, 'transactions.jsonl'))),
    ...(await measureBills(path.join(directory, 'bills.jsonl'))),
    ...(await measureParcels(path.join(directory, 'parcels.jsonl'))),
    ...(await measureCategories(path.join(directory, 'categories.jsonl'))),
  ];
}

/** Prints only totals, so that running it reveals no row of the holdout or blind set. */
export async function printSpendingAccuracy(dataDirectory: string): Promise<void> {
  const filePath = path.join(dataDirectory, 'spending/bank-messages.jsonl');
  printFigures('Spending: bank-messages.jsonl', await measureTransactions(filePath));
  printFigures('Spending: development set', await measureProjectSet('development'));
  printFigures('Spending: holdout set', await measureProjectSet('holdout'));
  printFigures('Spending: blind set', await measureTransactions(BLIND_SET_PATH));
}

function printFigures(title: string, figures: Figure[]): void {
  console.log(`\n${title}`);
  for (const figure of figures.filter(({ rowCount }) => rowCount > 0)) {
    const { label, count, rowCount, target } = figure;
    const columns = [
      label.padEnd(36),
      `${getPercent(figure).toFixed(1)}%`.padStart(6),
      `${count}/${rowCount}`.padStart(8),
      ('minPercent' in target
        ? `target >= ${target.minPercent}%`
        : `target <= ${target.maxPercent}%`
      ).padEnd(14),
      meetsTarget(figure) ? 'met' : 'MISSED',
    ];
    console.log(`  ${columns.join('  ')}`);
  }
}
