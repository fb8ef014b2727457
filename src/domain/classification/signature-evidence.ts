import { isNumberToken } from '../text/tokenize-text';
import { NO_EVIDENCE, type Evidence } from './evidence';

const MAX_NAME_WORD_COUNT = 5;
/** US carriers require a business that texts from an ordinary number to give its name. */
const SIGNATURE_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: -0.5 },
  reasons: {},
};

/** Anyone can start a message with "Name:", so it counts only if `otherEvidence` has no spam reason. */
export function getSignatureEvidence(words: string[], otherEvidence: Evidence[]): Evidence {
  return startsWithName(words) && otherEvidence.every(({ reasons }) => !reasons.spam?.length)
    ? SIGNATURE_EVIDENCE
    : NO_EVIDENCE;
}

function startsWithName(words: string[]): boolean {
  const colonIndex = words.indexOf(':');
  // A colon after a number is part of a time.
  return (
    colonIndex > 0 &&
    colonIndex <= MAX_NAME_WORD_COUNT &&
    !isNumberToken(words[colonIndex - 1] ?? '')
  );
}
