// The first characters of Unicode blocks.
const GREEK_START = '\u0370';
const HEBREW_START = '\u0590';
const TAMIL_START = '\u0b80';
const HANGUL_START = '\uac00';
const ARABIC_ARTICLE = 'ال';

/** Returns how many leading characters usually identify a word in the script of `word`. */
export function getStemLength(word: string): number {
  if (word < GREEK_START || word.startsWith(ARABIC_ARTICLE)) {
    return 6;
  }
  if (word >= HANGUL_START) {
    return 2;
  }
  // The range holds Hebrew, Arabic and the scripts of northern India.
  return word >= HEBREW_START && word < TAMIL_START ? 4 : 5;
}

export function getStem(word: string): string {
  return word.slice(0, getStemLength(word));
}
