import emptyIcon from '@iconify-icons/material-symbols/bar-chart-rounded';
import exportIcon from '@iconify-icons/material-symbols/download-rounded';
import budgetIcon from '@iconify-icons/material-symbols/savings-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';
import { OverflowMenu } from '../../ui/overflow-menu';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { exportMonthCsv } from '../../use-cases/spending/export-month-csv';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { BudgetDialog } from './budget-dialog';
import { CurrencySwitcher } from './currency-switcher';
import { EntryList } from './entry-list';
import { MonthOverview } from './month-overview';
import { SpendingMonthSwitcher } from './spending-month-switcher';
import { SpendingQueryState } from './spending-query-state';
import { SpendingSkeleton } from './spending-skeleton';
import { useSelectedMonthSpending } from './use-month-spending';

export function SpendingScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const monthQuery = useSelectedMonthSpending();
  const [isEditingBudget, setIsEditingBudget] = useState(false);
  const editBudget = (): void => setIsEditingBudget(true);
  const { mutate: exportMonth } = useAction(async (month: MonthSpending) => {
    if ((await exportMonthCsv(services, month)) === 'saved') {
      showToast(t('spending.exported'));
    }
  });

  function renderActions(month: MonthSpending): ReactNode {
    return (
      <>
        <CurrencySwitcher currency={month.currency} />
        <OverflowMenu
          items={[
            { label: t('spending.budget.title'), icon: budgetIcon, onPress: editBudget },
            { label: t('spending.export'), icon: exportIcon, onPress: () => exportMonth(month) },
          ]}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('spending.title')}
      actions={monthQuery.data && renderActions(monthQuery.data)}
      hasBottomInset={false}
    >
      <SpendingQueryState query={monthQuery} skeleton={<SpendingSkeleton />}>
        {(month) => (
          <>
            <SpendingMonthSwitcher monthStartMs={month.monthStartMs} />
            {month.entries.length === 0 ? (
              <EmptyState
                icon={emptyIcon}
                title={t('spending.emptyTitle')}
                message={t('spending.emptyMessage')}
              />
            ) : (
              <EntryList
                key={month.currency + month.monthStartMs}
                entries={month.entries}
                header={
                  <MonthOverview
                    month={month}
                    onEditBudget={editBudget}
                    onExport={() => exportMonth(month)}
                  />
                }
              />
            )}
            {isEditingBudget && (
              <BudgetDialog currency={month.currency} onDismiss={() => setIsEditingBudget(false)} />
            )}
          </>
        )}
      </SpendingQueryState>
    </Screen>
  );
}
