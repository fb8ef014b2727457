import { memoize } from 'es-toolkit';
import type { CountryCode } from 'libphonenumber-js/min';

import { memoizeWithLimit } from '../caching/memoize-with-limit';
import { findBusiness } from '../senders/directory';
import { toE164 } from './to-e164';

export type AddressKind = 'phoneNumber' | 'shortCode' | 'header' | 'email';

/** Promotional, service, transactional or government, as Indian operators mark a header. */
type HeaderSuffix = 'P' | 'S' | 'T' | 'G';

export type Address = {
  /** Equal for every spelling of one sender. Threads, rules and contacts are matched on it. */
  senderKey: string;
  kind: AddressKind;
  /** True when an Indian operator delivered the header with its route, as in `VM-HDFCBK`. */
  hasOperatorPrefix: boolean;
  headerSuffix: HeaderSuffix | null;
};

/**
 * SQLite does not return U+0000 or a lone surrogate as it was stored, and a line break separates the
 * members of a `participantsKey`.
 */
const UNSUPPORTED_CHARACTER_PATTERN = /[\p{Cc}\ud800-\udfff]+/gu;
const PREFIXED_HEADER_PATTERN = /^[A-Z]{2}-([A-Z0-9]{3,11})(?:-([PSTG]))?$/;
/** Some phones drop the hyphens, or show spaces in their place. */
const UNHYPHENATED_HEADER_PATTERN = /^[A-Z]{2} ?([A-Z0-9]{6})(?:[- ]?([PSTG]))?$/;
const SUFFIXED_HEADER_PATTERN = /^([A-Z0-9]{6})-([PSTG])$/;
const NUMBER_FORMATTING_PATTERN = /[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const NUMBER_PATTERN = /^\+?\d+$/;
const SHORT_CODE_PATTERN = /^\+?(\d{3,6})$/;
/** India extends its five-digit short codes with up to four more digits. */
const INDIAN_SHORT_CODE_PATTERN = /^(?:\+91|\+)?(\d{3,6}|5\d{6,8})$/;
const MAX_CACHED_ADDRESS_COUNT = 5000;

// An import parses the same few thousand senders repeatedly, and parsing a number is slow.
const getCachedParser = memoize((countryCode: CountryCode) =>
  memoizeWithLimit(
    (rawAddress) => parseUncachedAddress(rawAddress, countryCode),
    MAX_CACHED_ADDRESS_COUNT,
  ),
);

/** `countryCode` is the SIM's country, which resolves numbers that have no calling code. */
export function parseAddress(rawAddress: string, countryCode: CountryCode): Address {
  return getCachedParser(countryCode)(rawAddress);
}

function parseUncachedAddress(rawAddress: string, countryCode: CountryCode): Address {
  const address = rawAddress.replace(UNSUPPORTED_CHARACTER_PATTERN, ' ').trim();
  if (address.includes('@')) {
    return createAddress(address.toLowerCase(), 'email');
  }
  const number = address.replace(NUMBER_FORMATTING_PATTERN, '');
  return NUMBER_PATTERN.test(number)
    ? parseNumber(number, countryCode)
    : parseHeader(address.toUpperCase());
}

function parseNumber(number: string, countryCode: CountryCode): Address {
  const shortCodePattern = countryCode === 'IN' ? INDIAN_SHORT_CODE_PATTERN : SHORT_CODE_PATTERN;
  const shortCode = shortCodePattern.exec(number)?.[1];
  if (shortCode !== undefined) {
    return createAddress(shortCode, 'shortCode');
  }
  return createAddress(toE164(number, countryCode) ?? number, 'phoneNumber');
}

function parseHeader(header: string): Address {
  const prefixedMatch = PREFIXED_HEADER_PATTERN.exec(header) ?? matchUnhyphenatedHeader(header);
  const match = prefixedMatch ?? SUFFIXED_HEADER_PATTERN.exec(header);
  return {
    senderKey: match?.[1] ?? header,
    kind: 'header',
    hasOperatorPrefix: prefixedMatch !== null,
    headerSuffix: (match?.[2] as HeaderSuffix | undefined) ?? null,
  };
}

/** Names such as AXISBANK have the same shape, so the rest must be recognizable as a header. */
function matchUnhyphenatedHeader(header: string): RegExpExecArray | null {
  const match = UNHYPHENATED_HEADER_PATTERN.exec(header);
  const bareHeader = match?.[1];
  if (bareHeader === undefined || findBusiness(header) !== null) {
    return null;
  }
  const isRecognized =
    findBusiness(bareHeader) !== null || NUMBER_PATTERN.test(bareHeader) || header.includes('-');
  return isRecognized ? match : null;
}

function createAddress(senderKey: string, kind: AddressKind): Address {
  return { senderKey, kind, hasOperatorPrefix: false, headerSuffix: null };
}
