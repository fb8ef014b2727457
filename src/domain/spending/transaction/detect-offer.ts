import { hasIdentifier, hasName, isAsserted, isNearAmount, isPurchase, type Alert } from './alert';

/** True when the call to action at `index` makes the message an advertisement. */
export function isOffer(alert: Alert, index: number): boolean {
  const followsStatement =
    index > alert.amount.startIndex &&
    (alert.verbIndex === null
      ? isPurchase(alert) && alert.sentenceTags.includes('completed')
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

/** "You earned $14" has accrued, and has not been paid. */
export function isReward(alert: Alert, index: number): boolean {
  return (
    !hasAlertDetails(alert) ||
    (index + 1 === alert.amount.startIndex &&
      !isAsserted(alert) &&
      !alert.sentenceTags.includes('income'))
  );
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
