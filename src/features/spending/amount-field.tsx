import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseAmountText } from '../../domain/ledger/amount-text';
import type { Currency } from '../../domain/spending/parsed-transaction';
import { CURRENCY_SYMBOLS } from '../../i18n/format-money';
import { TextField } from '../../ui/text-field';

type Props = {
  currency: Currency;
  value: string;
  onChangeText: (value: string) => void;
  /** An invalid value shows its error only after the user has tried to save. */
  isSubmitted: boolean;
  autoFocus?: boolean;
  trailing?: ReactNode;
};

export function AmountField({ currency, value, isSubmitted, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('spending.amount')}
      prefix={CURRENCY_SYMBOLS[currency]}
      inputMode="decimal"
      {...fieldProps}
      value={value}
      error={isSubmitted && parseAmountText(value) === null ? t('spending.invalidAmount') : null}
    />
  );
}
