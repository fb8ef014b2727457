import { NO_EVIDENCE, type Evidence } from './evidence';
import type { Topic } from './topics';

const UNTRUSTED_LINK_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0.5, spam: 1.5 },
  reasons: {},
};
/** People share links with a remark that has no topic of a business or a scam. */
const SHARED_LINK_EVIDENCE: Evidence = {
  scores: { transactions: -1, promotions: -1, spam: 0 },
  reasons: {},
};
const PHONE_NUMBER_EVIDENCE: Evidence = {
  scores: { transactions: -1, promotions: -2, spam: 3 },
  reasons: {},
};
const INSTRUCTION_EVIDENCE: Evidence = {
  scores: { transactions: -1.5, promotions: -1, spam: 1.5 },
  reasons: {},
};

export function hasContactPoint(topics: Set<Topic>): boolean {
  return topics.has('link') || topics.has('phoneNumber');
}

/** A scam needs a link or a number for its victim to use, and few personal messages have one. */
export function getContactPointEvidence(topics: Set<Topic>): Evidence {
  if (topics.has('link')) {
    return topics.size === 1 ? SHARED_LINK_EVIDENCE : UNTRUSTED_LINK_EVIDENCE;
  }
  if (topics.has('phoneNumber')) {
    return PHONE_NUMBER_EVIDENCE;
  }
  return topics.has('navigation') || topics.has('verification')
    ? INSTRUCTION_EVIDENCE
    : NO_EVIDENCE;
}
