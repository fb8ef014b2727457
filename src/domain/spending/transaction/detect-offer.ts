import { getFirstToken } from '../terms/terms';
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
  if (
    alert.verbTag === 'credited' &&
    alert.sentenceTags.includes('reward') &&
    !hasEntryDetails(alert)
  ) {
    return true;
  }
  const followsStatement =
    index > alert.amount.startIndex &&
    (alert.verbIndex === null
      ? (isPurchase(alert) && alert.sentenceTags.includes('completed')) ||
        (hasFractionalAmount(alert) &&
          alert.sentenceTags.includes('debit') &&
          alert.messageTags[index - 1] !== 'auxiliary')
      : alert.verbIndex < index);
  if (followsStatement || !isNearAmount(alert, index)) {
    return !hasAlertDetails(alert);
  }
  return (
    index + 1 === alert.amount.startIndex ||
    !isAsserted(alert) ||
    !(hasIdentifier(alert) || isPeerPayment(alert))
  );
}

/** "You earned $14" has accrued and has not been paid, and "points worth Rs 50" are not money. */
export function isReward(alert: Alert, index: number): boolean {
  const { terms, amount, sentenceTags } = alert;
  const isAccrued =
    index + 1 === amount.startIndex && !isAsserted(alert) && !sentenceTags.includes('income');
  const isInKind = index + 2 === amount.startIndex && getFirstToken(terms, index + 1) === 'worth';
  return isAccrued || isInKind || !hasAlertDetails(alert);
}

/** Tells a real alert that also advertises from an advertisement that imitates an alert. */
function hasAlertDetails(alert: Alert): boolean {
  const { accounts, sentenceTags, verbTag } = alert;
  if (hasIdentifier(alert) || isPeerPayment(alert)) {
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
