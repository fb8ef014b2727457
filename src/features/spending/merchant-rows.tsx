import type { ReactNode } from 'react';

import type { MerchantTotal } from '../../domain/ledger/summarize-spending';
import type { Currency } from '../../domain/spending/parsed-transaction';
import { ProgressBar } from '../../ui/progress-bar';
import { AmountRow } from './amount-row';
import { CATEGORY_TILES } from './entry-appearance';
import { formatTotal } from './format-amounts';
import { openMerchant } from './spending-routes';

type Props = { totals: MerchantTotal[]; currency: Currency };

/** Each bar is scaled to the largest total. */
export function MerchantRows({ totals, currency }: Props): ReactNode {
  const largestMinor = Math.max(...totals.map(({ spentMinor }) => spentMinor));
  return totals.map(({ merchantKey, messageId, name, category, spentMinor }) => (
    <AmountRow
      key={merchantKey}
      tile={CATEGORY_TILES[category]}
      title={name}
      amount={formatTotal(spentMinor, currency)}
      onPress={() => openMerchant({ merchantKey, messageId })}
    >
      <ProgressBar fraction={spentMinor / largestMinor} trackColor="surfaceContainer" />
    </AmountRow>
  ));
}
