import type { Account } from '../terms/find-accounts';
import { findNextIndex, type Tag } from '../terms/terms';
import type { Alert, Direction } from './alert';

const MAX_OBJECT_DISTANCE = 8;
const OBJECT_FILLER_TAGS = new Set<Tag>(['amount', 'with', 'for', 'by', 'on', 'date', 'colon']);

/** With both "debited" and "credited", the verb of the user's account wins, or else the first. */
export function resolveTwoVerbs(alert: Alert): Direction {
  const { messageTags, sentence } = alert;
  const debitedIndex = messageTags.indexOf('debited', sentence.startIndex);
  const creditedIndex = messageTags.indexOf('credited', sentence.startIndex);
  const debitScore = scoreVerb(alert, debitedIndex, creditedIndex);
  const creditScore = scoreVerb(alert, creditedIndex, debitedIndex);
  if (debitScore === creditScore) {
    return debitedIndex < creditedIndex ? 'debit' : 'credit';
  }
  return debitScore > creditScore ? 'debit' : 'credit';
}

/** Scores how certainly the verb at `verbIndex` is about the user's account. */
function scoreVerb(alert: Alert, verbIndex: number, otherVerbIndex: number): number {
  const account = findVerbAccount(alert, verbIndex, otherVerbIndex);
  if (account?.isOwned) {
    return 2;
  }
  return account === undefined || account.suffix === null ? 0 : 1;
}

/** Returns the object of "debited from A/c", or else the subject of "A/c is debited". */
function findVerbAccount(
  { messageTags, accounts }: Alert,
  verbIndex: number,
  otherVerbIndex: number,
): Account | undefined {
  const prepositionIndex = findNextIndex(messageTags, verbIndex, OBJECT_FILLER_TAGS);
  const prepositionTag = messageTags[prepositionIndex];
  const hasObject =
    messageTags[verbIndex] === 'debited'
      ? prepositionTag === 'from'
      : prepositionTag === 'to' || prepositionTag === 'in';
  if (hasObject || prepositionTag === 'account') {
    const maxIndex = Math.min(
      prepositionIndex + MAX_OBJECT_DISTANCE,
      otherVerbIndex > verbIndex ? otherVerbIndex : Infinity,
    );
    return accounts.find(({ index }) => index >= prepositionIndex && index <= maxIndex);
  }
  const subject = accounts.findLast(({ index }) => index < verbIndex);
  const belongsToOtherVerb =
    subject !== undefined &&
    otherVerbIndex < verbIndex &&
    (subject.index < otherVerbIndex || subject.side !== null);
  return belongsToOtherVerb ? undefined : subject;
}
