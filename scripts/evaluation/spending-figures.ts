import { parseISO } from 'date-fns';
import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

import { analyzeMessage } from '../../src/domain/analysis/analyze-message';
import { identifyMerchant } from '../../src/domain/merchants/identify-merchant';
import { createAnalysisInput } from '../create-analysis-input';
import { readJsonLines } from '../read-json-lines';

export type Figure = {
  label: string;
  count: number;
  rowCount: number;
  target: { minPercent: number } | { maxPercent: number };
};

const messageSchema = z.object({ sender: z.string().nullable(), body: z.string() });
const moneySchema = z.object({ amountMinor: z.number(), currency: z.string() });
const transactionRowSchema = messageSchema.extend({
  expected: moneySchema.extend({ type: z.string(), merchant: z.string().nullable() }).nullable(),
});
const billRowSchema = messageSchema.extend({
  date: z.iso.date(),
  expected: moneySchema.extend({ dueDate: z.iso.date().nullable() }).nullable(),
});
const parcelRowSchema = messageSchema.extend({ expected: z.string().nullable() });
const categoryRowSchema = z.object({ merchant: z.string(), expected: z.string() });

const MIN_PARTIAL_NAME_LENGTH = 4;

export function getPercent({ count, rowCount }: Figure): number {
  return (100 * count) / rowCount;
}

export function meetsTarget(figure: Figure): boolean {
  const { target } = figure;
  const percent = getPercent(figure);
  return 'minPercent' in target ? percent >= target.minPercent : percent <= target.maxPercent;
}

export async function measureTransactions(filePath: string): Promise<Figure[]> {
  const results = (await readJsonLines(filePath, transactionRowSchema)).map(scoreTransaction);
  const payments = results.filter(({ expected }) => expected !== null);
  const dollarPayments = payments.filter(({ expected }) => expected?.currency === 'USD');
  const namedPayments = payments.filter(({ expected }) => expected?.merchant !== null);
  const nonPayments = results.filter(({ expected }) => expected === null);
  return [
    createFigure(
      'Type, amount and currency',
      payments.map((row) => row.isCorrect),
      { minPercent: 96 },
    ),
    createFigure(
      'The same, dollars alone',
      dollarPayments.map((row) => row.isCorrect),
      { minPercent: 95 },
    ),
    createFigure(
      'Wrong amount, direction or currency',
      payments.map((row) => row.isCounted && !row.isCorrect),
      { maxPercent: 0.5 },
    ),
    createFigure(
      'Counted where there is none',
      nonPayments.map((row) => row.isCounted),
      { maxPercent: 1 },
    ),
    createFigure(
      'Merchant recognisable',
      namedPayments.map((row) => row.isMerchantRecognisable),
      { minPercent: 90 },
    ),
    createFigure(
      'Merchant exact',
      namedPayments.map((row) => row.isMerchantExact),
      { minPercent: 75 },
    ),
  ];
}

export async function measureBills(filePath: string): Promise<Figure[]> {
  const outcomes = (await readJsonLines(filePath, billRowSchema)).map((row) => {
    const dateMs = parseISO(row.date).getTime();
    const { bill } = analyzeMessage({ ...createAnalysisInput(row), dateMs });
    const actual =
      bill?.state === 'due' ? pick(bill, ['amountMinor', 'currency', 'dueDate']) : null;
    return isEqual(actual, row.expected);
  });
  return [createFigure('Bill amount and due date', outcomes, { minPercent: 90 })];
}

export async function measureParcels(filePath: string): Promise<Figure[]> {
  const outcomes = (await readJsonLines(filePath, parcelRowSchema)).map(
    (row) => (analyzeMessage(createAnalysisInput(row)).parcel?.state ?? null) === row.expected,
  );
  return [createFigure('Parcel state', outcomes, { minPercent: 90 })];
}

export async function measureCategories(filePath: string): Promise<Figure[]> {
  const outcomes = (await readJsonLines(filePath, categoryRowSchema)).map(
    ({ merchant, expected }) => identifyMerchant(merchant).category === expected,
  );
  return [createFigure('Spending category', outcomes, { minPercent: 90 })];
}

type TransactionRow = z.infer<typeof transactionRowSchema>;

type TransactionResult = {
  expected: TransactionRow['expected'];
  isCounted: boolean;
  isCorrect: boolean;
  isMerchantExact: boolean;
  isMerchantRecognisable: boolean;
};

function scoreTransaction(row: TransactionRow): TransactionResult {
  const { expected } = row;
  const { transaction: actual } = analyzeMessage(createAnalysisInput(row));
  const expectedName = normalizeName(expected?.merchant ?? '');
  const actualName = normalizeName(actual?.merchant ?? '');
  const isMerchantExact = actualName === expectedName;
  const isPartialMatch =
    Math.min(actualName.length, expectedName.length) >= MIN_PARTIAL_NAME_LENGTH &&
    (actualName.includes(expectedName) || expectedName.includes(actualName));
  return {
    expected,
    isCounted: actual !== null && actual.type !== 'transfer',
    isCorrect:
      actual?.type === expected?.type &&
      actual?.amountMinor === expected?.amountMinor &&
      actual?.currency === expected?.currency,
    isMerchantExact,
    isMerchantRecognisable: isMerchantExact || isPartialMatch,
  };
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function createFigure(label: string, outcomes: boolean[], target: Figure['target']): Figure {
  return { label, count: outcomes.filter(Boolean).length, rowCount: outcomes.length, target };
}
