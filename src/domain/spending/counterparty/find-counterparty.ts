import { createTagMask } from '../terms/tag-mask';
import { getRangeText, type Tag, type TermRange, type Terms } from '../terms/terms';
import type { AlertFields, Direction } from '../transaction/alert';
import { findNarrationName, isInRemark } from './find-narration-name';
import { findSubject } from './find-subject';
import type { Name } from './mark-names';
import { findLikeliestName } from './name-model';

const POSSESSIVE_PATTERN = /['’]s$/;
const LINK_PATTERN = /^[a-z]+\.[a-z.]+\//;
const CASH_MASK = createTagMask(['cash']);
const UPI_ADDRESS_MASK = createTagMask(['atSign']);
// Both in order of preference.
const PAYEE_INTRODUCER_TAGS: Tag[] = [
  'at',
  'to',
  'youPaid',
  'nameLabel',
  'beneficiary',
  'towards',
  'atSign',
];
const PAYER_INTRODUCER_TAGS: Tag[] = ['from', 'nameLabel', 'by'];

/** Returns the payee of a debit or the payer of a credit, as the message writes it. */
export function findCounterparty(fields: AlertFields, direction: Direction): string | null {
  const statedName = findStatedName(fields, direction);
  // The other names in a cash machine's alert are of its owner and its location.
  return statedName !== null || fields.terms.tagMask & CASH_MASK
    ? statedName
    : findLikeliestName(fields, direction);
}

/** Reads a name that a preposition, a label, a narration or a verb marks, or else a UPI address. */
export function findStatedName(fields: AlertFields, direction: Direction): string | null {
  const { terms, names } = fields;
  const name = names.length > 0 ? findIntroducedName(names, direction) : null;
  if (name !== null && !isInRemark(terms, name.startIndex - 1)) {
    const text = getRangeText(terms, name);
    if (isProperName(fields, name, text)) {
      return terms.tags[name.endIndex] === 'request' ? text.replace(POSSESSIVE_PATTERN, '') : text;
    }
  }
  const range = findNarrationName(terms) ?? findSubject(terms, direction) ?? findUpiAddress(terms);
  return range === null ? null : getRangeText(terms, range);
}

function findIntroducedName(names: Name[], direction: Direction): Name | null {
  const introducerTags = direction === 'debit' ? PAYEE_INTRODUCER_TAGS : PAYER_INTRODUCER_TAGS;
  let bestName = null;
  let bestRank = introducerTags.length;
  for (let index = 0; index < names.length; index++) {
    const name = names[index]!;
    const rank = introducerTags.indexOf(name.introducerTag);
    if (rank !== -1 && rank < bestRank) {
      bestName = name;
      bestRank = rank;
    }
  }
  return bestName;
}

/** Lower case is an ordinary phrase, such as "to learn more", unless it continues the statement. */
function isProperName({ terms, amount }: AlertFields, name: Name, text: string): boolean {
  if (text.includes('/') && LINK_PATTERN.test(text)) {
    return false;
  }
  return (
    text !== text.toLowerCase() ||
    text.includes('@') ||
    ((name.introducerTag === 'at' || name.startIndex > amount.startIndex) &&
      name.startIndex < terms.tags.indexOf('stop', amount.startIndex))
  );
}

function findUpiAddress(terms: Terms): TermRange | null {
  const index = terms.tagMask & UPI_ADDRESS_MASK ? terms.tags.indexOf('upiAddress') : -1;
  return index === -1 ? null : { startIndex: index, endIndex: index + 1 };
}
