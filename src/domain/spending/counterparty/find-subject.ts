import { ACCOUNT_TAGS, AUXILIARY_TAGS, NOUN_TAGS } from '../terms/tag-groups';
import { createTagMask } from '../terms/tag-mask';
import {
  findPreviousIndex,
  getFirstToken,
  includesAny,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import type { Direction } from '../transaction/alert';

const MAX_SUBJECT_TERM_COUNT = 8;
const PAYEE_MASK = createTagMask(['toPostposition', 'credited']);
const PAYER_MASK = createTagMask(['fromPostposition', 'paidYou']);
const NON_NAME_TAGS = new Set<Tag>([...ACCOUNT_TAGS, 'amount', 'date', 'stop', 'amountLabel']);
const SUBJECT_TAGS = new Set<Tag>([
  'word',
  'name',
  'upiAddress',
  'symbol',
  'article',
  'month',
  'offer',
  'reward',
  'order',
  'threshold',
  'of',
  'bill',
  'bank',
  'foreignCurrency',
  'number',
  'weekday',
  'future',
  'mask',
]);
/** Only a name precedes "sent you", so a keyword such as the surname "Tran" is a part of it. */
const PAYER_TAGS = new Set<Tag>([...SUBJECT_TAGS, ...NOUN_TAGS, 'minimum', 'and']);

export function findSubject(terms: Terms, direction: Direction): TermRange | null {
  if ((terms.tagMask & (direction === 'debit' ? PAYEE_MASK : PAYER_MASK)) === 0) {
    return null;
  }
  return direction === 'debit'
    ? (findNameBefore(terms, 'toPostposition') ?? findCreditedPayee(terms))
    : (findNameBefore(terms, 'fromPostposition') ?? findNameBefore(terms, 'paidYou'));
}

/** Reads "...; MALHAR SWEETS credited". */
function findCreditedPayee(terms: Terms): TermRange | null {
  const { tags } = terms;
  const verbIndex = tags.indexOf('credited');
  if (verbIndex === -1) {
    return null;
  }
  const endIndex = findPreviousIndex(tags, verbIndex, AUXILIARY_TAGS) + 1;
  const startIndex = tags.lastIndexOf('separator', endIndex - 1) + 1;
  const isWholeClause =
    startIndex > 0 &&
    startIndex < endIndex &&
    getFirstToken(terms, startIndex - 1) === ';' &&
    !includesAny(tags.slice(startIndex, endIndex), NON_NAME_TAGS);
  return isWholeClause ? { startIndex, endIndex } : null;
}

/** Reads the name before a verb, as in "Jolene Park ($jolene) sent you", or before a postposition. */
function findNameBefore(terms: Terms, tag: Tag): TermRange | null {
  const { tags } = terms;
  const index = tags.indexOf(tag);
  if (index === -1) {
    return null;
  }
  let endIndex = findPreviousIndex(tags, index, AUXILIARY_TAGS) + 1;
  if (endIndex > 1 && getFirstToken(terms, endIndex - 1) === ')') {
    endIndex = tags.lastIndexOf('separator', endIndex - 2);
  }
  let startIndex =
    findPreviousIndex(tags, endIndex, tag === 'paidYou' ? PAYER_TAGS : SUBJECT_TAGS) + 1;
  const isAccount =
    tags[startIndex - 1] === 'your' ||
    tags[startIndex - 1] === 'numberLabel' ||
    (ACCOUNT_TAGS.has(tags[startIndex - 1]!) && tags[startIndex] !== 'of');
  if (isAccount || endIndex - startIndex > MAX_SUBJECT_TERM_COUNT) {
    return null;
  }
  if (tags[startIndex] === 'symbol' || tags[startIndex] === 'of') {
    startIndex++;
  }
  return startIndex < endIndex ? { startIndex, endIndex } : null;
}
