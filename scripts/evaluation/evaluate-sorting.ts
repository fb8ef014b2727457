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
import { correctLabels, USER_REPORTED_SOURCE_NAME } from '../training/correct-labels';
import { isTrainingSource } from '../training/list-training-messages';
import { trainWordingModel } from '../training/train-wording-model';
import { classifyByLiteralRules } from './classify-by-literal-rules';
import {
  getTarget,
  isTargetMet,
  measureRate,
  METRICS,
  type Metric,
  type Outcome,
  type Prediction,
  type Target,
} from './sorting-metrics';

type Predict = (input: AnalysisInput) => Prediction;

type SourceResult = {
  source: Source;
  unseen: Outcome[];
  /** Null when the shipped weights were not trained on `source`. */
  trainedOn: Outcome[] | null;
  literal: Outcome[];
};

const UNLISTED_HEADER = 'JD-ZZCOOP';
const NAME_WIDTH = 30;
const COLUMN_WIDTH = 15;
const LEGEND = `Sorting
  Unseen:        weights trained without any message of the source. The targets apply to this column.
  Trained on:    the shipped weights on their own training messages, which overstates accuracy.
                 "never" marks a source that is not used for training; Unseen is then the shipped weights.
  Literal rules: the keyword rules of the specification.
  A message without a sender is analyzed as if from an ordinary phone number.`;

export async function printSortingAccuracy(dataDirectory: string): Promise<void> {
  const publicSources = await readSources(path.join(dataDirectory, 'sorting'));
  const trainingSources = [...publicSources, ...(await readSources(TRAINING_DIRECTORY))];
  const holdoutSources = await readSources(HOLDOUT_DIRECTORY);
  const validationSources = [
    ...publicSources.filter((source) => !isTrainingSource(source)),
    ...holdoutSources.map((source) => ({ ...source, name: `holdout/${source.name}` })),
  ];
  console.log(LEGEND);

  const trainWithoutCorpus = memoize((corpusName: string) =>
    trainPredictor(trainingSources.filter((source) => getCorpusName(source) !== corpusName)),
  );
  const results = [
    ...[...publicSources.filter(isTrainingSource), ...listReportedAlertSources(publicSources)].map(
      (source) => ({
        source,
        unseen: listOutcomes(source, trainWithoutCorpus(getCorpusName(source))),
        trainedOn: listOutcomes(source, analyzeMessage),
        literal: listOutcomes(source, predictByLiteralRules),
      }),
    ),
    ...[...validationSources, ...validationSources.map(removeSenders)].map((source) => ({
      source,
      unseen: listOutcomes(source, analyzeMessage),
      trainedOn: null,
      literal: listOutcomes(source, predictByLiteralRules),
    })),
  ];
  for (const metric of Object.values(METRICS)) {
    printMetric(metric, results);
  }
}

/** Most of mishra_soni is copied from uci, so the two are left out together. */
function getCorpusName(source: Source): string {
  if (source.name.startsWith(USER_REPORTED_SOURCE_NAME)) {
    return USER_REPORTED_SOURCE_NAME;
  }
  return source.name === 'mishra_soni' ? 'uci' : source.name;
}

/** Returns the real alerts that were reported as scams, without a sender and with an invented one. */
function listReportedAlertSources(sources: Source[]): Source[] {
  return sources
    .filter(({ name }) => name === USER_REPORTED_SOURCE_NAME)
    .flatMap((source) => {
      const alerts = correctLabels(source).messages.filter(({ label }) => label === 'transactions');
      const alertsWithSender = alerts.map((alert) => ({ ...alert, sender: UNLISTED_HEADER }));
      return [
        { ...source, name: `${source.name} alerts, header`, messages: alertsWithSender },
        { ...source, name: `${source.name} alerts, no sender`, messages: alerts },
      ];
    });
}

/** Returns the messages that have a sender, without it. */
function removeSenders(source: Source): Source {
  const messages = source.messages
    .filter((message) => message.sender !== null)
    .map((message) => ({ ...message, sender: null }));
  return { ...source, name: `${source.name}, no sender`, messages };
}

function trainPredictor(sources: Source[]): Predict {
  const model = parseWordingModel(trainWordingModel(sources));
  return (input) => analyzeWithModel(model, input);
}

function predictByLiteralRules(input: AnalysisInput): Prediction {
  return { category: classifyByLiteralRules(input), oneTimeCode: null };
}

function listOutcomes(source: Source, predict: Predict): Outcome[] {
  return source.messages.map((message) => ({
    message,
    prediction: predict(createAnalysisInput(message)),
  }));
}

function printMetric(metric: Metric, results: SourceResult[]): void {
  console.log(`\n${metric.title}`);
  printRow('Source', ['Messages', 'Unseen', 'Trained on', 'Literal rules', 'Target']);
  for (const { source, unseen, trainedOn, literal } of results) {
    const messageCount = source.messages.filter(metric.appliesTo).length;
    if (messageCount > 0) {
      const unseenRate = measureRate(metric, unseen);
      const target = getTarget(metric, source.name);
      printRow(source.name, [
        String(messageCount),
        formatRate(unseenRate),
        trainedOn === null ? 'never' : formatRate(measureRate(metric, trainedOn)),
        formatRate(measureRate(metric, literal)),
        ...(target === null ? [] : formatVerdict(target, unseenRate)),
      ]);
    }
  }
}

function formatVerdict(target: Target, rate: number): string[] {
  return [
    `${target.comparison} ${formatRate(target.rate)}`,
    isTargetMet(target, rate) ? 'met' : 'MISSED',
  ];
}

function formatRate(rate: number): string {
  return `${(100 * rate).toFixed(2)}%`;
}

function printRow(name: string, cells: string[]): void {
  console.log(
    `  ${name.padEnd(NAME_WIDTH)}${cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join('')}`,
  );
}
