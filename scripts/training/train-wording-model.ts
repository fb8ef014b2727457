import { mapValues, partition } from 'es-toolkit';

import { NUMBER_SHAPES } from '../../src/domain/classification/get-number-shape';
import {
  getFeatureValue,
  parseWordingModel,
  scoreWording,
  ZERO_WEIGHT_BYTE,
  type SerializedWordingModel,
} from '../../src/domain/classification/linear-model';
import { listWords } from '../../src/domain/classification/list-words';
import { listTopicWords, TOPICS } from '../../src/domain/classification/topics';
import {
  countFeatures,
  createVocabulary,
  extractWordingFeatures,
  getPrefixFeatureIndex,
  PREFIX_LENGTH,
} from '../../src/domain/classification/wording-features';
import { findAssessedLinks } from '../../src/domain/links/find-assessed-links';
import { isNumberToken, tokenizeText } from '../../src/domain/text/tokenize-text';
import { TRAINING_DIRECTORY, type Label, type Source } from '../labelled-messages';
import { createRandom } from './create-random';
import { fitLogisticRegression, type ClassParameters } from './fit-logistic-regression';
import { replacePlaceholders } from './replace-placeholders';

type TrainingMessage = { source: Source; label: Label; words: string[] };

/** `indonesian` is share-alike, and `synthetic_inbox` is the validation set for sender evidence. */
const VALIDATION_SOURCE_NAMES = ['indonesian', 'synthetic_inbox'];
const USER_REPORTED_SOURCE_NAME = 'imc25';
const MULTILINGUAL_SOURCE_NAMES = [
  'indian-languages',
  'other-languages',
  'synthetic_multilingual',
  'world-messages',
];
/** The project's messages are few, and the only examples of most real alerts and offers. */
const PROJECT_MESSAGE_IMPORTANCE = 3;
/** One campaign is reported many times, with small edits. */
const USER_REPORTED_MESSAGE_IMPORTANCE = 0.5;
/** Chat keeps this share of the training set, whichever corpora are included. */
const CHAT_TO_OTHER_RATIO = 2.5;
/** The chat corpora are in English, so any other language would otherwise look like a scam. */
const MULTILINGUAL_CHAT_IMPORTANCE = 10;
/**
 * Each entry is appended to 1% of chat. The chat corpora predate link sharing and mask their phone
 * numbers, so any link or phone number would otherwise look like a scam.
 */
const ADDED_CHAT_WORDS = ['<link>', '<link>', '<phone>'];
const MIN_MESSAGES_PER_WORD = 3;
const MAX_QUANTIZED_MAGNITUDE = '~'.charCodeAt(0) - ZERO_WEIGHT_BYTE;

const CLASS_INDEXES = { personal: 0, transactions: 1, promotions: 2, spam: 3 };
/** In the order of CLASS_INDEXES. People also report some real alerts and offers as scams. */
const LABEL_LIKELIHOODS: Record<Label, number[]> = {
  personal: [1, 0, 0, 0],
  transactions: [0, 1, 0, 0],
  promotions: [0, 0, 1, 0],
  spam: [0, 0.05, 0.02, 1],
  promotions_or_spam: [0, 0, 1, 0.3],
  not_spam: [1, 1, 0.1, 0],
};

export function isTrainingSource(source: Source): boolean {
  return !VALIDATION_SOURCE_NAMES.includes(source.name);
}

export function trainWordingModel(sources: Source[]): SerializedWordingModel {
  const getRandomInteger = createRandom();
  const messages = sources.filter(isTrainingSource).flatMap((source) =>
    source.messages.map(({ body, label }) => {
      const words = listBodyWords(replacePlaceholders(body, getRandomInteger));
      const addedWord = label === 'personal' ? ADDED_CHAT_WORDS[getRandomInteger(100)] : undefined;
      return { source, label, words: addedWord === undefined ? words : [...words, addedWord] };
    }),
  );
  return fitWordingModel(removeMisreportedMessages(messages));
}

/** Removes the user-reported scams that a model of all other sources reads as alerts or offers. */
function removeMisreportedMessages(messages: TrainingMessage[]): TrainingMessage[] {
  const [reported, others] = partition(
    messages,
    ({ source }) => source.name === USER_REPORTED_SOURCE_NAME,
  );
  if (reported.length === 0) {
    return others;
  }
  const model = parseWordingModel(fitWordingModel(others));
  const plausible = reported.filter(({ words }) => {
    const { indexes } = extractWordingFeatures(words, model.vocabulary);
    const scores = scoreWording(model, indexes);
    return scores.spam > Math.max(scores.transactions, scores.promotions);
  });
  return [...others, ...plausible];
}

function fitWordingModel(messages: TrainingMessage[]): SerializedWordingModel {
  const words = selectVocabularyWords(messages.map((message) => message.words));
  const vocabulary = createVocabulary(words);
  const chatCount = messages.filter(({ label }) => label === 'personal').length;
  const chatImportance = (CHAT_TO_OTHER_RATIO * (messages.length - chatCount)) / chatCount;
  const prefixIndexes = new Map(
    [...vocabulary.terms]
      .filter(([word]) => word.length >= PREFIX_LENGTH)
      .map(([word, term]) => [term.featureIndex, getPrefixFeatureIndex(word)]),
  );
  const examples = messages.map((message) => {
    const { indexes } = extractWordingFeatures(message.words, vocabulary);
    return {
      featureIndexes: [...indexes, ...indexes.flatMap((index) => prefixIndexes.get(index) ?? [])],
      featureValue: getFeatureValue(indexes.length),
      labelLikelihoods: LABEL_LIKELIHOODS[message.label],
      importance: getImportance(message, chatImportance),
    };
  });
  const classes = fitLogisticRegression(examples, {
    classCount: Object.keys(CLASS_INDEXES).length,
    featureCount: countFeatures(vocabulary),
  });
  // A word's weight includes that of its prefix, so that the app reads one weight instead of two.
  for (const { weights } of classes) {
    for (const [wordIndex, prefixIndex] of prefixIndexes) {
      weights[wordIndex]! += weights[prefixIndex]!;
    }
  }
  return { words: words.join(' '), ...quantizeParameters(classes) };
}

function getImportance({ source, label }: TrainingMessage, chatImportance: number): number {
  if (label === 'personal' && MULTILINGUAL_SOURCE_NAMES.includes(source.name)) {
    return MULTILINGUAL_CHAT_IMPORTANCE;
  }
  if (source.directory === TRAINING_DIRECTORY) {
    return PROJECT_MESSAGE_IMPORTANCE;
  }
  if (label === 'personal') {
    return chatImportance;
  }
  return source.name === USER_REPORTED_SOURCE_NAME ? USER_REPORTED_MESSAGE_IMPORTANCE : 1;
}

function listBodyWords(body: string): string[] {
  const text = tokenizeText(body);
  return listWords(text, findAssessedLinks(text));
}

function selectVocabularyWords(messages: string[][]): string[] {
  const messageCounts = new Map<string, number>();
  for (const word of messages.flatMap((words) => [...new Set(words)])) {
    messageCounts.set(word, (messageCounts.get(word) ?? 0) + 1);
  }
  const words = [...messageCounts]
    .filter(([word, messageCount]) => messageCount >= MIN_MESSAGES_PER_WORD)
    .map(([word]) => word)
    .filter((word) => word !== '\n' && !isNumberToken(word));
  // Frequent words are adjacent, so that their terms and weights stay in the processor's cache.
  return [...new Set([...words, ...NUMBER_SHAPES, ...TOPICS.flatMap(listTopicWords)])].sort(
    (first, second) => (messageCounts.get(first) ?? 0) - (messageCounts.get(second) ?? 0),
  );
}

/** Expresses each class relative to 'personal', with one byte per weight. */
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
  const weightScale = maxMagnitude / MAX_QUANTIZED_MAGNITUDE;
  const bytes = [...personal.weights.keys()].flatMap((featureIndex) =>
    [weights.transactions, weights.promotions, weights.spam].map(
      (values) => ZERO_WEIGHT_BYTE + Math.round(values[featureIndex]! / weightScale),
    ),
  );
  return {
    biases: mapValues(others, ({ bias }) => bias - personal.bias),
    weightScale,
    weights: Buffer.from(bytes).toString('ascii'),
  };
}
