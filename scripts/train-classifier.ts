import path from 'node:path';

import { readSources, TRAINING_DIRECTORY } from './labelled-messages';
import { runCommand } from './run-command';
import { trainWordingModel } from './training/train-wording-model';
import { writeModel } from './training/write-model';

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
  await writeModel(MODEL_PATH, trainWordingModel(sources));
});
