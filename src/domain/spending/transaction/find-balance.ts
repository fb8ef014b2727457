import type { Currency } from '../parsed-transaction';
import type { Amount } from '../terms/mark-amounts';
import { getFirstToken, isAttached, type Terms } from '../terms/terms';
import type { AlertFields } from './alert';

/** Returns the balance in minor units of `currency`, which is negative when overdrawn. */
export function findBalance({ terms, amounts }: AlertFields, currency: Currency): number | null {
  for (let index = 0; index < amounts.length; index++) {
    const other = amounts[index]!;
    if (other.role === 'balance' && (other.currency ?? currency) === currency) {
      return isNegative(terms, other) ? -other.amountMinor : other.amountMinor;
    }
  }
  return null;
}

/** Reads "-$52.17", "Rs -52.17" and "Rs 52.17 Dr". The dash in "Bal-Rs 52.17" is not a sign. */
function isNegative(terms: Terms, { startIndex, endIndex, currency }: Amount): boolean {
  const { tags } = terms;
  const nextTag = tags[endIndex];
  if (nextTag === 'debit' || nextTag === 'debited') {
    return getFirstToken(terms, endIndex).startsWith('dr');
  }
  const hasInnerSign = endIndex - startIndex > 2 && getFirstToken(terms, startIndex + 1) === '-';
  switch (tags[startIndex - 1]) {
    case 'dash':
      return currency === 'USD' && isAttached(terms, startIndex);
    case 'by':
    case 'colon':
      return getFirstToken(terms, startIndex - 2) === 'overdrawn' || hasInnerSign;
    default:
      return hasInnerSign;
  }
}
