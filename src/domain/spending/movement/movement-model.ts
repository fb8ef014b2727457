import { mapValues, once } from 'es-toolkit';

import { decodeBase64 } from '../../bytes/decode-base64';
import type { TransactionType } from '../parsed-transaction';
import { createVocabulary, type Keyword, type Vocabulary } from '../terms/vocabulary';
import { listFeatureIndexes } from './movement-features';
import serializedModel from './movement-model.json';

/** The logarithm of each type's odds against "no money moved", times `SCORE_SCALE`. */
export type MovementScores = Record<TransactionType, number>;

/** The content of movement-model.json. */
export type SerializedMovementModel = {
  /** The words that the model knows besides the lexicon, separated by spaces. */
  words: string;
  biases: MovementScores;
  /** Base64 of one signed byte for each feature. */
  weights: Record<TransactionType, string>;
};

/** A multinomial logistic regression over the features of `listFeatureIndexes`. */
export type MovementModel = {
  vocabulary: Vocabulary;
  biases: MovementScores;
  weights: Record<TransactionType, Int8Array>;
};

export const SCORE_SCALE = 16;

// Decoded on first use, because most launches analyze no message.
export const getShippedMovementModel = once(() => parseMovementModel(serializedModel));

export function parseMovementModel(model: SerializedMovementModel): MovementModel {
  return {
    vocabulary: createVocabulary(model.words.split(' ')),
    biases: model.biases,
    weights: mapValues(model.weights, (digits) => new Int8Array(decodeBase64(digits))),
  };
}

export function scoreMovement(model: MovementModel, keywords: Keyword[]): MovementScores {
  const { debit: debitWeights, credit: creditWeights, transfer: transferWeights } = model.weights;
  const featureIndexes = listFeatureIndexes(keywords);
  let { debit, credit, transfer } = model.biases;
  for (let position = 0; position < featureIndexes.length; position++) {
    const featureIndex = featureIndexes[position]!;
    debit += debitWeights[featureIndex]!;
    credit += creditWeights[featureIndex]!;
    transfer += transferWeights[featureIndex]!;
  }
  return { debit, credit, transfer };
}
