import {
  ABBREVIATIONS,
  AUTHENTICATION_WORDS,
  BOOKING_WORDS,
  GENERAL_CODE_NOUNS,
  ONE_TIME_CODE_NOUNS,
  OTHER_CODE_QUALIFIERS,
} from './code-words';

// Bounded windows keep the work per candidate constant, however long the message is.
export const MAX_TOKENS_BEFORE_CODE = 45;
const MAX_TOKENS_AFTER_CODE = 12;

export function hasCodeNounAfter(tokens: string[], startIndex: number): boolean {
  const endIndex = Math.min(tokens.length, startIndex + MAX_TOKENS_AFTER_CODE);
  for (let index = startIndex; index < endIndex && !isSentenceEnd(tokens, index); index += 1) {
    if (isCodeNoun(tokens, index)) {
      return true;
    }
  }
  return false;
}

export function isCodeNoun(tokens: string[], index: number): boolean {
  if (!GENERAL_CODE_NOUNS.has(tokens[index])) {
    return ONE_TIME_CODE_NOUNS.has(tokens[index]);
  }
  const qualifier = tokens[index - 1];
  // In India a "PIN code" is usually a postal code.
  return qualifier === 'pin'
    ? mentionsAuthentication(tokens, index)
    : !OTHER_CODE_QUALIFIERS.has(qualifier);
}

export function mentionsAuthentication(tokens: string[], index: number): boolean {
  const context = getContext(tokens, index);
  if (context.some((token) => AUTHENTICATION_WORDS.has(token) || ONE_TIME_CODE_NOUNS.has(token))) {
    return true;
  }
  // Airlines and hotels call a booking reference a confirmation code.
  return (
    context.includes('confirmation') &&
    context.includes('code') &&
    !context.some((token) => BOOKING_WORDS.has(token))
  );
}

export function getContext(tokens: string[], index: number): string[] {
  return tokens.slice(
    Math.max(0, index - MAX_TOKENS_BEFORE_CODE),
    index + 2 * MAX_TOKENS_AFTER_CODE,
  );
}

export function isSentenceEnd(tokens: string[], index: number): boolean {
  const isHostnameDot = tokens[index + 1] === 'com' || tokens[index + 1] === 'in';
  return tokens[index] === '.' && !isAbbreviationDot(tokens, index) && !isHostnameDot;
}

export function isAbbreviationDot(tokens: string[], index: number): boolean {
  return tokens[index] === '.' && ABBREVIATIONS.has(tokens[index - 1]);
}
