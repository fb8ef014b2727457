import { mapValues } from 'es-toolkit';

import type { SerializedWordingModel } from '../../src/domain/classification/linear-model';
import { listTopicWords, TOPICS } from '../../src/domain/classification/topics';
import {
  countFeatures,
  createVocabulary,
  extractWordingFeatures,
  getTokenShape,
  maskLinks,
} from '../../src/domain/classification/wording-features';
import { findAssessedLinks } from '../../src/domain/links/find-assessed-links';
import { tokenizeText } from '../../src/domain/text/tokenize-text';
import type { Label, Source } from '../labelled-messages';
import { createRandom } from './create-random';
import { fitLogisticRegression, type ClassParameters } from './fit-logistic-regression';
import { replacePlaceholders } from './replace-placeholders';

/** `indonesian` is share-alike, and `synthetic_inbox` is the validation set for sender evidence. */
const VALIDATION_SOURCE_NAMES = ['indonesian', 'synthetic_inbox'];
const MIN_MESSAGES_PER_WORD = 3;
const MAX_SIGNED_BYTE = 127;

const CLASS_INDEXES = { personal: 0, transactions: 1, promotions: 2, spam: 3 };
/** In the order of CLASS_INDEXES. People also report some real alerts and offers as scams. */
const LABEL_LIKELIHOODS: Record<Label, number[]> = {
  personal: [1, 0, 0, 0],
  transactions: [0, 1, 0, 0],
  promotions: [0, 0, 1, 0],
  spam: [0, 0.05, 0.02, 1],
  promotions_or_spam: [0, 0, 1, 0.5],
  not_spam: [1, 1, 0.1, 0],
};

export function isTrainingSource(source: Source): boolean {
  return !VALIDATION_SOURCE_NAMES.includes(source.name);
}

export function trainWordingModel(sources: Source[]): SerializedWordingModel {
  const getRandomInteger = createRandom();
  const messages = sources
    .filter(isTrainingSource)
    .flatMap((source) => source.messages)
    .map(({ body, label }) => ({
      label,
      words: listWords(replacePlaceholders(body, getRandomInteger)),
    }));
  const words = selectVocabularyWords(messages.map((message) => message.words));
  const vocabulary = createVocabulary(words);
  const examples = messages.map((message) => ({
    featureIndexes: [...extractWordingFeatures(message.words, vocabulary).indexes],
    labelLikelihoods: LABEL_LIKELIHOODS[message.label],
    importance: 1,
  }));
  const classes = fitLogisticRegression(examples, {
    classCount: Object.keys(CLASS_INDEXES).length,
    featureCount: countFeatures(vocabulary),
  });
  return { words: words.join(' '), ...quantizeParameters(classes) };
}

function listWords(body: string): string[] {
  const text = tokenizeText(body);
  return maskLinks(text, findAssessedLinks(text.lowerCaseText));
}

function selectVocabularyWords(messages: string[][]): string[] {
  const messageCounts = new Map<string, number>();
  for (const word of messages.flatMap((words) => [...new Set(words)])) {
    messageCounts.set(word, (messageCounts.get(word) ?? 0) + 1);
  }
  const words = [...messageCounts].map(([word, messageCount]) =>
    messageCount < MIN_MESSAGES_PER_WORD || /^\d/.test(word) ? getTokenShape(word) : word,
  );
  return [...new Set([...words, ...TOPICS.flatMap(listTopicWords)])].sort();
}

/** Expresses each class relative to 'personal', with one signed byte per weight. */
function quantizeParameters(classes: ClassParameters[]): Omit<SerializedWordingModel, 'words'> {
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
  const weightScale = maxMagnitude / MAX_SIGNED_BYTE;
  return {
    biases: mapValues(others, ({ bias }) => bias - personal.bias),
    weightScale,
    weights: mapValues(weights, (values) => {
      const bytes = Int8Array.from(values, (weight) => Math.round(weight / weightScale));
      return Buffer.from(bytes.buffer).toString('base64');
    }),
  };
}
