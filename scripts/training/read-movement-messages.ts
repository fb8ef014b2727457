import { globSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readSources, TRAINING_DIRECTORY } from '../labelled-messages';
import { readJsonLines } from '../read-json-lines';
import { createRandom } from './create-random';
import type { MovementMessage } from './train-movement-model';

const SPENDING_DIRECTORY = path.join(__dirname, '../../data/spending');
const TRANSFER_KINDS = new Set(['card-bill-payment', 'own-account-transfer']);
/** These are worded like any alert, and are rejected for their sender, links or currency. */
const UNTRAINED_KINDS = new Set(['scam', 'unsupported-currency']);
/** These files have the wordings that fill real inboxes, and the others deliberately unusual ones. */
const STANDARD_FILE_NAMES = new Set([
  'transactions.jsonl',
  'mixed-inbox.jsonl',
  'short-forms.jsonl',
  'standard-alerts.jsonl',
]);
const STANDARD_IMPORTANCE = 2;
const AMOUNT_PATTERN = /(?:rs|inr|₹|\$)\W*\d/i;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[a-z]{3}[.!?]) /;
const ADVERTISEMENT_PERCENT = 25;
const MAX_ADVERTISEMENT_LENGTH = 110;

const rowSchema = z.object({
  kind: z.string(),
  body: z.string(),
  expected: z
    .object({ type: z.enum(['debit', 'credit']), merchant: z.string().nullish() })
    .nullable(),
});

/** Returns the project's bank messages, and its offers and chat that mention an amount. */
export async function readMovementMessages(): Promise<MovementMessage[]> {
  const sortingMessages = (await readSources(TRAINING_DIRECTORY))
    .filter(({ directory }) => directory === TRAINING_DIRECTORY)
    .flatMap(({ messages }) => messages);
  const promotions = sortingMessages.filter(({ label }) => label === 'promotions');
  const personalMessages = sortingMessages.filter(({ label }) => label === 'personal');
  const messages = [
    ...(await readBankMessages()),
    ...[...promotions, ...personalMessages]
      .filter(({ body }) => AMOUNT_PATTERN.test(body))
      .map(({ body }) => ({ body, type: null, merchant: null, importance: 1 })),
  ];
  const advertisements = promotions
    .flatMap(({ body }) => body.split(SENTENCE_BOUNDARY_PATTERN))
    .filter((sentence) => sentence.length < MAX_ADVERTISEMENT_LENGTH);
  return [...messages, ...copyWithAdvertisements(messages, advertisements)];
}

async function readBankMessages(): Promise<MovementMessage[]> {
  const fileNames = globSync(['development/transactions.jsonl', 'training/*.jsonl'], {
    cwd: SPENDING_DIRECTORY,
  });
  return (await Promise.all(fileNames.sort().map(readBankFile))).flat();
}

async function readBankFile(fileName: string): Promise<MovementMessage[]> {
  const rows = await readJsonLines(path.join(SPENDING_DIRECTORY, fileName), rowSchema);
  return rows
    .filter(({ kind }) => !UNTRAINED_KINDS.has(kind))
    .map(({ kind, body, expected }) => ({
      body,
      type: expected?.type ?? (TRANSFER_KINDS.has(kind) ? 'transfer' : null),
      merchant: expected?.merchant ?? null,
      importance: STANDARD_FILE_NAMES.has(path.basename(fileName)) ? STANDARD_IMPORTANCE : 1,
    }));
}

/** Banks append advertisements to their alerts, which must not change the result. */
function copyWithAdvertisements(
  messages: MovementMessage[],
  advertisements: string[],
): MovementMessage[] {
  const getRandomInteger = createRandom();
  return messages
    .filter(() => getRandomInteger(100) < ADVERTISEMENT_PERCENT)
    .map((message) => {
      const advertisement = advertisements[getRandomInteger(advertisements.length)];
      return { ...message, body: `${message.body}\n${advertisement}` };
    });
}
