import { maxBy } from 'es-toolkit';

import type { TokenizedText } from '../text/tokenize-text';
import { getShippedMovementModel, scoreMovement } from './movement/movement-model';
import { canBeMovement, selectMovement } from './movement/select-movement';
import type { Currency, ParsedTransaction } from './parsed-transaction';
import { isCard, type Account } from './terms/find-accounts';
import { resolveCurrency } from './terms/mark-amounts';
import { scanTerms } from './terms/scan-terms';
import type { Direction } from './transaction/alert';
import { findBalance } from './transaction/find-balance';
import { findCounterparty } from './transaction/find-counterparty';
import { findPurpose } from './transaction/find-purpose';
import { findReferenceNumber } from './transaction/find-reference-number';
import { readAlert } from './transaction/read-alert';

/**
 * Returns the payment that a bank alert reports, or null when no money moved.
 * `defaultCurrency` applies to an amount that has no currency mark.
 */
export function parseTransaction(
  text: TokenizedText,
  defaultCurrency: Currency,
): ParsedTransaction | null {
  const model = getShippedMovementModel();
  const terms = scanTerms(text, model.vocabulary, 'footer');
  const scores = scoreMovement(model, terms.keywords);
  const alert = canBeMovement(scores) ? readAlert(terms) : null;
  if (alert === null) {
    return null;
  }
  const { amount, amounts, accounts } = alert;
  const movement = selectMovement(alert, scores);
  const currency = resolveCurrency(terms, amount, amounts, defaultCurrency);
  if (movement === null || currency === null) {
    return null;
  }

  const { type, direction } = movement;
  const merchant = findCounterparty(alert, direction);
  const purpose = findPurpose(alert, movement, merchant);
  const account = accounts.length > 1 ? selectOwnAccount(accounts, direction) : accounts[0];
  return {
    type: purpose === 'cardBillPayment' ? 'transfer' : type,
    amountMinor: amount.amountMinor,
    currency,
    merchant: purpose === 'cashWithdrawal' ? null : merchant,
    accountSuffix: account?.suffix ?? null,
    accountKind: account === undefined ? null : getAccountKind(account),
    counterpartySuffix: accounts.length > 1 ? findCounterpartySuffix(accounts, account) : null,
    // The "available balance" of a credit card is its unused limit.
    balanceMinor: account?.tag === 'creditCard' ? null : findBalance(alert, currency),
    referenceNumber: findReferenceNumber(terms),
    purpose,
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
