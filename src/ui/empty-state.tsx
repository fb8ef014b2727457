import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Action } from './action';
import { Button } from './button';
import type { IconSource } from './icon';
import { Illustration } from './illustration';
import { Text } from './text';
import type { StatusTone } from './theme';

type Props = {
  icon: IconSource;
  tone?: StatusTone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
};

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: Props): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="titleLarge" isCentered style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: 32,
    paddingBottom: 56,
  },
  title: { marginTop: 28 },
  message: { marginTop: 10, maxWidth: 320 },
  action: { marginTop: 20 },
});
