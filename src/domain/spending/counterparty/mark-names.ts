import { ACCOUNT_TAGS } from '../terms/tag-groups';
import {
  findNextIndex,
  getFirstToken,
  setTags,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import { findNameEndIndex, NAME_PREFIX_TAGS } from './find-name-end';

/** A possible counterparty, and the preposition or label before it. */
export type Name = TermRange & { introducerTag: Tag };

/** These follow most prepositions, and start no name. */
const NON_NAME_TAGS = new Set<Tag>(['date', 'amount', 'your', 'account']);
const ACCOUNT_LABEL_TAGS = new Set<Tag>([...ACCOUNT_TAGS, 'bank', 'numberLabel', 'mask']);

/**
 * Returns the names that follow a preposition or a label, and changes the tags of their terms to
 * 'name' so that a keyword inside a name is not read as a statement about the payment.
 */
export function markNames(terms: Terms): Name[] {
  const { tags, introducerIndexes } = terms;
  const names: Name[] = [];
  for (let position = 0; position < introducerIndexes.length; position++) {
    const index = introducerIndexes[position]!;
    const nextTag = tags[index + 1]!;
    if (nextTag !== 'word' && (NON_NAME_TAGS.has(nextTag) || startsInstrument(tags, index + 1))) {
      continue;
    }
    const introducerTag = tags[index]!;
    if (
      introducerTag === 'name' ||
      (tags[index - 1] === 'completed' && isPostingTarget(terms, index))
    ) {
      continue;
    }
    const startIndex = nextTag === 'word' ? index + 1 : findNameStartIndex(tags, index);
    const endIndex = findNameEndIndex(terms, startIndex);
    if (
      endIndex === startIndex ||
      (introducerTag !== 'at' &&
        ACCOUNT_LABEL_TAGS.has(tags[endIndex]!) &&
        namesAccount(tags, endIndex))
    ) {
      continue;
    }
    const name = { startIndex, endIndex, introducerTag };
    names.push(name);
    setTags(tags, name, 'name');
  }
  return names;
}

/** True for the object of "from HDFC A/c" and of "by UPI". */
function startsInstrument(tags: Tag[], index: number): boolean {
  const tag = tags[index];
  return (
    (tag === 'channel' || (tag === 'bank' && ACCOUNT_LABEL_TAGS.has(tags[index + 1]!))) &&
    tags[index - 1] !== 'at'
  );
}

function findNameStartIndex(tags: Tag[], introducerIndex: number): number {
  const isLabelOnly =
    tags[introducerIndex + 1] === 'nameLabel' &&
    (tags[introducerIndex + 2] === 'on' || tags[introducerIndex + 2] === 'stop');
  return isLabelOnly ? introducerIndex + 1 : findNextIndex(tags, introducerIndex, NAME_PREFIX_TAGS);
}

/** The words after "posted to" name the user's card or account. */
function isPostingTarget(terms: Terms, index: number): boolean {
  return terms.tags[index] === 'to' && getFirstToken(terms, index - 1) === 'posted';
}

/** True for the "Canara" of "from Canara Bank A/c" and "from Canara Bank XX1234". */
function namesAccount(tags: Tag[], endIndex: number): boolean {
  // When the user's account is mentioned separately, a name before an account is its holder's.
  const isHolder =
    tags[endIndex] === 'account' &&
    tags[endIndex - 1] === 'word' &&
    tags[endIndex - 2] === 'word' &&
    (tags.indexOf('account') < endIndex || tags[tags.indexOf('from', endIndex) + 1] === 'account');
  if (isHolder || tags[endIndex - 1] === 'upiAddress') {
    return false;
  }
  const nextIndex = tags[endIndex] === 'bank' ? endIndex + 1 : endIndex;
  const nextTag = tags[nextIndex]!;
  return (
    ACCOUNT_TAGS.has(nextTag) ||
    nextTag === 'numberLabel' ||
    (nextTag === 'mask' && tags[nextIndex - 1] === 'bank')
  );
}
