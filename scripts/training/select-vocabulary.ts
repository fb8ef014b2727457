import { NUMBER_SHAPES } from '../../src/domain/classification/get-number-shape';
import { removeAccents } from '../../src/domain/classification/normalize-words';
import { getStem } from '../../src/domain/classification/stems';
import {
  listTopicWords,
  listTranslatedTopicWords,
  PHRASE_SEPARATOR,
  TOPICS,
} from '../../src/domain/classification/topics';
import {
  FIRST_TOPIC_CODE,
  type SerializedVocabulary,
} from '../../src/domain/classification/vocabulary';
import { isNumberToken } from '../../src/domain/text/tokenize-text';
import type { TrainingMessage } from './list-training-messages';

const MIN_MESSAGES_PER_WORD = 6;
const MIN_MESSAGES_PER_ENGLISH_WORD = 2;

const TOPIC_INDEXES_BY_LISTED_WORD = new Map(
  TOPICS.flatMap((topic, topicIndex) =>
    [...listTopicWords(topic), ...listTranslatedTopicWords(topic)].map((word) => [
      removeAccents(word),
      topicIndex,
    ]),
  ),
);
/** The shortest translation with a stem decides its topic: German "karte", not "kartennummer". */
const TOPIC_INDEXES_BY_STEM = new Map(
  TOPICS.flatMap(listTranslatedTopicWords)
    .filter((word) => !word.includes(PHRASE_SEPARATOR))
    .map(removeAccents)
    .sort((first, second) => second.length - first.length)
    .map((word) => [getStem(word), TOPIC_INDEXES_BY_LISTED_WORD.get(word)]),
);
/** The app finds a phrase through its first word, and an unknown word's topic through its stem. */
const REQUIRED_WORDS = [
  ...NUMBER_SHAPES,
  ...TOPIC_INDEXES_BY_STEM.keys(),
  ...[...TOPIC_INDEXES_BY_LISTED_WORD.keys()].flatMap((word) => [
    word,
    word.split(PHRASE_SEPARATOR)[0]!,
  ]),
];

export function selectVocabulary(messages: TrainingMessage[]): SerializedVocabulary {
  const counts = countMessagesByWord(messages);
  const englishCounts = countMessagesByWord(
    messages.filter((message) => message.isFromEnglishSource),
  );
  const frequentWords = [...counts]
    .filter(([word, count]) => count >= MIN_MESSAGES_PER_WORD && !isNumberToken(word))
    .map(([word]) => word);
  const words = [...new Set([...frequentWords, ...REQUIRED_WORDS])];
  words.sort();
  const topicCharacters = words.map((word) => {
    const topicIndex = findTopicIndex(word, englishCounts.get(word) ?? 0);
    return topicIndex === null ? ' ' : String.fromCharCode(FIRST_TOPIC_CODE + topicIndex);
  });
  return { words: words.join(' '), wordTopics: topicCharacters.join('') };
}

function countMessagesByWord(messages: TrainingMessage[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of messages.flatMap(({ words }) => [...new Set(words)])) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

function findTopicIndex(word: string, englishMessageCount: number): number | null {
  // English "actually" has the stem of Spanish "actualice", and not its topic.
  const isEnglish = englishMessageCount >= MIN_MESSAGES_PER_ENGLISH_WORD;
  const stemTopicIndex = isEnglish ? null : TOPIC_INDEXES_BY_STEM.get(getStem(word));
  return TOPIC_INDEXES_BY_LISTED_WORD.get(word) ?? stemTopicIndex ?? null;
}
