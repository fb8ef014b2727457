import { createTagSet, findNextIndex, type Tag } from '../terms/terms';
import type { Alert } from './alert';

const AUXILIARY_TAGS = createTagSet('auxiliary', 'word');
const NEGATABLE_TAGS = createTagSet(
  'debited',
  'credited',
  'paid',
  'received',
  'reversed',
  'completed',
);

/** False for codes, requests, reminders, future debits, declined payments, summaries and offers. */
export function hasMoneyMoved(alert: Alert): boolean {
  const { sentenceTags, messageTags } = alert;
  const isAsserted = hasPastVerb(sentenceTags);
  if (isOffer(alert) || isFuture(alert) || isNegated(alert)) {
    return false;
  }
  if (isCompletedRefund(alert)) {
    return true;
  }
  if (messageTags.has('failure') || isSummary(alert) || isUnconfirmed(alert, isAsserted)) {
    return false;
  }
  return isAsserted || !describesPlannedPayment(alert);
}

function hasPastVerb(tags: Set<Tag>): boolean {
  return (
    tags.has('debited') ||
    tags.has('credited') ||
    tags.has('paid') ||
    tags.has('youPaid') ||
    tags.has('paidYou') ||
    (tags.has('received') && !tags.has('request') && !tags.has('mandate'))
  );
}

/** A refund reports money that moved even when it mentions the failed payment that caused it. */
export function isCompletedRefund({ terms: { tags }, messageTags }: Alert): boolean {
  const isRefund = messageTags.has('refund') && !messageTags.has('debited');
  if (!isRefund && !messageTags.has('reversed')) {
    return false;
  }
  const verbIndex = tags.findIndex(
    (tag) => tag === 'reversed' || (isRefund && (tag === 'credited' || tag === 'received')),
  );
  return (
    verbIndex !== -1 && tags.lastIndexOf('future', verbIndex) <= tags.lastIndexOf('stop', verbIndex)
  );
}

function hasAccountNumber({ accounts }: Alert): boolean {
  return accounts.some((account) => account.suffix !== null);
}

/** Marketing never quotes the number of the account that it claims to have paid. */
function isOffer(alert: Alert): boolean {
  const { terms, amount, sentenceTags, messageTags } = alert;
  if (!messageTags.has('offer')) {
    return false;
  }
  if (hasAccountNumber(alert) || messageTags.has('reference')) {
    const isIntroducedByOffer =
      terms.tags.lastIndexOf('offer', amount.endIndex) >= alert.sentence.startIndex;
    return isIntroducedByOffer && !hasPastVerb(sentenceTags) && !sentenceTags.has('completed');
  }
  return (
    sentenceTags.has('offer') ||
    !(
      sentenceTags.has('debited') ||
      sentenceTags.has('paid') ||
      sentenceTags.has('youPaid') ||
      sentenceTags.has('completed')
    )
  );
}

/** True when "will be" or the like comes before any past verb in the amount's sentence. */
function isFuture({ terms: { tags }, sentence, sentenceTags }: Alert): boolean {
  if (!sentenceTags.has('future')) {
    return false;
  }
  const futureIndex = tags.indexOf('future', sentence.startIndex);
  const precedingTags = new Set(tags.slice(sentence.startIndex, futureIndex));
  return !hasPastVerb(precedingTags);
}

function isNegated({ terms: { tags }, sentence, sentenceTags }: Alert): boolean {
  if (!sentenceTags.has('negation')) {
    return false;
  }
  const negationIndex = tags.indexOf('negation', sentence.startIndex);
  return NEGATABLE_TAGS.has(tags[findNextIndex(tags, negationIndex, AUXILIARY_TAGS)]!);
}

function isSummary({ sentenceTags }: Alert): boolean {
  return sentenceTags.has('summary') && !sentenceTags.has('credited') && !sentenceTags.has('fee');
}

/** True when the message asks the user to approve, confirm or pay. */
function isUnconfirmed({ sentenceTags, messageTags }: Alert, isAsserted: boolean): boolean {
  if (sentenceTags.has('question') || sentenceTags.has('code')) {
    return true;
  }
  if (isAsserted) {
    return false;
  }
  return (
    messageTags.has('question') ||
    (!sentenceTags.has('completed') && (messageTags.has('code') || messageTags.has('request')))
  );
}

/** For a sentence without a past verb: a mandate, a hold, a reminder or a pending payment. */
function describesPlannedPayment({ sentenceTags, messageTags }: Alert): boolean {
  if (sentenceTags.has('setup') || sentenceTags.has('hold')) {
    return true;
  }
  if (sentenceTags.has('refund') && messageTags.has('future')) {
    return true;
  }
  return (
    !sentenceTags.has('completed') && (sentenceTags.has('due') || sentenceTags.has('initiated'))
  );
}
