import type { TokenizedText } from '../text/tokenize-text';
import type { Currency, ParsedTransaction } from './parsed-transaction';
import { getAmountRole } from './terms/get-amount-role';
import { markAmounts, resolveCurrency, type Amount } from './terms/mark-amounts';
import { scanTerms } from './terms/scan-terms';
import { findSentence, type Terms } from './terms/terms';
import type { Alert, Direction } from './transaction/alert';
import { classifyMovement, isCard } from './transaction/classify-movement';
import { findAccounts, type Account } from './transaction/find-accounts';
import { findCounterparty } from './transaction/find-counterparty';
import { findDirection } from './transaction/find-direction';
import { findReferenceNumber } from './transaction/find-reference-number';
import { hasMoneyMoved } from './transaction/has-money-moved';
import { markNames } from './transaction/mark-names';

/**
 * Returns the payment that a bank alert reports, or null when no money moved.
 * `defaultCurrency` applies to an amount that has no currency mark.
 */
export function parseTransaction(
  text: TokenizedText,
  defaultCurrency: Currency,
): ParsedTransaction | null {
  const terms = scanTerms(text);
  const amounts = markAmounts(terms);
  if (amounts.length === 0) {
    return null;
  }
  const alert = readAlert(terms, amounts);
  if (alert === null || !hasMoneyMoved(alert)) {
    return null;
  }
  const currency = resolveCurrency(alert.amount, amounts, defaultCurrency);
  const direction = findDirection(alert);
  if (currency === null || direction === null) {
    return null;
  }
  const merchant = findCounterparty(alert, direction);
  const movement = classifyMovement(alert, direction, merchant);
  if (movement === null) {
    return null;
  }

  const account = findOwnAccount(alert.accounts, direction);
  const otherAccount = alert.accounts.find(
    (other) => other !== account && other.suffix !== null && other.tag !== 'debitCard',
  );
  return {
    type: movement.type,
    amountMinor: alert.amount.amountMinor,
    currency,
    merchant: movement.purpose === 'cashWithdrawal' ? null : merchant,
    accountSuffix: account?.suffix ?? null,
    accountKind: account === null ? null : getAccountKind(account),
    counterpartySuffix: otherAccount?.suffix ?? null,
    balanceMinor: findBalanceMinor(terms, amounts, alert.amount, currency),
    referenceNumber: findReferenceNumber(terms),
    purpose: movement.purpose,
  };
}

function readAlert(messageTerms: Terms, amounts: Amount[]): Alert | null {
  const footerIndex = messageTerms.tags.indexOf('footer', amounts[0]!.endIndex);
  const tags = messageTerms.tags.slice(0, footerIndex === -1 ? undefined : footerIndex);
  const terms = { ...messageTerms, tags };
  const names = markNames(terms);
  const amount = findTransactionAmount(terms, amounts);
  if (amount === null) {
    return null;
  }
  const sentence = findSentence(tags, amount.startIndex);
  return {
    terms,
    amount,
    sentence,
    sentenceTags: new Set(tags.slice(sentence.startIndex, sentence.endIndex)),
    messageTags: new Set(tags),
    accounts: findAccounts(terms),
    names,
  };
}

/** Returns the first amount that has no other role, or its billed equivalent if it is foreign. */
function findTransactionAmount(terms: Terms, amounts: Amount[]): Amount | null {
  const isCandidate = (amount: Amount): boolean =>
    amount.amountMinor > 0 &&
    amount.startIndex < terms.tags.length &&
    getAmountRole(terms, amount) === 'transaction';
  const index = amounts.findIndex(isCandidate);
  if (index === -1) {
    return null;
  }
  const amount = amounts[index]!;
  const nextAmount = amounts[index + 1];
  if (amount.currency !== 'foreignCurrency' || nextAmount === undefined) {
    return amount;
  }
  const isFee = terms.tags.slice(amount.endIndex, nextAmount.endIndex + 1).includes('fee');
  return isCandidate(nextAmount) && !isFee ? nextAmount : amount;
}

function findOwnAccount(accounts: Account[], direction: Direction): Account | null {
  const otherSide = direction === 'debit' ? 'destination' : 'source';
  let bestAccount = null;
  let bestScore = -1;
  for (const account of accounts) {
    const score =
      (account.side === otherSide ? 0 : 2) +
      (account.suffix === null ? 0 : 3) +
      (account.isOwned ? 2 : 0);
    if (score > bestScore) {
      bestAccount = account;
      bestScore = score;
    }
  }
  return bestAccount;
}

function getAccountKind(account: Account): ParsedTransaction['accountKind'] {
  if (isCard(account)) {
    return 'card';
  }
  return account.tag === 'wallet' ? 'wallet' : 'bankAccount';
}

function findBalanceMinor(
  terms: Terms,
  amounts: Amount[],
  transactionAmount: Amount,
  currency: Currency,
): number | null {
  const balance = amounts.find(
    (amount) =>
      amount !== transactionAmount &&
      (amount.currency ?? currency) === currency &&
      getAmountRole(terms, amount) === 'balance',
  );
  if (balance === undefined) {
    return null;
  }
  return isOverdrawn(terms, balance) ? -balance.amountMinor : balance.amountMinor;
}

/** Reads "-$52.17", "Rs -52.17" and "Rs 52.17 Dr". The dash in "Bal-Rs 52.17" is not a sign. */
function isOverdrawn({ lowerCaseText, startOffsets, endOffsets }: Terms, balance: Amount): boolean {
  const context = lowerCaseText.slice(
    startOffsets[balance.startIndex]! - 1,
    endOffsets[balance.endIndex - 1]! + 4,
  );
  return /^-\$|^\D*[ $.]-\d|\d ?dr\b/.test(context);
}
