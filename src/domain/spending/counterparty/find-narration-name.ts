import { isNumberToken } from '../../text/tokenize-text';
import { createWordTest } from '../terms/phrase-trie';
import { createTagMask } from '../terms/tag-mask';
import {
  getFirstToken,
  includesAny,
  isAttached,
  type Tag,
  type TermRange,
  type Terms,
} from '../terms/terms';
import { MIN_REFERENCE_LENGTH } from './find-name-end';

const LABEL_MASK = createTagMask(['narrationLabel', 'channel', 'slash']);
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
const FIELD_DELIMITERS = new Set([...DELIMITERS, ':']);
const MAX_NAME_DIGIT_COUNT = 4;
/** Words that name a payment rail or a direction. */
const isCodeWord = createWordTest(`upi, upiar, upiab, neft, imps, rtgs, ach, nach, ecs, pos, ecom,
  p2a, p2m, p2p, p2v, dr, cr, d, c, db, in, out, bil, inft, inf, mmt, vps, vin, ips, onl, tpt, nfs,
  mb, mob, ib, inb, ft, tp, trf, tfr, to, by, from, rev, pur, bpay, cms, inw, pay, debit, credit,
  transfer, payment, cash, wdl, fund, funds, atm, txn, ind, ref, no, sal, clg, mbs, for, na, trn,
  iin, ift, upiout, remit, refund, salary, web, raz, pyu`);
const isBankCode = createWordTest(`hdfc, icic, sbin, utib, kkbk, yesb, punb, barb, cnrb, fdrl, idfb,
  indb, ubin, bkid, idib, ioba, cbin, mahb, ucba, ibkl, sibl, ratn, aubl, airp, pytm, jaka, karb,
  kvbl, scbl`);

/** Reads the name from a narration such as "UPI/P2M/6070/NIMBUS" or "Info: ACH D- SURYA-12". */
export function findNarrationName(terms: Terms): TermRange | null {
  const labelIndex = terms.tagMask & LABEL_MASK ? findLabelIndex(terms) : -1;
  if (labelIndex === -1) {
    return null;
  }
  const { tags } = terms;
  let startIndex = labelIndex + 1;
  for (let index = startIndex; ; index++) {
    const tag = tags[index]!;
    if (tag === 'word' || tag === 'number') {
      continue;
    }
    const isEnd = tag !== 'slash' && endsNarration(terms, index, labelIndex);
    if (isEnd || tag === 'slash' || FIELD_DELIMITERS.has(getFirstToken(terms, index))) {
      const name = index > startIndex ? readNameField(terms, startIndex, index) : null;
      if (isEnd || name !== null) {
        return name;
      }
      startIndex = index + 1;
    }
  }
}

/** Returns null for a field of code words, an identifier or a bank's code. */
function readNameField(terms: Terms, fieldIndex: number, endIndex: number): TermRange | null {
  const { tags, tokens, tokenIndexes } = terms;
  let startIndex = fieldIndex;
  let hasWord = false;
  let hasNumber = false;
  for (let index = fieldIndex; index < endIndex; index++) {
    const tag = tags[index];
    const token = tokens[tokenIndexes[index]!]!;
    if (tag === 'upiAddress') {
      return { startIndex, endIndex };
    }
    if (isNumberToken(token)) {
      if (hasNumber || token.length > (hasWord ? MAX_NAME_DIGIT_COUNT : 2)) {
        return null;
      }
      hasNumber = hasWord;
    } else if (index === startIndex && (tag === 'channel' || isCodeWord(token))) {
      startIndex++;
    } else {
      hasWord ||= token.length > 1 && tag !== 'mask';
    }
  }
  const isCode = hasNumber
    ? endIndex === startIndex + 2 &&
      isAttached(terms, startIndex + 1) &&
      getFirstToken(terms, startIndex + 1).length === MAX_NAME_DIGIT_COUNT
    : endIndex === startIndex + 1 && isBankCode(getFirstToken(terms, startIndex));
  return hasWord && !isCode ? { startIndex, endIndex } : null;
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
    const precedesName = tags[index + 1] === 'word' || tags[index + 1] === 'bank';
    if (precedesName && (tags[index - 2] === 'mask' || isReference(terms, index - 1))) {
      return index - 1;
    }
  }
  return -1;
}

function isReference(terms: Terms, index: number): boolean {
  return (
    terms.tags[index] === 'number' && getFirstToken(terms, index).length >= MIN_REFERENCE_LENGTH
  );
}

/** True for "UPI/" and "NEFT Cr-". */
function precedesDelimiter(terms: Terms, channelIndex: number): boolean {
  const nextTag = terms.tags[channelIndex + 1];
  const index = channelIndex + (nextTag === 'debit' || nextTag === 'credit' ? 2 : 1);
  return (
    terms.tags[index] === 'slash' ||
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
  if ((terms.tagMask & LABEL_MASK) === 0) {
    return false;
  }
  const numberIndex = tags.lastIndexOf('number', index);
  const delimiterTag = tags[numberIndex + 1];
  return (
    (delimiterTag === 'slash' || delimiterTag === 'dash') &&
    isReference(terms, numberIndex) &&
    tags[numberIndex - 1] === delimiterTag &&
    !includesAny(tags.slice(numberIndex, index), END_TAGS)
  );
}
