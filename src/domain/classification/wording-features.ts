import type { AssessedLink } from '../links/find-assessed-links';
import type { TokenizedText } from '../text/tokenize-text';
import { listTopicWords, TOPICS, type Topic } from './topics';

export type Vocabulary = Map<string, Term>;

type Term = { index: number; topicIndex: number | null };

export type WordingFeatures = {
  /** Indexes into the model's weights: word pairs, then topic pairs, then words. */
  indexes: Set<number>;
  topics: Set<Topic>;
};

const WORD_PAIR_BUCKET_COUNT = 131_071;
const WORD_PAIR_HASH_MULTIPLIER = 20_011;
const TOPIC_PAIR_OFFSET = WORD_PAIR_BUCKET_COUNT;
const WORD_OFFSET = TOPIC_PAIR_OFFSET + TOPICS.length ** 2;

/** Indexed by digit count. The value of a number says nothing about the next message. */
const INTEGER_SHAPES = ['', '<1>', '<2>', '<3>', '<4>', '<5>', '<6>', '<7-9>', '<7-9>', '<7-9>'];
const START_TERM: Term = { index: 0, topicIndex: null };

export function createVocabulary(words: string[]): Vocabulary {
  const topicIndexes = new Map(
    TOPICS.flatMap((topic, index) => listTopicWords(topic).map((word) => [word, index])),
  );
  return new Map(
    words.map((word, index) => [
      word,
      { index: index + 1, topicIndex: topicIndexes.get(word) ?? null },
    ]),
  );
}

export function countFeatures(vocabulary: Vocabulary): number {
  return WORD_OFFSET + vocabulary.size + 1;
}

/** Returns the placeholder for a token that is not in the vocabulary. */
export function getTokenShape(token: string): string {
  if (token < '0' || token >= ':') {
    return '<word>';
  }
  if (token.includes('.') || token.includes(',')) {
    return '<decimal>';
  }
  return INTEGER_SHAPES[token.length] ?? '<10+>';
}

/** Replaces the tokens of each link with one placeholder, since a URL's spelling is not wording. */
export function maskLinks(
  { tokens, lowerCaseText }: TokenizedText,
  links: AssessedLink[],
): string[] {
  if (links.length === 0) {
    return tokens;
  }
  const words: string[] = [];
  let linkIndex = 0;
  let endOffset = 0;
  for (const token of tokens) {
    endOffset = lowerCaseText.indexOf(token, endOffset) + token.length;
    const link = links[linkIndex];
    if (link === undefined || endOffset <= link.startOffset) {
      words.push(token);
    } else if (endOffset >= link.endOffset) {
      words.push(link.kind === 'trusted' ? '<trusted-link>' : '<link>');
      linkIndex += 1;
    }
  }
  return words;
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
    const term = vocabulary.get(word) ?? vocabulary.get(getTokenShape(word)) ?? START_TERM;
    indexes.add(WORD_OFFSET + term.index);
    indexes.add(
      (previousTerm.index * WORD_PAIR_HASH_MULTIPLIER + term.index) % WORD_PAIR_BUCKET_COUNT,
    );
    if (term.topicIndex !== null && !topicIndexes.includes(term.topicIndex)) {
      topicIndexes.push(term.topicIndex);
    }
    previousTerm = term;
  }
  for (const first of topicIndexes) {
    for (const second of topicIndexes) {
      if (first <= second) {
        indexes.add(TOPIC_PAIR_OFFSET + first * TOPICS.length + second);
      }
    }
  }
  return { indexes, topics: new Set(topicIndexes.map((index) => TOPICS[index] as Topic)) };
}
