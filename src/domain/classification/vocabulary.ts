import { findStemTopicIndex, getStemLength } from './stems';
import { TOPICS } from './topics';

export type SerializedVocabulary = {
  /** Sorted, and separated by spaces. */
  words: string;
  /** For each word, the character with the code `FIRST_TOPIC_CODE + topicIndex`, or a space. */
  wordTopics: string;
};

export type Vocabulary = {
  sortedWords: string[];
  wordTopics: string;
  /** Filled on demand, because a Map of every word would delay the first message. */
  cachedTerms: Map<string, Term>;
  messageId: number;
};

export type Term = {
  featureIndex: number;
  topicIndex: number | null;
  /** Detects a repeated word faster than a Set for each message does. */
  lastMessageId: number;
};

// The model's features are the hash buckets, then the topic pairs, then the words.
/** Word pairs and word prefixes share these buckets. */
export const HASH_BUCKET_COUNT = 220_009;
export const HASH_MULTIPLIER = 3001;
const WORD_OFFSET = HASH_BUCKET_COUNT + TOPICS.length ** 2;

export const FIRST_TOPIC_CODE = '#'.charCodeAt(0);
/** A shared prefix relates inflected and misspelled words to known ones. */
const MAX_PREFIX_LENGTH = 4;
const MAX_CACHED_TERM_COUNT = 20_000;

export function createVocabulary({ words, wordTopics }: SerializedVocabulary): Vocabulary {
  return { sortedWords: words.split(' '), wordTopics, cachedTerms: new Map(), messageId: 0 };
}

export function countFeatures(vocabulary: Vocabulary): number {
  return WORD_OFFSET + vocabulary.sortedWords.length;
}

/** Returns an ID that is no term's `lastMessageId`. */
export function startMessage(vocabulary: Vocabulary): number {
  if (vocabulary.cachedTerms.size > MAX_CACHED_TERM_COUNT) {
    vocabulary.cachedTerms.clear();
  }
  vocabulary.messageId += 1;
  return vocabulary.messageId;
}

export function getTerm(vocabulary: Vocabulary, word: string): Term {
  let term = vocabulary.cachedTerms.get(word);
  if (term === undefined) {
    term = createTerm(vocabulary, word);
    vocabulary.cachedTerms.set(word, term);
  }
  return term;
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

/** An unknown word has the feature of its prefix and the topic of its stem. */
function createTerm({ sortedWords, wordTopics }: Vocabulary, word: string): Term {
  const index = findSortedIndex(sortedWords, word);
  if (sortedWords[index] !== word) {
    return {
      featureIndex: getPrefixFeatureIndex(word),
      topicIndex: findStemTopicIndex(word),
      lastMessageId: 0,
    };
  }
  const topicIndex =
    wordTopics[index] === ' ' ? null : wordTopics.charCodeAt(index) - FIRST_TOPIC_CODE;
  return { featureIndex: WORD_OFFSET + index, topicIndex, lastMessageId: 0 };
}

/** Returns the index of the first entry of `sortedWords` that is not before `word`. */
function findSortedIndex(sortedWords: string[], word: string): number {
  let lowIndex = 0;
  let highIndex = sortedWords.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (sortedWords[middleIndex]! < word) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
