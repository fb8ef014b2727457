import cashIcon from '@iconify-icons/material-symbols/local-atm-rounded';
import fuelIcon from '@iconify-icons/material-symbols/local-gas-station-rounded';
import travelIcon from '@iconify-icons/material-symbols/local-taxi-rounded';
import healthIcon from '@iconify-icons/material-symbols/medical-services-rounded';
import entertainmentIcon from '@iconify-icons/material-symbols/movie-rounded';
import otherIcon from '@iconify-icons/material-symbols/payments-rounded';
import billsIcon from '@iconify-icons/material-symbols/receipt-long-rounded';
import foodIcon from '@iconify-icons/material-symbols/restaurant-rounded';
import educationIcon from '@iconify-icons/material-symbols/school-rounded';
import shoppingIcon from '@iconify-icons/material-symbols/shopping-bag';
import groceriesIcon from '@iconify-icons/material-symbols/shopping-cart-rounded';
import receivedIcon from '@iconify-icons/material-symbols/south-west-rounded';
import transferIcon from '@iconify-icons/material-symbols/sync-alt-rounded';
import investmentsIcon from '@iconify-icons/material-symbols/trending-up-rounded';
import refundIcon from '@iconify-icons/material-symbols/undo-rounded';

import { isIncome, isSpending, type LedgerEntry } from '../../domain/ledger/ledger-entry';
import type { SpendingCategory } from '../../domain/merchants/spending-category';
import type { IconSource } from '../../ui/icon';
import type { ColorName, Tone } from '../../ui/theme';

export type Tile = { icon: IconSource; tone: Tone };

export const CATEGORY_TILES: Record<SpendingCategory, Tile> = {
  food: { icon: foodIcon, tone: 'pink' },
  groceries: { icon: groceriesIcon, tone: 'green' },
  shopping: { icon: shoppingIcon, tone: 'orange' },
  travel: { icon: travelIcon, tone: 'purple' },
  fuel: { icon: fuelIcon, tone: 'blue' },
  bills: { icon: billsIcon, tone: 'primary' },
  entertainment: { icon: entertainmentIcon, tone: 'warning' },
  health: { icon: healthIcon, tone: 'error' },
  education: { icon: educationIcon, tone: 'blue' },
  investments: { icon: investmentsIcon, tone: 'teal' },
  cash: { icon: cashIcon, tone: 'success' },
  other: { icon: otherIcon, tone: 'teal' },
};

export function getEntryTile({ category, purpose, type }: LedgerEntry): Tile {
  if (type === 'transfer') {
    return { icon: transferIcon, tone: 'blue' };
  }
  if (type === 'credit') {
    return { icon: purpose === 'refund' ? refundIcon : receivedIcon, tone: 'teal' };
  }
  return CATEGORY_TILES[category];
}

export function getAmountColor(entry: LedgerEntry): ColorName {
  if (isIncome(entry)) {
    return 'success';
  }
  return isSpending(entry) ? 'onSurface' : 'onSurfaceVariant';
}
