import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './action';
import { Icon, type IconSource } from './icon';
import { RowText } from './row-text';
import { Touchable } from './touchable';

type Props = Action & {
  icon?: IconSource;
  description?: string;
  isDanger?: boolean;
  role?: 'button' | 'menuitem';
};

/** A full-width command in a sheet or a menu. */
export function ActionRow({
  icon,
  label,
  description,
  isDanger = false,
  role,
  onPress,
}: Props): ReactNode {
  const color = isDanger ? 'error' : 'onSurface';
  return (
    <Touchable role={role} onPress={onPress} style={styles.row}>
      {icon && <Icon source={icon} color={color} />}
      <RowText label={label} description={description} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 18,
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 8,
  },
});
