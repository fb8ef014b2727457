import { mapValues } from 'es-toolkit';

import {
  getFeatureValue,
  ZERO_WEIGHT_BYTE,
  type SerializedWordingModel,
} from '../../src/domain/classification/linear-model';
import {
  countFeatures,
  createVocabulary,
  getTerm,
  getPrefixFeatureIndex,
  hasPrefix,
} from '../../src/domain/classification/vocabulary';
import { extractWordingFeatures } from '../../src/domain/classification/wording-features';
import type { Label, Source } from '../labelled-messages';
import {
  fitLogisticRegression,
  type ClassParameters,
  type FitSettings,
} from './fit-logistic-regression';
import { listTrainingMessages } from './list-training-messages';
import { selectVocabulary } from './select-vocabulary';
import { appendSharedFeatures, mergeSharedWeights } from './shared-features';

const CLASS_INDEXES = { personal: 0, transactions: 1, promotions: 2, spam: 3 };
/** In the order of CLASS_INDEXES. People also report some real alerts and offers as scams. */
const LABEL_LIKELIHOODS: Record<Label, number[]> = {
  personal: [1, 0, 0, 0],
  transactions: [0, 1, 0, 0],
  promotions: [0, 0, 1, 0],
  spam: [0, 0.005, 0.02, 1],
  promotions_or_spam: [0, 0, 1, 0.3],
  not_spam: [1, 1, 0.1, 0],
};
const FIT_SETTINGS: FitSettings = {
  dropoutRate: 0.6,
  epochCount: 8,
  initialLearningRate: 40,
  adaptivity: 400,
};
/** A model fitted with dropout is underconfident about a whole message. */
const SCORE_SCALE = 1.7;
const MAX_QUANTIZED_MAGNITUDE = '~'.charCodeAt(0) - ZERO_WEIGHT_BYTE;

export function trainWordingModel(sources: Source[]): SerializedWordingModel {
  const messages = listTrainingMessages(sources);
  const serializedVocabulary = selectVocabulary(messages);
  const vocabulary = createVocabulary(serializedVocabulary);
  const prefixIndexes = new Map(
    vocabulary.sortedWords
      .filter(hasPrefix)
      .map((word) => [getTerm(vocabulary, word).featureIndex, getPrefixFeatureIndex(word)]),
  );
  const examples = messages.map(({ words, label, importance }) => {
    const { indexes } = extractWordingFeatures(words, vocabulary);
    return {
      featureIndexes: appendSharedFeatures(indexes, prefixIndexes),
      featureValue: getFeatureValue(indexes.length),
      labelLikelihoods: LABEL_LIKELIHOODS[label],
      importance,
    };
  });
  const dimensions = {
    classCount: Object.keys(CLASS_INDEXES).length,
    featureCount: countFeatures(vocabulary),
  };
  const classes = fitLogisticRegression(examples, dimensions, FIT_SETTINGS);
  mergeSharedWeights(classes, prefixIndexes);
  return { ...serializedVocabulary, ...quantizeParameters(classes) };
}

/** Expresses each class relative to 'personal', with one byte per weight. */
function quantizeParameters(
  classes: ClassParameters[],
): Omit<SerializedWordingModel, 'words' | 'wordTopics'> {
  const { personal, ...others } = mapValues(
    CLASS_INDEXES,
    (index) => classes[index] as ClassParameters,
  );
  const weights = mapValues(others, (parameters) =>
    parameters.weights.map((weight, index) => weight - (personal.weights[index] ?? 0)),
  );
  const maxMagnitude = Object.values(weights)
    .flatMap((values) => [...values])
    .reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0);
  const weightScale = maxMagnitude / MAX_QUANTIZED_MAGNITUDE;
  const bytes = [...personal.weights.keys()].flatMap((featureIndex) =>
    [weights.transactions, weights.promotions, weights.spam].map(
      (values) => ZERO_WEIGHT_BYTE + Math.round(values[featureIndex]! / weightScale),
    ),
  );
  return {
    biases: mapValues(others, ({ bias }) => SCORE_SCALE * (bias - personal.bias)),
    weightScale: SCORE_SCALE * weightScale,
    weights: Buffer.from(bytes).toString('ascii'),
  };
}
