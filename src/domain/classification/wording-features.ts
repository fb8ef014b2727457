import { isNumberToken } from '../text/tokenize-text';
import { getNumberShape } from './get-number-shape';
import { listTopicWords, TOPICS, type Topic } from './topics';

export type Vocabulary = Map<string, Term>;

type Term = { index: number; prefixHash: number | null; topicIndex: number | null };

export type WordingFeatures = {
  /** Indexes into the model's weights: hashed features, then topic pairs, then words. */
  indexes: number[];
  topics: Set<Topic>;
};

/** Word pairs and word prefixes share these buckets. */
const HASH_BUCKET_COUNT = 195_023;
const HASH_MULTIPLIER = 5923;
const TOPIC_PAIR_OFFSET = HASH_BUCKET_COUNT;
const WORD_OFFSET = TOPIC_PAIR_OFFSET + TOPICS.length ** 2;
/** A shared prefix relates inflected and misspelled words to known ones. */
const PREFIX_LENGTH = 4;

const MESSAGE_START_INDEX = 0;
const UNKNOWN_WORD_INDEX = 1;
const FIRST_WORD_INDEX = 2;

export function createVocabulary(words: string[]): Vocabulary {
  const topicIndexes = new Map(
    TOPICS.flatMap((topic, index) => listTopicWords(topic).map((word) => [word, index])),
  );
  const vocabulary: Vocabulary = new Map();
  for (const word of words) {
    vocabulary.set(word, {
      index: FIRST_WORD_INDEX + vocabulary.size,
      prefixHash: hashPrefix(word),
      topicIndex: topicIndexes.get(word) ?? null,
    });
  }
  return vocabulary;
}

export function countFeatures(vocabulary: Vocabulary): number {
  return WORD_OFFSET + FIRST_WORD_INDEX + vocabulary.size;
}

export function extractWordingFeatures(words: string[], vocabulary: Vocabulary): WordingFeatures {
  // A feature counts once, so that repeating a word or an emoticon changes nothing.
  const indexes = new Set<number>();
  const topics = new Set<Topic>();
  const topicIndexes: number[] = [];
  let previousIndex = MESSAGE_START_INDEX;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const word = words[wordIndex] ?? '';
    // Some corpora lost their line breaks, so a line break would identify the corpus.
    if (word === '\n') {
      continue;
    }
    const { index, prefixHash, topicIndex } =
      vocabulary.get(word) ?? getSubstituteTerm(words, wordIndex, vocabulary);
    if (prefixHash !== null) {
      indexes.add(prefixHash);
    }
    const pairHash = (previousIndex * HASH_MULTIPLIER + index) % HASH_BUCKET_COUNT;
    indexes.add(WORD_OFFSET + index).add(pairHash);
    if (
      topicIndex !== null &&
      !topicIndexes.includes(topicIndex) &&
      !isNegativeContraction(words, wordIndex)
    ) {
      topics.add(TOPICS[topicIndex]!);
      topicIndexes.push(topicIndex);
      addTopicPairs(indexes, topicIndex, topicIndexes);
    }
    previousIndex = index;
  }
  return { indexes: [...indexes], topics };
}

/** Returns the term for a word that is not in `vocabulary`. */
function getSubstituteTerm(words: string[], wordIndex: number, vocabulary: Vocabulary): Term {
  const word = words[wordIndex] ?? '';
  return isNumberToken(word)
    ? (vocabulary.get(getNumberShape(words, wordIndex)) as Term)
    : { index: UNKNOWN_WORD_INDEX, prefixHash: hashPrefix(word), topicIndex: null };
}

/** "won't" is tokenized as `won ' t`, and is not about a prize. */
function isNegativeContraction(words: string[], wordIndex: number): boolean {
  return words[wordIndex] === 'won' && words[wordIndex + 2] === 't';
}

/** `topicIndexes` includes `newIndex`: the pair of a topic with itself is its own feature. */
function addTopicPairs(indexes: Set<number>, newIndex: number, topicIndexes: number[]): void {
  for (let position = 0; position < topicIndexes.length; position += 1) {
    const otherIndex = topicIndexes[position]!;
    const pairIndex =
      newIndex < otherIndex
        ? newIndex * TOPICS.length + otherIndex
        : otherIndex * TOPICS.length + newIndex;
    indexes.add(TOPIC_PAIR_OFFSET + pairIndex);
  }
}

function hashPrefix(word: string): number | null {
  if (word.length < PREFIX_LENGTH) {
    return null;
  }
  let hash = 0;
  for (let index = 0; index < PREFIX_LENGTH; index += 1) {
    hash = (hash * HASH_MULTIPLIER + word.charCodeAt(index)) % HASH_BUCKET_COUNT;
  }
  return hash;
}
