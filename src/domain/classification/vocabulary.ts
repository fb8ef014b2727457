import { getStem, getStemLength } from './stems';
import { PHRASE_SEPARATOR, TOPICS } from './topics';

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
  /** The terms that replace this one at the start of a phrase. */
  phrasesByNextWord: Map<string | undefined, Term> | null;
  /** Detects a repeated word faster than a Set for each message does. */
  lastMessageId: number;
};

// The model's features are the hash buckets, then the topic pairs, then the words.
/** Word pairs and word prefixes share these buckets. */
export const HASH_BUCKET_COUNT = 225_023;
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
    // Phones type a curly apostrophe, which the corpora rarely have.
    term = createTerm(vocabulary, word === '’' ? "'" : word);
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
function createTerm(vocabulary: Vocabulary, word: string): Term {
  const index = findWordIndex(vocabulary, word);
  if (index !== null) {
    return createKnownTerm(vocabulary, index);
  }
  const stem = getStem(word);
  const stemIndex = stem === word ? null : findWordIndex(vocabulary, stem);
  return {
    featureIndex: getPrefixFeatureIndex(word),
    topicIndex: stemIndex === null ? null : getTopicIndex(vocabulary, stemIndex),
    phrasesByNextWord: null,
    lastMessageId: 0,
  };
}

function createKnownTerm(vocabulary: Vocabulary, index: number): Term {
  return {
    featureIndex: WORD_OFFSET + index,
    topicIndex: getTopicIndex(vocabulary, index),
    phrasesByNextWord: indexPhrases(vocabulary, index),
    lastMessageId: 0,
  };
}

function getTopicIndex({ wordTopics }: Vocabulary, wordIndex: number): number | null {
  return wordTopics[wordIndex] === ' ' ? null : wordTopics.charCodeAt(wordIndex) - FIRST_TOPIC_CODE;
}

/** `PHRASE_SEPARATOR` sorts before every letter, so a word's phrases directly follow the word. */
function indexPhrases(vocabulary: Vocabulary, wordIndex: number): Term['phrasesByNextWord'] {
  const { sortedWords } = vocabulary;
  const prefix = sortedWords[wordIndex] + PHRASE_SEPARATOR;
  let phrases: Term['phrasesByNextWord'] = null;
  for (let index = wordIndex + 1; sortedWords[index]?.startsWith(prefix); index += 1) {
    phrases ??= new Map();
    phrases.set(sortedWords[index]!.slice(prefix.length), createKnownTerm(vocabulary, index));
  }
  return phrases;
}

function findWordIndex({ sortedWords }: Vocabulary, word: string): number | null {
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
  return sortedWords[lowIndex] === word ? lowIndex : null;
}
