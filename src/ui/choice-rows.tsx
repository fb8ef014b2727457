import uncheckedBoxIcon from '@iconify-icons/material-symbols/check-box-outline-blank';
import checkedBoxIcon from '@iconify-icons/material-symbols/check-box-rounded';
import checkedRadioIcon from '@iconify-icons/material-symbols/radio-button-checked';
import uncheckedRadioIcon from '@iconify-icons/material-symbols/radio-button-unchecked';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './action';
import { Icon, type IconSource } from './icon';
import { RowText } from './row-text';
import { RADIUS, SIZE } from './theme';
import { Touchable } from './touchable';

type Props = Action & { description?: string; isChecked: boolean };

type ChoiceRowProps = Props & { role: 'checkbox' | 'radio'; icon: IconSource };

export function CheckboxRow(props: Props): ReactNode {
  return (
    <ChoiceRow
      {...props}
      role="checkbox"
      icon={props.isChecked ? checkedBoxIcon : uncheckedBoxIcon}
    />
  );
}

export function RadioRow(props: Props): ReactNode {
  return (
    <ChoiceRow
      {...props}
      role="radio"
      icon={props.isChecked ? checkedRadioIcon : uncheckedRadioIcon}
    />
  );
}

function ChoiceRow({
  role,
  icon,
  label,
  description,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Icon source={icon} color={isChecked ? 'primary' : 'onSurfaceVariant'} />
      <RowText label={label} description={description} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon with the parent's content and lets the ripple extend past it.
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    gap: 16,
    marginHorizontal: -12,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
