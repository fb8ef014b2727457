import externalIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { RowText } from './row-text';
import { SwitchIndicator } from './switch-indicator';
import { DISABLED_OPACITY, RADIUS } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

type ContentProps = {
  label: string;
  description?: string;
  icon?: IconSource;
  isDanger?: boolean;
  isDisabled?: boolean;
  trailing?: ReactNode;
};

type SettingsRowProps = ContentProps & { onPress?: () => void };

type SwitchRowProps = Omit<ContentProps, 'trailing'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SettingsRow({ onPress, ...contentProps }: SettingsRowProps): ReactNode {
  const styles = useStyles();
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  return (
    <Touchable disabled={contentProps.isDisabled} onPress={onPress} style={styles.row}>
      <RowContent {...contentProps} />
    </Touchable>
  );
}

/** A row that opens another app. */
export function ExternalLinkRow(props: Omit<SettingsRowProps, 'trailing'>): ReactNode {
  return (
    <SettingsRow
      {...props}
      trailing={<Icon source={externalIcon} size={20} color="onSurfaceVariant" isDirectional />}
    />
  );
}

export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={contentProps.isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...contentProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

function RowContent({
  label,
  description,
  icon,
  isDanger = false,
  isDisabled = false,
  trailing,
}: ContentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        {icon && <Icon source={icon} color={isDanger ? 'error' : 'onSurfaceVariant'} />}
        <RowText
          label={label}
          description={description}
          weight="medium"
          color={isDanger ? 'error' : 'onSurface'}
        />
      </View>
      {/* The text of a disabled row stays legible, because it says how to enable it. */}
      {isDisabled ? <View style={styles.disabled}>{trailing}</View> : trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface, borderRadius: RADIUS.groupedCorner },
  // A wide `trailing` wraps below the text, instead of narrowing it until words break.
  content: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: 66,
    paddingHorizontal: 16,
    paddingVertical: 12,
    rowGap: 4,
  },
  summary: { alignItems: 'center', flexBasis: 190, flexDirection: 'row', flexGrow: 1, gap: 16 },
  disabled: { opacity: DISABLED_OPACITY },
}));
