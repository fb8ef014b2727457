import { isNumberToken } from '../text/tokenize-text';
import { NO_EVIDENCE, type Evidence } from './evidence';
import type { Topic } from './topics';

const MAX_NAME_WORD_COUNT = 5;
/** US carriers require a business that texts from an ordinary number to give its name. */
const SIGNATURE_EVIDENCE: Evidence = {
  scores: { transactions: 2.5, promotions: 2.5, spam: 0 },
  reasons: {},
};
/** An opt-out notice marks a bulk message, whose sender hides behind the link if it gives no name. */
const UNSIGNED_BULK_EVIDENCE: Evidence = {
  scores: { transactions: 5, promotions: 1, spam: 6.5 },
  reasons: {},
};

/** Anyone can start a message with "Name:", so it counts only if `otherEvidence` has no spam reason. */
export function getSignatureEvidence(
  words: string[],
  topics: Set<Topic>,
  otherEvidence: Evidence[],
): Evidence {
  if (!startsWithName(words)) {
    return topics.has('optOut') && topics.has('link') ? UNSIGNED_BULK_EVIDENCE : NO_EVIDENCE;
  }
  return otherEvidence.every(({ reasons }) => !reasons.spam?.length)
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
