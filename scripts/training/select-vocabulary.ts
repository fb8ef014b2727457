import { groupBy, mapValues } from 'es-toolkit';

import { NUMBER_SHAPES } from '../../src/domain/classification/get-number-shape';
import { removeAccents } from '../../src/domain/classification/normalize-words';
import { findStemTopicIndex } from '../../src/domain/classification/stems';
import {
  listTopicWords,
  listTranslatedTopicWords,
  TOPICS,
  type Topic,
} from '../../src/domain/classification/topics';
import type { WordsByTopic } from '../../src/domain/classification/wording-features';
import { isNumberToken } from '../../src/domain/text/tokenize-text';
import type { TrainingMessage } from './list-training-messages';

const MIN_MESSAGES_PER_WORD = 3;
const MIN_MESSAGES_PER_ENGLISH_WORD = 2;

const TOPICS_BY_LISTED_WORD = new Map(
  TOPICS.flatMap((topic) =>
    [...listTopicWords(topic), ...listTranslatedTopicWords(topic)].map((word) => [
      removeAccents(word),
      topic,
    ]),
  ),
);

export function selectVocabulary(messages: TrainingMessage[]): WordsByTopic {
  const counts = countMessagesByWord(messages);
  const englishCounts = countMessagesByWord(
    messages.filter((message) => message.isFromEnglishSource),
  );
  const frequentWords = [...counts]
    .filter(([word, count]) => count >= MIN_MESSAGES_PER_WORD && !isNumberToken(word))
    .map(([word]) => word);
  const words = [...new Set([...frequentWords, ...NUMBER_SHAPES, ...TOPICS_BY_LISTED_WORD.keys()])];
  // Frequent words are adjacent, so that their terms and weights stay in the processor's cache.
  words.sort((first, second) => (counts.get(first) ?? 0) - (counts.get(second) ?? 0));
  const groups = groupBy(words, (word) => findTopic(word, englishCounts.get(word) ?? 0) ?? 'none');
  return mapValues(groups, (topicWords) => topicWords.join(' '));
}

function countMessagesByWord(messages: TrainingMessage[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of messages.flatMap(({ words }) => [...new Set(words)])) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

function findTopic(word: string, englishMessageCount: number): Topic | undefined {
  // English "actually" has the stem of Spanish "actualice", and not its topic.
  const stemTopicIndex =
    englishMessageCount >= MIN_MESSAGES_PER_ENGLISH_WORD ? null : findStemTopicIndex(word);
  return (
    TOPICS_BY_LISTED_WORD.get(word) ??
    (stemTopicIndex === null ? undefined : TOPICS[stemTopicIndex])
  );
}
