import { normalizeText } from './normalize-text';

export type TokenizedText = {
  /** The body in NFKC form without invisible characters, in its original letter case. */
  text: string;
  /** `text` in lower case. An offset into one is valid in the other. */
  lowerCaseText: string;
  /**
   * Substrings of `lowerCaseText`: runs of letters, numbers with their inner `,` and `.`, line
   * breaks, and single symbols. "Rs.1,250.00 A/c XX12" gives `rs . 1,250.00 a / c xx 12`.
   */
  tokens: string[];
  /** True when the body has only ASCII and common symbols, and so no accents or other scripts. */
  isPlain: boolean;
};

const ZERO_CODE = '0'.charCodeAt(0);
const NINE_CODE = '9'.charCodeAt(0);
/** ASCII and the common symbols that `normalizeText` leaves unchanged. */
const PLAIN_TEXT_PATTERN = /^[\0-\x7f–—‘’“”•€₹]*$/;
const PLAIN_TOKEN_PATTERN = /[a-z]+|\d+(?:[,.]\d+)*|[\n!-~–-₹]/g;
/** Chinese and Japanese have no spaces, so each of their characters is a token. */
const UNICODE_TOKEN_PATTERN = /[\u3040-\u9fff]|[\p{L}\p{M}]+|\d+(?:[,.]\d+)*|\n|\S/gu;

export function tokenizeText(body: string): TokenizedText {
  const isPlain = PLAIN_TEXT_PATTERN.test(body);
  const text = isPlain ? body : normalizeText(body);
  const lowerCaseText = text.toLowerCase();
  const tokens = lowerCaseText.match(isPlain ? PLAIN_TOKEN_PATTERN : UNICODE_TOKEN_PATTERN) ?? [];
  return { text, lowerCaseText, tokens, isPlain };
}

export function isNumberToken(token: string): boolean {
  const characterCode = token.charCodeAt(0);
  return characterCode >= ZERO_CODE && characterCode <= NINE_CODE;
}
