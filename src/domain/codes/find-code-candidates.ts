import { isNumberToken, type TokenizedText } from '../text/tokenize-text';

/** Text with the form of a code. It spans the tokens from `startIndex` to before `endIndex`. */
export type CodeCandidate = {
  code: string;
  hasLetters: boolean;
  startIndex: number;
  endIndex: number;
};

// The lookarounds exclude the parts of amounts, dates, times and phone numbers.
const CANDIDATE_PATTERN =
  /(?<!\w|\d[-/.,:]|\d{3} (?=\d{3}\b))(?:(?:[A-Z]{1,2}-)?(\d{3}[- ]\d{3}|\d{4}-\d{4}|\d{4,8})|(?!X+\d)(?=[A-Z]{0,9}\d)(?=\d{0,9}[A-Z])([A-Z\d]{4,10}))(?!\w|[-/.,:]\d)/y;

export function findCodeCandidates({
  text,
  lowerCaseText,
  tokens,
}: TokenizedText): CodeCandidate[] {
  const candidates: CodeCandidate[] = [];
  let candidate: CodeCandidate | null = null;
  let candidateEndOffset = 0;
  let tokenEndOffset = 0;
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index] ?? '';
    const offset = lowerCaseText.indexOf(token, tokenEndOffset);
    tokenEndOffset = offset + token.length;
    if (candidate !== null && offset < candidateEndOffset) {
      candidate.endIndex = index + 1;
    } else if (canStartCandidate(token, tokens[index + 1] ?? '')) {
      CANDIDATE_PATTERN.lastIndex = offset;
      const match = CANDIDATE_PATTERN.exec(text);
      if (match !== null) {
        const [, digits = '', lettersAndDigits] = match;
        candidate = {
          code: lettersAndDigits ?? digits.replace(/\D/, ''),
          hasLetters: lettersAndDigits !== undefined,
          startIndex: index,
          endIndex: index + 1,
        };
        candidateEndOffset = CANDIDATE_PATTERN.lastIndex;
        candidates.push(candidate);
      }
    }
  }
  return candidates;
}

/** Spares most tokens the regular expression. */
function canStartCandidate(token: string, nextToken: string): boolean {
  return isNumberToken(token) || isNumberToken(nextToken) || nextToken === '-';
}
