import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseAmountText, toAmountText } from '../../domain/ledger/amount-text';
import { CURRENCIES, type TransactionType } from '../../domain/spending/parsed-transaction';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckboxRow } from '../../ui/choice-rows';
import { FormScrollView } from '../../ui/form-scroll-view';
import { getDirectionStyle } from '../../ui/get-direction-style';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { ToastAnchor } from '../../ui/toast-anchor';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { correctTransaction } from '../../use-cases/spending/correct-transaction';
import type { EditedTransaction } from '../../use-cases/spending/load-edited-transaction';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { AmountField } from './amount-field';
import { CategoryField } from './category-field';

const TRANSACTION_TYPES: TransactionType[] = ['debit', 'credit', 'transfer'];
const MAX_MERCHANT_LENGTH = 60;

export function TransactionForm({
  message,
  entry,
  hasOwnCategory,
  defaultCurrency,
}: EditedTransaction): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const sourceMerchantKey = entry?.sourceMerchantKey ?? null;
  const initialValues = {
    type: entry?.type ?? 'debit',
    amountText: entry === null ? '' : toAmountText(entry.amountMinor),
    currency: entry?.currency ?? defaultCurrency,
    merchantName: entry?.merchantName ?? '',
    category: entry?.category ?? 'other',
    isExcluded: entry !== null && entry.exclusion !== null,
    isRemembered: !hasOwnCategory,
  };
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardDialog, leaveScreen } = useDiscardGuard(!isEqual(values, initialValues));
  const changeValues = (changes: Partial<typeof values>): void =>
    setValues({ ...values, ...changes });

  const saveMutation = useAction(async () => {
    setIsSubmitted(true);
    const { amountText, isRemembered, ...fields } = values;
    const amountMinor = parseAmountText(amountText);
    if (amountMinor !== null) {
      const correction = {
        ...fields,
        amountMinor,
        merchantName: fields.merchantName.trim() || null,
      };
      await correctTransaction(
        services,
        message.id,
        correction,
        isRemembered ? sourceMerchantKey : null,
      );
      leaveScreen();
    }
  });

  return (
    <>
      <FormScrollView contentStyle={styles.form}>
        <Card>
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            selectable
            style={getDirectionStyle(message.body)}
          >
            {message.body}
          </Text>
        </Card>
        <SegmentedControl
          accessibilityLabel={t('spending.editor.type')}
          options={TRANSACTION_TYPES.map((value) => ({
            value,
            label: t(`spending.types.${value}`),
          }))}
          value={values.type}
          onChange={(type) => changeValues({ type })}
        />
        <AmountField
          currency={values.currency}
          value={values.amountText}
          onChangeText={(amountText) => changeValues({ amountText })}
          isSubmitted={isSubmitted}
          trailing={
            <View style={styles.currency}>
              <SegmentedControl
                accessibilityLabel={t('spending.currency')}
                options={CURRENCIES.map((value) => ({ value, label: value }))}
                value={values.currency}
                onChange={(currency) => changeValues({ currency })}
                trackColor="surfaceContainerHigh"
              />
            </View>
          }
        />
        <TextField
          label={t('spending.columns.merchant')}
          value={values.merchantName}
          onChangeText={(merchantName) => changeValues({ merchantName })}
          autoCapitalize="words"
          maxLength={MAX_MERCHANT_LENGTH}
        />
        {values.type === 'debit' && (
          <CategoryField
            value={values.category}
            onChange={(category) => changeValues({ category })}
          />
        )}
        <View>
          {sourceMerchantKey !== null && (
            <CheckboxRow
              label={t('spending.editor.remember')}
              isChecked={values.isRemembered}
              onPress={() => changeValues({ isRemembered: !values.isRemembered })}
            />
          )}
          {values.type !== 'transfer' && (
            <CheckboxRow
              label={t('spending.editor.count')}
              isChecked={!values.isExcluded}
              onPress={() => changeValues({ isExcluded: !values.isExcluded })}
            />
          )}
        </View>
      </FormScrollView>
      <ToastAnchor style={styles.footer}>
        <Button
          size="large"
          label={t('common.save')}
          isBusy={saveMutation.isPending}
          onPress={saveMutation.mutate}
        />
      </ToastAnchor>
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, padding: 16, paddingBottom: 0 },
  footer: { paddingHorizontal: 16, paddingVertical: 12 },
  currency: { paddingEnd: 7 },
});
