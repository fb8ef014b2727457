import {
  createTagSet,
  endsInUpperCase,
  findPreviousIndex,
  getRangeText,
  isCapitalized,
  type Tag,
  type TermRange,
} from '../terms/terms';
import type { Alert, Direction } from './alert';
import { findNarrationName } from './find-narration-name';
import { findNameEndIndex } from './mark-names';

const MAX_SUBJECT_TERM_COUNT = 8;
/** In order of preference. */
const STRONG_INTRODUCERS: Record<Direction, Tag[]> = {
  debit: ['at', 'atSign', 'to', 'youPaid', 'nameLabel', 'beneficiary', 'towards'],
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
const AUXILIARY_TAGS = createTagSet('auxiliary');
const SUBJECT_TAGS = createTagSet(
  ...(['word', 'name', 'upiAddress', 'symbol', 'article', 'month', 'offer', 'order'] as const),
  ...(['threshold', 'of', 'bill', 'payment'] as const),
);
const FIELD_BOUNDARY_TAGS = createTagSet('lineBreak', 'separator', 'stop', 'dash');

/** Returns the payee of a debit or the payer of a credit, as the message writes it. */
export function findCounterparty(alert: Alert, direction: Direction): string | null {
  const { terms } = alert;
  const name = findIntroducedName(alert.names, STRONG_INTRODUCERS[direction]);
  if (name !== null) {
    const text = getRangeText(terms, name);
    return terms.tags[name.endIndex] === 'request' ? text.replace(/['’]s$/, '') : text;
  }
  const narrationName = findNarrationName(terms);
  if (narrationName !== null) {
    return narrationName;
  }
  const capitalizedNames = alert.names.filter(({ startIndex }) => isCapitalized(terms, startIndex));
  const range =
    findSubject(alert, SUBJECT_VERBS[direction]) ??
    findIntroducedName(capitalizedNames, WEAK_INTRODUCERS[direction]) ??
    findUnlabelledName(alert);
  return range === null ? null : getRangeText(terms, range);
}

function findIntroducedName(names: Alert['names'], introducerTags: Tag[]): TermRange | null {
  let bestName = null;
  let bestRank = introducerTags.length;
  for (const name of names) {
    const rank = introducerTags.indexOf(name.introducerTag);
    if (rank !== -1 && rank < bestRank) {
      bestName = name;
      bestRank = rank;
    }
  }
  return bestName;
}

/** Reads "MALHAR SWEETS credited" and "Jolene Park ($jolene) sent you". */
function findSubject({ terms }: Alert, verbTags: Tag[]): TermRange | null {
  const { tags, text, startOffsets } = terms;
  for (const verbTag of verbTags) {
    const verbIndex = tags.indexOf(verbTag);
    if (verbIndex < 1) {
      continue;
    }
    let lastIndex = findPreviousIndex(tags, verbIndex, AUXILIARY_TAGS);
    if (text[startOffsets[lastIndex]!] === ')') {
      lastIndex = tags.lastIndexOf('separator', lastIndex - 1) - 1;
    }
    const startIndex = findPreviousIndex(tags, lastIndex + 1, SUBJECT_TAGS) + 1;
    const termCount = lastIndex + 1 - startIndex;
    const isActiveVoice =
      verbTag !== 'debited' ||
      (lastIndex === verbIndex - 1 && text.startsWith('charged', startOffsets[verbIndex]));
    if (
      termCount > 0 &&
      termCount <= MAX_SUBJECT_TERM_COUNT &&
      isActiveVoice &&
      tags[startIndex - 1] !== 'your' &&
      tags[lastIndex] !== 'payment'
    ) {
      return { startIndex, endIndex: lastIndex + 1 };
    }
  }
  return null;
}

/** Reads a UPI address anywhere, or a name that fills a line or a comma-separated field. */
function findUnlabelledName({ terms, sentence }: Alert): TermRange | null {
  const { tags } = terms;
  const addressIndex = tags.indexOf('upiAddress');
  if (addressIndex !== -1) {
    return { startIndex: addressIndex, endIndex: addressIndex + 1 };
  }
  for (
    let startIndex = Math.max(1, sentence.startIndex);
    startIndex < sentence.endIndex;
    startIndex++
  ) {
    if (tags[startIndex] !== 'word' || !FIELD_BOUNDARY_TAGS.has(tags[startIndex - 1]!)) {
      continue;
    }
    const endIndex = findNameEndIndex(terms, startIndex);
    const isName =
      endsInUpperCase(terms, startIndex) ||
      (tags[startIndex - 1] === 'lineBreak' && isCapitalized(terms, startIndex));
    if (
      isName &&
      FIELD_BOUNDARY_TAGS.has(tags[endIndex]!) &&
      endIndex < tags.length - 1 &&
      tags[endIndex - 1] !== 'bank'
    ) {
      return { startIndex, endIndex };
    }
  }
  return null;
}
