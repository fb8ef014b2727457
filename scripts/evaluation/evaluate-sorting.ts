import path from 'node:path';

import { memoize } from 'es-toolkit';

import { analyzeMessage, analyzeWithModel } from '../../src/domain/analysis/analyze-message';
import type { AnalysisInput } from '../../src/domain/analysis/message-analysis';
import { parseWordingModel } from '../../src/domain/classification/linear-model';
import { createAnalysisInput } from '../create-analysis-input';
import {
  HOLDOUT_DIRECTORY,
  readSources,
  TRAINING_DIRECTORY,
  type Source,
} from '../labelled-messages';
import { isTrainingSource, trainWordingModel } from '../training/train-wording-model';
import { classifyByLiteralRules } from './classify-by-literal-rules';
import {
  measureRate,
  METRICS,
  type Metric,
  type Outcome,
  type Prediction,
} from './sorting-metrics';

type Predict = (input: AnalysisInput) => Prediction;

type SourceResult = { source: Source; unseen: Outcome[]; shipped: Outcome[]; literal: Outcome[] };

const NAME_WIDTH = 28;
const COLUMN_WIDTH = 15;

export async function printSortingAccuracy(dataDirectory: string): Promise<void> {
  const publicSources = await readSources(path.join(dataDirectory, 'sorting'));
  const trainingSources = [...publicSources, ...(await readSources(TRAINING_DIRECTORY))];
  const holdoutSources = await readSources(HOLDOUT_DIRECTORY);
  console.log(
    'Sorting. "Unseen" uses a model trained without that source; the targets apply to it.',
  );
  console.log('"Shipped" uses the weights in the app, which were trained on most sources.');

  const trainWithoutCorpus = memoize((corpusName: string) =>
    trainPredictor(trainingSources.filter((source) => getCorpusName(source) !== corpusName)),
  );
  const results = [
    ...publicSources.map((source) =>
      evaluateSource(
        source,
        isTrainingSource(source) ? trainWithoutCorpus(getCorpusName(source)) : analyzeMessage,
      ),
    ),
    ...holdoutSources.map((source) =>
      evaluateSource({ ...source, name: `holdout/${source.name}` }, analyzeMessage),
    ),
  ];
  for (const metric of Object.values(METRICS)) {
    printMetric(metric, results);
  }
}

/** Most of mishra_soni is copied from uci, so the two are left out together. */
function getCorpusName(source: Source): string {
  return source.name === 'mishra_soni' ? 'uci' : source.name;
}

function trainPredictor(sources: Source[]): Predict {
  const model = parseWordingModel(trainWordingModel(sources));
  return (input) => analyzeWithModel(model, input);
}

function evaluateSource(source: Source, predictUnseen: Predict): SourceResult {
  const cases = source.messages.map((message) => ({
    message,
    input: createAnalysisInput(message),
  }));
  const listOutcomes = (predict: Predict): Outcome[] =>
    cases.map(({ message, input }) => ({ message, prediction: predict(input) }));
  return {
    source,
    unseen: listOutcomes(predictUnseen),
    shipped: listOutcomes(analyzeMessage),
    literal: listOutcomes((input) => ({
      category: classifyByLiteralRules(input),
      oneTimeCode: null,
    })),
  };
}

function printMetric(metric: Metric, results: SourceResult[]): void {
  console.log(`\n${metric.title}`);
  printRow('Source', ['Messages', 'Unseen', 'Shipped', 'Literal rules']);
  for (const { source, unseen, shipped, literal } of results) {
    const messageCount = source.messages.filter(metric.appliesTo).length;
    if (messageCount > 0) {
      const rates = [unseen, shipped, literal].map((outcomes) => measureRate(metric, outcomes));
      printRow(source.name, [
        String(messageCount),
        ...rates.map((rate) => `${(100 * rate).toFixed(2)}%`),
      ]);
    }
  }
}

function printRow(name: string, cells: string[]): void {
  console.log(
    `  ${name.padEnd(NAME_WIDTH)}${cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join('')}`,
  );
}
