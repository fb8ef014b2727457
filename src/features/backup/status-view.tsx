import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSource } from '../../ui/icon';
import { Illustration } from '../../ui/illustration';
import { Text } from '../../ui/text';
import type { StatusTone } from '../../ui/theme';
import { ActionPage, type ActionPageProps } from './action-page';

type Props = ActionPageProps & {
  icon: IconSource;
  tone?: StatusTone;
  title: string;
  message?: string;
};

/** One step of a backup or a restore. */
export function StatusView({ icon, tone, title, message, children, ...actions }: Props): ReactNode {
  return (
    <ActionPage {...actions}>
      <View style={styles.content}>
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

export function StatusNote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, justifyContent: 'center' },
  heading: { alignItems: 'center', gap: 8, marginBottom: 8, paddingHorizontal: 12 },
  title: { marginTop: 12 },
});
