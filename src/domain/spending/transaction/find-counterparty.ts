import { AUXILIARY_TAGS } from '../terms/tag-groups';
import {
  endsInUpperCase,
  findPreviousIndex,
  getLowerCaseText,
  getRangeText,
  isCapitalized,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import { findNarrationName } from './find-narration-name';
import { findNameEndIndex, type Name } from './mark-names';
import type { Alert, Direction } from './read-alert';

const MAX_SUBJECT_TERM_COUNT = 8;
/** In order of preference. */
const STRONG_INTRODUCERS: Record<Direction, Tag[]> = {
  debit: ['at', 'to', 'youPaid', 'nameLabel', 'beneficiary', 'towards', 'atSign'],
  credit: ['from', 'nameLabel', 'by'],
};
/** These also introduce ordinary phrases, so the name must be capitalized. */
const WEAK_INTRODUCERS: Record<Direction, Tag[]> = {
  debit: ['with', 'on', 'by', 'from', 'for'],
  credit: ['at', 'of', 'towards', 'for', 'on', 'to'],
};
const SUBJECT_VERBS: Record<Direction, Tag[]> = {
  debit: ['credited', 'received', 'debited'],
  credit: ['paidYou', 'paid', 'reversed'],
};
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
]);
const FIELD_BOUNDARY_TAGS = new Set<Tag>(['lineBreak', 'separator', 'stop', 'dash']);

/** Returns the payee of a debit or the payer of a credit, as the message writes it. */
export function findCounterparty(alert: Alert, direction: Direction): string | null {
  const { terms, names, sentence } = alert;
  const isProperName = (name: Name): boolean =>
    isCapitalized(terms, name.startIndex) || isCapitalized(terms, name.endIndex - 1);
  const strongName = findBestName(
    names,
    STRONG_INTRODUCERS[direction],
    (name) =>
      (name.startIndex >= sentence.startIndex && name.startIndex < sentence.endIndex) ||
      isProperName(name),
  );
  if (strongName !== null) {
    const text = getRangeText(terms, strongName);
    return terms.tags[strongName.endIndex] === 'request' ? text.replace(/['’]s$/, '') : text;
  }
  const narrationName = findNarrationName(terms);
  if (narrationName !== null) {
    return narrationName;
  }
  const range =
    findSubject(terms, SUBJECT_VERBS[direction]) ??
    findBestName(
      names,
      WEAK_INTRODUCERS[direction],
      (name) => isProperName(name) || getRangeText(terms, name).includes('@'),
    ) ??
    findUnlabelledName(alert);
  return range === null ? null : getRangeText(terms, range);
}

function findBestName(
  names: Name[],
  introducerTags: Tag[],
  isAcceptable: (name: Name) => boolean,
): Name | null {
  let bestName: Name | null = null;
  let bestRank = introducerTags.length;
  names.forEach((name) => {
    const rank = introducerTags.indexOf(name.introducerTag);
    if (rank !== -1 && rank < bestRank && isAcceptable(name)) {
      bestName = name;
      bestRank = rank;
    }
  });
  return bestName;
}

function findSubject(terms: Terms, verbTags: Tag[]): TermRange | null {
  for (const verbTag of verbTags) {
    const verbIndex = terms.tags.indexOf(verbTag);
    if (verbIndex > 0 && (verbTag !== 'debited' || isActiveCharge(terms, verbIndex))) {
      return readSubject(terms, verbIndex);
    }
  }
  return null;
}

/** The subject of "ALPINE TIRE charged" is the payee, and that of "Card was charged" is not. */
function isActiveCharge(terms: Terms, verbIndex: number): boolean {
  return (
    getLowerCaseText(terms, verbIndex) === 'charged' && terms.tags[verbIndex - 1] !== 'auxiliary'
  );
}

/** Reads "MALHAR SWEETS credited" and "Jolene Park ($jolene) sent you". */
function readSubject(terms: Terms, verbIndex: number): TermRange | null {
  const { tags } = terms;
  let endIndex = findPreviousIndex(tags, verbIndex, AUXILIARY_TAGS) + 1;
  if (endIndex > 1 && getLowerCaseText(terms, endIndex - 1) === ')') {
    endIndex = tags.lastIndexOf('separator', endIndex - 2);
  }
  let startIndex = findPreviousIndex(tags, endIndex, SUBJECT_TAGS) + 1;
  if (tags[startIndex - 1] === 'your' || endIndex - startIndex > MAX_SUBJECT_TERM_COUNT) {
    return null;
  }
  if (tags[startIndex] === 'symbol') {
    startIndex++;
  }
  return startIndex < endIndex ? { startIndex, endIndex } : null;
}

/** Reads a UPI address anywhere, or a name that fills a line or a comma-separated field. */
function findUnlabelledName({ terms, sentence }: Alert): TermRange | null {
  const { tags } = terms;
  const addressIndex = tags.indexOf('upiAddress');
  if (addressIndex !== -1) {
    return { startIndex: addressIndex, endIndex: addressIndex + 1 };
  }
  let startIndex = tags.indexOf('word', Math.max(1, sentence.startIndex));
  while (startIndex !== -1 && startIndex < sentence.endIndex) {
    if (startsNameField(terms, startIndex)) {
      const endIndex = findNameEndIndex(terms, startIndex);
      if (FIELD_BOUNDARY_TAGS.has(tags[endIndex]!) && tags[endIndex - 1] !== 'bank') {
        return { startIndex, endIndex };
      }
    }
    startIndex = tags.indexOf('word', startIndex + 1);
  }
  return null;
}

function startsNameField(terms: Terms, index: number): boolean {
  const previousTag = terms.tags[index - 1]!;
  return previousTag === 'lineBreak'
    ? isCapitalized(terms, index)
    : FIELD_BOUNDARY_TAGS.has(previousTag) && endsInUpperCase(terms, index);
}
