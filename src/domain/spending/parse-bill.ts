import type { TokenizedText } from '../text/tokenize-text';
import { findDueDate } from './bill/find-due-date';
import type { BillKind, ParsedBill } from './parsed-bill';
import type { Currency } from './parsed-transaction';
import { getAmountRole } from './terms/get-amount-role';
import { markAmounts, resolveCurrency, type Amount } from './terms/mark-amounts';
import { createPhraseTrie, matchPhrases, splitPhrases } from './terms/phrase-trie';
import { scanTerms } from './terms/scan-terms';
import { findPreviousIndex, findSentence, type Tag, type Terms } from './terms/terms';
import { findAccounts } from './terms/find-accounts';

type BillContext = { dateMs: number; defaultCurrency: Currency };

const BILL_WORDS = new Set(
  splitPhrases(`due, dues, overdue, payable, bill, ebill, statement, stmt, invoice, premium, emi,
    payment, बिल, देय`),
);
const KIND_TRIE = createPhraseTrie(
  {
    creditCard:
      'card, creditcard, bobcard, onecard, cardmember, statement balance, minimum payment',
    electricity: `electricity, electric, power, energy, bijli, बिजली, kwh, bescom, msedcl, mahavitaran,
    tneb, tangedco, bses, cesc, kseb, uppcl, tsspdcl, pspcl, wbsedcl, pg&e, con edison, comed, fpl`,
    gas: 'gas, png, lpg, igl, mgl, socalgas',
    insurance: 'insurance, premium, policy, lic, geico, allstate, state farm',
    internet: `internet, broadband, fiber, fibre, fibernet, jiofiber, airfiber, xstream, wifi, wi-fi,
    xfinity, spectrum, fios`,
    loan: 'loan, emi, mortgage, instalment, installment',
    phone: 'mobile, postpaid, wireless, phone, landline, t-mobile, verizon, at&t',
    water: 'water, sewer, jal, bwssb',
  },
  (kind): BillKind => kind,
);
const FEE_FILLER_TAGS = new Set<Tag>(['of', 'colon', 'article', 'threshold', 'auxiliary']);

/** Returns the bill that a reminder asks the user to pay, or that a biller's receipt confirms. */
export function parseBill(
  text: TokenizedText,
  { dateMs, defaultCurrency }: BillContext,
): ParsedBill | null {
  if (!text.tokens.some((token) => BILL_WORDS.has(token))) {
    return null;
  }
  const terms = scanTerms(text);
  const amounts = markAmounts(terms);
  const firstAmount = amounts[0];
  if (firstAmount === undefined) {
    return null;
  }
  const state = getBillState(terms, firstAmount);
  const amount = state === 'due' ? findTotal(terms, amounts) : firstAmount;
  if (state === null || amount === undefined || amount.amountMinor === 0) {
    return null;
  }
  const currency = resolveCurrency(amount, amounts, defaultCurrency);
  if (currency === null) {
    return null;
  }
  const dueDate = state === 'due' ? findDueDate(terms, dateMs, currency) : null;
  if (state === 'due' && dueDate === null) {
    return null;
  }
  return {
    state,
    kind: matchPhrases(KIND_TRIE, text.tokens)[0] ?? 'other',
    amountMinor: amount.amountMinor,
    currency,
    dueDate,
    accountSuffix: findAccounts(terms).find(({ suffix }) => suffix !== null)?.suffix ?? null,
  };
}

function getBillState({ tags }: Terms, firstAmount: Amount): ParsedBill['state'] | null {
  const { startIndex, endIndex } = findSentence(tags, firstAmount.startIndex);
  const footerIndex = tags.indexOf('footer', firstAmount.startIndex);
  const sentenceTags = new Set(
    tags.slice(startIndex, footerIndex === -1 ? endIndex : Math.min(endIndex, footerIndex)),
  );
  if (reportsMovement(sentenceTags)) {
    return confirmsBillPayment(sentenceTags) ? 'paid' : null;
  }
  const isOwed =
    tags.includes('due') ||
    (tags.includes('deadline') && tags.includes('payment') && !tags.includes('offer')) ||
    ((tags.includes('bill') || tags.includes('instalment')) &&
      !sentenceTags.has('offer') &&
      !sentenceTags.has('refund'));
  return isOwed && !sentenceTags.has('code') ? 'due' : null;
}

function reportsMovement(tags: Set<Tag>): boolean {
  if (tags.has('future') || tags.has('negation') || tags.has('failure')) {
    return false;
  }
  if (tags.has('received') || tags.has('receipt') || tags.has('credited') || tags.has('reversed')) {
    return true;
  }
  return (
    !tags.has('due') &&
    (tags.has('debited') || tags.has('paid') || tags.has('youPaid') || tags.has('completed'))
  );
}

function confirmsBillPayment(tags: Set<Tag>): boolean {
  if (tags.has('refund') || tags.has('reversed')) {
    return false;
  }
  const isAcknowledged =
    tags.has('payment') &&
    !tags.has('from') &&
    (tags.has('received') || tags.has('credited') || tags.has('your'));
  return isAcknowledged || tags.has('receipt') || tags.has('bill') || tags.has('instalment');
}

/** Prefers the amount due to the statement balance, and both to the minimum payment. */
function findTotal(terms: Terms, amounts: Amount[]): Amount | undefined {
  const candidates = amounts.filter((amount) => !isSurcharge(terms, amount));
  const roles = candidates.map((amount) => getAmountRole(terms, amount));
  const role = (['due', 'transaction', 'balance', 'minimum'] as const).find((preferredRole) =>
    roles.includes(preferredRole),
  );
  return role === undefined ? undefined : candidates[roles.indexOf(role)];
}

/** True for a late fee or a discount that a reminder quotes beside the bill. */
function isSurcharge({ tags }: Terms, { startIndex, endIndex }: Amount): boolean {
  const previousTag = tags[findPreviousIndex(tags, startIndex, FEE_FILLER_TAGS)];
  const isFirst = tags.indexOf('amount') === startIndex;
  return (
    (previousTag === 'fee' && !isFirst) || previousTag === 'offer' || tags[endIndex] === 'offer'
  );
}
