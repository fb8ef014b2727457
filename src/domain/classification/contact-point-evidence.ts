import { NO_EVIDENCE, type Evidence } from './evidence';
import type { Topic } from './topics';

const UNTRUSTED_LINK_EVIDENCE: Evidence = {
  scores: { transactions: 2.5, promotions: 1.5, spam: 4 },
  reasons: {},
};
/** People share links with a remark that has no topic of a business or a scam. */
const SHARED_LINK_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: 1 },
  reasons: {},
};
const PHONE_NUMBER_EVIDENCE: Evidence = {
  scores: { transactions: 1, promotions: 0, spam: 4 },
  reasons: {},
};
const LINK_AND_PHONE_NUMBER_EVIDENCE: Evidence = {
  scores: { transactions: 1, promotions: 1.5, spam: 5 },
  reasons: {},
};
const INSTRUCTION_EVIDENCE: Evidence = {
  scores: { transactions: -2, promotions: -0.5, spam: 0.5 },
  reasons: {},
};

export function hasContactPoint(topics: Set<Topic>): boolean {
  return topics.has('link') || topics.has('phoneNumber');
}

/** A scam needs a link or a number for its victim to use, and few personal messages have one. */
export function getContactPointEvidence(topics: Set<Topic>): Evidence {
  if (topics.has('phoneNumber')) {
    return topics.has('link') ? LINK_AND_PHONE_NUMBER_EVIDENCE : PHONE_NUMBER_EVIDENCE;
  }
  if (topics.has('link')) {
    return topics.size === 1 ? SHARED_LINK_EVIDENCE : UNTRUSTED_LINK_EVIDENCE;
  }
  return topics.has('navigation') || topics.has('verification')
    ? INSTRUCTION_EVIDENCE
    : NO_EVIDENCE;
}
