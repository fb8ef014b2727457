import type { CAVEATS } from '../terms/lexicon';
import { VERB_TAGS } from '../terms/tag-groups';
import { findNextIndex, getFirstToken, type Tag } from '../terms/terms';
import { hasIdentifier, hasName, isInSentence, isReversal, type Alert } from './read-alert';

/** Returns true when the word at `index` shows that no money moved. */
type CaveatRule = (alert: Alert, index: number) => boolean;

const NEGATION_FILLER_TAGS = new Set<Tag>(['auxiliary', 'word']);
const RULES_BY_TAG: Partial<Record<Tag, CaveatRule>> = {
  offer: isOffer,
  reward: isReward,
  future: isFuture,
  negation: isNegation,
  failure: isFailure,
  summary: isSummary,
  question: isQuestion,
  code: isCode,
  request: isRequest,
  instruction: (alert) => !isAsserted(alert),
  setup: isSetupOrHold,
  hold: isSetupOrHold,
  due: isPending,
  initiated: isPending,
} satisfies Record<keyof typeof CAVEATS, CaveatRule>;

/** False for codes, requests, reminders, future debits, declined payments, summaries and offers. */
export function hasMoneyMoved(alert: Alert): boolean {
  const { tags, caveatIndexes } = alert.terms;
  // A word that turned out to be a part of a name has lost its tag, and so its rule.
  return !caveatIndexes.some((index) => RULES_BY_TAG[tags[index]!]?.(alert, index));
}

/** True when the sentence has a past-tense verb or a word such as "successful". */
function isAsserted({ verbTag, sentenceTags }: Alert): boolean {
  return verbTag !== null || sentenceTags.includes('completed');
}

function isOffer(alert: Alert, index: number): boolean {
  if (!isInSentence(alert, index)) {
    return isReward(alert);
  }
  return index + 1 === alert.amount.startIndex || !hasIdentifier(alert) || !isAsserted(alert);
}

/** A real credit that mentions a reward quotes the account or a reference. */
function isReward(alert: Alert): boolean {
  const isCredit = alert.verbTag === 'credited' || alert.verbTag === 'received';
  return (
    (isCredit
      ? !hasName(alert, 'from') || alert.messageTags.includes('reward')
      : !isAsserted(alert)) && !hasIdentifier(alert)
  );
}

function isFuture(alert: Alert, index: number): boolean {
  const { sentenceTags, verbIndex } = alert;
  if (isInSentence(alert, index)) {
    return verbIndex === null || verbIndex > index;
  }
  return verbIndex === null && sentenceTags.includes('refund');
}

function isNegation(alert: Alert, index: number): boolean {
  const { messageTags } = alert;
  const negatedTag = messageTags[findNextIndex(messageTags, index, NEGATION_FILLER_TAGS)]!;
  return isInSentence(alert, index) && (VERB_TAGS.has(negatedTag) || negatedTag === 'completed');
}

/** The refund of a failed payment and the fee for one are money that moved. */
function isFailure(alert: Alert): boolean {
  const { terms, sentenceTags, verbTag, verbIndex } = alert;
  const isFee =
    sentenceTags.includes('fee') && (verbTag === 'debited' || sentenceTags.includes('completed'));
  // A cheque that was "deposited" can still bounce.
  const isRefund =
    (verbIndex !== null && getFirstToken(terms, verbIndex) === 'credited') ||
    (verbTag === 'paid' && sentenceTags.includes('refund'));
  return !isFee && !isRefund && !isReversal(alert);
}

function isSummary(alert: Alert, index: number): boolean {
  return (
    isInSentence(alert, index) &&
    alert.verbTag !== 'credited' &&
    !alert.sentenceTags.includes('fee')
  );
}

/** "Was this you?" after "Rs 50 was debited" does not undo the debit. */
function isQuestion(alert: Alert, index: number): boolean {
  return isInSentence(alert, index) || alert.verbTag === null;
}

function isCode(alert: Alert, index: number): boolean {
  return isInSentence(alert, index) || !isAsserted(alert);
}

/** In "sent you a request for $25", the request arrived and the money did not. */
function isRequest(alert: Alert, index: number): boolean {
  const isIncoming = alert.verbTag === 'received' || alert.verbTag === 'paidYou';
  return (
    !isAsserted(alert) ||
    (isInSentence(alert, index) && (isIncoming || alert.messageTags[index - 1] === 'article'))
  );
}

function isSetupOrHold(alert: Alert, index: number): boolean {
  const { sentenceTags, verbTag } = alert;
  const isExecution =
    sentenceTags.includes('transaction') &&
    sentenceTags.includes('completed') &&
    sentenceTags.includes('at');
  return isInSentence(alert, index) && verbTag === null && !isExecution;
}

function isPending(alert: Alert, index: number): boolean {
  return isInSentence(alert, index) && !isAsserted(alert);
}
