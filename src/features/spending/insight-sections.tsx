import bankIcon from '@iconify-icons/material-symbols/account-balance-outline-rounded';
import recurringIcon from '@iconify-icons/material-symbols/autorenew-rounded';
import cardIcon from '@iconify-icons/material-symbols/credit-card-outline';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '../../domain/ledger/list-accounts';
import { formatDate, formatMonth } from '../../i18n/format-date';
import { formatMoney } from '../../i18n/format-money';
import { getAccountName, getEntryTitle } from '../../i18n/ledger-labels';
import { SectionHeader } from '../../ui/section-header';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { loadSpendingInsights } from '../../use-cases/spending/load-spending-insights';
import { useServices } from '../data/services-context';
import { AmountRow } from './amount-row';
import { FigureCard, FigureCardGrid } from './figure-card';
import { formatEntryAmount } from './format-amounts';
import { openMerchant } from './spending-routes';

/** Accounts and recurring payments. They read many months, so they load after the totals. */
export function InsightSections({ month }: { month: MonthSpending }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['spending', 'insights', month.monthStartMs, month.currency],
    queryFn: () => loadSpendingInsights(services, month.monthStartMs, month.currency),
    subscribed: useIsFocused(),
  });
  const { accounts = [], recurringPayments = [] } = data ?? {};
  return (
    <>
      {accounts.length > 0 && <SectionHeader title={t('spending.accounts')} />}
      <FigureCardGrid>
        {accounts.map((account) => (
          <AccountCard key={getAccountName(account)} account={account} month={month} />
        ))}
      </FigureCardGrid>
      {recurringPayments.length > 0 && <SectionHeader title={t('spending.recurring')} />}
      {recurringPayments.map(({ lastEntry, frequency, nextAtMs }) => (
        <AmountRow
          key={lastEntry.messageId}
          tile={{ icon: recurringIcon, tone: 'purple' }}
          title={getEntryTitle(lastEntry)}
          description={[
            t(`spending.frequencies.${frequency}`),
            t('spending.nextOnDate', { date: formatDate(nextAtMs, nextAtMs) }),
          ].join(' · ')}
          amount={formatEntryAmount(lastEntry)}
          onPress={() => openMerchant(lastEntry)}
        />
      ))}
    </>
  );
}

function AccountCard({ account, month }: { account: Account; month: MonthSpending }): ReactNode {
  const { t } = useTranslation();
  const { balance } = account;
  return (
    <FigureCard
      icon={account.accountKind === 'card' ? cardIcon : bankIcon}
      label={getAccountName(account)}
      figure={formatMoney(balance?.amountMinor ?? account.spentMinor, month.currency)}
      caption={
        balance === null
          ? t('spending.spentInMonth', { month: formatMonth(month.monthStartMs) })
          : t('spending.balanceOnDate', {
              date: formatDate(balance.statedAtMs, month.monthStartMs),
            })
      }
      onPress={() => router.push(`/thread/${account.threadId}`)}
    />
  );
}
