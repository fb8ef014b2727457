import {
  findAccounts,
  hasSuffix,
  isCard,
  isSource,
  readAccount,
  type Account,
} from '../terms/find-accounts';
import type { Tag, Terms } from '../terms/terms';

/** Returns the digits of the card, loan or account that is billed, never of the one that pays. */
export function findBilledSuffix(terms: Terms): string | null {
  const { tags } = terms;
  const accounts = findAccounts(terms, 0)
    .filter(hasSuffix)
    .map((mention) => readAccount(tags, mention))
    .filter((account) => !isSource(account) && !isFundingAccount(tags, account));
  return (
    (accounts.find((account) => isCard(account) || account.tag === 'loan') ?? accounts[0])
      ?.suffix ?? null
  );
}

/** True for "A/c XX821 will be debited" and "keep sufficient balance in A/c XX821". */
function isFundingAccount(tags: Tag[], { tag, index, isOwned }: Account): boolean {
  const isBankAccount = tag === 'account' || tag === 'namedAccount';
  const prepositionTag = tags[index - (isOwned ? 2 : 1)];
  return (
    isBankAccount &&
    prepositionTag !== 'for' &&
    (prepositionTag === 'in' || tags.includes('debited'))
  );
}
