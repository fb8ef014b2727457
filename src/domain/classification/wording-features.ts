import { isNumberToken } from '../text/tokenize-text';
import { listTopicWords, TOPICS, type Topic } from './topics';

export type Vocabulary = Map<string, Term>;

type Term = { index: number; prefixHash: number | null; topicIndex: number | null };

export type WordingFeatures = {
  /** Indexes into the model's weights: hashed features, then topic pairs, then words. */
  indexes: Set<number>;
  topics: Topic[];
};

/** Word pairs and word prefixes share these buckets. */
const HASH_BUCKET_COUNT = 131_071;
const HASH_MULTIPLIER = 7919;
const TOPIC_PAIR_OFFSET = HASH_BUCKET_COUNT;
const WORD_OFFSET = TOPIC_PAIR_OFFSET + TOPICS.length ** 2;
/** A shared prefix relates inflected and misspelled words to known ones. */
const PREFIX_LENGTH = 4;

/** Indexed by digit count. The value of a number says nothing about the next message. */
const INTEGER_SHAPES = ' <1> <2> <3> <4> <5> <6> <7-9> <7-9> <7-9> <phone> <phone>'.split(' ');
const START_TERM: Term = { index: 0, prefixHash: null, topicIndex: null };

export function createVocabulary(words: string[]): Vocabulary {
  const topicIndexes = new Map(
    TOPICS.flatMap((topic, index) => listTopicWords(topic).map((word) => [word, index])),
  );
  const vocabulary: Vocabulary = new Map();
  for (const word of words) {
    vocabulary.set(word, {
      index: vocabulary.size + 1,
      prefixHash: hashPrefix(word),
      topicIndex: topicIndexes.get(word) ?? null,
    });
  }
  return vocabulary;
}

export function countFeatures(vocabulary: Vocabulary): number {
  return WORD_OFFSET + vocabulary.size + 1;
}

/** Returns the placeholder for a token that is not in the vocabulary. */
export function getTokenShape(token: string): string {
  if (!isNumberToken(token)) {
    return '<word>';
  }
  if (token.includes('.') || token.includes(',')) {
    return '<decimal>';
  }
  if (token.startsWith('1800') || token.startsWith('1860')) {
    return '<toll-free>';
  }
  return INTEGER_SHAPES[token.length] ?? '<12+>';
}

export function extractWordingFeatures(words: string[], vocabulary: Vocabulary): WordingFeatures {
  const indexes = new Set<number>();
  const topicIndexes: number[] = [];
  let previousTerm = START_TERM;
  for (const word of words) {
    // Some corpora lost their line breaks, so a line break would identify the corpus.
    if (word === '\n') {
      continue;
    }
    const knownTerm = vocabulary.get(word);
    const term = knownTerm ?? vocabulary.get(getTokenShape(word)) ?? START_TERM;
    const prefixHash = knownTerm === undefined ? hashPrefix(word) : knownTerm.prefixHash;
    indexes.add(WORD_OFFSET + term.index);
    indexes.add((previousTerm.index * HASH_MULTIPLIER + term.index) % HASH_BUCKET_COUNT);
    if (prefixHash !== null) {
      indexes.add(prefixHash);
    }
    if (term.topicIndex !== null && !topicIndexes.includes(term.topicIndex)) {
      topicIndexes.push(term.topicIndex);
      addTopicPairs(indexes, term.topicIndex, topicIndexes);
    }
    previousTerm = term;
  }
  return { indexes, topics: topicIndexes.map((index) => TOPICS[index] as Topic) };
}

/** `topicIndexes` includes `newIndex`: the pair of a topic with itself is its own feature. */
function addTopicPairs(indexes: Set<number>, newIndex: number, topicIndexes: number[]): void {
  for (const otherIndex of topicIndexes) {
    const pairIndex =
      Math.min(newIndex, otherIndex) * TOPICS.length + Math.max(newIndex, otherIndex);
    indexes.add(TOPIC_PAIR_OFFSET + pairIndex);
  }
}

function hashPrefix(word: string): number | null {
  if (word.length < PREFIX_LENGTH || isNumberToken(word)) {
    return null;
  }
  let hash = 0;
  for (let index = 0; index < PREFIX_LENGTH; index += 1) {
    hash = (hash * HASH_MULTIPLIER + word.charCodeAt(index)) % HASH_BUCKET_COUNT;
  }
  return hash;
}
