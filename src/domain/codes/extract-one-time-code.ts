import type { TokenizedText } from '../text/tokenize-text';
import {
  getContext,
  hasCodeNounAfter,
  isAbbreviationDot,
  isCodeNoun,
  isSentenceEnd,
  MAX_TOKENS_BEFORE_CODE,
  mentionsAuthentication,
} from './code-context';
import {
  ALERT_WORDS,
  CLAUSE_ENDS,
  CONNECTORS,
  COPULAS,
  ENTRY_VERBS,
  IDENTIFIER_NOUNS,
  NOUN_PHRASE_STARTS,
  OFFER_WORDS,
  OTHER_NUMBER_PREFIXES,
  OTHER_NUMBER_SUFFIXES,
  PURPOSE_WORDS,
} from './code-words';
import { findCodeCandidates, type CodeCandidate } from './find-code-candidates';

type Phrasing = (tokens: string[], candidate: CodeCandidate) => boolean;

const USUAL_CODE_LENGTH = 6;
const YEAR_PATTERN = /^(?:19\d|20[0-4])\d$/;
const MAX_TOKENS_FROM_PURPOSE = 7;
const MAX_LABEL_DISTANCE = 3;
const MAX_CONNECTOR_COUNT = 4;

/** The ways to introduce a code, from the most to the least certain. */
const PHRASINGS: Phrasing[] = [
  isDefinedAsCode,
  followsCodeNoun,
  completesCodeSentence,
  followsEntryVerb,
  startsCodeSentence,
  followsPurpose,
  standsAlone,
];

/** Returns the code as the user must type it. Digits lose the separators that group them. */
export function extractOneTimeCode(text: TokenizedText): string | null {
  const { tokens } = text;
  const candidates = findCodeCandidates(text).filter((candidate) => canBeCode(tokens, candidate));
  if (candidates.length === 0) {
    return null;
  }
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
  return !isOtherNumber && !(hasLetters && canBeCouponOrReference(tokens, startIndex));
}

function canBeCouponOrReference(tokens: string[], index: number): boolean {
  return (
    !mentionsAuthentication(tokens, index) ||
    getContext(tokens, index).some((token) => OFFER_WORDS.has(token))
  );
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
function followsEntryVerb(
  tokens: string[],
  { code, startIndex, endIndex }: CodeCandidate,
): boolean {
  const verb = tokens[tokens[startIndex - 1] === 'in' ? startIndex - 2 : startIndex - 1];
  // "Use 1000 points" counts something; a code is followed by a purpose or by nothing.
  const isWholeObject = endIndex === tokens.length || CLAUSE_ENDS.has(tokens[endIndex]);
  return (
    ENTRY_VERBS.has(verb) &&
    (isWholeObject ||
      code.length === USUAL_CODE_LENGTH ||
      mentionsAuthentication(tokens, startIndex))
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
function standsAlone(tokens: string[], candidate: CodeCandidate): boolean {
  const { startIndex, endIndex } = candidate;
  const context = getContext(tokens, startIndex);
  // Alerts end with warnings such as "Never share your OTP", after numbers that are not codes.
  if (!isUnlabelledNumber(tokens, candidate) || context.some((token) => ALERT_WORDS.has(token))) {
    return false;
  }
  const isStated = COPULAS.has(tokens[startIndex - 1]) || tokens[endIndex] === 'is';
  return (
    mentionsAuthentication(tokens, startIndex) &&
    (isStated || context.some((_token, index) => isCodeNoun(context, index)))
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
