import { getFirstToken, isCapitalized } from '../terms/terms';
import {
  hasEntryDetails,
  hasFractionalAmount,
  hasIdentifier,
  hasName,
  isAsserted,
  isNearAmount,
  isPurchase,
  type Alert,
} from './alert';

/** True when the call to action at `index` makes the message an advertisement. */
export function isOffer(alert: Alert, index: number): boolean {
  const { amount, sentenceTags, verbTag } = alert;
  if (verbTag === 'credited' && sentenceTags.includes('reward') && !hasEntryDetails(alert)) {
    return true;
  }
  // Money in a bank account does not expire.
  if (verbTag === 'credited' && getFirstToken(alert.terms, index).startsWith('expir')) {
    return true;
  }
  if (followsStatement(alert, index) || !isNearAmount(alert, index) || isInName(alert, index)) {
    return !hasAlertDetails(alert);
  }
  // "Get Rs 50" and "$15 store offer".
  const labelsAmount = index + 1 >= amount.startIndex && index <= amount.endIndex + 1;
  return labelsAmount || !isAsserted(alert) || !(hasIdentifier(alert) || isPeerPayment(alert));
}

function followsStatement(alert: Alert, index: number): boolean {
  const { amount, sentenceTags, verbIndex } = alert;
  return (
    index > amount.startIndex &&
    (verbIndex === null
      ? isPurchase(alert) && sentenceTags.includes('completed')
      : verbIndex < index)
  );
}

/** True for the "Play" of "Google Play $4.99", a name that no preposition introduces. */
function isInName(alert: Alert, index: number): boolean {
  return (
    index > alert.sentence.startIndex &&
    hasFractionalAmount(alert) &&
    isCapitalized(alert.terms, index)
  );
}

/** "You earned $14" has accrued and has not been paid, and "points worth Rs 50" are not money. */
export function isReward(alert: Alert, index: number): boolean {
  const { terms, amount, sentenceTags } = alert;
  const isCreditedIncome =
    getFirstToken(terms, index) === 'earned' &&
    sentenceTags.includes('income') &&
    alert.verbTag === 'credited';
  if (isCreditedIncome) {
    return false;
  }
  const isAccrued =
    index + 1 === amount.startIndex && !isAsserted(alert) && !sentenceTags.includes('income');
  const isInKind = index + 2 === amount.startIndex && getFirstToken(terms, index + 1) === 'worth';
  return isAccrued || isInKind || !hasAlertDetails(alert);
}

/** Tells a real alert that also advertises from an advertisement that imitates an alert. */
function hasAlertDetails(alert: Alert): boolean {
  const { accounts, sentenceTags, verbTag } = alert;
  const isExact = hasFractionalAmount(alert) && !sentenceTags.includes('reward');
  const isEntry = sentenceTags.includes('date') && alert.messageTags.includes('balance');
  if (isExact || isEntry || hasIdentifier(alert) || isPeerPayment(alert)) {
    return true;
  }
  if (verbTag === 'credited' || verbTag === 'received' || accounts[0]?.side === 'destination') {
    return (
      (hasName(alert, 'from') || sentenceTags.includes('income')) &&
      !sentenceTags.includes('reward')
    );
  }
  return isAsserted(alert) || isPurchase(alert);
}

function isPeerPayment({ verbTag }: Alert): boolean {
  return verbTag === 'paidYou' || verbTag === 'youPaid';
}
