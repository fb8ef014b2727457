import { printSortingAccuracy } from './evaluation/evaluate-sorting';
import { printSpendingAccuracy } from './evaluation/evaluate-spending';
import { runCommand } from './run-command';

runCommand(async () => {
  const dataDirectory = process.argv[2];
  if (dataDirectory === undefined) {
    throw new Error('Usage: npm run evaluate-accuracy -- DATA_DIRECTORY');
  }
  await printSortingAccuracy(dataDirectory);
  console.log();
  await printSpendingAccuracy(dataDirectory);
});
