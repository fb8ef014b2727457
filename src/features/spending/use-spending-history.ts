import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import {
  loadSpendingHistory,
  type HistoryFilter,
  type SpendingHistory,
} from '../../use-cases/spending/load-spending-history';
import { useServices } from '../data/services-context';
import { getMonthStartMs, monthOffsetAtom, selectedCurrencyAtom } from './use-month-spending';

export function useSpendingHistory(filter: HistoryFilter): UseQueryResult<SpendingHistory> {
  const services = useServices();
  const currency = useAtomValue(selectedCurrencyAtom);
  const monthStartMs = getMonthStartMs(services, useAtomValue(monthOffsetAtom));
  return useQuery({
    queryKey: ['spending', 'history', monthStartMs, currency, filter],
    queryFn: () => loadSpendingHistory(services, monthStartMs, currency, filter),
  });
}
