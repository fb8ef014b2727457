import { hasContactPoint } from '../classification/contact-point-evidence';
import { addScores, NO_EVIDENCE, type Scores } from '../classification/evidence';
import type { Topic } from '../classification/topics';
import { parseBill } from '../spending/parse-bill';
import { parseParcel } from '../spending/parse-parcel';
import { parseTransaction } from '../spending/parse-transaction';
import type { Currency } from '../spending/parsed-transaction';
import type { TokenizedText } from '../text/tokenize-text';
import type { AnalysisInput, MessageAnalysis } from './message-analysis';

export type MessageFacts = Pick<MessageAnalysis, 'transaction' | 'bill' | 'parcel'>;

export const NO_FACTS: MessageFacts = { transaction: null, bill: null, parcel: null };

const MONEY_TOPICS: Topic[] = [
  'currency',
  'decimalNumber',
  'movement',
  'account',
  'ledger',
  'bill',
  'payment',
  'refund',
  'maskedDigits',
];

/** A mass mailing does not know the user's account digits. */
const IDENTIFIED_PAYMENT_SCORES: Scores = { transactions: 0, promotions: -12, spam: -3 };
/** Scams invent debits, bills and parcels; advertisements do not. */
const OTHER_FACT_SCORES: Scores = { transactions: 0, promotions: -4, spam: 0 };
/** An invented fact is of no use to a scammer without a link or a number to respond to. */
const NO_CONTACT_POINT_SCORES: Scores = { transactions: 0, promotions: 0, spam: -2.5 };

/** Returns the most that `getFactScores` can add to a message with these `topics`. */
export function getMaxFactScores(topics: Set<Topic>): Scores {
  const scores = mentionsAccount(topics) ? IDENTIFIED_PAYMENT_SCORES : OTHER_FACT_SCORES;
  return hasContactPoint(topics) ? scores : addScores(scores, NO_CONTACT_POINT_SCORES);
}

export function readFacts(
  text: TokenizedText,
  input: AnalysisInput,
  topics: Set<Topic>,
): MessageFacts {
  if (isNoticeWithoutMoney(topics)) {
    return { transaction: null, bill: null, parcel: parseParcel(text) };
  }
  const defaultCurrency = getDefaultCurrency(input);
  return {
    transaction: parseTransaction(text, defaultCurrency),
    bill: parseBill(text, { dateMs: input.dateMs, defaultCurrency }),
    parcel: parseParcel(text),
  };
}

/** Keeps an alert in Transactions when it carries an advertisement or an unfamiliar link. */
export function getFactScores(facts: MessageFacts, topics: Set<Topic>): Scores {
  const hasFact = facts.transaction !== null || facts.bill !== null || facts.parcel !== null;
  const scores = getPersonalDetailScores(facts, topics);
  return hasFact && !hasContactPoint(topics) ? addScores(scores, NO_CONTACT_POINT_SCORES) : scores;
}

/** The topics do not list every word for money, so the message must also have another subject. */
function isNoticeWithoutMoney(topics: Set<Topic>): boolean {
  return (
    (topics.has('code') || topics.has('delivery') || topics.has('booking')) &&
    !MONEY_TOPICS.some((topic) => topics.has(topic))
  );
}

function mentionsAccount(topics: Set<Topic>): boolean {
  return topics.has('account') || topics.has('ledger') || topics.has('movement');
}

function getPersonalDetailScores(
  { transaction, bill, parcel }: MessageFacts,
  topics: Set<Topic>,
): Scores {
  if (mentionsAccount(topics) && (transaction?.accountSuffix || transaction?.referenceNumber)) {
    return IDENTIFIED_PAYMENT_SCORES;
  }
  const isAboutUser = transaction?.type === 'debit' || bill?.dueDate || parcel?.trackingId;
  return isAboutUser ? OTHER_FACT_SCORES : NO_EVIDENCE.scores;
}

/** Returns the currency of an amount that the message writes without one. */
function getDefaultCurrency({ sender, countryCode }: AnalysisInput): Currency {
  if (sender.kind === 'header' || sender.senderKey.startsWith('+91')) {
    return 'INR';
  }
  if (sender.kind === 'shortCode' || sender.senderKey.startsWith('+1')) {
    return 'USD';
  }
  return countryCode === 'IN' ? 'INR' : 'USD';
}
