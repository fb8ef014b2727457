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
  /** True when the body has only ASCII, Devanagari and common symbols. */
  isPlain: boolean;
};

const ZERO_CODE = '0'.charCodeAt(0);
const NINE_CODE = '9'.charCodeAt(0);
// Besides ASCII, the common characters that `normalizeText` leaves unchanged.
const PLAIN_SYMBOLS = '–—‘’“”•€₹।';
const PLAIN_DEVANAGARI = '\u0900-\u093b\u093d-\u0957';
/** Any other character starts a last token that holds the rest of the text, which saves a pass. */
const PLAIN_TOKEN_PATTERN = new RegExp(
  String.raw`[a-z]+|\d+(?:[,.]\d+)*|[\n!-~${PLAIN_SYMBOLS}]|[${PLAIN_DEVANAGARI}]+|[^\0-\x7f][^]*`,
  'g',
);
const PLAIN_START_PATTERN = new RegExp(`^[${PLAIN_SYMBOLS}${PLAIN_DEVANAGARI}]`);
/** Chinese and Japanese have no spaces, so each of their characters is a token. */
const UNICODE_TOKEN_PATTERN = /[\u3040-\u9fff]|[\p{L}\p{M}]+|\d+(?:[,.]\d+)*|\n|\S/gu;

export function tokenizeText(body: string): TokenizedText {
  const lowerCaseBody = body.toLowerCase();
  const plainTokens = lowerCaseBody.match(PLAIN_TOKEN_PATTERN) ?? [];
  const lastToken = plainTokens.at(-1) ?? '';
  if (lastToken < '\x80' || PLAIN_START_PATTERN.test(lastToken)) {
    return { text: body, lowerCaseText: lowerCaseBody, tokens: plainTokens, isPlain: true };
  }
  const text = normalizeText(body);
  const lowerCaseText = text === body ? lowerCaseBody : text.toLowerCase();
  const tokens = lowerCaseText.match(UNICODE_TOKEN_PATTERN) ?? [];
  return { text, lowerCaseText, tokens, isPlain: false };
}

export function isNumberToken(token: string): boolean {
  const characterCode = token.charCodeAt(0);
  return characterCode >= ZERO_CODE && characterCode <= NINE_CODE;
}
