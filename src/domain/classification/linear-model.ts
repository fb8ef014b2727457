import type { Scores } from './evidence';
import { createVocabulary, type SerializedVocabulary, type Vocabulary } from './vocabulary';

/** The content of wording-model.json. */
export type SerializedWordingModel = SerializedVocabulary & {
  biases: Scores;
  weightScale: number;
  /** `WordingModel.weightBytes` as ASCII text. */
  weights: string;
};

/** A multinomial logistic regression over the features of `extractWordingFeatures`. */
export type WordingModel = {
  vocabulary: Vocabulary;
  biases: Scores;
  /** A weight is `(byte - ZERO_WEIGHT_BYTE) * weightScale`. */
  weightScale: number;
  /** For each feature, one byte for transactions, promotions and spam. */
  weightBytes: Uint8Array;
};

export const BYTES_PER_FEATURE = 3;
/** The middle of printable ASCII, which JSON stores in one byte a character. */
export const ZERO_WEIGHT_BYTE = 79;

/** Keeps one word from deciding a very short message. */
const LENGTH_SMOOTHING = 140;
/** Gives the feature vector of a typical message a length near 1. */
const FEATURE_SCALE = 18;

export function parseWordingModel(model: SerializedWordingModel): WordingModel {
  return {
    vocabulary: createVocabulary(model),
    biases: model.biases,
    weightScale: model.weightScale,
    weightBytes: new TextEncoder().encode(model.weights),
  };
}

export function scoreWording(model: WordingModel, featureIndexes: number[]): Scores {
  const { biases, weightBytes, weightScale } = model;
  let transactionsSum = 0;
  let promotionsSum = 0;
  let spamSum = 0;
  for (let position = 0; position < featureIndexes.length; position += 1) {
    const offset = featureIndexes[position]! * BYTES_PER_FEATURE;
    transactionsSum += weightBytes[offset]!;
    promotionsSum += weightBytes[offset + 1]!;
    spamSum += weightBytes[offset + 2]!;
  }
  const zeroSum = ZERO_WEIGHT_BYTE * featureIndexes.length;
  const scale = weightScale * getFeatureValue(featureIndexes.length);
  return {
    transactions: biases.transactions + (transactionsSum - zeroSum) * scale,
    promotions: biases.promotions + (promotionsSum - zeroSum) * scale,
    spam: biases.spam + (spamSum - zeroSum) * scale,
  };
}

/** Averages the weights, so that a long message is not more certain. */
export function getFeatureValue(featureCount: number): number {
  return FEATURE_SCALE / (featureCount + LENGTH_SMOOTHING);
}
