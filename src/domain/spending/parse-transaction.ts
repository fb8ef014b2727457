import { maxBy } from 'es-toolkit';

import type { TokenizedText } from '../text/tokenize-text';
import type { Currency, ParsedTransaction } from './parsed-transaction';
import { isCard, type Account } from './terms/find-accounts';
import { markAmounts, resolveCurrency } from './terms/mark-amounts';
import { scanTerms } from './terms/scan-terms';
import type { Direction } from './transaction/alert';
import { classifyMovement } from './transaction/classify-movement';
import { findBalance } from './transaction/find-balance';
import { findCounterparty } from './transaction/find-counterparty';
import { findDirection } from './transaction/find-direction';
import { findReferenceNumber } from './transaction/find-reference-number';
import { hasMoneyMoved } from './transaction/has-money-moved';
import { readAlert } from './transaction/read-alert';

/**
 * Returns the payment that a bank alert reports, or null when no money moved.
 * `defaultCurrency` applies to an amount that has no currency mark.
 */
export function parseTransaction(
  text: TokenizedText,
  defaultCurrency: Currency,
): ParsedTransaction | null {
  const terms = scanTerms(text, 'footer');
  const amounts = markAmounts(terms);
  const alert = amounts.length === 0 ? null : readAlert(terms, amounts);
  if (alert === null || !hasMoneyMoved(alert)) {
    return null;
  }
  const currency = resolveCurrency(terms, alert.amount, amounts, defaultCurrency);
  const direction = findDirection(alert);
  if (currency === null || direction === null) {
    return null;
  }
  const merchant = findCounterparty(alert, direction);
  const movement = classifyMovement(alert, direction, merchant);
  if (movement === null) {
    return null;
  }

  const { accounts } = alert;
  const account = accounts.length > 1 ? selectOwnAccount(accounts, direction) : accounts[0];
  return {
    type: movement.type,
    amountMinor: alert.amount.amountMinor,
    currency,
    merchant: movement.purpose === 'cashWithdrawal' ? null : merchant,
    accountSuffix: account?.suffix ?? null,
    accountKind: account === undefined ? null : getAccountKind(account),
    counterpartySuffix: accounts.length > 1 ? findCounterpartySuffix(accounts, account) : null,
    // The "available balance" of a credit card is its unused limit.
    balanceMinor: account?.tag === 'creditCard' ? null : findBalance(alert, amounts, currency),
    referenceNumber: findReferenceNumber(terms),
    purpose: movement.purpose,
  };
}

/** Returns the account that is most certainly the user's side of a payment in `direction`. */
function selectOwnAccount(accounts: Account[], direction: Direction): Account | undefined {
  const ownSide = direction === 'debit' ? 'source' : 'destination';
  return maxBy(
    accounts,
    ({ side, suffix, isOwned }) =>
      (suffix === null ? 0 : 6) +
      (side === ownSide ? 4 : 0) +
      (side === null ? 2 : 0) +
      (isOwned ? 1 : 0),
  );
}

/** A debit card draws on the account that is mentioned with it, so neither is the other side. */
function findCounterpartySuffix(
  accounts: Account[],
  ownAccount: Account | undefined,
): string | null {
  if (accounts.some(({ tag }) => tag === 'debitCard')) {
    return null;
  }
  return (
    accounts.find(({ suffix }) => suffix !== null && suffix !== ownAccount?.suffix)?.suffix ?? null
  );
}

function getAccountKind(account: Account): ParsedTransaction['accountKind'] {
  if (isCard(account)) {
    return 'card';
  }
  return account.tag === 'wallet' ? 'wallet' : 'bankAccount';
}
