import { parse } from 'tldts';

import { memoizeWithLimit } from '../caching/memoize-with-limit';
import { splitWords } from '../text/split-words';

export type Link = {
  hostname: string;
  /** The registrable domain, such as `example.co.in`, or `hostname` for an IP address. */
  domain: string;
  isIpAddress: boolean;
  /** Everything after `hostname`. */
  path: string;
  startOffset: number;
  endOffset: number;
};

type ParsedHostname = ReturnType<typeof parse>;

// Chat omits the space after a full stop ("home.call me"), and many words are top-level domains.
const UNAMBIGUOUS_SUFFIXES = new Set(
  splitWords(`com net org gov edu info biz xyz top vip icu cfd sbs cyou io ly cc tk ml ga cf gq pw
    ru cn site online shop store club app sbi example`),
);
const HOSTNAME_CHARACTERS = String.raw`a-z0-9\u00df-\u024f\u0370-\u052f`;
const LINK_PATTERN = new RegExp(
  String.raw`(https?:\/{1,2}(?:[^\s/@]{1,64}@)?)?` +
    String.raw`([${HOSTNAME_CHARACTERS}][${HOSTNAME_CHARACTERS}-]{0,62}(?:\.[${HOSTNAME_CHARACTERS}-]{1,63}){1,8})` +
    String.raw`((?::\d{2,5})?(?:\/\S*|\?\w+=\S*)?)`,
  'y',
);
/** Most bank alerts have an amount such as "rs.500.00", which needs no public suffix lookup. */
const AMOUNT_PATTERN = /^[a-z]+\.\d+\.\d+$/;
const SCHEME_PATTERN = /https?:\/{1,2}$/;

export const MAX_CACHED_HOSTNAME_COUNT = 2000;

// An inbox repeats a few hundred hostnames, and the public suffix lookup is slow.
const parseHostname = memoizeWithLimit(
  (hostname: string) => parse(hostname, { extractHostname: false }),
  MAX_CACHED_HOSTNAME_COUNT,
);

/** Finds web addresses, with or without a scheme, in time linear in the text's length. */
export function findLinks(lowerCaseText: string): Link[] {
  const links: Link[] = [];
  let scannedOffset = 0;
  let dotOffset = lowerCaseText.indexOf('.');
  while (dotOffset !== -1 && dotOffset < lowerCaseText.length - 1) {
    if (lowerCaseText[dotOffset + 1] !== ' ' && canBeInsideHostname(lowerCaseText, dotOffset)) {
      LINK_PATTERN.lastIndex = findLinkStart(lowerCaseText, dotOffset, scannedOffset);
      const match = LINK_PATTERN.exec(lowerCaseText);
      scannedOffset = Math.max(LINK_PATTERN.lastIndex, dotOffset + 1);
      const link = match && parseLink(match);
      if (link) {
        links.push(link);
      }
    }
    dotOffset = lowerCaseText.indexOf('.', Math.max(scannedOffset, dotOffset + 1));
  }
  return links;
}

/** Rejects ellipses and decimal points without running a regular expression. */
function canBeInsideHostname(text: string, dotOffset: number): boolean {
  if (!isHostnameCharacter(text.charAt(dotOffset - 1))) {
    return false;
  }
  let offset = dotOffset + 1;
  while (text.charAt(offset) >= '0' && text.charAt(offset) <= '9') {
    offset += 1;
  }
  const isNumberBeforeDot = offset > dotOffset + 1 && text.charAt(offset) === '.';
  return isHostnameCharacter(text.charAt(isNumberBeforeDot ? offset + 1 : offset));
}

function isHostnameCharacter(character: string): boolean {
  return (
    (character >= 'a' && character <= 'z') ||
    (character >= '0' && character <= '9') ||
    character === '-' ||
    (character >= '\u00df' && character <= '\u052f')
  );
}

function findLinkStart(text: string, dotOffset: number, minOffset: number): number {
  let offset = dotOffset;
  while (offset > minOffset && isHostnameCharacter(text.charAt(offset - 1))) {
    offset -= 1;
  }
  while (text.charAt(offset) === '-') {
    offset += 1;
  }
  if (text.charAt(offset - 1) !== '/') {
    return offset;
  }
  const prefix = text.slice(Math.max(minOffset, offset - 'https://'.length), offset);
  return offset - (SCHEME_PATTERN.exec(prefix)?.[0].length ?? 0);
}

function parseLink(match: RegExpExecArray): Link | null {
  const [text, scheme, candidate = '', path = ''] = match;
  const endOffset = match.index + text.length;
  const isEmailOrUpiAddress =
    path === '' &&
    (match.input[endOffset] === '@' ||
      (match.input[match.index - 1] === '@' && match.input[match.index - 2] !== ' '));
  if (isEmailOrUpiAddress || AMOUNT_PATTERN.test(candidate)) {
    return null;
  }
  const parsed = path === '' ? parseHostnameBeforeSentence(candidate) : parseHostname(candidate);
  const { domain, publicSuffix, isIcann, isIp } = parsed;
  const hostname = parsed.hostname ?? candidate;
  const isExplicit = scheme !== undefined || hostname.startsWith('www.');
  const hasLinkSyntax = path !== '' || hostname.includes('-') || publicSuffix?.includes('.');
  const isLink =
    isExplicit ||
    UNAMBIGUOUS_SUFFIXES.has(publicSuffix ?? '') ||
    ((isIcann || isIp) && hasLinkSyntax);
  if (!isLink) {
    return null;
  }
  return {
    hostname,
    domain: domain ?? hostname,
    isIpAddress: isIp === true,
    path,
    startOffset: match.index,
    endOffset,
  };
}

/** "hdfcbank.com.thanks" is a hostname followed by a sentence with no space between them. */
function parseHostnameBeforeSentence(text: string): ParsedHostname {
  const parsedText = parseHostname(text);
  const shorterText = text.slice(0, text.lastIndexOf('.'));
  if (parsedText.isIcann || parsedText.isIp || !shorterText.includes('.')) {
    return parsedText;
  }
  const parsedShorterText = parseHostname(shorterText);
  return parsedShorterText.isIcann ? parsedShorterText : parsedText;
}
