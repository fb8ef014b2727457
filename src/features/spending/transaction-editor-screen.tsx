import missingIcon from '@iconify-icons/material-symbols/delete-rounded';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';
import { SkeletonForm } from '../../ui/loading-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { loadEditedTransaction } from '../../use-cases/spending/load-edited-transaction';
import { useServices } from '../data/services-context';
import { SpendingQueryState } from './spending-query-state';
import { TransactionForm } from './transaction-form';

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
    <Screen title={t(isNew ? 'spending.editor.addTitle' : 'spending.editor.title')}>
      <SpendingQueryState query={transactionQuery} skeleton={<SkeletonForm />}>
        {(transaction) =>
          transaction === null ? (
            <EmptyState
              icon={missingIcon}
              title={t('spending.editor.missing')}
              action={{ label: t('common.close'), onPress: navigateBack }}
            />
          ) : (
            <TransactionForm {...transaction} />
          )
        }
      </SpendingQueryState>
    </Screen>
  );
}
