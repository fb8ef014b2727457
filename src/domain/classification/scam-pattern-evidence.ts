import { hasContactPoint } from './contact-point-evidence';
import { NO_EVIDENCE, type Evidence, type Scores } from './evidence';
import type { Reason } from './reason';
import type { Topic } from './topics';

type ScamPattern = { reason: Reason; allOf: Topic[]; anyOf: Topic[] };

const WAY_TO_RESPOND: Topic[] = ['link', 'phoneNumber', 'callback', 'messenger', 'navigation'];

/** Requests that neither businesses nor people usually make. */
const STRONG_PATTERNS: ScamPattern[] = [
  {
    reason: 'accountThreat',
    allOf: ['navigation', 'account'],
    anyOf: ['threat', 'suspicion', 'failure'],
  },
  { reason: 'detailsRequest', allOf: ['verification', 'account'], anyOf: ['navigation'] },
  { reason: 'detailsRequest', allOf: ['identity', 'reply'], anyOf: ['personalData', 'bank'] },
  { reason: 'scamWording', allOf: ['messenger'], anyOf: ['delivery', 'job', 'investment'] },
  { reason: 'detailsRequest', allOf: ['credentials'], anyOf: ['handover', 'reply'] },
  {
    reason: 'familyImpersonation',
    allOf: ['family', 'phone', 'novelty'],
    anyOf: ['mishap', 'money', 'repayment', 'payment', 'messenger'],
  },
  { reason: 'prizeLure', allOf: ['prize', 'currency'], anyOf: ['reply', 'claim'] },
  {
    reason: 'scamWording',
    allOf: ['wrongNumber'],
    anyOf: ['befriending', 'personalQuestion', 'investment'],
  },
];

/** A pretext and a request. Businesses also write these, but their senders outweigh the score. */
const WEAK_PATTERNS: ScamPattern[] = [
  { reason: 'urgentPaymentLink', allOf: ['link', 'payment'], anyOf: ['urgency'] },
  { reason: 'deliveryProblem', allOf: ['failure', 'delivery'], anyOf: ['link', 'verification'] },
  {
    reason: 'accountThreat',
    allOf: ['threat', 'account'],
    anyOf: ['link', 'verification', 'identity', 'payment'],
  },
  { reason: 'accountThreat', allOf: ['failure', 'account'], anyOf: ['link'] },
  { reason: 'accountThreat', allOf: ['suspicion', 'link'], anyOf: ['account', 'movement'] },
  { reason: 'legalThreat', allOf: ['penalty', 'payment'], anyOf: [...WAY_TO_RESPOND, 'currency'] },
  { reason: 'detailsRequest', allOf: ['verification', 'identity'], anyOf: WAY_TO_RESPOND },
  {
    reason: 'familyImpersonation',
    allOf: ['family', 'phone'],
    anyOf: ['link', 'phoneNumber', 'payment'],
  },
  { reason: 'investmentLure', allOf: ['investment'], anyOf: WAY_TO_RESPOND },
  { reason: 'jobLure', allOf: ['job', 'currency'], anyOf: WAY_TO_RESPOND },
  { reason: 'loanLure', allOf: ['loan'], anyOf: ['link', 'phoneNumber'] },
  { reason: 'loanLure', allOf: ['loan', 'payment'], anyOf: ['callback'] },
  { reason: 'prizeLure', allOf: ['prize', 'payment'], anyOf: ['currency'] },
  { reason: 'refundLure', allOf: ['refund'], anyOf: ['link', 'verification'] },
  {
    reason: 'prizeLure',
    allOf: ['prize'],
    anyOf: ['link', 'phoneNumber', 'webmail'],
  },
  { reason: 'refundLure', allOf: ['fortune'], anyOf: ['webmail'] },
  { reason: 'scamWording', allOf: ['premiumRate'], anyOf: ['phoneNumber'] },
  { reason: 'scamWording', allOf: ['secrecy'], anyOf: ['loyalty', 'investment', 'penalty'] },
  { reason: 'scamWording', allOf: ['adult'], anyOf: ['link', 'phoneNumber'] },
];
const MIN_PATTERN_TOPIC_COUNT = 2;
const STRONG_PATTERN_SCORES: Scores = { transactions: -1.5, promotions: -1, spam: 2 };
const WEAK_PATTERN_SCORES: Scores = { transactions: 0.5, promotions: -0.5, spam: 2.5 };
/** A warning about fraud repeats the wording of the scams that it describes. */
const FRAUD_WARNING_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: -1.5 },
  reasons: {},
};

export function getScamPatternEvidence(topics: Set<Topic>): Evidence {
  if (topics.size < MIN_PATTERN_TOPIC_COUNT) {
    return NO_EVIDENCE;
  }
  if (topics.has('warning') && !hasContactPoint(topics)) {
    return FRAUD_WARNING_EVIDENCE;
  }
  const strongReason = hasSafeAdvice(topics) ? null : findReason(topics, STRONG_PATTERNS);
  // A weak pattern names the pretext, which tells the user more.
  const reason = findReason(topics, WEAK_PATTERNS) ?? strongReason;
  if (reason === null) {
    return NO_EVIDENCE;
  }
  return {
    scores: strongReason === null ? WEAK_PATTERN_SCORES : STRONG_PATTERN_SCORES,
    reasons: { spam: [reason] },
  };
}

function hasSafeAdvice(topics: Set<Topic>): boolean {
  return topics.has('trustedLink') || topics.has('warning') || topics.has('officialChannel');
}

function findReason(topics: Set<Topic>, patterns: ScamPattern[]): Reason | null {
  for (let index = 0; index < patterns.length; index += 1) {
    const pattern = patterns[index]!;
    // Most patterns fail on their first topic, and testing it here saves a call each.
    if (topics.has(pattern.allOf[0]!) && matchesPattern(topics, pattern)) {
      return pattern.reason;
    }
  }
  return null;
}

function matchesPattern(topics: Set<Topic>, { allOf, anyOf }: ScamPattern): boolean {
  return allOf.every((topic) => topics.has(topic)) && anyOf.some((topic) => topics.has(topic));
}
