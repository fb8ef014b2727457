import type { TokenizedText } from '../text/tokenize-text';
import {
  ABBREVIATIONS,
  ALERT_WORDS,
  AUTHENTICATION_WORDS,
  CONNECTORS,
  COPULAS,
  ENTRY_VERBS,
  GENERAL_CODE_NOUNS,
  IDENTIFIER_NOUNS,
  NOUN_PHRASE_STARTS,
  ONE_TIME_CODE_NOUNS,
  OTHER_CODE_QUALIFIERS,
  OTHER_NUMBER_PREFIXES,
  OTHER_NUMBER_SUFFIXES,
  PURPOSE_WORDS,
} from './code-words';
import { findCodeCandidates, type CodeCandidate } from './find-code-candidates';

type Phrasing = (tokens: string[], candidate: CodeCandidate) => boolean;

const USUAL_CODE_LENGTH = 6;
const YEAR_PATTERN = /^(?:19|20)\d\d$/;
const MAX_TOKENS_FROM_PURPOSE = 7;
const MAX_LABEL_DISTANCE = 3;
const MAX_CONNECTOR_COUNT = 4;
const MAX_TOKENS_AFTER_CODE = 12;
const MAX_TOKENS_BEFORE_CODE = 45;

/** The ways to introduce a code, from the most to the least certain. */
const PHRASINGS: Phrasing[] = [
  isDefinedAsCode,
  followsCodeNoun,
  completesCodeSentence,
  followsEntryVerb,
  startsCodeSentence,
  followsPurpose,
  isAloneWithCodeNoun,
];

/** Returns the code as the user must type it, without separators. */
export function extractOneTimeCode(text: TokenizedText): string | null {
  const { tokens } = text;
  const candidates = findCodeCandidates(text).filter((candidate) => canBeCode(tokens, candidate));
  for (const phrasing of PHRASINGS) {
    const match = candidates.find((candidate) => phrasing(tokens, candidate));
    if (match !== undefined) {
      return match.code;
    }
  }
  return null;
}

function canBeCode(tokens: string[], { startIndex, endIndex, hasLetters }: CodeCandidate): boolean {
  const prefixIndex = isAbbreviationDot(tokens, startIndex - 1) ? startIndex - 2 : startIndex - 1;
  const isOtherNumber =
    (OTHER_NUMBER_PREFIXES.has(tokens[prefixIndex]) && !introducesCode(tokens, prefixIndex)) ||
    OTHER_NUMBER_SUFFIXES.has(tokens[endIndex]);
  // Coupons and booking references also mix letters and digits.
  return !isOtherNumber && (!hasLetters || mentionsAuthentication(tokens, startIndex));
}

/** "OTP no. 4821", "type in 4821", "*4821*" */
function introducesCode(tokens: string[], index: number): boolean {
  return (
    (tokens[index] === '*' && tokens[index + 2] === '*') ||
    (tokens[index] === 'no' && isCodeNoun(tokens, index - 1)) ||
    (tokens[index] === 'in' && ENTRY_VERBS.has(tokens[index - 1]))
  );
}

/** "482913 is your login code" */
function isDefinedAsCode(tokens: string[], { endIndex }: CodeCandidate): boolean {
  const isDefinition = tokens[endIndex] === 'is' || tokens[endIndex] === 'as';
  const hasNounPhrase =
    NOUN_PHRASE_STARTS.has(tokens[endIndex + 1]) || isCodeNoun(tokens, endIndex + 1);
  return isDefinition && hasNounPhrase && hasCodeNounAfter(tokens, endIndex);
}

/** "OTP: 482913" */
function followsCodeNoun(tokens: string[], { startIndex }: CodeCandidate): boolean {
  let index = startIndex - 1;
  while (CONNECTORS.has(tokens[index]) && index >= startIndex - MAX_CONNECTOR_COUNT) {
    index -= 1;
  }
  return isCodeNoun(tokens, index);
}

/** "The OTP for your payment of Rs 500 is 482913" */
function completesCodeSentence(tokens: string[], { startIndex }: CodeCandidate): boolean {
  const copulaIndex = tokens[startIndex - 1] === '\n' ? startIndex - 2 : startIndex - 1;
  if (!COPULAS.has(tokens[copulaIndex])) {
    return false;
  }
  const minIndex = Math.max(0, startIndex - MAX_TOKENS_BEFORE_CODE);
  for (let index = copulaIndex; index >= minIndex && !isSentenceEnd(tokens, index); index -= 1) {
    if (isCodeNoun(tokens, index)) {
      return true;
    }
  }
  return false;
}

/** "Enter 482913 to sign in" */
function followsEntryVerb(tokens: string[], { code, startIndex }: CodeCandidate): boolean {
  const verb = tokens[tokens[startIndex - 1] === 'in' ? startIndex - 2 : startIndex - 1];
  return (
    ENTRY_VERBS.has(verb) &&
    (code.length === USUAL_CODE_LENGTH || mentionsAuthentication(tokens, startIndex))
  );
}

/** "482913 आपका OTP है" */
function startsCodeSentence(tokens: string[], { startIndex, endIndex }: CodeCandidate): boolean {
  const startsClause = startIndex === 0 || CONNECTORS.has(tokens[startIndex - 1]);
  return (
    startsClause && hasCodeNounAfter(tokens, endIndex) && mentionsAuthentication(tokens, startIndex)
  );
}

/** "Verify your number with 482913" */
function followsPurpose(tokens: string[], candidate: CodeCandidate): boolean {
  const { startIndex } = candidate;
  const minIndex = Math.max(0, startIndex - MAX_TOKENS_FROM_PURPOSE);
  for (let index = startIndex - 1; index >= minIndex && !isSentenceEnd(tokens, index); index -= 1) {
    if (PURPOSE_WORDS.has(tokens[index])) {
      return isUnlabelledNumber(tokens, candidate);
    }
  }
  return false;
}

/** "Never share this code. 482913" */
function isAloneWithCodeNoun(tokens: string[], candidate: CodeCandidate): boolean {
  const { startIndex } = candidate;
  if (!isUnlabelledNumber(tokens, candidate)) {
    return false;
  }
  const context = getContext(tokens, startIndex);
  // Alerts end with warnings such as "Never share your OTP", after numbers that are not codes.
  const isAlert = context.some((token) => ALERT_WORDS.has(token));
  return (
    !isAlert &&
    context.some((_, index) => isCodeNoun(context, index)) &&
    mentionsAuthentication(tokens, startIndex)
  );
}

function isUnlabelledNumber(
  tokens: string[],
  { code, hasLetters, startIndex }: CodeCandidate,
): boolean {
  const label = tokens.slice(Math.max(0, startIndex - MAX_LABEL_DISTANCE), startIndex);
  return (
    !hasLetters && !YEAR_PATTERN.test(code) && !label.some((token) => IDENTIFIER_NOUNS.has(token))
  );
}

function hasCodeNounAfter(tokens: string[], startIndex: number): boolean {
  const endIndex = Math.min(tokens.length, startIndex + MAX_TOKENS_AFTER_CODE);
  for (let index = startIndex; index < endIndex && !isSentenceEnd(tokens, index); index += 1) {
    if (isCodeNoun(tokens, index)) {
      return true;
    }
  }
  return false;
}

function isCodeNoun(tokens: string[], index: number): boolean {
  if (!GENERAL_CODE_NOUNS.has(tokens[index])) {
    return ONE_TIME_CODE_NOUNS.has(tokens[index]);
  }
  const qualifier = tokens[index - 1];
  // In India a "PIN code" is usually a postal code.
  return qualifier === 'pin'
    ? mentionsAuthentication(tokens, index)
    : !OTHER_CODE_QUALIFIERS.has(qualifier);
}

function mentionsAuthentication(tokens: string[], index: number): boolean {
  return getContext(tokens, index).some(
    (token) => AUTHENTICATION_WORDS.has(token) || ONE_TIME_CODE_NOUNS.has(token),
  );
}

function getContext(tokens: string[], index: number): string[] {
  return tokens.slice(
    Math.max(0, index - MAX_TOKENS_BEFORE_CODE),
    index + 2 * MAX_TOKENS_AFTER_CODE,
  );
}

function isSentenceEnd(tokens: string[], index: number): boolean {
  const isHostnameDot = tokens[index + 1] === 'com' || tokens[index + 1] === 'in';
  return tokens[index] === '.' && !isAbbreviationDot(tokens, index) && !isHostnameDot;
}

function isAbbreviationDot(tokens: string[], index: number): boolean {
  return tokens[index] === '.' && ABBREVIATIONS.has(tokens[index - 1]);
}
