import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Action } from '../../ui/action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { StatusTone } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';

type Props = {
  tone: StatusTone;
  icon: IconSource;
  title: string;
  action: Action;
  secondaryAction?: Action;
  children?: ReactNode;
};

/** A card above the messages. It is hidden while the keyboard is open, so that they stay visible. */
export function ThreadBanner({
  tone,
  icon,
  title,
  action,
  secondaryAction,
  children,
}: Props): ReactNode {
  const color = useTheme().tones[tone].content;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <ScrollView style={styles.container}>
      <Card tone={tone} style={styles.card}>
        <View style={styles.heading}>
          <Icon source={icon} tint={color} />
          <Text role="heading" variant="title" style={[styles.title, { color }]}>
            {title}
          </Text>
        </View>
        {children}
        <View style={styles.actions}>
          {secondaryAction && <Button {...secondaryAction} variant="text" tone={tone} />}
          <Button {...action} tone={tone} />
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, maxHeight: '50%' },
  card: {
    gap: 6,
    margin: 16,
    marginBottom: 4,
    paddingBottom: 14,
    paddingHorizontal: 20,
    paddingTop: 20,
  },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingBottom: 4 },
  title: { flex: 1 },
  actions: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingTop: 4,
  },
});
