import { VERB_TAGS } from '../terms/tag-groups';
import { findNextIndex, type Tag } from '../terms/terms';
import { hasIdentifier, type Alert } from './read-alert';

const NEGATION_FILLER_TAGS = new Set<Tag>(['auxiliary', 'word']);

/** False for codes, requests, reminders, future debits, declined payments, summaries and offers. */
export function hasMoneyMoved(alert: Alert): boolean {
  if (isOffer(alert) || isFuture(alert) || isNegated(alert)) {
    return false;
  }
  if (alert.isCompletedRefund) {
    return true;
  }
  return !(isFailure(alert) || isSummary(alert) || awaitsUser(alert) || isPlanned(alert));
}

function isOffer(alert: Alert): boolean {
  const { sentenceTags, messageTags } = alert;
  if (!messageTags.includes('offer') && !messageTags.includes('reward')) {
    return false;
  }
  const isCompleted = sentenceTags.includes('completed');
  if (hasIdentifier(alert)) {
    const offerIndex = sentenceTags.indexOf('offer');
    const introducesAmount = offerIndex !== -1 && sentenceTags[offerIndex + 1] === 'amount';
    return introducesAmount || (offerIndex !== -1 && !alert.hasPastVerb && !isCompleted);
  }
  const isSpending =
    sentenceTags.includes('debited') ||
    sentenceTags.includes('paid') ||
    sentenceTags.includes('youPaid');
  return (
    sentenceTags.includes('offer') ||
    !(isSpending || isCompleted || sentenceTags.includes('paidYou'))
  );
}

/** True when "will be" or the like comes before any past verb in the amount's sentence. */
function isFuture({ sentenceTags }: Alert): boolean {
  const futureIndex = sentenceTags.indexOf('future');
  return (
    futureIndex !== -1 && !sentenceTags.slice(0, futureIndex).some((tag) => VERB_TAGS.has(tag))
  );
}

function isNegated({ sentenceTags }: Alert): boolean {
  const negationIndex = sentenceTags.indexOf('negation');
  if (negationIndex === -1) {
    return false;
  }
  const negatedTag =
    sentenceTags[findNextIndex(sentenceTags, negationIndex, NEGATION_FILLER_TAGS)]!;
  return VERB_TAGS.has(negatedTag) || negatedTag === 'completed';
}

/** The fee for a failed payment is money that moved. */
function isFailure({ sentenceTags, messageTags }: Alert): boolean {
  return (
    messageTags.includes('failure') &&
    !(sentenceTags.includes('fee') && sentenceTags.includes('debited'))
  );
}

function isSummary({ sentenceTags }: Alert): boolean {
  return (
    sentenceTags.includes('summary') &&
    !sentenceTags.includes('credited') &&
    !sentenceTags.includes('fee')
  );
}

/** True when the message asks the user to approve, confirm or pay. */
function awaitsUser({ terms, sentenceTags, messageTags, hasPastVerb }: Alert): boolean {
  if (sentenceTags.includes('question') || sentenceTags.includes('code')) {
    return true;
  }
  if (hasPastVerb) {
    return false;
  }
  // The scanner drops "If this was you, reply YES" as a footer.
  if (messageTags.includes('question') || terms.lowerCaseText.includes('reply yes')) {
    return true;
  }
  return (
    !sentenceTags.includes('completed') &&
    (messageTags.includes('code') || messageTags.includes('request'))
  );
}

/** True for a mandate, a hold, a reminder or a payment that has only been started. */
function isPlanned({ sentenceTags, messageTags, hasPastVerb }: Alert): boolean {
  if (hasPastVerb) {
    return false;
  }
  if (sentenceTags.includes('setup') || sentenceTags.includes('hold')) {
    return true;
  }
  if (sentenceTags.includes('refund') && messageTags.includes('future')) {
    return true;
  }
  return (
    !sentenceTags.includes('completed') &&
    (sentenceTags.includes('due') || sentenceTags.includes('initiated'))
  );
}
