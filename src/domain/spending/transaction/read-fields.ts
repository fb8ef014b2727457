import { findAccounts } from '../terms/find-accounts';
import { markAmounts, type Amount } from '../terms/mark-amounts';
import { createTagMask } from '../terms/tag-mask';
import { getFirstToken, isCapitalized, type Tag, type Terms } from '../terms/terms';
import type { AlertFields } from './alert';
import { findTransactionAmount } from './find-transaction-amount';
import { markNames } from '../counterparty/mark-names';

const LINE_BREAK_MASK = createTagMask(['lineBreak']);
const MIN_LIST_LENGTH = 3;
const PROSE_START_TAGS = new Set<Tag>([
  'word',
  'your',
  'we',
  'conjunction',
  'offer',
  'instruction',
  'setup',
]);

/** Returns null when each amount is a balance, a limit, a threshold or an amount due. */
export function readFields(terms: Terms): AlertFields | null {
  const amounts = markAmounts(terms);
  const names = markNames(terms);
  const amount = findTransactionAmount(terms, amounts);
  if (amount === null || (amounts.length >= MIN_LIST_LENGTH && isEntryList(terms, amounts))) {
    return null;
  }
  if (terms.tagMask & LINE_BREAK_MASK) {
    splitOffProseLine(terms, amount);
  }
  const accountMentions = findAccounts(terms, amount.startIndex);
  return { terms, amount, amounts, accountMentions, names };
}

/** A last line of prose is a sentence of its own, although no full stop precedes it. */
function splitOffProseLine(terms: Terms, amount: Amount): void {
  const { tags } = terms;
  const stopIndex = tags.indexOf('stop', amount.startIndex);
  const lineBreakIndex = tags.lastIndexOf('lineBreak', stopIndex);
  if (lineBreakIndex > amount.endIndex && isProseLine(terms, lineBreakIndex + 1, stopIndex)) {
    tags[lineBreakIndex] = 'stop';
  }
}

function isProseLine(terms: Terms, startIndex: number, stopIndex: number): boolean {
  const punctuation = getFirstToken(terms, stopIndex);
  return (
    punctuation === '?' ||
    (punctuation === '.' &&
      PROSE_START_TAGS.has(terms.tags[startIndex]!) &&
      isCapitalized(terms, startIndex) &&
      !isCapitalized(terms, startIndex + 1) &&
      terms.tags[startIndex + 1] !== 'colon')
  );
}

/** True for a mini statement, whose entries were reported by earlier alerts. */
function isEntryList(terms: Terms, amounts: Amount[]): boolean {
  return (
    terms.tags.filter((tag) => tag === 'date').length >= MIN_LIST_LENGTH &&
    amounts.filter((amount) => amount.role === 'transaction').length >= MIN_LIST_LENGTH
  );
}
