import { router } from 'expo-router';

import type { FactSource } from '../../domain/ledger/ledger-entry';

export function openSourceMessage({ threadId, messageId }: FactSource): void {
  router.push(`/thread/${threadId}?messageId=${messageId}`);
}

export function openTransactionEditor(messageId: number): void {
  router.push(`/spending/transaction/${messageId}`);
}

export function openMerchant(merchantKey: string | null): void {
  router.push({ pathname: '/spending/history', params: { merchantKey } });
}
