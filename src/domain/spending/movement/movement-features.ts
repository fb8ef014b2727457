import { KEYWORD_TAGS, type Keyword, type Vocabulary } from '../terms/vocabulary';

const TAG_COUNT = KEYWORD_TAGS.length;
const HEAD_PAIR_OFFSET = TAG_COUNT ** 2;
const PHRASE_OFFSET = 2 * TAG_COUNT ** 2;
const SENTENCE_START_OFFSET = KEYWORD_TAGS.indexOf('stop') * TAG_COUNT;

export function countFeatures({ keywords }: Vocabulary): number {
  return PHRASE_OFFSET + keywords.length;
}

export function getPhraseFeatureIndex({ phraseIndex }: Keyword): number {
  return PHRASE_OFFSET + phraseIndex;
}

/**
 * Returns three feature indexes for each keyword: its phrase, its tag paired with the previous tag,
 * and its tag paired with the last head, as "account" is with "debited" in "debited from account".
 */
export function listFeatureIndexes(keywords: Keyword[]): number[] {
  const featureIndexes: number[] = [];
  let pairOffset = SENTENCE_START_OFFSET;
  let headOffset = HEAD_PAIR_OFFSET + pairOffset;
  for (let index = 0; index < keywords.length; index++) {
    const { tagIndex, phraseIndex, isFiller, isHead } = keywords[index]!;
    featureIndexes.push(PHRASE_OFFSET + phraseIndex, pairOffset + tagIndex, headOffset + tagIndex);
    if (!isFiller) {
      pairOffset = tagIndex * TAG_COUNT;
    }
    if (isHead) {
      headOffset = HEAD_PAIR_OFFSET + pairOffset;
    }
  }
  return featureIndexes;
}
