import path from 'node:path';

import { parseMovementModel } from '../src/domain/spending/movement/movement-model';
import { runCommand } from './run-command';
import { readMovementMessages } from './training/read-movement-messages';
import { trainMovementModel } from './training/train-movement-model';
import { trainNameModel } from './training/train-name-model';
import { writeModel } from './training/write-model';

const SPENDING_DIRECTORY = path.join(__dirname, '../src/domain/spending');

runCommand(async () => {
  const messages = await readMovementMessages();
  const movementModel = trainMovementModel(messages);
  const nameModel = trainNameModel(messages, parseMovementModel(movementModel));
  await writeModel(path.join(SPENDING_DIRECTORY, 'movement/movement-model.json'), movementModel);
  await writeModel(path.join(SPENDING_DIRECTORY, 'counterparty/name-model.json'), nameModel);
});
