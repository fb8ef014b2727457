import emptyIcon from '@iconify-icons/material-symbols/storefront-rounded';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { Screen } from '../../ui/screen';
import { CATEGORY_TILES } from './entry-appearance';
import { EntryList } from './entry-list';
import { MonthlyChart } from './monthly-chart';
import { SpendingQueryState } from './spending-query-state';
import { SpendingSkeleton } from './spending-skeleton';
import { useSpendingHistory } from './use-spending-history';

type RouteParameters = { category?: string; merchantKey: string; messageId: string };

/** The screen of one merchant or one spending category. */
export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { category, merchantKey, messageId } = useLocalSearchParams<RouteParameters>();
  const isMerchant = category === undefined;
  const historyQuery = useSpendingHistory(
    isMerchant ? { merchantKey, messageId: Number(messageId) } : { category },
  );
  const newestEntry = historyQuery.data?.entries[0];
  const categoryName = newestEntry && t(`spending.categories.${newestEntry.category}`);

  return (
    <Screen
      title={(isMerchant ? newestEntry?.merchantName : categoryName) ?? t('spending.title')}
      subtitle={isMerchant ? categoryName : undefined}
      avatar={newestEntry && <IconTile {...CATEGORY_TILES[newestEntry.category]} size={40} />}
      hasBottomInset={false}
    >
      <SpendingQueryState query={historyQuery} skeleton={<SpendingSkeleton />}>
        {(history) =>
          history.entries.length === 0 ? (
            <EmptyState
              icon={emptyIcon}
              title={t('spending.noPayments')}
              message={t('spending.noPaymentsMessage')}
            />
          ) : (
            <EntryList
              entries={history.entries}
              header={<MonthlyChart history={history} />}
              isOneMerchant={isMerchant}
            />
          )
        }
      </SpendingQueryState>
    </Screen>
  );
}
