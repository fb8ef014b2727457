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
  weights: Record<keyof Scores, Int8Array>;
};

/** Keeps one word from deciding a very short message. */
const LENGTH_SMOOTHING = 40;

export function parseWordingModel(model: SerializedWordingModel): WordingModel {
  return {
    vocabulary: createVocabulary(model.words.split(' ')),
    biases: model.biases,
    weightScale: model.weightScale,
    weights: {
      transactions: decodeWeights(model.weights.transactions),
      promotions: decodeWeights(model.weights.promotions),
      spam: decodeWeights(model.weights.spam),
    },
  };
}

export function scoreWording(model: WordingModel, featureIndexes: number[]): Scores {
  const { transactions, promotions, spam } = model.weights;
  let transactionsSum = 0;
  let promotionsSum = 0;
  let spamSum = 0;
  for (let position = 0; position < featureIndexes.length; position += 1) {
    const index = featureIndexes[position] ?? 0;
    transactionsSum += transactions[index] ?? 0;
    promotionsSum += promotions[index] ?? 0;
    spamSum += spam[index] ?? 0;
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

function decodeWeights(base64: string): Int8Array {
  const bytes = atob(base64);
  const weights = new Int8Array(bytes.length);
  for (let index = 0; index < bytes.length; index += 1) {
    weights[index] = bytes.charCodeAt(index);
  }
  return weights;
}
