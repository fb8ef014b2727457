import type { Direction } from '../i18n/languages';

const LETTER_PATTERN = /\p{L}/u;
/** The Unicode blocks from Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Aligns a Text by the first letter of `text`. Without it, Android aligns by the app's language. */
export function getDirectionStyle(text: string): { direction: Direction } {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return { direction: RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr' };
}
