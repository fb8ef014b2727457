import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../domain/messages/message';
import { Card } from '../../ui/card';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SIZE } from '../../ui/theme';
import { ReasonList } from './reason-list';

/** Precedes a spam message in a thread of another tab. */
export function ScamWarning({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="error" style={styles.card}>
      <View style={styles.heading}>
        <Icon source={CATEGORY_ICONS.spam.filled} size={20} color="onErrorContainer" />
        <Text variant="bodySmall" weight="semibold" color="onErrorContainer" style={styles.title}>
          {message.isBlocked ? t('thread.spam.blockedMessage') : t('thread.spam.scamMessage')}
        </Text>
      </View>
      {!message.isBlocked && <ReasonList message={message} color="onErrorContainer" maxCount={2} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.bubble,
    gap: 4,
    margin: SIZE.bubbleMargin,
    maxWidth: '84%',
    paddingVertical: 12,
  },
  heading: { flexDirection: 'row', gap: 8 },
  title: { flexShrink: 1 },
});
