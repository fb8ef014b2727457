import { ACCOUNT_TAGS, NOUN_TAGS } from '../terms/tag-groups';
import {
  endsInUpperCase,
  findPreviousIndex,
  getFirstToken,
  getRangeText,
  includesAny,
  isCapitalized,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import { findNarrationName, isInRemark } from './find-narration-name';
import { findUnlabelledName } from './find-unlabelled-name';
import type { Name } from './mark-names';
import { isInSentence, type Alert, type Direction } from './alert';

const POSSESSIVE_PATTERN = /['’]s$/;
const LINK_PATTERN = /^[a-z]+\.[a-z.]+\//;
const MAX_SUBJECT_TERM_COUNT = 8;
/** In order of preference. */
const STRONG_INTRODUCERS: Record<Direction, Tag[]> = {
  debit: ['at', 'to', 'youPaid', 'nameLabel', 'beneficiary', 'towards', 'atSign'],
  credit: ['from', 'nameLabel', 'by'],
};
/** These also introduce ordinary phrases, so the name must be capitalized. */
const WEAK_INTRODUCERS: Record<Direction, Tag[]> = {
  debit: ['with', 'on', 'by', 'from', 'for', 'of'],
  credit: ['at', 'of', 'towards', 'for', 'on', 'to'],
};
/** The name precedes these verbs, and Hindi's postpositions. */
const SUBJECT_VERBS: Record<Direction, Tag[]> = {
  debit: ['toPostposition', 'credited', 'received', 'debited'],
  credit: ['fromPostposition', 'paidYou', 'paid', 'reversed', 'refund'],
};
const VERB_PREFIX_TAGS = new Set<Tag>(['auxiliary', 'future']);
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

/** Returns the payee of a debit or the payer of a credit, as the message writes it. */
export function findCounterparty(alert: Alert, direction: Direction): string | null {
  const { terms } = alert;
  const name = findBestName(alert, STRONG_INTRODUCERS[direction], isNearOrProper);
  if (name !== null && !isInRemark(terms, name.startIndex - 1)) {
    const text = getRangeText(terms, name);
    if (!LINK_PATTERN.test(text)) {
      return terms.tags[name.endIndex] === 'request' ? text.replace(POSSESSIVE_PATTERN, '') : text;
    }
  }
  const narrationName = findNarrationName(terms);
  if (narrationName !== null) {
    return narrationName;
  }
  const range =
    findSubject(terms, SUBJECT_VERBS[direction]) ??
    findBestName(alert, WEAK_INTRODUCERS[direction], isProperOutsideFooter) ??
    findUnlabelledName(alert);
  return range === null ? null : getRangeText(terms, range);
}

function findBestName(
  alert: Alert,
  introducerTags: Tag[],
  isAcceptable: (alert: Alert, name: Name) => boolean,
): Name | null {
  const { names } = alert;
  let bestName = null;
  let bestRank = Infinity;
  for (let index = 0; index < names.length; index++) {
    const name = names[index]!;
    const rank = introducerTags.indexOf(name.introducerTag);
    if (rank !== -1 && rank < bestRank && isAcceptable(alert, name)) {
      bestName = name;
      bestRank = rank;
    }
  }
  return bestName;
}

function isNearOrProper(alert: Alert, name: Name): boolean {
  return isInSentence(alert, name.startIndex) || isProperName(alert, name);
}

function isProperOutsideFooter(alert: Alert, name: Name): boolean {
  return name.startIndex < alert.sentence.endIndex && isProperName(alert, name);
}

function isProperName({ terms }: Alert, name: Name): boolean {
  if (terms.tags[name.endIndex] === 'balance') {
    return false;
  }
  const text = getRangeText(terms, name);
  return text !== text.toLowerCase() || text.includes('@');
}

function findSubject(terms: Terms, verbTags: Tag[]): TermRange | null {
  for (let rank = 0; rank < verbTags.length; rank++) {
    const verbIndex = terms.tags.indexOf(verbTags[rank]!);
    if (verbIndex !== -1) {
      return canFollowName(terms, verbIndex) ? readSubject(terms, verbIndex) : null;
    }
  }
  return null;
}

function canFollowName(terms: Terms, index: number): boolean {
  switch (terms.tags[index]) {
    case 'debited':
      return isActiveCharge(terms, index);
    case 'refund':
      // "MYNTRA refund" has a payer, and "Partial refund" does not.
      return (
        terms.tags[index - 1] === 'word' &&
        endsInUpperCase(terms, index - 1) &&
        !isCapitalized(terms, index)
      );
    default:
      return true;
  }
}

/** The subject of "ALPINE TIRE charged" is the payee, and that of "Card was charged" is not. */
function isActiveCharge(terms: Terms, verbIndex: number): boolean {
  const verb = getFirstToken(terms, verbIndex);
  const hasDollarObject = getFirstToken(terms, verbIndex + 1) === '$';
  return (
    (hasDollarObject
      ? verb !== 'spent'
      : ['charged', 'billed', 'withdrew', 'took'].includes(verb)) &&
    !['is', 'was', 'were', 'been', 'got'].includes(getFirstToken(terms, verbIndex - 1))
  );
}

/** Reads "MALHAR SWEETS credited" and "Jolene Park ($jolene) sent you". */
function readSubject(terms: Terms, verbIndex: number): TermRange | null {
  const { tags } = terms;
  let endIndex = findPreviousIndex(tags, verbIndex, VERB_PREFIX_TAGS) + 1;
  if (endIndex > 1 && getFirstToken(terms, endIndex - 1) === ')') {
    endIndex = tags.lastIndexOf('separator', endIndex - 2);
  }
  const clauseIndex = tags.lastIndexOf('separator', endIndex - 1) + 1;
  const isWholeClause =
    clauseIndex < endIndex &&
    getFirstToken(terms, clauseIndex - 1) === ';' &&
    !includesAny(tags.slice(clauseIndex, endIndex), NON_NAME_TAGS);
  if (isWholeClause) {
    return { startIndex: clauseIndex, endIndex };
  }
  const subjectTags = tags[verbIndex] === 'paidYou' ? PAYER_TAGS : SUBJECT_TAGS;
  let startIndex = findPreviousIndex(tags, endIndex, subjectTags) + 1;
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
