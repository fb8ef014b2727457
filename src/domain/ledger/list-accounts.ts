import { isSameBusiness } from './is-same-business';
import { isSameSuffix } from './is-same-suffix';
import { isSpending, type LedgerEntry } from './ledger-entry';

export type Account = {
  senderKey: string;
  threadId: number;
  accountSuffix: string;
  accountKind: LedgerEntry['accountKind'];
  /** The last balance that a message stated. */
  balance: { amountMinor: number; statedAtMs: number } | null;
  /** Since `monthStartMs`. */
  spentMinor: number;
};

/** Lists the accounts that have a balance or were spent from. `entries` are newest first. */
export function listAccounts(entries: LedgerEntry[], monthStartMs: number): Account[] {
  const accounts: Account[] = [];
  for (const entry of entries) {
    const { senderKey, threadId, accountSuffix, accountKind, balanceMinor, occurredAtMs } = entry;
    if (accountSuffix === null) {
      continue;
    }
    let account = accounts.find(
      (other) =>
        isSameSuffix(other.accountSuffix, accountSuffix) &&
        isSameBusiness(other.senderKey, senderKey),
    );
    if (account === undefined) {
      account = { senderKey, threadId, accountSuffix, accountKind, balance: null, spentMinor: 0 };
      accounts.push(account);
    }
    if (balanceMinor !== null) {
      account.balance ??= { amountMinor: balanceMinor, statedAtMs: occurredAtMs };
    }
    if (occurredAtMs >= monthStartMs && isSpending(entry)) {
      account.spentMinor += entry.amountMinor;
    }
  }
  return accounts.filter(({ balance, spentMinor }) => balance !== null || spentMinor > 0);
}
