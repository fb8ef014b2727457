import type { Scores } from './evidence';
import { createVocabulary, type Vocabulary } from './wording-features';

/** The content of wording-model.json. */
export type SerializedWordingModel = {
  /** Separated by spaces. */
  words: string;
  biases: Scores;
  /** The value of one unit in `weights`. */
  weightScale: number;
  /** Base64 of one signed byte per feature. */
  weights: Record<keyof Scores, string>;
};

/** A multinomial logistic regression over the features of `extractWordingFeatures`. */
export type WordingModel = {
  vocabulary: Vocabulary;
  biases: Scores;
  weightScale: number;
  /** One integer per feature, with the signed bytes of transactions, promotions and spam from the top. */
  packedWeights: Int32Array;
};

/** Keeps one word from deciding a very short message. */
const LENGTH_SMOOTHING = 60;

export function parseWordingModel(model: SerializedWordingModel): WordingModel {
  return {
    vocabulary: createVocabulary(model.words.split(' ')),
    biases: model.biases,
    weightScale: model.weightScale,
    packedWeights: packWeights(model.weights),
  };
}

export function scoreWording(model: WordingModel, featureIndexes: number[]): Scores {
  const { packedWeights } = model;
  let transactionsSum = 0;
  let promotionsSum = 0;
  let spamSum = 0;
  for (let position = 0; position < featureIndexes.length; position += 1) {
    const weights = packedWeights[featureIndexes[position] ?? 0] ?? 0;
    transactionsSum += weights >> 24;
    promotionsSum += (weights << 8) >> 24;
    spamSum += (weights << 16) >> 24;
  }
  const scale = model.weightScale * getFeatureValue(featureIndexes.length);
  return {
    transactions: model.biases.transactions + transactionsSum * scale,
    promotions: model.biases.promotions + promotionsSum * scale,
    spam: model.biases.spam + spamSum * scale,
  };
}

/** Scales the feature vector to unit length, so that a long message is not more certain. */
export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(featureCount + LENGTH_SMOOTHING);
}

/** Scoring then reads memory once per feature instead of three times. */
function packWeights(weights: SerializedWordingModel['weights']): Int32Array {
  const transactions = atob(weights.transactions);
  const promotions = atob(weights.promotions);
  const spam = atob(weights.spam);
  const packedWeights = new Int32Array(spam.length);
  for (let index = 0; index < packedWeights.length; index += 1) {
    packedWeights[index] =
      (transactions.charCodeAt(index) << 24) |
      (promotions.charCodeAt(index) << 16) |
      (spam.charCodeAt(index) << 8);
  }
  return packedWeights;
}
