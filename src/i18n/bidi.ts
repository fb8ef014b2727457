import { getLanguage } from './i18n';
import { getDirection } from './languages';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps the sign, symbol and digit groups of `text` in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return getDirection(getLanguage()) === 'rtl'
    ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}
