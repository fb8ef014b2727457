import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Action } from '../../ui/action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { StatusTone } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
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
  // Large text needs more of the screen for the messages.
  const maxHeight = useIsLargeText() ? '44%' : '56%';
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Card tone={tone} style={[styles.card, { maxHeight }]}>
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Icon source={icon} tint={color} />
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={[styles.title, { color }]}
          >
            {title}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {secondaryAction && <Button {...secondaryAction} variant="text" tone={tone} />}
        <Button {...action} tone={tone} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: 16,
    marginBottom: 4,
    paddingBottom: 14,
    paddingHorizontal: 20,
    paddingTop: 20,
  },
  content: { gap: 6 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingBottom: 4 },
  title: { flex: 1 },
  actions: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingTop: 10,
  },
});
