import { isNumberToken } from '../text/tokenize-text';
import { getNumberShape } from './get-number-shape';
import { findStemTopicIndex, getStemLength } from './stems';
import { TOPICS, type Topic } from './topics';

/** Each value lists words separated by spaces. */
export type WordsByTopic = Record<Topic | 'none', string>;

export type Vocabulary = {
  terms: Map<string, Term>;
  /** Incremented by each call of `extractWordingFeatures`. */
  messageId: number;
};

type Term = {
  featureIndex: number;
  topicIndex: number | null;
  /** Detects a repeated word faster than a Set for each message does. */
  lastMessageId: number;
};

export type WordingFeatures = {
  /** Indexes into the model's weights: hashed features, then topic pairs, then words. */
  indexes: number[];
  topics: Set<Topic>;
};

/** Word pairs and word prefixes share these buckets. */
const HASH_BUCKET_COUNT = 220_009;
const HASH_MULTIPLIER = 3001;
const TOPIC_PAIR_OFFSET = HASH_BUCKET_COUNT;
const WORD_OFFSET = TOPIC_PAIR_OFFSET + TOPICS.length ** 2;
/** A shared prefix relates inflected and misspelled words to known ones. */
const MAX_PREFIX_LENGTH = 4;
/** Pairs of more distant topics add time and no accuracy. */
const MAX_TOPIC_DISTANCE = 3;

export function createVocabulary(wordsByTopic: WordsByTopic): Vocabulary {
  const terms = new Map<string, Term>();
  const addTerms = (words: string, topicIndex: number | null): void => {
    for (const word of words.split(' ')) {
      terms.set(word, { featureIndex: WORD_OFFSET + terms.size, topicIndex, lastMessageId: 0 });
    }
  };
  addTerms(wordsByTopic.none, null);
  TOPICS.forEach((topic, topicIndex) => addTerms(wordsByTopic[topic], topicIndex));
  return { terms, messageId: 0 };
}

export function countFeatures(vocabulary: Vocabulary): number {
  return WORD_OFFSET + vocabulary.terms.size;
}

/** Only the first occurrence of a known word counts, so that a repeated emoticon adds nothing. */
export function extractWordingFeatures(words: string[], vocabulary: Vocabulary): WordingFeatures {
  vocabulary.messageId += 1;
  const { terms, messageId } = vocabulary;
  const indexes: number[] = [];
  const topics = new Set<Topic>();
  const topicIndexes: number[] = [];
  let previousIndex = 0;
  let previousMeaning = TOPICS.length;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const word = words[wordIndex]!;
    // Some corpora lost their line breaks. Full stops and commas add time and no accuracy.
    if (word === '.' || word === ',' || word === '\n') {
      continue;
    }
    const term = terms.get(word) ?? getSubstituteTerm(words, wordIndex, terms);
    const { featureIndex, topicIndex } = term;
    // A pair of meanings is one feature for "your account", "your card" and "your wallet".
    const meaning = topicIndex ?? featureIndex;
    if (term.lastMessageId !== messageId) {
      term.lastMessageId = messageId;
      const wordPair = (previousIndex * HASH_MULTIPLIER + featureIndex) % HASH_BUCKET_COUNT;
      const meaningPair = (previousMeaning * HASH_MULTIPLIER + meaning) % HASH_BUCKET_COUNT;
      indexes.push(featureIndex, wordPair);
      if (meaningPair !== wordPair) {
        indexes.push(meaningPair);
      }
      if (
        topicIndex !== null &&
        !topicIndexes.includes(topicIndex) &&
        !isNegativeContraction(words, wordIndex)
      ) {
        topics.add(TOPICS[topicIndex]!);
        topicIndexes.push(topicIndex);
      }
    }
    previousIndex = featureIndex;
    previousMeaning = meaning;
  }
  addTopicPairs(indexes, topicIndexes);
  return { indexes, topics };
}

export function hasPrefix(word: string): boolean {
  return word.length >= Math.min(MAX_PREFIX_LENGTH, getStemLength(word));
}

export function getPrefixFeatureIndex(word: string): number {
  const length = Math.min(MAX_PREFIX_LENGTH, getStemLength(word), word.length);
  let hash = 0;
  for (let index = 0; index < length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + word.charCodeAt(index)) % HASH_BUCKET_COUNT;
  }
  return hash;
}

/** Returns the term for a word that is not in `terms`. */
function getSubstituteTerm(words: string[], wordIndex: number, terms: Vocabulary['terms']): Term {
  const word = words[wordIndex]!;
  if (isNumberToken(word)) {
    return terms.get(getNumberShape(words, wordIndex))!;
  }
  return {
    featureIndex: getPrefixFeatureIndex(word),
    topicIndex: findStemTopicIndex(word),
    lastMessageId: 0,
  };
}

/** "won't" is tokenized as `won ' t`, and is not about a prize. */
function isNegativeContraction(words: string[], wordIndex: number): boolean {
  return words[wordIndex] === 'won' && words[wordIndex + 2] === 't';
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
