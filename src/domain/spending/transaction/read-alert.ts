import { findAccounts } from '../terms/find-accounts';
import { getAmountRole } from '../terms/get-amount-role';
import type { Amount } from '../terms/mark-amounts';
import { VERB_TAGS } from '../terms/tag-groups';
import { findSentence, type Tag, type Terms } from '../terms/terms';
import type { Alert } from './alert';
import { markNames } from './mark-names';

/** Returns null when each of `amounts` is a balance, a limit, a threshold or an amount due. */
export function readAlert(terms: Terms, amounts: Amount[]): Alert | null {
  const { tags } = terms;
  const names = markNames(terms);
  const amount = findTransactionAmount(terms, amounts);
  if (amount === null) {
    return null;
  }
  const sentence = findSentence(tags, amount.startIndex);
  const sentenceTags = tags.slice(sentence.startIndex, sentence.endIndex);
  const verbIndex =
    terms.verbIndexes.find((index) => index >= sentence.startIndex && tags[index] !== 'name') ??
    Infinity;
  const hasVerb = verbIndex < sentence.endIndex;
  return {
    terms,
    amount,
    sentence,
    sentenceTags,
    messageTags: tags,
    verbTag: hasVerb ? tags[verbIndex]! : null,
    verbIndex: hasVerb ? verbIndex : null,
    // An account without digits in a later sentence is advice, as in "Keep your card safe".
    accounts: findAccounts(terms).filter(
      ({ index, suffix }) => suffix !== null || index < sentence.endIndex,
    ),
    names,
  };
}

/** Returns the first amount that has no other role, unless the next amount restates it. */
function findTransactionAmount(terms: Terms, amounts: Amount[]): Amount | null {
  const isCandidate = (amount: Amount): boolean =>
    amount.amountMinor > 0 && getAmountRole(terms, amount) === 'transaction';
  const index = amounts.findIndex(isCandidate);
  if (index === -1) {
    return null;
  }
  const amount = amounts[index]!;
  const nextAmount = amounts[index + 1];
  return nextAmount !== undefined &&
    isRestatedBy(terms.tags, amount, nextAmount) &&
    isCandidate(nextAmount)
    ? nextAmount
    : amount;
}

/** True for "EUR 42 (billed as INR 3,918)" and "order of Rs 900: refund of Rs 300". */
function isRestatedBy(tags: Tag[], amount: Amount, nextAmount: Amount): boolean {
  if (
    amount.currency === 'foreignCurrency' ||
    (amount.currency === 'USD' && nextAmount.currency === 'INR')
  ) {
    const tagsBetween = tags.slice(amount.endIndex, nextAmount.endIndex + 1);
    const isSameStatement =
      !tagsBetween.slice(0, -1).includes('stop') ||
      tagsBetween.includes('amountLabel') ||
      tagsBetween.includes('debited');
    return isSameStatement && !tagsBetween.includes('fee');
  }
  const refundIndex = nextAmount.startIndex - 2;
  return (
    tags[refundIndex] === 'refund' &&
    !tags
      .slice(0, refundIndex)
      .some((tag) => VERB_TAGS.has(tag) || tag === 'completed' || tag === 'refund')
  );
}
