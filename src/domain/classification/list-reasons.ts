import type { Assessment } from './assess-message';
import type { ContentCategory } from './category';
import type { Reason } from './reason';

/** Returns the evidence that supports `category`, with the wording first. Never empty. */
export function listReasons(category: ContentCategory, assessment: Assessment): Reason[] {
  const { evidence, scores } = assessment;
  const reasons: Reason[] = [];
  for (let index = 0; index < evidence.length; index += 1) {
    const categoryReasons = evidence[index]!.reasons[category];
    if (categoryReasons !== undefined) {
      reasons.push(...categoryReasons);
    }
  }
  switch (category) {
    case 'spam':
      return reasons.length > 0 ? reasons : ['scamWording'];
    case 'transactions':
      return [getTransactionReason(assessment), ...reasons];
    case 'promotions':
      return ['offerWording', ...reasons];
    case 'unknown':
      return [
        Math.max(scores.transactions, scores.promotions, scores.spam) < 0
          ? 'personalWording'
          : 'inconclusiveWording',
      ];
  }
}

function getTransactionReason({ topics, oneTimeCode }: Assessment): Reason {
  if (oneTimeCode !== null) {
    return 'oneTimeCode';
  }
  const mentionsMoney = topics.has('currency') || topics.has('ledger');
  if (mentionsMoney && topics.has('movement')) {
    return 'paymentWording';
  }
  if (mentionsMoney && topics.has('bill')) {
    return 'billWording';
  }
  if (topics.has('delivery')) {
    return 'deliveryWording';
  }
  if (topics.has('booking')) {
    return 'bookingWording';
  }
  return topics.has('currency') ? 'paymentWording' : 'noticeWording';
}
