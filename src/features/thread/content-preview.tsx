import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MessageContent } from '../../domain/messages/message';
import { getMessagePreview } from '../../i18n/message-preview';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

type Props = { content: MessageContent; caption: string };

/** Heads a sheet with the message that its actions apply to. */
export function ContentPreview({ content, caption }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Text numberOfLines={2}>{getMessagePreview(content)}</Text>
      <Text variant="label" color="onSurfaceVariant">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginBottom: 8, marginHorizontal: 16, paddingVertical: 12 },
});
