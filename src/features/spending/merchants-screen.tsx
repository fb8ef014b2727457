import emptyIcon from '@iconify-icons/material-symbols/storefront-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listMerchantTotals } from '../../domain/ledger/summarize-spending';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { MerchantRows } from './merchant-rows';
import { SpendingMonthSwitcher } from './spending-month-switcher';
import { SpendingQueryState } from './spending-query-state';
import { MerchantsSkeleton } from './spending-skeleton';
import { useSelectedMonthSpending } from './use-month-spending';

export function MerchantsScreen(): ReactNode {
  const { t } = useTranslation();
  const monthQuery = useSelectedMonthSpending();
  return (
    <Screen title={t('spending.merchants')} isScrollable>
      <SpendingQueryState query={monthQuery} skeleton={<MerchantsSkeleton />}>
        {(month) => <MonthMerchants month={month} />}
      </SpendingQueryState>
    </Screen>
  );
}

function MonthMerchants({ month }: { month: MonthSpending }): ReactNode {
  const { t } = useTranslation();
  const totals = listMerchantTotals(month.entries);
  return (
    <>
      <SpendingMonthSwitcher monthStartMs={month.monthStartMs} />
      <MerchantRows totals={totals} currency={month.currency} />
      {totals.length === 0 && (
        <EmptyState
          icon={emptyIcon}
          title={t('spending.noPayments')}
          message={t('spending.noPaymentsMessage')}
        />
      )}
    </>
  );
}
