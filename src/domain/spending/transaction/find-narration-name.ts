import { createWordTest } from '../terms/phrase-trie';
import {
  getFirstToken,
  getRangeText,
  includesAny,
  isAttached,
  type Tag,
  type Terms,
} from '../terms/terms';

const DELIMITERS = new Set(['/', '-', '*', '_']);
const END_TAGS = new Set<Tag>([
  'stop',
  'lineBreak',
  'separator',
  'balance',
  'limit',
  'failure',
  'future',
  'auxiliary',
  'card',
  'account',
  'date',
  'amount',
  'conjunction',
  'reference',
]);
const LONG_NUMBER_PATTERN = /^\d{9}/;
const FIELD_DELIMITER_PATTERN = /[-/*:_]/;
const NAME_FIELD_PATTERN = /^(?!xx)(?:\d\d? )?\D*[a-z]{2}\D*\d{0,4}\D*$/i;
/** Words that name a payment rail or a direction. */
const isCodeWord = createWordTest(`upi, upiar, upiab, neft, imps, rtgs, ach, nach, ecs, pos, ecom,
  p2a, p2m, p2p, p2v, dr, cr, d, c, db, in, out, bil, inft, inf, mmt, vps, vin, ips, onl, tpt, nfs,
  mb, mob, ib, inb, ft, tp, trf, tfr, to, by, from, rev, pur, bpay, cms, inw, pay, debit, credit,
  transfer, payment, cash, wdl, fund, funds, atm, txn, ind, ref, no, sal, clg, mbs, for`);
const isBankCode = createWordTest(`hdfc, icic, sbin, utib, kkbk, yesb, punb, barb, cnrb, fdrl, idfb,
  indb, ubin, bkid, idib, ioba, cbin, mahb, ucba, ibkl, sibl, ratn, aubl, airp, pytm, jaka, karb,
  kvbl, scbl`);

/** Reads the name from a narration such as "UPI/P2M/6070/NIMBUS" or "Info: ACH D- SURYA-12". */
export function findNarrationName(terms: Terms): string | null {
  const labelIndex = findLabelIndex(terms);
  if (labelIndex === -1) {
    return null;
  }

  let endIndex = labelIndex + 1;
  while (!endsNarration(terms, endIndex, labelIndex)) {
    endIndex++;
  }
  const narration = getRangeText(terms, { startIndex: labelIndex + 1, endIndex });
  for (const field of narration.split(FIELD_DELIMITER_PATTERN)) {
    const words = field.trim().split(' ');
    const nameIndex = words.findIndex((word) => !isCodeWord(word.toLowerCase()));
    const name = nameIndex === -1 ? '' : words.slice(nameIndex).join(' ');
    if (name.includes('@') || (NAME_FIELD_PATTERN.test(name) && !isBankCode(name.toLowerCase()))) {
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
  return index === -1 ? findNumberFieldIndex(terms) : index;
}

/** Finds the account number of "XX1234/ASHA RANI" and the reference of "607112345678/ASHA RANI". */
function findNumberFieldIndex(terms: Terms): number {
  const { tags } = terms;
  for (let index = tags.indexOf('slash'); index !== -1; index = tags.indexOf('slash', index + 1)) {
    const followsIdentifier =
      tags[index - 2] === 'mask' || LONG_NUMBER_PATTERN.test(getFirstToken(terms, index - 1));
    if (followsIdentifier && (tags[index + 1] === 'word' || tags[index + 1] === 'bank')) {
      return index - 1;
    }
  }
  return -1;
}

/** True for "UPI/" and "NEFT Cr-". */
function precedesDelimiter(terms: Terms, channelIndex: number): boolean {
  const nextTag = terms.tags[channelIndex + 1];
  const index = channelIndex + (nextTag === 'debit' || nextTag === 'credit' ? 2 : 1);
  return (
    (DELIMITERS.has(getFirstToken(terms, index)) && isAttached(terms, index)) ||
    terms.tags[index + 1] === 'slash' ||
    (terms.tags[index] === 'colon' &&
      terms.tags[index + 1] === 'word' &&
      isAttached(terms, index + 1))
  );
}

function endsNarration(terms: Terms, index: number, labelIndex: number): boolean {
  const tag = terms.tags[index]!;
  if (tag === 'dash') {
    // A signature, as in "NIMBUS PHARMA - Axis Bank".
    return index > labelIndex + 2 && !isAttached(terms, index);
  }
  return tag === 'on' ? terms.tags[index + 1] !== 'name' : END_TAGS.has(tag);
}

/** True in the payer's own words, which follow the reference, as in "UPI/607042918835/Pay to me". */
export function isInRemark(terms: Terms, index: number): boolean {
  const { tags } = terms;
  const numberIndex = tags.lastIndexOf('number', index);
  const delimiterTag = tags[numberIndex + 1];
  return (
    (delimiterTag === 'slash' || delimiterTag === 'dash') &&
    LONG_NUMBER_PATTERN.test(getFirstToken(terms, numberIndex)) &&
    tags[numberIndex - 1] === delimiterTag &&
    !includesAny(tags.slice(numberIndex, index), END_TAGS)
  );
}
