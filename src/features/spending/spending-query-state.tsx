import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../ui/error-state';
import { LoadingState } from '../../ui/loading-state';

type Props<Data> = {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

export function SpendingQueryState<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) {
    return <LoadingState>{skeleton}</LoadingState>;
  }
  if (query.isError) {
    return <ErrorState message={t('spending.loadFailed')} onRetry={query.refetch} />;
  }
  return children(query.data);
}
