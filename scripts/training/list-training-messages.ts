import { listWords } from '../../src/domain/classification/list-words';
import { findAssessedLinks } from '../../src/domain/links/find-assessed-links';
import { tokenizeText } from '../../src/domain/text/tokenize-text';
import {
  LANGUAGES_DIRECTORY,
  TRAINING_DIRECTORY,
  type Label,
  type Source,
} from '../labelled-messages';
import { correctLabels, USER_REPORTED_SOURCE_NAME } from './correct-labels';
import { createRandom } from './create-random';
import { replacePlaceholders } from './replace-placeholders';

export type TrainingMessage = {
  words: string[];
  label: Label;
  importance: number;
  isFromEnglishSource: boolean;
};

/** `indonesian` is share-alike, and `synthetic_inbox` is the validation set for sender evidence. */
const VALIDATION_SOURCE_NAMES = ['indonesian', 'synthetic_inbox'];
/** The project's messages are the only examples of most kinds of real alerts and offers. */
const PROJECT_MESSAGE_IMPORTANCE = 3;
/** An assembled message shares its clauses with many others. */
const ASSEMBLED_MESSAGE_IMPORTANCE = 1;
/** One campaign is reported many times, with small edits. */
const USER_REPORTED_MESSAGE_IMPORTANCE = 0.5;
/** The only real alerts are those that users reported as scams. */
const USER_REPORTED_ALERT_IMPORTANCE = 2;
/** Chat keeps this share of the training set, whichever corpora are included. */
const CHAT_TO_OTHER_RATIO = 2;
/** The chat corpora are in English, so any other language would otherwise look like a scam. */
const MULTILINGUAL_CHAT_IMPORTANCE = 10;
/** Many of these scams differ from chat and alerts only in their intent. */
const MULTILINGUAL_SCAM_IMPORTANCE = 0.5;
/**
 * Each entry is appended to one chat in `ADDED_WORD_INTERVAL`. The chat corpora predate link sharing
 * and mask their phone numbers, so any link or phone number would otherwise look like a scam.
 */
const ADDED_CHAT_WORDS = ['<link>', '<link>', '<phone>'];
const ADDED_WORD_INTERVAL = 50;

export function isTrainingSource(source: Source): boolean {
  return !VALIDATION_SOURCE_NAMES.includes(source.name);
}

export function listTrainingMessages(sources: Source[]): TrainingMessage[] {
  const getRandomInteger = createRandom();
  const messages = sources
    .filter(isTrainingSource)
    .flatMap((source) => correctLabels(source).messages.map((message) => ({ ...message, source })));
  const chatCount = messages.filter(({ label }) => label === 'personal').length;
  const chatImportance = (CHAT_TO_OTHER_RATIO * (messages.length - chatCount)) / chatCount;
  return messages.map(({ body, label, source }) => {
    const text = tokenizeText(replacePlaceholders(body, getRandomInteger));
    const words = listWords(text, findAssessedLinks(text));
    const addedWord =
      label === 'personal' ? ADDED_CHAT_WORDS[getRandomInteger(ADDED_WORD_INTERVAL)] : undefined;
    return {
      words: addedWord === undefined ? words : [...words, addedWord],
      label,
      importance: getImportance(source, label, chatImportance),
      isFromEnglishSource: !isMultilingual(source),
    };
  });
}

function getImportance(source: Source, label: Label, chatImportance: number): number {
  if (source.name.startsWith('assembled-')) {
    return ASSEMBLED_MESSAGE_IMPORTANCE;
  }
  if (label === 'personal' && isMultilingual(source)) {
    return MULTILINGUAL_CHAT_IMPORTANCE;
  }
  if (label === 'spam' && source.directory === LANGUAGES_DIRECTORY) {
    return MULTILINGUAL_SCAM_IMPORTANCE;
  }
  if (source.directory.startsWith(TRAINING_DIRECTORY)) {
    return PROJECT_MESSAGE_IMPORTANCE;
  }
  if (source.name === USER_REPORTED_SOURCE_NAME) {
    return label === 'transactions'
      ? USER_REPORTED_ALERT_IMPORTANCE
      : USER_REPORTED_MESSAGE_IMPORTANCE;
  }
  return label === 'personal' ? chatImportance : 1;
}

function isMultilingual(source: Source): boolean {
  return source.directory === LANGUAGES_DIRECTORY || source.name === 'synthetic_multilingual';
}
