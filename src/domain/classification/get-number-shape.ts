import { splitWords } from '../text/split-words';
import { isNumberToken } from '../text/tokenize-text';

/** Indexed by digit count. */
const INTEGER_SHAPES = ' <1> <2> <3> <4> <5> <6> <7-9> <7-9> <7-9>'.split(' ');
const PHONE_NUMBER_SEPARATORS = new Set(['-', '(', ')']);
const PHONE_NUMBER_PATTERN = /^(?:[018]?\d{10}|0[1-9]\d{7}|0\d{11,12}|\+\d{10,14})$/;
const DOTTED_PHONE_NUMBER_PATTERN = /^(?:1\.)?\d{3}\.\d{3}\.\d{4}$/;
export const US_TOLL_FREE_PATTERN = /^(?:\+?1)?8(?:00|33|44|55|66|77|88)\d{7}$/;
const IDENTIFIER_NOUNS = new Set(
  splitWords(`ref refno reference id pnr awb order tracking shipment consignment txn transaction utr
    rrn policy invoice receipt folio consumer ticket booking application account acct`),
);
const IDENTIFIER_CONNECTORS = new Set(splitWords('no number is . : - #'));
const MAX_CONNECTOR_COUNT = 3;
const MIN_PHONE_NUMBER_LENGTH = 9;
/** Dates and times end in a shorter group. */
const MIN_LAST_GROUP_LENGTH = 3;
/** "+1 (202) 555-0147" */
const MAX_PHONE_NUMBER_TOKEN_COUNT = 8;

export const NUMBER_SHAPES = [
  ...INTEGER_SHAPES.slice(1),
  '<10+>',
  '<decimal>',
  '<phone>',
  '<toll-free>',
  '<us-toll-free>',
];

/** Returns the placeholder for the number at `index`, whose value says nothing about other messages. */
export function getNumberShape(tokens: string[], index: number): string {
  const token = tokens[index] ?? '';
  if (token.length >= MIN_LAST_GROUP_LENGTH || endsSpacedGroups(tokens, index)) {
    if (token.includes('.') || token.includes(',')) {
      return token.length > MIN_PHONE_NUMBER_LENGTH && DOTTED_PHONE_NUMBER_PATTERN.test(token)
        ? getPhoneNumberShape(token.replaceAll('.', ''))
        : '<decimal>';
    }
    const number = joinDigitGroups(tokens, index);
    if (isPhoneNumber(number) && !isIdentifier(tokens, index)) {
      return getPhoneNumberShape(number);
    }
  }
  return INTEGER_SHAPES[token.length] ?? '<10+>';
}

/** "01 99 00 12 34" is a phone number, unlike the date and hour of "05 03 2026 14:30". */
function endsSpacedGroups(tokens: string[], index: number): boolean {
  return (
    index > 1 &&
    isNumberToken(tokens[index - 1]!) &&
    isNumberToken(tokens[index - 2]!) &&
    tokens[index + 1] !== ':'
  );
}

function isPhoneNumber(number: string): boolean {
  return number.length >= MIN_PHONE_NUMBER_LENGTH && PHONE_NUMBER_PATTERN.test(number);
}

/** "PNR no. 4412345678" has the form of a phone number. */
function isIdentifier(tokens: string[], index: number): boolean {
  const previousWord = tokens
    .slice(Math.max(0, index - MAX_CONNECTOR_COUNT - 1), index)
    .findLast((token) => !IDENTIFIER_CONNECTORS.has(token));
  return IDENTIFIER_NOUNS.has(previousWord ?? '');
}

function getPhoneNumberShape(number: string): string {
  if (number.startsWith('1800') || number.startsWith('1860')) {
    return '<toll-free>';
  }
  return US_TOLL_FREE_PATTERN.test(number) ? '<us-toll-free>' : '<phone>';
}

/** Returns the digit groups that end at `lastIndex`, with a leading plus sign if there is one. */
function joinDigitGroups(tokens: string[], lastIndex: number): string {
  let number = '';
  for (let index = lastIndex; index > lastIndex - MAX_PHONE_NUMBER_TOKEN_COUNT; index -= 1) {
    const token = tokens[index] ?? '';
    if (isNumberToken(token)) {
      number = token + number;
    } else if (!PHONE_NUMBER_SEPARATORS.has(token)) {
      return token === '+' ? token + number : number;
    }
  }
  return number;
}
