import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { RadioRow } from './choice-rows';
import { Dialog } from './dialog';

type Props<Value> = {
  title: string;
  message?: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
};

export function ChoiceDialog<Value>({
  title,
  message,
  options,
  value,
  onSelect,
  onDismiss,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();

  function selectValue(selectedValue: Value): void {
    onSelect(selectedValue);
    onDismiss();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onDismiss}
      actions={<Button variant="text" label={t('common.cancel')} onPress={onDismiss} />}
    >
      <View role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Dialog>
  );
}
