import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { atom, useAtomValue } from 'jotai';

import type { Currency } from '../../domain/spending/parsed-transaction';
import type { Services } from '../../services/services';
import {
  loadMonthSpending,
  type MonthSpending,
} from '../../use-cases/spending/load-month-spending';
import { useServices } from '../data/services-context';

/** Null until the user picks one. */
export const selectedCurrencyAtom = atom<Currency | null>(null);

/** Relative to the current month: -1 is the previous one. */
export const monthOffsetAtom = atom(0);

export function useMonthSpending(monthOffset: number): UseQueryResult<MonthSpending> {
  const services = useServices();
  const currency = useAtomValue(selectedCurrencyAtom);
  const monthStartMs = getMonthStartMs(services, monthOffset);
  return useQuery({
    queryKey: ['spending', 'month', monthStartMs, currency],
    queryFn: () => loadMonthSpending(services, monthStartMs, currency),
    placeholderData: keepPreviousData,
  });
}

export function useSelectedMonthSpending(): UseQueryResult<MonthSpending> {
  return useMonthSpending(useAtomValue(monthOffsetAtom));
}

export function getMonthStartMs({ clock }: Pick<Services, 'clock'>, monthOffset: number): number {
  return addMonths(startOfMonth(clock.getTimeMs()), monthOffset).getTime();
}
