import type { Currency } from '../parsed-transaction';
import type { Amount, CurrencyTag } from './mark-amounts';
import { createWordTest } from './phrase-trie';
import type { Terms } from './terms';

const isIndianBankingWord = createWordTest(
  'upi, neft, imps, rtgs, nach, vpa, utr, rrn, cr, dt, avl, wdl, tfr, sb',
);

/**
 * An amount without a currency mark takes that of another amount. Otherwise it is in rupees beside
 * a word that only Indian banks use, and else in `defaultCurrency`.
 */
export function inferCurrency(
  terms: Terms,
  amounts: Amount[],
  defaultCurrency: Currency,
): CurrencyTag {
  return (
    amounts.find(({ currency }) => currency !== null)?.currency ??
    (terms.tokens.some(isIndianBankingWord) ? 'INR' : defaultCurrency)
  );
}
