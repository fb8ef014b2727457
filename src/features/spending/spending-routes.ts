import { router } from 'expo-router';

import type { FactSource } from '../../domain/ledger/ledger-entry';
import type { MerchantFilter } from '../../use-cases/spending/load-spending-history';

export function openSourceMessage({ threadId, messageId }: FactSource): void {
  router.push(`/thread/${threadId}?messageId=${messageId}`);
}

export function openTransactionEditor(messageId: number): void {
  router.push(`/spending/transaction/${messageId}`);
}

export function openMerchant({ merchantKey, messageId }: MerchantFilter): void {
  router.push({ pathname: '/spending/history', params: { merchantKey, messageId } });
}
