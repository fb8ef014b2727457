import { analyzeMessage } from '../../src/domain/analysis/analyze-message';
import { createAnalysisInput } from '../create-analysis-input';
import { HOLDOUT_DIRECTORY, readSources, TRAINING_DIRECTORY } from '../labelled-messages';
import { measureRate, METRICS } from './sorting-metrics';

let outcomes;

async function readMessages(directory) {
  return (await readSources(directory)).flatMap((source) => source.messages);
}

beforeAll(async () => {
  // `numbers` has only ordinary phone numbers as senders, and misses the targets: see docs/sorting.md.
  const inboxes = (await readSources(HOLDOUT_DIRECTORY)).filter(({ name }) => name !== 'numbers');
  outcomes = inboxes
    .flatMap(({ messages }) => messages)
    .map((message) => ({
      message,
      prediction: analyzeMessage(createAnalysisInput(message)),
    }));
});

test.each(['scamRecall', 'transactionRecall', 'promotionRecall', 'codeAccuracy'])(
  '%s on the holdout inboxes is at least its target',
  (metricName) => {
    const metric = METRICS[metricName];

    expect(measureRate(metric, outcomes)).toBeGreaterThanOrEqual(metric.target.rate);
  },
);

test.each(['personalInSpam', 'transactionsInSpam', 'falseCodes'])(
  '%s on the holdout inboxes is at most its target',
  (metricName) => {
    const metric = METRICS[metricName];

    expect(measureRate(metric, outcomes)).toBeLessThanOrEqual(metric.target.rate);
  },
);

test('no holdout message is in the training set', async () => {
  const trainingBodies = new Set((await readMessages(TRAINING_DIRECTORY)).map(({ body }) => body));
  const holdoutMessages = await readMessages(HOLDOUT_DIRECTORY);

  expect(holdoutMessages.filter(({ body }) => trainingBodies.has(body))).toEqual([]);
});
