import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

type Props = { children: ReactNode; contentStyle: StyleProp<ViewStyle> };

const FOCUSED_FIELD_MARGIN = 48;

/** Keeps a focused field above the keyboard. */
export function FormScrollView({ children, contentStyle }: Props): ReactNode {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
