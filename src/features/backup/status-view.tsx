import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../ui/action';
import { Button } from '../../ui/button';
import type { IconSource } from '../../ui/icon';
import { Illustration } from '../../ui/illustration';
import { Text } from '../../ui/text';
import type { StatusTone } from '../../ui/theme';

type PageProps = {
  children?: ReactNode;
  action?: Action & { isBusy?: boolean };
  secondaryAction?: Action & { isBusy?: boolean };
};

type Props = PageProps & { icon: IconSource; tone?: StatusTone; title: string; message?: string };

/** The content of a scrollable Screen, with its buttons at the bottom. */
export function ActionPage({ children, action, secondaryAction }: PageProps): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.content}>{children}</View>
      <View style={styles.actions}>
        {action && <Button {...action} size="large" />}
        {secondaryAction && <Button {...secondaryAction} variant="text" size="large" />}
      </View>
    </View>
  );
}

/** The header of a form. Its height leaves the first field above the keyboard. */
export function FormIntro({ icon, message }: { icon: IconSource; message: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <Illustration icon={icon} size={72} />
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </View>
  );
}

/** One step of a backup or a restore. */
export function StatusView({ icon, tone, title, message, children, ...actions }: Props): ReactNode {
  return (
    <ActionPage {...actions}>
      <View style={[styles.content, styles.centered]}>
        <View aria-live="polite" style={styles.heading}>
          <Illustration icon={icon} tone={tone} size={112} />
          <Text role="heading" variant="titleLarge" isCentered style={styles.title}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="onSurfaceVariant" isCentered>
              {message}
            </Text>
          )}
        </View>
        {children}
      </View>
    </ActionPage>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 24, padding: 20 },
  content: { flexGrow: 1, gap: 16 },
  centered: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: 8, marginBottom: 8, paddingHorizontal: 12 },
  intro: { alignItems: 'center', gap: 12 },
  title: { marginTop: 12 },
  actions: { gap: 4 },
});
