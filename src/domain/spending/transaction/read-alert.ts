import { readAccount } from '../terms/find-accounts';
import type { Amount } from '../terms/mark-amounts';
import { VERB_TAGS } from '../terms/tag-groups';
import {
  findNextIndex,
  findSentence,
  getFirstToken,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import type { Alert, AlertFields } from './alert';

const CONTINUATION_TAGS = new Set<Tag>(['conjunction', 'article', 'amountLabel', 'auxiliary']);

/** Few messages need this step, because the movement model is usually certain. */
export function readAlert(fields: AlertFields): Alert {
  const { terms, amount, amounts, accountMentions, names } = fields;
  const { tags } = terms;
  markBalanceSigns(terms, amounts, amount);
  let sentence = findSentence(tags, amount.startIndex);
  const verbIndex = findVerbIndex(terms, sentence) ?? findContinuationVerbIndex(terms, sentence);
  if (verbIndex !== null && verbIndex > sentence.endIndex) {
    sentence = { startIndex: sentence.startIndex, endIndex: tags.indexOf('stop', verbIndex) };
  }
  const { startIndex, endIndex } = sentence;
  return {
    terms,
    amount,
    amounts,
    sentence,
    accountMentions,
    names,
    sentenceTags: tags.slice(startIndex, endIndex),
    messageTags: tags,
    verbTag: verbIndex === null ? null : tags[verbIndex]!,
    verbIndex,
    accounts: accountMentions.map((mention) => readAccount(tags, mention)),
    introducerTags: names
      .filter((name) => name.startIndex < endIndex || name.introducerTag === 'nameLabel')
      .map((name) => name.introducerTag),
  };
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

/** The "Cr" of "Bal Rs 90 Cr" is the sign of the balance, and does not report a credit. */
function markBalanceSigns(terms: Terms, amounts: Amount[], transactionAmount: Amount): void {
  for (let index = 0; index < amounts.length; index++) {
    const amount = amounts[index]!;
    if (amount !== transactionAmount && getFirstToken(terms, amount.endIndex) === 'cr') {
      terms.tags[amount.endIndex] = 'separator';
    }
  }
}
