import type { TokenizedText } from '../text/tokenize-text';
import { findBillAmount } from './bill/find-bill-amount';
import { findBilledSuffix } from './bill/find-billed-suffix';
import { findDueDate } from './bill/find-due-date';
import { getBillState } from './bill/get-bill-state';
import { getShippedMovementModel } from './movement/movement-model';
import type { BillKind, ParsedBill } from './parsed-bill';
import type { Currency } from './parsed-transaction';
import { inferCurrency } from './terms/infer-currency';
import { markAmounts } from './terms/mark-amounts';
import { createPhraseTrie, createWordTest, listPhrases, matchPhrases } from './terms/phrase-trie';
import { scanTerms } from './terms/scan-terms';

type BillContext = { dateMs: number; defaultCurrency: Currency };

const isBillWord = createWordTest(`due, dues, overdue, payable, bill, ebill, statement, stmt,
  invoice, premium, emi, payment, pay, paying, payby, autopay, repay, remit, owe, owes, fee, fees,
  settle, unpaid, remitted, charges, rent, instalment, installment, बिल, भुगतान, देय`);
const KIND_TRIE = createPhraseTrie(
  listPhrases<Exclude<BillKind, 'other'>>({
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
  }),
  null,
);

/** Returns the bill that a reminder asks the user to pay, or that a biller's receipt confirms. */
export function parseBill(
  text: TokenizedText,
  { dateMs, defaultCurrency }: BillContext,
): ParsedBill | null {
  if (!text.tokens.some(isBillWord)) {
    return null;
  }
  const terms = scanTerms(text, getShippedMovementModel());
  const amounts = markAmounts(terms);
  const firstAmount = amounts[0];
  if (firstAmount === undefined) {
    return null;
  }
  const state = getBillState(terms, firstAmount);
  const amount = state === 'due' ? findBillAmount(terms, amounts) : firstAmount;
  if (state === null || amount === null || amount.amountMinor === 0) {
    return null;
  }
  const currency = amount.currency ?? inferCurrency(terms, amounts, defaultCurrency);
  if (currency === 'foreignCurrency') {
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
    accountSuffix: findBilledSuffix(terms),
  };
}
