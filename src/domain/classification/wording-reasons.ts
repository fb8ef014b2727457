import type { Reason } from './reason';
import type { Topic } from './topics';

/** A reason, and the topics that must all be present for it to be true. */
type ReasonRule = [Reason, ...Topic[]];

const SCAM_RULES: ReasonRule[] = [
  ['urgentPaymentLink', 'payment', 'link', 'urgency'],
  ['deliveryProblem', 'delivery', 'failure'],
  ['accountThreat', 'account', 'threat'],
  ['accountThreat', 'account', 'suspicion'],
  ['legalThreat', 'penalty'],
  ['detailsRequest', 'verification', 'identity'],
  ['familyImpersonation', 'family', 'phone'],
  ['loanLure', 'loan'],
  ['investmentLure', 'investment'],
  ['refundLure', 'refund'],
  ['jobLure', 'job'],
  ['prizeLure', 'prize'],
];

const TRANSACTION_RULES: ReasonRule[] = [
  ['billWording', 'bill', 'currency'],
  ['paymentWording', 'movement', 'currency'],
  ['paymentWording', 'ledger', 'account'],
  ['deliveryWording', 'delivery'],
  ['bookingWording', 'booking'],
];

export function getScamReason(topics: Set<Topic>): Reason {
  return findReason(SCAM_RULES, topics) ?? 'scamWording';
}

export function getTransactionReason(topics: Set<Topic>): Reason {
  return findReason(TRANSACTION_RULES, topics) ?? 'noticeWording';
}

function findReason(rules: ReasonRule[], topics: Set<Topic>): Reason | undefined {
  return rules.find(([, ...required]) => required.every((topic) => topics.has(topic)))?.[0];
}
