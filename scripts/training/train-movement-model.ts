import { clamp, mapValues, uniq } from 'es-toolkit';

import type { SerializedMovementModel } from '../../src/domain/spending/movement/movement-model';
import { MAX_WEIGHT, SCORE_SCALE } from '../../src/domain/spending/movement/movement-scores';
import type { TransactionType } from '../../src/domain/spending/parsed-transaction';
import { scanTerms, type TermModel } from '../../src/domain/spending/terms/scan-terms';
import { getFirstToken, isCapitalized, type Terms } from '../../src/domain/spending/terms/terms';
import {
  createVocabularyTrie,
  MODEL_TAGS,
  listVocabulary,
  PAIR_COUNT,
} from '../../src/domain/spending/terms/vocabulary';
import { tokenizeText } from '../../src/domain/text/tokenize-text';
import { fitLogisticRegression } from './fit-logistic-regression';
import { appendSharedFeatures, mergeSharedWeights } from './shared-features';

export type MovementMessage = {
  body: string;
  /** Null when no money moved. */
  type: TransactionType | null;
  merchant: string | null;
  importance: number;
};

/** The features are the pairs of tags, and then the phrases by `phraseId`, which starts at 1. */
const FIRST_PHRASE_INDEX = PAIR_COUNT + 1;
const CLASSES = [null, 'debit', 'credit', 'transfer'] as const;
/** A small value slows the fit, which keeps the weights of rare features small. */
const FEATURE_VALUE = 0.085;
/** Rarer words add no accuracy, and a larger vocabulary slows the scan. */
const MIN_WORD_MESSAGE_COUNT = 25;

export function trainMovementModel(messages: MovementMessage[]): SerializedMovementModel {
  const words = listFrequentWords(messages);
  const vocabulary = listVocabulary(words);
  const trie = createVocabularyTrie(words);
  const featureCount = FIRST_PHRASE_INDEX + vocabulary.length;
  // A tag's weight is shared by its phrases, so a phrase that no message contains still counts.
  const tagFeatureIndexes = new Map(
    vocabulary.map(({ value }, index) => [
      FIRST_PHRASE_INDEX + index,
      featureCount + value.tagIndex,
    ]),
  );
  const examples = messages.map(({ body, type, importance }) => {
    const indexes = scanFeatures(body, trie).featureIndexes;
    return {
      featureIndexes: appendSharedFeatures(indexes, tagFeatureIndexes),
      featureValue: FEATURE_VALUE,
      labelLikelihoods: CLASSES.map((value) => Number(value === type)),
      importance,
    };
  });
  const classes = fitLogisticRegression(examples, {
    classCount: CLASSES.length,
    featureCount: featureCount + MODEL_TAGS.length,
  });
  mergeSharedWeights(classes, tagFeatureIndexes);
  const [none, debit, credit, transfer] = classes;
  const parametersByType = { debit: debit!, credit: credit!, transfer: transfer! };
  return {
    words: words.join(' '),
    biases: mapValues(parametersByType, ({ bias }) =>
      Math.round((bias - none!.bias) * SCORE_SCALE),
    ),
    weights: mapValues(parametersByType, ({ weights }) =>
      encodeWeights(
        weights.slice(0, featureCount).map((weight, index) => weight - none!.weights[index]!),
      ),
    ),
  };
}

/** Returns the words outside the lexicon. One that is capitalized inside a sentence is a name. */
function listFrequentWords(messages: MovementMessage[]): string[] {
  const trie = createVocabularyTrie([]);
  const occurrences = messages.flatMap(({ body }) => {
    const { terms } = scanFeatures(body, trie);
    return uniq(
      terms.tags.flatMap((tag, index) =>
        tag === 'word' && (!isCapitalized(terms, index) || terms.tags[index - 1] === 'stop')
          ? [getFirstToken(terms, index)]
          : [],
      ),
    );
  });
  return [...Map.groupBy(occurrences, (word) => word)]
    .filter(([word, { length }]) => length >= MIN_WORD_MESSAGE_COUNT && !trie.get(word)?.phraseId)
    .map(([word]) => word)
    .sort();
}

/** Records which weights `scanTerms` reads, so that training has exactly the app's features. */
function scanFeatures(
  body: string,
  trie: TermModel['trie'],
): { terms: Terms; featureIndexes: number[] } {
  const featureIndexes: number[] = [];
  const createRecorder = (offset: number): number[] =>
    new Proxy([], {
      get: (_target, key) => {
        featureIndexes.push(offset + Number(key));
        return 0;
      },
    });
  const model = {
    trie,
    bias: 0,
    pairWeights: createRecorder(0),
    phraseWeights: createRecorder(PAIR_COUNT),
  };
  return { terms: scanTerms(tokenizeText(body), model, 'footer'), featureIndexes };
}

function encodeWeights(weights: Float32Array): string {
  const bytes = Int8Array.from(weights, (weight) =>
    clamp(Math.round(weight * FEATURE_VALUE * SCORE_SCALE), -MAX_WEIGHT, MAX_WEIGHT),
  );
  return Buffer.from(bytes).toString('base64');
}
