import { splitPhrases } from '../terms/phrase-trie';
import { isAttached, type Tag, type Terms } from '../terms/terms';

const MAX_NARRATION_TERM_COUNT = 40;
const DELIMITER_TAGS = new Set<Tag>(['slash', 'dash', 'mask']);
const END_TAGS = new Set<Tag>([
  'stop',
  'lineBreak',
  'separator',
  'balance',
  'limit',
  'on',
  'reference',
]);
const FIELD_DELIMITER_PATTERN = /[-/*:]/;
const NAME_FIELD_PATTERN = /^\D*[a-z]{2}\D*\d{0,4}\D*$|@/i;
/** Fields that name a payment rail, a direction or a bank. */
const CODE_WORDS = new Set(
  splitPhrases(`upi, upiar, upiab, neft, imps, rtgs, ach, nach, ecs, pos, ecom, p2a, p2m, p2p, p2v,
    dr, cr, d, c, db, in, out, bil, inft, inf, mmt, vps, vin, ips, onl, tpt, nfs, mb, mob, ib, inb,
    ft, tp, trf, tfr, to, by, from, rev, pur, bpay, cms, debit, credit, transfer, payment, cash, wdl,
    atm, ind, ref, no, hdfc, icic, sbin, utib, kkbk, yesb, punb, barb, cnrb`),
);

/** Reads the name from a narration such as "UPI/P2M/6070/NIMBUS" or "Info: ACH D- SURYA-12". */
export function findNarrationName(terms: Terms): string | null {
  const { tags, text, startOffsets, endOffsets } = terms;
  const labelIndex = findLabelIndex(terms);
  if (labelIndex === -1) {
    return null;
  }
  const maxIndex = Math.min(tags.length, labelIndex + MAX_NARRATION_TERM_COUNT);
  let endIndex = labelIndex + 1;
  while (
    endIndex < maxIndex &&
    !END_TAGS.has(tags[endIndex]!) &&
    !startsSignature(terms, endIndex, labelIndex)
  ) {
    endIndex++;
  }
  const narration = text.slice(
    endOffsets[labelIndex],
    startOffsets[endIndex] ?? endOffsets[endIndex - 1],
  );
  for (const field of narration.split(FIELD_DELIMITER_PATTERN)) {
    const words = field.trim().split(' ');
    const nameIndex = words.findIndex((word) => !CODE_WORDS.has(word.toLowerCase()));
    const name = nameIndex === -1 ? '' : words.slice(nameIndex).join(' ');
    if (NAME_FIELD_PATTERN.test(name)) {
      return name;
    }
  }
  return null;
}

function findLabelIndex(terms: Terms): number {
  const { tags } = terms;
  const labelIndex = tags.indexOf('narrationLabel');
  if (labelIndex !== -1) {
    return labelIndex;
  }
  let index = tags.indexOf('channel');
  while (index !== -1 && !precedesDelimiter(terms, index)) {
    index = tags.indexOf('channel', index + 1);
  }
  return index;
}

/** True for "UPI/" and "NEFT Cr-". */
function precedesDelimiter(terms: Terms, channelIndex: number): boolean {
  const nextTag = terms.tags[channelIndex + 1];
  const index = channelIndex + (nextTag === 'debit' || nextTag === 'credit' ? 2 : 1);
  return DELIMITER_TAGS.has(terms.tags[index]!) && isAttached(terms, index);
}

/** True at the dash of "NIMBUS PHARMA - Axis Bank". */
function startsSignature(terms: Terms, index: number, labelIndex: number): boolean {
  return terms.tags[index] === 'dash' && index > labelIndex + 2 && !isAttached(terms, index);
}
