import missingIcon from '@iconify-icons/material-symbols/delete-rounded';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findMessage } from '../../database/messages/get-messages';
import { listLedgerEntries } from '../../database/spending/ledger';
import type { Services } from '../../services/services';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { getMainCurrency } from '../../use-cases/spending/load-month-spending';
import { useServices } from '../data/services-context';
import { SpendingQueryState } from './spending-query-state';
import { TransactionForm, type EditedTransaction } from './transaction-form';

export function TransactionEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const messageId = Number(useLocalSearchParams<{ messageId: string }>().messageId);
  const transactionQuery = useQuery({
    queryKey: ['spending', 'transaction', messageId],
    queryFn: () => loadEditedTransaction(services, messageId),
    gcTime: 0, // The form copies the first result, so it must never be a cached one.
  });
  const isNew = transactionQuery.data?.entry === null;
  return (
    <Screen title={t(isNew ? 'spending.editor.addTitle' : 'spending.editor.title')} isScrollable>
      <SpendingQueryState query={transactionQuery}>
        {(transaction) =>
          transaction === null ? (
            <EmptyState icon={missingIcon} title={t('spending.editor.missing')} />
          ) : (
            <TransactionForm {...transaction} />
          )
        }
      </SpendingQueryState>
    </Screen>
  );
}

async function loadEditedTransaction(
  services: Services,
  messageId: number,
): Promise<EditedTransaction | null> {
  const message = await findMessage(services.database, messageId);
  if (message === null) {
    return null;
  }
  const entries = await listLedgerEntries(services.database, message.dateMs, message.dateMs + 1);
  const entry = entries.find((candidate) => candidate.messageId === messageId) ?? null;
  return { message, entry, defaultCurrency: await getMainCurrency(services) };
}
