import { once } from 'es-toolkit';

import type { TokenizedText } from '../text/tokenize-text';
import { listTranslatedTopicWords, TOPICS } from './topics';

const ACCENTED_LETTERS = String.raw`\u00e0-\u024f\u03ac-\u03af\u03cc-\u03ce\u1e00-\u1eff`;
const CHINESE_AND_JAPANESE = String.raw`\u3040-\u9fff`;
const UNSPACED_LETTERS = String.raw`\u0e01-\u0e3a\u0e40-\u0e4e${CHINESE_AND_JAPANESE}`;
/** A consonant with its vowels and tone marks. */
const THAI_CLUSTER = String.raw`[\u0e40-\u0e44]?[\u0e01-\u0e2e][\u0e30-\u0e3a\u0e47-\u0e4e]*`;

const AFFECTED_LETTER_PATTERN = new RegExp(`[${ACCENTED_LETTERS}${UNSPACED_LETTERS}]`);
const ACCENTED_LETTER_PATTERN = new RegExp(`[${ACCENTED_LETTERS}]`, 'g');
const UNSPACED_LETTER_PATTERN = new RegExp(`[${UNSPACED_LETTERS}]`);
const CHARACTER_GAP_PATTERN = new RegExp(
  `(?<=[${CHINESE_AND_JAPANESE}]) (?=[${CHINESE_AND_JAPANESE}])`,
  'g',
);
/** Unicode gives these letters no decomposition. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l' };

const getWordPattern = once(() => {
  const topicWords = TOPICS.flatMap(listTranslatedTopicWords)
    .filter((word) => UNSPACED_LETTER_PATTERN.test(word))
    .sort((first, second) => second.length - first.length);
  return new RegExp(
    `(?=[${UNSPACED_LETTERS}])(?:${topicWords.join('|')}|${THAI_CLUSTER}|.)|[^ ${UNSPACED_LETTERS}]+`,
    'g',
  );
});

export function needsNormalization({ isPlain, lowerCaseText }: TokenizedText): boolean {
  return !isPlain && AFFECTED_LETTER_PATTERN.test(lowerCaseText);
}

/**
 * Removes accents, which people often omit. In the scripts that have no spaces, separates the topic
 * words and splits the remainder into characters.
 */
export function normalizeWords(words: string[]): string[] {
  const text = removeAccents(words.join(' ')).replace(CHARACTER_GAP_PATTERN, '');
  return text.match(getWordPattern()) ?? [];
}

export function removeAccents(text: string): string {
  return text.replace(
    ACCENTED_LETTER_PATTERN,
    (letter) => BASE_LETTERS[letter] ?? letter.normalize('NFD').charAt(0),
  );
}
