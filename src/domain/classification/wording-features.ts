import { isNumberToken } from '../text/tokenize-text';
import { getNumberShape } from './get-number-shape';
import { listTopicWords, TOPICS, type Topic } from './topics';

export type Vocabulary = {
  terms: Map<string, Term>;
  /** Incremented by each call of `extractWordingFeatures`. */
  messageId: number;
};

type Term = {
  featureIndex: number;
  topicIndex: number | null;
  /** Detects a repeated word, several times faster than a Set for each message. */
  lastMessageId: number;
};

export type WordingFeatures = {
  /** Indexes into the model's weights: hashed features, then topic pairs, then words. */
  indexes: number[];
  topics: Set<Topic>;
};

/** Word pairs and word prefixes share these buckets. */
const HASH_BUCKET_COUNT = 195_023;
const HASH_MULTIPLIER = 3001;
const TOPIC_PAIR_OFFSET = HASH_BUCKET_COUNT;
const WORD_OFFSET = TOPIC_PAIR_OFFSET + TOPICS.length ** 2;
/** A shared prefix relates inflected and misspelled words to known ones. */
export const PREFIX_LENGTH = 4;

export function createVocabulary(words: string[]): Vocabulary {
  const topicIndexes = new Map(
    TOPICS.flatMap((topic, index) => listTopicWords(topic).map((word) => [word, index])),
  );
  const terms = new Map<string, Term>();
  words.forEach((word, index) => {
    terms.set(word, {
      featureIndex: WORD_OFFSET + index,
      topicIndex: topicIndexes.get(word) ?? null,
      lastMessageId: 0,
    });
  });
  return { terms, messageId: 0 };
}

export function countFeatures(vocabulary: Vocabulary): number {
  return WORD_OFFSET + vocabulary.terms.size;
}

/** Only the first occurrence of a word counts, so that repeating a word or an emoticon adds nothing. */
export function extractWordingFeatures(words: string[], vocabulary: Vocabulary): WordingFeatures {
  vocabulary.messageId += 1;
  const { terms, messageId } = vocabulary;
  const indexes: number[] = [];
  const topics = new Set<Topic>();
  const topicIndexes: number[] = [];
  let previousIndex = 0;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const term = terms.get(words[wordIndex]!) ?? getSubstituteTerm(words, wordIndex, terms);
    if (term === undefined) {
      continue;
    }
    const { featureIndex, topicIndex } = term;
    if (term.lastMessageId !== messageId) {
      term.lastMessageId = messageId;
      const pairIndex = (previousIndex * HASH_MULTIPLIER + featureIndex) % HASH_BUCKET_COUNT;
      indexes.push(featureIndex, pairIndex);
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
  }
  addTopicPairs(indexes, topicIndexes);
  return { indexes, topics };
}

export function getPrefixFeatureIndex(word: string): number {
  let hash = 0;
  for (let index = 0; index < PREFIX_LENGTH && index < word.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + word.charCodeAt(index)) % HASH_BUCKET_COUNT;
  }
  return hash;
}

/** Returns the term for a word that is not in `terms`. */
function getSubstituteTerm(
  words: string[],
  wordIndex: number,
  terms: Vocabulary['terms'],
): Term | undefined {
  const word = words[wordIndex]!;
  if (isNumberToken(word)) {
    return terms.get(getNumberShape(words, wordIndex));
  }
  // Some corpora lost their line breaks, so a line break would identify the corpus.
  if (word === '\n') {
    return undefined;
  }
  return { featureIndex: getPrefixFeatureIndex(word), topicIndex: null, lastMessageId: 0 };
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
    for (let otherPosition = 0; otherPosition <= position; otherPosition += 1) {
      const second = topicIndexes[otherPosition]!;
      const pairIndex = first < second ? first * topicCount + second : second * topicCount + first;
      indexes.push(TOPIC_PAIR_OFFSET + pairIndex);
    }
  }
}
