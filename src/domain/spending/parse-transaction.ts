import { maxBy } from 'es-toolkit';

import type { TokenizedText } from '../text/tokenize-text';
import { getShippedMovementModel } from './movement/movement-model';
import { unpackScores } from './movement/movement-scores';
import { canBeMovement, selectMovement } from './movement/select-movement';
import type { Currency, ParsedTransaction } from './parsed-transaction';
import { isCard, readAccount, type AccountMention } from './terms/find-accounts';
import { inferCurrency } from './terms/infer-currency';
import { scanTerms } from './terms/scan-terms';
import type { AlertFields, Direction } from './transaction/alert';
import { findBalance } from './transaction/find-balance';
import { findCounterparty, findStatedName } from './counterparty/find-counterparty';
import { findPurpose } from './transaction/find-purpose';
import { findReferenceNumber } from './transaction/find-reference-number';
import { readFields } from './transaction/read-fields';

/**
 * Returns the payment that a bank alert reports, or null when no money moved.
 * `defaultCurrency` applies to an amount that has no currency mark.
 */
export function parseTransaction(
  text: TokenizedText,
  defaultCurrency: Currency,
): ParsedTransaction | null {
  const terms = scanTerms(text, getShippedMovementModel(), 'footer');
  const scores = unpackScores(terms.weightSum);
  const fields = canBeMovement(scores) ? readFields(terms) : null;
  if (fields === null) {
    return null;
  }
  const { amount, amounts, accountMentions } = fields;
  const movement = selectMovement(fields, scores);
  const currency = amount.currency ?? inferCurrency(terms, amounts, defaultCurrency);
  if (movement === null || currency === 'foreignCurrency') {
    return null;
  }

  const findMerchant = movement.type === 'transfer' ? findStatedName : findCounterparty;
  const merchant = findMerchant(fields, movement.direction);
  const purpose = findPurpose(fields, movement, merchant);
  const hasSeveralAccounts = accountMentions.length > 1;
  const account = hasSeveralAccounts
    ? selectOwnAccount(fields, movement.direction)
    : accountMentions[0];
  return {
    type: purpose === 'cardBillPayment' ? 'transfer' : movement.type,
    amountMinor: amount.amountMinor,
    currency,
    merchant: purpose === 'cashWithdrawal' ? null : merchant,
    accountSuffix: account === undefined ? null : account.suffix,
    accountKind: account === undefined ? null : getAccountKind(account),
    counterpartySuffix: hasSeveralAccounts
      ? findCounterpartySuffix(accountMentions, account)
      : null,
    // The "available balance" of a credit card is its unused limit.
    balanceMinor:
      amounts.length === 1 || account?.tag === 'creditCard' ? null : findBalance(fields, currency),
    referenceNumber: findReferenceNumber(terms),
    purpose,
  };
}

/** Returns the account that is most certainly the user's side of a payment in `direction`. */
function selectOwnAccount(
  { terms, accountMentions }: AlertFields,
  direction: Direction,
): AccountMention | undefined {
  const ownSide = direction === 'debit' ? 'source' : 'destination';
  return maxBy(accountMentions, (mention) => {
    const { side, suffix, isOwned } = readAccount(terms.tags, mention);
    return (
      (suffix === null ? 0 : 6) +
      (side === ownSide ? 4 : 0) +
      (side === null ? 2 : 0) +
      (isOwned ? 1 : 0)
    );
  });
}

/** A debit card draws on the account that is mentioned with it, so neither is the other side. */
function findCounterpartySuffix(
  accounts: AccountMention[],
  ownAccount: AccountMention | undefined,
): string | null {
  if (accounts.some(({ tag }) => tag === 'debitCard')) {
    return null;
  }
  return (
    accounts.find(({ suffix }) => suffix !== null && suffix !== ownAccount?.suffix)?.suffix ?? null
  );
}

function getAccountKind(account: AccountMention): ParsedTransaction['accountKind'] {
  if (isCard(account)) {
    return 'card';
  }
  return account.tag === 'wallet' ? 'wallet' : 'bankAccount';
}
