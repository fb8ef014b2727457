import selectedIcon from '@iconify-icons/material-symbols/check-circle-rounded';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../ui/action';
import { Icon } from '../../ui/icon';
import { preventPhoneNumberWrap } from '../../ui/prevent-phone-number-wrap';
import { RowText } from '../../ui/row-text';
import { Touchable } from '../../ui/touchable';

type Props = Action & {
  leading: ReactNode;
  description?: string;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
};

export function RecipientRow({
  leading,
  label,
  description,
  isSelected,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <RowText label={label} description={description && preventPhoneNumberWrap(description)} />
      {isSelected && <Icon source={selectedIcon} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});
