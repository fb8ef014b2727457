import type { Tag } from './terms';

/** Tags that many alerts lack, each with a bit in `Terms.tagMask`. At most 30 fit, and none is a filler. */
const MASKED_TAGS = [
  'atSign',
  'balance',
  'card',
  'cash',
  'channel',
  'creditCard',
  'credited',
  'debitCard',
  'due',
  'failure',
  'fee',
  'fromPostposition',
  'instruction',
  'limit',
  'lineBreak',
  'minimum',
  'narrationLabel',
  'paidYou',
  'reference',
  'refund',
  'reversed',
  'slash',
  'threshold',
  'toPostposition',
] satisfies Tag[];

/** Returns 0 for a tag that has no bit. */
export function getTagBit(tag: Tag): number {
  const index = (MASKED_TAGS as Tag[]).indexOf(tag);
  return index === -1 ? 0 : 1 << index;
}

/** `terms.tagMask & mask` is 0 when no term has one of `tags`, which saves a search for each. */
export function createTagMask(tags: typeof MASKED_TAGS): number {
  return tags.reduce((mask, tag) => mask | getTagBit(tag), 0);
}
