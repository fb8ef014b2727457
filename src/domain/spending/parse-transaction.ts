import type { TokenizedText } from '../text/tokenize-text';
import type { Currency, ParsedTransaction } from './parsed-transaction';
import { isCard, type Account } from './terms/find-accounts';
import { markAmounts, resolveCurrency } from './terms/mark-amounts';
import { scanTerms } from './terms/scan-terms';
import { classifyMovement } from './transaction/classify-movement';
import { findBalance } from './transaction/find-balance';
import { findCounterparty } from './transaction/find-counterparty';
import { findDirection } from './transaction/find-direction';
import { findReferenceNumber } from './transaction/find-reference-number';
import { hasMoneyMoved } from './transaction/has-money-moved';
import { readAlert, type Direction } from './transaction/read-alert';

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

  const [account, otherAccount] = rankAccounts(alert.accounts, direction);
  return {
    type: movement.type,
    amountMinor: alert.amount.amountMinor,
    currency,
    merchant: movement.purpose === 'cashWithdrawal' ? null : merchant,
    accountSuffix: account?.suffix ?? null,
    accountKind: account === undefined ? null : getAccountKind(account),
    // A debit card draws on the same account, so it is not the other side.
    counterpartySuffix:
      account?.tag === 'debitCard' || otherAccount?.tag === 'debitCard'
        ? null
        : (otherAccount?.suffix ?? null),
    // The "available balance" of a credit card is its unused limit.
    balanceMinor: account?.tag === 'creditCard' ? null : findBalance(alert, amounts, currency),
    referenceNumber: findReferenceNumber(terms),
    purpose: movement.purpose,
  };
}

/** Orders `accounts` by how certainly each is the user's side of a payment in `direction`. */
function rankAccounts(accounts: Account[], direction: Direction): Account[] {
  if (accounts.length < 2) {
    return accounts;
  }
  const otherSide = direction === 'debit' ? 'destination' : 'source';
  const scoreAccount = ({ side, suffix, isOwned }: Account): number =>
    (side === otherSide ? 0 : 2) + (suffix === null ? 0 : 3) + (isOwned ? 1 : 0);
  return [...accounts].sort((first, second) => scoreAccount(second) - scoreAccount(first));
}

function getAccountKind(account: Account): ParsedTransaction['accountKind'] {
  if (isCard(account)) {
    return 'card';
  }
  return account.tag === 'wallet' ? 'wallet' : 'bankAccount';
}
