import { useState, type ReactNode } from 'react';

import { ChoiceDialog } from '../../ui/choice-dialog';
import type { IconSource } from '../../ui/icon';
import { SettingsRow } from '../../ui/settings-rows';

type Props<Value> = {
  icon: IconSource;
  title: string;
  /** Shown in the dialog. */
  message?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => void;
};

/** Shows the selected option, and opens a dialog to change it. */
export function ChoiceRow<Value>({ icon, ...dialogProps }: Props<Value>): ReactNode {
  const { title, options, value } = dialogProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={title}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceDialog {...dialogProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
