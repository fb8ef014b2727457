import { globSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readJsonLines } from './read-json-lines';

const rowSchema = z.object({
  sender: z.string().nullable(),
  body: z.string(),
  label: z.enum([
    'personal',
    'transactions',
    'promotions',
    'spam',
    'promotions_or_spam',
    'not_spam',
  ]),
  /** Absent when the source does not label codes. */
  oneTimeCode: z.string().nullish(),
});

export type LabelledMessage = z.infer<typeof rowSchema>;

export type Label = LabelledMessage['label'];

/** The messages of one file. `name` is the file's name without its extension. */
export type Source = { directory: string; name: string; messages: LabelledMessage[] };

export const TRAINING_DIRECTORY = path.join(__dirname, '../data/sorting/training');
export const LANGUAGES_DIRECTORY = path.join(TRAINING_DIRECTORY, 'languages');
export const HOLDOUT_DIRECTORY = path.join(__dirname, '../data/sorting/holdout');

export async function readSources(directory: string): Promise<Source[]> {
  const fileNames = globSync('**/*.jsonl', { cwd: directory }).sort();
  if (fileNames.length === 0) {
    throw new Error(`No .jsonl file found: directory=${directory}`);
  }
  return Promise.all(
    fileNames.map(async (fileName) => ({
      directory: path.join(directory, path.dirname(fileName)),
      name: path.basename(fileName, '.jsonl'),
      messages: await readJsonLines(path.join(directory, fileName), rowSchema),
    })),
  );
}
