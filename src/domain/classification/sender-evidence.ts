import { memoize } from 'es-toolkit';
import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';

import type { Address } from '../addresses/parse-address';
import { findBusiness } from '../senders/directory';
import { NO_EVIDENCE, type Evidence } from './evidence';
import { US_TOLL_FREE_PATTERN } from './get-number-shape';
import type { Topic } from './topics';

const NUMERIC_HEADER_PATTERN = /^\d+$/;
/** What networks and other SMS apps store in place of a withheld number. */
const WITHHELD_SENDER_KEYS = new Set([
  '',
  'ANONYMOUS',
  'NO CALLER ID',
  'PRIVATE',
  'PRIVATE NUMBER',
  'RESTRICTED',
  'UNAVAILABLE',
  'UNKNOWN',
  'UNKNOWN SENDER',
  'WITHHELD',
]);

/**
 * The wording model is calibrated for an ordinary phone number. Public corpora have no senders, so
 * these adjustments are set by hand from how each kind of sender is obtained and used.
 */
const SENDER_EVIDENCE = {
  knownBusiness: {
    scores: { transactions: 13.5, promotions: 13, spam: 1.5 },
    reasons: { transactions: ['knownSender'], promotions: ['knownSender'] },
  },
  governmentHeader: {
    scores: { transactions: 15, promotions: 10, spam: 1 },
    reasons: { transactions: ['governmentSender'] },
  },
  serviceHeader: {
    scores: { transactions: 13.5, promotions: 12.5, spam: 0.5 },
    reasons: { transactions: ['registeredSender'], promotions: ['registeredSender'] },
  },
  promotionalHeader: {
    scores: { transactions: 10, promotions: 15, spam: 4 },
    reasons: { transactions: ['registeredSender'], promotions: ['promotionalSender'] },
  },
  registeredHeader: {
    scores: { transactions: 13.5, promotions: 13, spam: 2 },
    reasons: { transactions: ['registeredSender'], promotions: ['registeredSender'] },
  },
  senderName: {
    scores: { transactions: 9, promotions: 9, spam: 2 },
    reasons: { transactions: ['businessSender'], promotions: ['businessSender'] },
  },
  shortCode: {
    scores: { transactions: 10, promotions: 10, spam: 0 },
    reasons: { transactions: ['businessSender'], promotions: ['businessSender'] },
  },
  tollFreeNumber: {
    scores: { transactions: 7, promotions: 7, spam: 0.5 },
    reasons: { transactions: ['businessSender'], promotions: ['businessSender'] },
  },
  localNumber: NO_EVIDENCE,
  // A business always identifies itself.
  withheld: { scores: { transactions: -2, promotions: -2, spam: 0 }, reasons: {} },
  // Indian businesses must send from a registered header; US businesses also use ordinary numbers.
  indianMobileNumber: { scores: { transactions: -3.5, promotions: 0, spam: 0 }, reasons: {} },
  foreignNumber: {
    scores: { transactions: -1, promotions: -1, spam: 3 },
    reasons: { spam: ['foreignSender'] },
  },
  email: {
    scores: { transactions: 0, promotions: -1, spam: 5 },
    reasons: { spam: ['emailSender'] },
  },
} satisfies Record<string, Evidence>;

/** No Indian bank reports a payment from a mobile number, however exact the wording is. */
const FORGED_ALERT_EVIDENCE: Evidence = {
  scores: { transactions: -20, promotions: -20, spam: 2 },
  reasons: {},
};

type SenderKind = keyof typeof SENDER_EVIDENCE;

const getCallingPrefix = memoize(
  (countryCode: CountryCode) => `+${getCountryCallingCode(countryCode)}`,
);

export function getSenderEvidence(
  sender: Address,
  countryCode: CountryCode,
  topics: Set<Topic>,
): Evidence {
  const kind = getSenderKind(sender, countryCode);
  return kind === 'indianMobileNumber' && hasAlertWording(topics)
    ? FORGED_ALERT_EVIDENCE
    : SENDER_EVIDENCE[kind];
}

function hasAlertWording(topics: Set<Topic>): boolean {
  return (
    topics.has('movement') &&
    topics.has('currency') &&
    (topics.has('account') || topics.has('ledger'))
  );
}

/** False for the senders that no bank uses, whose payments must not count whatever the scores are. */
export function canReportPayments({ kind, senderKey }: Address, hasRiskyLink: boolean): boolean {
  if (senderKey.startsWith('+91') || WITHHELD_SENDER_KEYS.has(senderKey)) {
    return false;
  }
  // Small US banks do write from such senders, but anyone else can too.
  const isUnregistered =
    kind === 'email' || (kind === 'phoneNumber' && !US_TOLL_FREE_PATTERN.test(senderKey));
  return !(isUnregistered && hasRiskyLink);
}

function getSenderKind(sender: Address, countryCode: CountryCode): SenderKind {
  if (sender.kind === 'email') {
    return 'email';
  }
  if (WITHHELD_SENDER_KEYS.has(sender.senderKey)) {
    return 'withheld';
  }
  if (sender.kind === 'phoneNumber') {
    return getPhoneNumberKind(sender.senderKey, countryCode);
  }
  if (isPromotionalHeader(sender)) {
    return 'promotionalHeader';
  }
  if (sender.headerSuffix === 'G') {
    return 'governmentHeader';
  }
  if (findBusiness(sender.senderKey) !== null) {
    return 'knownBusiness';
  }
  if (sender.kind === 'shortCode') {
    return 'shortCode';
  }
  if (sender.headerSuffix !== null) {
    return 'serviceHeader';
  }
  return sender.hasOperatorPrefix ? 'registeredHeader' : 'senderName';
}

function isPromotionalHeader({ senderKey, headerSuffix, hasOperatorPrefix }: Address): boolean {
  if (headerSuffix !== null) {
    return headerSuffix === 'P';
  }
  return hasOperatorPrefix && NUMERIC_HEADER_PATTERN.test(senderKey);
}

function getPhoneNumberKind(number: string, countryCode: CountryCode): SenderKind {
  if (US_TOLL_FREE_PATTERN.test(number)) {
    return 'tollFreeNumber';
  }
  const isForeign = number.startsWith('+') && !number.startsWith(getCallingPrefix(countryCode));
  if (isForeign) {
    return 'foreignNumber';
  }
  return number.startsWith('+91') ? 'indianMobileNumber' : 'localNumber';
}
