import path from 'node:path';

import { runCommand } from './run-command';
import { readMovementMessages } from './training/read-movement-messages';
import { trainMovementModel } from './training/train-movement-model';
import { writeModel } from './training/write-model';

const MODEL_PATH = path.join(__dirname, '../src/domain/spending/movement/movement-model.json');

runCommand(async () => {
  await writeModel(MODEL_PATH, trainMovementModel(await readMovementMessages()));
});
