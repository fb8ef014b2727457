import { splitPhrases } from '../terms/phrase-trie';
import { ACCOUNT_TAGS, NOUN_TAGS } from '../terms/tag-groups';
import { getFirstToken, isCapitalized, type Tag } from '../terms/terms';
import { hasCounterparty, hasFractionalAmount, hasName, type Alert } from './alert';

const IMPERATIVE_VERBS = new Set(
  splitPhrases(
    'pay, spend, share, use, do, add, send, open, invest, book, buy, make, start, split, take, try',
  ),
);
/** An unknown word before one of these is an adjective or a heading, and states no event. */
const HEAD_TAGS = new Set<Tag>([...NOUN_TAGS, ...ACCOUNT_TAGS, 'colon']);
const CONCLUSIVE_DETAIL_COUNT = 3;
const PREDICATE_WEIGHT = 3;

/**
 * Decides about a sentence that has an amount but no verb of movement. An alert of that form is
 * terse and full of details, whereas "Your mandate of Rs 500 is resumed" depends on unknown words.
 */
export function isOtherStatement(alert: Alert): boolean {
  if (isImperative(alert) || isUnconfirmed(alert)) {
    return true;
  }
  if (hasName(alert, 'at')) {
    return false;
  }
  const detailCount = countDetails(alert);
  return detailCount < CONCLUSIVE_DETAIL_COUNT && weighUnknownWords(alert) > detailCount;
}

function countDetails(alert: Alert): number {
  const tags = alert.messageTags;
  return (
    Number(hasFractionalAmount(alert)) +
    Number(hasCounterparty(alert)) +
    Number(tags.includes('date')) +
    Number(tags.includes('reference')) +
    Number(tags.includes('completed')) +
    Number(tags.includes('threshold')) +
    Number(tags.includes('balance') || tags.includes('limit'))
  );
}

/** True for "Spend Rs 500 at NIMBUS". */
function isImperative({ terms, sentence }: Alert): boolean {
  return IMPERATIVE_VERBS.has(getFirstToken(terms, sentence.startIndex));
}

/** True for "Does this look right? $9 at NIMBUS" and "Payment of $9 tomorrow". */
function isUnconfirmed({ terms, sentence, sentenceTags }: Alert): boolean {
  const followsQuestion =
    getFirstToken(terms, sentence.startIndex - 1) === '?' && !terms.tags.includes('balance');
  const isTomorrow = sentenceTags.includes('relativeDate') && terms.tokens.includes('tomorrow');
  return (followsQuestion || isTomorrow) && !sentenceTags.includes('completed');
}

function weighUnknownWords({ terms, amount, sentence }: Alert): number {
  const { tags } = terms;
  let weight = 0;
  let index = tags.indexOf('word', sentence.startIndex);
  for (; index !== -1 && index < sentence.endIndex; index = tags.indexOf('word', index + 1)) {
    if (
      HEAD_TAGS.has(tags[index + 1]!) ||
      tags[index - 1] === 'symbol' ||
      isCapitalized(terms, index)
    ) {
      continue;
    }
    const auxiliaryIndex = index - (tags[index - 1] === 'completed' ? 2 : 1);
    const isPredicate =
      index > amount.startIndex ? tags[auxiliaryIndex] === 'auxiliary' : tags[index + 1] === 'your';
    weight += isPredicate ? PREDICATE_WEIGHT : 1;
  }
  return weight;
}
