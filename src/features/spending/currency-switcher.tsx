import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CURRENCIES, type Currency } from '../../domain/spending/parsed-transaction';
import { CURRENCY_SYMBOLS } from '../../i18n/format-money';
import { SegmentedControl } from '../../ui/segmented-control';
import { selectedCurrencyAtom } from './use-month-spending';

/** In a narrower app bar the currency codes would truncate the title. */
const MIN_WIDTH_WITH_CODES = 390;

export function CurrencySwitcher({ currency }: { currency: Currency }): ReactNode {
  const { t } = useTranslation();
  const { fontScale, width } = useWindowDimensions();
  const selectCurrency = useSetAtom(selectedCurrencyAtom);
  const hasCodes = width / fontScale >= MIN_WIDTH_WITH_CODES;
  return (
    <SegmentedControl
      accessibilityLabel={t('spending.currency')}
      options={CURRENCIES.map((value) => {
        const fullLabel = `${CURRENCY_SYMBOLS[value]} ${value}`;
        const label = hasCodes ? fullLabel : CURRENCY_SYMBOLS[value];
        return { value, label, accessibilityLabel: fullLabel };
      })}
      value={currency}
      onChange={selectCurrency}
      trackColor="surface"
    />
  );
}
