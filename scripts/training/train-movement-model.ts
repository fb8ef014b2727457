import { clamp, mapValues, uniq } from 'es-toolkit';

import {
  countFeatures,
  getPhraseFeatureIndex,
  listFeatureIndexes,
} from '../../src/domain/spending/movement/movement-features';
import {
  SCORE_SCALE,
  type SerializedMovementModel,
} from '../../src/domain/spending/movement/movement-model';
import type { TransactionType } from '../../src/domain/spending/parsed-transaction';
import { scanTerms } from '../../src/domain/spending/terms/scan-terms';
import { getFirstToken, isCapitalized } from '../../src/domain/spending/terms/terms';
import {
  createVocabulary,
  KEYWORD_TAGS,
  type Keyword,
  type Vocabulary,
} from '../../src/domain/spending/terms/vocabulary';
import { tokenizeText } from '../../src/domain/text/tokenize-text';
import { fitLogisticRegression, type Example } from './fit-logistic-regression';

/** `type` is null when no money moved. */
export type MovementMessage = { body: string; type: TransactionType | null };

const CLASSES = [null, 'debit', 'credit', 'transfer'] as const;
/** A small value slows the fit, which keeps the weights of rare features small. */
const FEATURE_VALUE = 0.07;
const MIN_WORD_MESSAGE_COUNT = 4;
const MAX_WEIGHT = 127;

export function trainMovementModel(messages: MovementMessage[]): SerializedMovementModel {
  const words = listFrequentWords(messages);
  const vocabulary = createVocabulary(words);
  const [none, debit, credit, transfer] = fitLogisticRegression(
    messages.map((message) => createExample(message, vocabulary)),
    { classCount: CLASSES.length, featureCount: countFeatures(vocabulary) + KEYWORD_TAGS.length },
  );
  const parametersByType = { debit: debit!, credit: credit!, transfer: transfer! };
  return {
    words: words.join(' '),
    biases: mapValues(parametersByType, ({ bias }) =>
      Math.round((bias - none!.bias) * SCORE_SCALE),
    ),
    weights: mapValues(parametersByType, ({ weights }) =>
      encodeWeights(
        weights.map((weight, index) => weight - none!.weights[index]!),
        vocabulary,
      ),
    ),
  };
}

/** Returns the words outside the lexicon. One that is capitalized inside a sentence is a name. */
function listFrequentWords(messages: MovementMessage[]): string[] {
  const lexicon = createVocabulary([]);
  const occurrences = messages.flatMap(({ body }) => {
    const terms = scanTerms(tokenizeText(body), lexicon, 'footer');
    return uniq(
      terms.tags.flatMap((tag, index) =>
        tag === 'word' && (!isCapitalized(terms, index) || terms.tags[index - 1] === 'stop')
          ? [getFirstToken(terms, index)]
          : [],
      ),
    );
  });
  return [...Map.groupBy(occurrences, (word) => word)]
    .filter(
      ([word, { length }]) => length >= MIN_WORD_MESSAGE_COUNT && !lexicon.trie.get(word)?.value,
    )
    .map(([word]) => word)
    .sort();
}

function createExample({ body, type }: MovementMessage, vocabulary: Vocabulary): Example {
  const { keywords } = scanTerms(tokenizeText(body), vocabulary, 'footer');
  const featureIndexes = listFeatureIndexes(keywords);
  const tagFeatureIndexes = keywords.map((keyword) => getTagFeatureIndex(keyword, vocabulary));
  return {
    featureIndexes: [...featureIndexes, ...tagFeatureIndexes],
    featureValue: FEATURE_VALUE,
    labelLikelihoods: CLASSES.map((value) => Number(value === type)),
    importance: 1,
  };
}

/** A tag's weight is shared by its phrases, so a phrase that no message contains still counts. */
function getTagFeatureIndex({ tagIndex }: Keyword, vocabulary: Vocabulary): number {
  return countFeatures(vocabulary) + tagIndex;
}

/** Adds each tag's weight to those of its phrases, which saves the app a lookup. */
function encodeWeights(weights: Float32Array, vocabulary: Vocabulary): string {
  const mergedWeights = weights.slice(0, countFeatures(vocabulary));
  for (const keyword of vocabulary.keywords) {
    const tagWeight = weights[getTagFeatureIndex(keyword, vocabulary)]!;
    mergedWeights[getPhraseFeatureIndex(keyword)]! += tagWeight;
  }
  const bytes = Int8Array.from(mergedWeights, (weight) =>
    clamp(Math.round(weight * FEATURE_VALUE * SCORE_SCALE), -MAX_WEIGHT, MAX_WEIGHT),
  );
  return Buffer.from(bytes).toString('base64');
}
