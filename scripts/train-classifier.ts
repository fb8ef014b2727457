import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readSources, TRAINING_DIRECTORY } from './labelled-messages';
import { runCommand } from './run-command';
import { trainWordingModel } from './training/train-wording-model';

const MODEL_PATH = path.join(__dirname, '../src/domain/classification/wording-model.json');

runCommand(async () => {
  const dataDirectory = process.argv[2];
  if (dataDirectory === undefined) {
    throw new Error('Usage: npm run train-classifier -- DATA_DIRECTORY');
  }
  const sources = [
    ...(await readSources(path.join(dataDirectory, 'sorting'))),
    ...(await readSources(TRAINING_DIRECTORY)),
  ];
  const json = `${JSON.stringify(trainWordingModel(sources), null, 2)}\n`;
  await writeFile(MODEL_PATH, json);
  console.log(`Wrote ${Buffer.byteLength(json)} bytes to ${path.relative('.', MODEL_PATH)}`);
});
