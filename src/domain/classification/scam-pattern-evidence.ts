import { NO_EVIDENCE, type Evidence, type Scores } from './evidence';
import type { Reason } from './reason';
import type { Topic } from './topics';

type ScamPattern = { reason: Reason; allOf: Topic[]; anyOf: Topic[] };

const WAY_TO_RESPOND: Topic[] = ['link', 'phoneNumber', 'callback', 'navigation'];

/** A pretext and a request. Businesses also write these, but their senders outweigh the score. */
const SCAM_PATTERNS: ScamPattern[] = [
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
  { reason: 'prizeLure', allOf: ['prize'], anyOf: ['link', 'phoneNumber', 'webmail'] },
  { reason: 'refundLure', allOf: ['fortune'], anyOf: ['webmail'] },
  { reason: 'scamWording', allOf: ['premiumRate'], anyOf: ['phoneNumber'] },
  { reason: 'scamWording', allOf: ['secrecy'], anyOf: ['loyalty', 'investment', 'penalty'] },
  { reason: 'scamWording', allOf: ['adult'], anyOf: ['link', 'phoneNumber'] },
];
const MIN_PATTERN_TOPIC_COUNT = 2;
const SCAM_PATTERN_SCORES: Scores = { transactions: 1, promotions: -3, spam: 2.5 };

export function getScamPatternEvidence(topics: Set<Topic>): Evidence {
  if (topics.size < MIN_PATTERN_TOPIC_COUNT) {
    return NO_EVIDENCE;
  }
  for (let index = 0; index < SCAM_PATTERNS.length; index += 1) {
    const pattern = SCAM_PATTERNS[index]!;
    // Most patterns fail on their first topic, and testing it here saves a call each.
    if (topics.has(pattern.allOf[0]!) && matchesPattern(topics, pattern)) {
      return { scores: SCAM_PATTERN_SCORES, reasons: { spam: [pattern.reason] } };
    }
  }
  return NO_EVIDENCE;
}

function matchesPattern(topics: Set<Topic>, { allOf, anyOf }: ScamPattern): boolean {
  return allOf.every((topic) => topics.has(topic)) && anyOf.some((topic) => topics.has(topic));
}
