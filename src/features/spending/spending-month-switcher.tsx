import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { MonthSwitcher } from '../../ui/month-switcher';
import { monthOffsetAtom } from './use-month-spending';

export function SpendingMonthSwitcher({ monthStartMs }: { monthStartMs: number }): ReactNode {
  const [monthOffset, setMonthOffset] = useAtom(monthOffsetAtom);
  return (
    <MonthSwitcher
      monthStartMs={monthStartMs}
      hasNext={monthOffset < 0}
      onStep={(monthCount) => setMonthOffset(monthOffset + monthCount)}
    />
  );
}
