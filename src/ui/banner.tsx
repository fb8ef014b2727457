import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Action } from './action';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import type { Tone } from './theme';
import { useTheme } from './use-theme';

type Props = {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  style?: StyleProp<ViewStyle>;
};

/** The actions sit beside the text, and wrap below it when the row is too narrow. */
export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  secondaryAction,
  style,
}: Props): ReactNode {
  const color = useTheme().tones[tone].content;
  const buttonTone = tone === 'neutral' ? undefined : tone;
  return (
    <Card tone={tone} style={[styles.banner, style]}>
      <View style={styles.summary}>
        <Icon source={icon} tint={color} />
        <View style={styles.lines}>
          <Text variant="bodySmall" weight="semibold" style={{ color }}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="bodySmall" style={{ color }}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <View style={styles.actions}>
          {secondaryAction && <Button {...secondaryAction} variant="text" tone={buttonTone} />}
          <Button {...action} tone={buttonTone} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    columnGap: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingEnd: 12,
    paddingVertical: 8,
  },
  summary: {
    alignItems: 'center',
    flexBasis: 200,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 12,
    paddingVertical: 4,
  },
  lines: { flex: 1 },
  actions: {
    columnGap: 4,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
