import { findAccounts } from '../terms/find-accounts';
import { getAmountRole } from '../terms/get-amount-role';
import { markAmounts, type Amount } from '../terms/mark-amounts';
import { VERB_TAGS } from '../terms/tag-groups';
import {
  findNextIndex,
  findSentence,
  getFirstToken,
  isCapitalized,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import type { Alert } from './alert';
import { findTransactionAmount } from './find-transaction-amount';
import { markNames, type Name } from './mark-names';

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
const CONTINUATION_TAGS = new Set<Tag>(['conjunction', 'article', 'amountLabel', 'auxiliary']);

/** Returns null when each amount is a balance, a limit, a threshold or an amount due. */
export function readAlert(terms: Terms): Alert | null {
  const { tags } = terms;
  const amounts = markAmounts(terms);
  const names = markNames(terms);
  const amount = findTransactionAmount(terms, amounts);
  if (amount === null || (amounts.length >= MIN_LIST_LENGTH && isEntryList(terms, amounts))) {
    return null;
  }
  if (amounts.length > 1) {
    markBalanceSigns(terms, amounts, amount);
  }
  const sentence = findAmountSentence(terms, amount);
  const verbIndex = findVerbIndex(terms, sentence) ?? findContinuationVerbIndex(terms, sentence);
  if (verbIndex !== null && verbIndex > sentence.endIndex) {
    sentence.endIndex = tags.indexOf('stop', verbIndex);
  }
  const { startIndex, endIndex } = sentence;
  return {
    terms,
    amount,
    amounts,
    sentence,
    sentenceTags: tags.slice(startIndex, endIndex),
    messageTags: tags,
    verbTag: verbIndex === null ? null : tags[verbIndex]!,
    verbIndex,
    accounts: findAccounts(terms, endIndex),
    names,
    introducerTags: listIntroducerTags(names, endIndex),
  };
}

/** A last line of prose is a sentence of its own, although no full stop precedes it. */
function findAmountSentence(terms: Terms, amount: Amount): TermRange {
  const { tags } = terms;
  const sentence = findSentence(tags, amount.startIndex);
  const lineBreakIndex = tags.lastIndexOf('lineBreak', sentence.endIndex);
  if (
    lineBreakIndex > amount.endIndex &&
    isProseLine(terms, lineBreakIndex + 1, sentence.endIndex)
  ) {
    tags[lineBreakIndex] = 'stop';
    sentence.endIndex = lineBreakIndex;
  }
  return sentence;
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
    amounts.filter((amount) => getAmountRole(terms, amount) === 'transaction').length >=
      MIN_LIST_LENGTH
  );
}

/** The "Cr" of "Bal Rs 90 Cr" is the sign of the balance, and does not report a credit. */
function markBalanceSigns(terms: Terms, amounts: Amount[], transactionAmount: Amount): void {
  for (let index = 0; index < amounts.length; index++) {
    const amount = amounts[index]!;
    if (amount !== transactionAmount && getFirstToken(terms, amount.endIndex) === 'cr') {
      terms.tags[amount.endIndex] = 'separator';
    }
  }
}

function findVerbIndex({ tags }: Terms, { startIndex, endIndex }: TermRange): number | null {
  const offset = tags.slice(startIndex, endIndex).findIndex(VERB_TAGS.has, VERB_TAGS);
  return offset === -1 ? null : startIndex + offset;
}

/** Finds the verb of a next sentence such as "It has been credited" or "Amount debited". */
function findContinuationVerbIndex(terms: Terms, { endIndex }: TermRange): number | null {
  const { tags } = terms;
  const index = findNextIndex(tags, endIndex, CONTINUATION_TAGS);
  if (tags[index] !== 'credited' && tags[index] !== 'debited') {
    return null;
  }
  const isPast = getFirstToken(terms, index - 1) !== 'is' && !tags.includes('future', index);
  return isPast ? index : null;
}

function listIntroducerTags(names: Name[], footerIndex: number): Tag[] {
  const introducerTags: Tag[] = [];
  for (let index = 0; index < names.length; index++) {
    const { startIndex, introducerTag } = names[index]!;
    if (startIndex < footerIndex || introducerTag === 'nameLabel') {
      introducerTags.push(introducerTag);
    }
  }
  return introducerTags;
}
