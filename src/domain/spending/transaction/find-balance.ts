import type { Currency } from '../parsed-transaction';
import { getAmountRole } from '../terms/get-amount-role';
import type { Amount } from '../terms/mark-amounts';
import { getFirstToken, isAttached, type Terms } from '../terms/terms';
import type { Alert } from './alert';

/** Returns the balance in minor units of `currency`, which is negative when overdrawn. */
export function findBalance({ terms, amount, amounts }: Alert, currency: Currency): number | null {
  for (let index = 0; index < amounts.length; index++) {
    const other = amounts[index]!;
    if (
      other !== amount &&
      (other.currency ?? currency) === currency &&
      getAmountRole(terms, other) === 'balance'
    ) {
      return isNegative(terms, other) ? -other.amountMinor : other.amountMinor;
    }
  }
  return null;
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
