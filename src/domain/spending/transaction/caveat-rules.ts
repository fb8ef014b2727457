import type { CAVEATS } from '../terms/caveats';
import { isCard } from '../terms/find-accounts';
import { NOUN_TAGS, VERB_TAGS } from '../terms/tag-groups';
import {
  findNextIndex,
  findSentence,
  getFirstToken,
  getLastToken,
  getRangeText,
  includesAny,
  type Tag,
} from '../terms/terms';
import {
  hasCounterparty,
  hasIdentifier,
  hasName,
  isAsserted,
  isFee,
  isInSentence,
  isNearAmount,
  isPurchase,
  isReversal,
  type Alert,
} from './alert';
import { isOffer, isReward } from './detect-offer';

/** Returns true when the word at `index` shows that no money moved. */
type CaveatRule = (alert: Alert, index: number) => boolean;

const NEGATION_FILLER_TAGS = new Set<Tag>(['auxiliary', 'word']);
const LABEL_FILLER_TAGS = new Set<Tag>([
  'auxiliary',
  'colon',
  'dash',
  'of',
  'amountLabel',
  'balance',
]);
/** A sentence that starts with one of these is about the payment of the previous sentence. */
const FOLLOW_UP_TAGS = new Set<Tag>([
  ...NOUN_TAGS,
  'failure',
  'mandate',
  'amountLabel',
  'we',
  'your',
  'article',
]);
const PAYMENT_TAGS = new Set<Tag>([...NOUN_TAGS, 'amount', 'bill', 'mandate']);
const SETTLEMENT_TAGS = new Set<Tag>(['credited', 'credit', 'reversed', 'refund']);
const FOLLOW_UP_WORDS = new Set([
  'it',
  'this',
  'status',
  'reason',
  'sorry',
  'however',
  'but',
  'unfortunately',
  'enroll',
]);

export const CAVEAT_RULES: Partial<Record<Tag, CaveatRule>> = {
  offer: isOffer,
  reward: isReward,
  future: isFuture,
  negation: isNegation,
  failure: isFailure,
  summary: isSummary,
  question: isQuestion,
  code: isCode,
  request: isRequest,
  instruction: isInstruction,
  setup: isSetupOrHold,
  hold: isSetupOrHold,
  schedule: isSchedule,
  dispute: isDispute,
  nonBankLedger: (alert) => !hasIdentifier(alert),
  due: isDue,
  initiated: isInitiated,
} satisfies Record<keyof typeof CAVEATS, CaveatRule>;

function isFuture(alert: Alert, index: number): boolean {
  const { terms, sentence, sentenceTags, messageTags, verbIndex } = alert;
  // "Refund processed, and will reach you in 3 days" has not arrived.
  if (
    verbIndex === null &&
    sentenceTags.includes('refund') &&
    !isPurchase(alert) &&
    !messageTags.includes('bill') &&
    getLastToken(terms, index) !== 'can'
  ) {
    return true;
  }
  if (!isInSentence(alert, index) || isFirstName(alert, index)) {
    return false;
  }
  const isRefundInTransit = alert.verbTag === 'paid' && sentenceTags.includes('refund');
  if (isRefundInTransit) {
    return true;
  }
  // In "your scheduled payment was sent", the word only describes the payment.
  if (
    getFirstToken(terms, index) === 'scheduled' &&
    PAYMENT_TAGS.has(messageTags[index + 1]!) &&
    messageTags[index - 1] !== 'completed'
  ) {
    return !isAsserted(alert);
  }
  const assertionIndex = verbIndex ?? messageTags.indexOf('completed', sentence.startIndex);
  return assertionIndex === -1 || assertionIndex >= index - 1;
}

function isFirstName({ terms }: Alert, index: number): boolean {
  return getRangeText(terms, { startIndex: index, endIndex: index + 1 }) === 'Will';
}

function isNegation(alert: Alert, index: number): boolean {
  const { messageTags } = alert;
  const negatedTag = messageTags[findNextIndex(messageTags, index, NEGATION_FILLER_TAGS)]!;
  // "A fee was charged as the bill was not paid" and "credited back as it could not be completed".
  const followsVerb = index > (alert.verbIndex ?? Infinity);
  const givesReason =
    (isFee(alert) && (followsVerb || index < alert.amount.startIndex)) ||
    (alert.verbTag === 'reversed' && followsVerb);
  if (givesReason) {
    return false;
  }
  const negatesMovement = VERB_TAGS.has(negatedTag) || negatedTag === 'completed';
  return isNearAmount(alert, index)
    ? negatesMovement || !isAsserted(alert)
    : negatesMovement && !isAsserted(alert) && isAboutPayment(alert, index);
}

/** The refund of a failed payment and the fee for one are money that moved. */
function isFailure(alert: Alert, index: number): boolean {
  const { terms, sentenceTags, verbTag, verbIndex } = alert;
  // A cheque that was "deposited" can still bounce.
  const isCredited = verbIndex !== null && getFirstToken(terms, verbIndex) === 'credited';
  const isRefund =
    sentenceTags.includes('refund') && isAsserted(alert) && alert.accounts.length > 0;
  return (
    isAboutPayment(alert, index) &&
    !isFee(alert) &&
    !(verbTag === 'debited' && sentenceTags.includes('fee')) &&
    !isCredited &&
    !isRefund &&
    !isReversal(alert)
  );
}

/** False in general advice after the alert, such as "Report suspicious activity". */
function isAboutPayment({ terms, messageTags, sentence }: Alert, index: number): boolean {
  const { startIndex } = findSentence(messageTags, index);
  return (
    index < sentence.endIndex ||
    FOLLOW_UP_TAGS.has(messageTags[startIndex]!) ||
    FOLLOW_UP_WORDS.has(getFirstToken(terms, startIndex))
  );
}

/** A total has no counterparty, and a month's interest or fee is a single payment. */
function isSummary(alert: Alert, index: number): boolean {
  const { amount, messageTags, sentenceTags, verbTag, verbIndex } = alert;
  const isPosting =
    verbTag === 'debited' &&
    verbIndex !== null &&
    verbIndex > amount.startIndex &&
    verbIndex < index &&
    getFirstToken(alert.terms, verbIndex) !== 'spent' &&
    hasIdentifier(alert);
  const isFeeOrIncome =
    (sentenceTags.includes('fee') || sentenceTags.includes('income')) &&
    messageTags[amount.startIndex - 1] !== 'auxiliary';
  const isSinglePayment =
    hasCounterparty(alert) || verbTag === 'credited' || isPosting || isFeeOrIncome;
  const isComparison = messageTags[index - 1] === 'threshold' && index > amount.endIndex + 1;
  return index < alert.sentence.endIndex && !isSinglePayment && !isComparison;
}

/** "Was this you?" after "Rs 50 was debited" does not undo the debit. */
function isQuestion(alert: Alert, index: number): boolean {
  return index < alert.amount.startIndex
    ? isInSentence(alert, index) || alert.verbTag === null
    : !isAsserted(alert);
}

/** A warning such as "We never ask for your OTP" has no digits. */
function isCode(alert: Alert, index: number): boolean {
  const { messageTags } = alert;
  const { startIndex, endIndex } = findSentence(messageTags, index);
  const hasDigits = messageTags.slice(Math.max(startIndex, index - 4), endIndex).includes('number');
  return index < alert.amount.startIndex
    ? isInSentence(alert, index) || !isAsserted(alert)
    : hasDigits && (isNearAmount(alert, index) || !isAsserted(alert));
}

/** In "sent you a request for $25", the request arrived and the money did not. */
function isRequest(alert: Alert, index: number): boolean {
  const { messageTags, verbTag } = alert;
  if (!isInSentence(alert, index)) {
    return !isAsserted(alert) && isAboutPayment(alert, index);
  }

  const isExecutedTransfer =
    messageTags[index - 1] === 'channel' &&
    alert.sentenceTags.includes('completed') &&
    hasName(alert, 'to');
  if (isExecutedTransfer) {
    return false;
  }
  const isRequestForAmount =
    messageTags[index + 2] === 'amount' &&
    index < (alert.verbIndex ?? 0) &&
    messageTags[index + 1] !== 'separator';
  return (
    isRequestForAmount ||
    verbTag === null ||
    verbTag === 'received' ||
    verbTag === 'paidYou' ||
    messageTags[index - 1] === 'article' ||
    messageTags[index - 1] === 'youPaid'
  );
}

function isInstruction(alert: Alert, index: number): boolean {
  if (isNearAmount(alert, index)) {
    return alert.verbTag === null;
  }
  const { messageTags } = alert;
  return (
    !isAsserted(alert) &&
    !messageTags.includes('reference') &&
    !messageTags.includes('balance') &&
    !hasName(alert, 'at')
  );
}

function isSetupOrHold(alert: Alert, index: number): boolean {
  const { sentenceTags, verbTag } = alert;
  const isExecution =
    sentenceTags.includes('completed') &&
    (alert.terms.tokens.includes('executed') ||
      (sentenceTags.includes('at') && sentenceTags.includes('towards')));
  const isAcceptedDeposit =
    getFirstToken(alert.terms, index) === 'accepted' && sentenceTags.includes('credit');
  return (
    isNearAmount(alert, index) &&
    verbTag === null &&
    !isExecution &&
    !isAcceptedDeposit &&
    alert.messageTags[index - 1] !== 'balance'
  );
}

/** "Rs 20 is debited every year" describes an arrangement. */
function isSchedule(alert: Alert, index: number): boolean {
  const isRate = index === alert.amount.endIndex;
  return isRate || (isNearAmount(alert, index) && !alert.sentenceTags.includes('date'));
}

/** A complaint quotes an earlier debit, and only its settlement moves money. */
function isDispute(alert: Alert, index: number): boolean {
  const { amount, sentenceTags } = alert;
  return (
    isInSentence(alert, index) &&
    index < amount.startIndex &&
    !includesAny(sentenceTags, SETTLEMENT_TAGS)
  );
}

/** False for the label of another amount, as in "current outstanding is Rs 9,340". */
function isDue(alert: Alert, index: number): boolean {
  const { messageTags } = alert;
  const labelsOtherAmount =
    messageTags[findNextIndex(messageTags, index, LABEL_FILLER_TAGS)] === 'amount';
  return isInSentence(alert, index) && !isAsserted(alert) && !labelsOtherAmount;
}

/** A card's purchase or refund counts while it is pending, because no later alert reports it. */
function isInitiated(alert: Alert, index: number): boolean {
  const isOnCard = alert.accounts.some(isCard) && (hasName(alert, 'at') || hasName(alert, 'from'));
  const isSuccessfullyStarted =
    alert.messageTags[index - 1] === 'completed' || alert.messageTags[index + 1] === 'completed';
  const isUnclearedCheque =
    alert.verbIndex !== null && getFirstToken(alert.terms, alert.verbIndex) === 'deposited';
  return (
    isInSentence(alert, index) &&
    (!isAsserted(alert) || isSuccessfullyStarted || isUnclearedCheque) &&
    !(isOnCard && getFirstToken(alert.terms, index) !== 'initiated')
  );
}
