import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Overlay } from './overlay';
import { preventPhoneNumberWrap } from './prevent-phone-number-wrap';
import { Text } from './text';
import { RADIUS } from './theme';
import { createThemedStyles } from './use-theme';

type Props = {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons, with the main one last. */
  actions: ReactNode;
  onDismiss: () => void;
};

/** Visible while it is mounted. */
export function Dialog({ title, message, children, actions, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="titleLarge">
            {preventPhoneNumberWrap(title)}
          </Text>
          {message !== undefined && (
            <Text color="onSurfaceVariant">{preventPhoneNumberWrap(message)}</Text>
          )}
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
  dialog: {
    backgroundColor: colors.surfaceElevated,
    borderRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: 400,
    overflow: 'hidden',
    width: '100%',
  },
  content: { gap: 12, padding: 24, paddingBottom: 8 },
  actions: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: 20,
    paddingHorizontal: 24,
    paddingTop: 8,
  },
}));
