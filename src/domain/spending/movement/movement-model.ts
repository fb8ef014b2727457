import { mapValues, once } from 'es-toolkit';

import { decodeBase64 } from '../../bytes/decode-base64';
import type { TransactionType } from '../parsed-transaction';
import type { TermModel } from '../terms/scan-terms';
import { createVocabularyTrie, PAIR_COUNT } from '../terms/vocabulary';
import serializedModel from './movement-model.json';
import { packScores, type MovementScores } from './movement-scores';

/** The content of movement-model.json: a multinomial logistic regression. */
export type SerializedMovementModel = {
  /** The words that the model knows besides the lexicon, separated by spaces. */
  words: string;
  biases: MovementScores;
  /** Base64 of one signed byte for each pair of tags, and then for each phrase. */
  weights: Record<TransactionType, string>;
};

// Decoded on first use, because most launches analyze no message.
export const getShippedMovementModel = once(() => parseMovementModel(serializedModel));

/** With the result, `Terms.weightSum` is the packed `MovementScores` of a message. */
export function parseMovementModel({ words, biases, weights }: SerializedMovementModel): TermModel {
  const { debit, credit, transfer } = mapValues(
    weights,
    (digits) => new Int8Array(decodeBase64(digits)),
  );
  const packedWeights = Array.from(debit, (weight, index) =>
    packScores(weight, credit[index]!, transfer[index]!),
  );
  return {
    trie: createVocabularyTrie(words.split(' ')),
    bias: packScores(biases.debit, biases.credit, biases.transfer),
    pairWeights: packedWeights.slice(0, PAIR_COUNT),
    phraseWeights: packedWeights.slice(PAIR_COUNT),
  };
}
