import type { TokenizedText } from '../text/tokenize-text';

const CODE_PATTERN =
  /\b(\d{4,8}) is (?:your|the)\b|\b(?:otp|code|passcode|pin)\b(?:[^\n]{0,80}? is)?[ :-]{1,3}(\d{4,8})\b/;

export function extractOneTimeCode({ lowerCaseText }: TokenizedText): string | null {
  const match = CODE_PATTERN.exec(lowerCaseText);
  return match?.[1] ?? match?.[2] ?? null;
}
