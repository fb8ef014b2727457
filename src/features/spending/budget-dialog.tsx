import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '../../database/settings';
import { parseAmountText, toAmountText } from '../../domain/ledger/amount-text';
import type { Currency } from '../../domain/spending/parsed-transaction';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useSettings } from '../data/use-settings';
import { AmountField } from './amount-field';

type Props = { currency: Currency; onDismiss: () => void };

export function BudgetDialog({ currency, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { monthlyBudgetsMinor } = useSettings();
  const budgetMinor = monthlyBudgetsMinor[currency];
  const [amountText, setAmountText] = useState(
    budgetMinor ? toAmountText(budgetMinor).replace('.00', '') : '',
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mutate: saveBudget } = useAction(async (amountMinor: number | undefined) => {
    await updateSettings(database, {
      monthlyBudgetsMinor: { ...monthlyBudgetsMinor, [currency]: amountMinor },
    });
    onDismiss();
  });

  function submitBudget(): void {
    setIsSubmitted(true);
    const amountMinor = parseAmountText(amountText);
    if (amountMinor !== null) {
      saveBudget(amountMinor);
    }
  }

  return (
    <Dialog
      title={t('spending.budget.title')}
      onDismiss={onDismiss}
      actions={
        <>
          {budgetMinor !== undefined && (
            <Button
              variant="text"
              label={t('common.remove')}
              onPress={() => saveBudget(undefined)}
            />
          )}
          <Button variant="text" label={t('common.cancel')} onPress={onDismiss} />
          <Button label={t('common.save')} onPress={submitBudget} />
        </>
      }
    >
      <AmountField
        autoFocus
        currency={currency}
        value={amountText}
        onChangeText={setAmountText}
        isSubmitted={isSubmitted}
      />
    </Dialog>
  );
}
