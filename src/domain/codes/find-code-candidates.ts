import { isNumberToken, type TokenizedText } from '../text/tokenize-text';

/** Text with the form of a code. It spans the tokens from `startIndex` to before `endIndex`. */
export type CodeCandidate = {
  code: string;
  hasLetters: boolean;
  startIndex: number;
  endIndex: number;
};

/** "482913", "482-913", "4829 1375", "48 29 13", "4 8 2 9", with an optional label as in "G-482913". */
const DIGITS = String.raw`(?:[A-Z]{1,2}-)?(\d{3}[- ]\d{3}|\d{4}[- ]\d{4}|\d{4,8}|\d\d \d\d \d\d|\d(?: \d){3,7})`;
/** "K7R2QD", "k7m2q9xd", "K7R-2QD", but not a masked number such as "XX4821". */
const LETTERS_AND_DIGITS = String.raw`(?![Xx]+\d)(?=[A-Za-z-]{0,9}\d)(?=[\d-]{0,9}[A-Za-z])(?:[A-Z\d]{3,4}-[A-Z\d]{3,4}|[A-Z\d]{4,10}|[A-Za-z\d]{6,10})`;
/** "FGHJK", "QXT-PLM". Other upper-case words are not alone between an introduction and a full stop. */
const LETTERS = String.raw`(?<=(?:code is|code:|is:|[Kk]ey is) )(?:[A-Z]{5,6}|[A-Z]{3}-[A-Z]{3}|[A-Z]{4} [A-Z]{4})(?=[.\n]|$)`;
/** These exclude the parts of identifiers, amounts, dates, times and phone numbers. */
const START_BOUNDARY = String.raw`(?:(?<=\b(?:OTP|is))|(?<!\w|\d[-/.,:]|\d{3} (?=\d{3}\b)))(?!OTP|is\d)`;
const END_BOUNDARY = String.raw`(?=is\b|(?![\w@]|[-/.,:]\d))`;
const CANDIDATE_PATTERN = new RegExp(
  `${START_BOUNDARY}(?:${DIGITS}|${LETTERS_AND_DIGITS}|${LETTERS})${END_BOUNDARY}`,
  'y',
);

export function findCodeCandidates({
  text,
  lowerCaseText,
  tokens,
}: TokenizedText): CodeCandidate[] {
  const candidates: CodeCandidate[] = [];
  let candidate: CodeCandidate | null = null;
  let candidateEndOffset = 0;
  let tokenEndOffset = 0;
  let previousToken = '';
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index] ?? '';
    const offset = lowerCaseText.indexOf(token, tokenEndOffset);
    tokenEndOffset = offset + token.length;
    if (candidate !== null && offset < candidateEndOffset) {
      candidate.endIndex = index + 1;
    } else if (canStartCandidate(token, previousToken, lowerCaseText[tokenEndOffset] ?? '')) {
      CANDIDATE_PATTERN.lastIndex = offset;
      const match = CANDIDATE_PATTERN.exec(text);
      if (match !== null) {
        const digits = match[1];
        candidate = {
          code: digits?.replace(/\D/g, '') ?? match[0].replace(' ', ''),
          hasLetters: digits === undefined,
          startIndex: index,
          endIndex: index + 1,
        };
        candidateEndOffset = CANDIDATE_PATTERN.lastIndex;
        candidates.push(candidate);
      }
    }
    previousToken = token;
  }
  return candidates;
}

/** Spares most tokens the regular expression. `nextCharacter` directly follows the token. */
function canStartCandidate(token: string, previousToken: string, nextCharacter: string): boolean {
  return (
    isNumberToken(token) ||
    (nextCharacter !== ' ' && (nextCharacter === '-' || isNumberToken(nextCharacter))) ||
    previousToken === ':' ||
    previousToken === 'is'
  );
}
