import type { Currency } from '../parsed-transaction';
import { getAmountRole } from '../terms/get-amount-role';
import type { Amount } from '../terms/mark-amounts';
import { getFirstToken, isAttached, type Terms } from '../terms/terms';
import type { Alert } from './alert';

/** Returns the balance in minor units of `currency`, which is negative when overdrawn. */
export function findBalance(
  { terms, amount }: Alert,
  amounts: Amount[],
  currency: Currency,
): number | null {
  const balance = amounts.find(
    (other) =>
      other !== amount &&
      (other.currency ?? currency) === currency &&
      getAmountRole(terms, other) === 'balance',
  );
  if (balance === undefined) {
    return null;
  }
  return isNegative(terms, balance) ? -balance.amountMinor : balance.amountMinor;
}

/** Reads "-$52.17", "Rs -52.17" and "Rs 52.17 Dr". The dash in "Bal-Rs 52.17" is not a sign. */
function isNegative(terms: Terms, { startIndex, endIndex, currency }: Amount): boolean {
  const { tags } = terms;
  if (tags[endIndex] === 'debit' || tags[endIndex] === 'debited') {
    return getFirstToken(terms, endIndex).startsWith('dr');
  }
  if (getFirstToken(terms, startIndex - 2) === 'overdrawn') {
    return true;
  }
  const hasLeadingSign =
    currency === 'USD' && tags[startIndex - 1] === 'dash' && isAttached(terms, startIndex);
  return (
    hasLeadingSign || (endIndex - startIndex > 2 && getFirstToken(terms, startIndex + 1) === '-')
  );
}
