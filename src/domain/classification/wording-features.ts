import { isNumberToken } from '../text/tokenize-text';
import { getNumberShape } from './get-number-shape';
import { TOPICS, type Topic } from './topics';
import {
  getTerm,
  HASH_BUCKET_COUNT,
  HASH_MULTIPLIER,
  startMessage,
  type Vocabulary,
} from './vocabulary';

export type WordingFeatures = {
  /** Indexes into the model's weights. */
  indexes: number[];
  topics: Set<Topic>;
};

const TOPIC_PAIR_OFFSET = HASH_BUCKET_COUNT;
/** Pairs of more distant topics add time and no accuracy. */
const MAX_TOPIC_DISTANCE = 2;
/** Pairs with the first and the last word of a message. */
const BOUNDARY_MEANING = TOPICS.length;

/** Only the first occurrence of a word counts, so that a repeated emoticon adds nothing. */
export function extractWordingFeatures(words: string[], vocabulary: Vocabulary): WordingFeatures {
  const messageId = startMessage(vocabulary);
  const { cachedTerms } = vocabulary;
  const indexes: number[] = [];
  const topics = new Set<Topic>();
  const topicIndexes: number[] = [];
  let previousMeaning = BOUNDARY_MEANING;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const word = words[wordIndex]!;
    // Some corpora lost their line breaks, so a line break would identify the corpus.
    if (word === '\n') {
      continue;
    }
    const wordTerm =
      cachedTerms.get(word) ??
      getTerm(vocabulary, isNumberToken(word) ? getNumberShape(words, wordIndex) : word);
    const term = wordTerm.phrasesByNextWord?.get(words[wordIndex + 1]) ?? wordTerm;
    const { featureIndex, topicIndex } = term;
    // A pair of meanings is one feature for "your account", "your card" and "your wallet".
    const meaning = topicIndex ?? featureIndex;
    if (term.lastMessageId !== messageId) {
      term.lastMessageId = messageId;
      indexes.push(featureIndex, (previousMeaning * HASH_MULTIPLIER + meaning) % HASH_BUCKET_COUNT);
      if (topicIndex !== null && !topicIndexes.includes(topicIndex)) {
        topics.add(TOPICS[topicIndex]!);
        topicIndexes.push(topicIndex);
      }
    }
    previousMeaning = meaning;
  }
  indexes.push((previousMeaning * HASH_MULTIPLIER + BOUNDARY_MEANING) % HASH_BUCKET_COUNT);
  addTopicPairs(indexes, topicIndexes);
  return { indexes, topics };
}

/** The pair of a topic with itself is the feature of that topic alone. */
function addTopicPairs(indexes: number[], topicIndexes: number[]): void {
  const topicCount = TOPICS.length;
  for (let position = 0; position < topicIndexes.length; position += 1) {
    const first = topicIndexes[position]!;
    for (let distance = 0; distance <= position && distance <= MAX_TOPIC_DISTANCE; distance += 1) {
      const second = topicIndexes[position - distance]!;
      const pairIndex = first < second ? first * topicCount + second : second * topicCount + first;
      indexes.push(TOPIC_PAIR_OFFSET + pairIndex);
    }
  }
}
