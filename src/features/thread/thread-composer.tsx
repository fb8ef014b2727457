import infoIcon from '@iconify-icons/material-symbols/info-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { canReceiveReplies, type Thread } from '../../domain/threads/thread';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Composer } from '../composer/composer';
import { useDraft } from '../composer/use-draft';

type Props = { thread: Thread; onSubmitted: () => void };

/** Owns the draft's state, so that typing renders nothing outside the composer. */
export function ThreadComposer({ thread, onSubmitted }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const draft = useDraft(thread.id);

  if (!canReceiveReplies(thread.kind)) {
    return (
      <View style={[styles.notice, { marginBottom: insets.bottom }]}>
        <Icon source={infoIcon} size={20} color="onSurfaceVariant" />
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.4}
          style={styles.noticeText}
        >
          {t('thread.noReplies')}
        </Text>
      </View>
    );
  }
  return draft && <Composer thread={thread} draft={draft} onSubmitted={onSubmitted} />;
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    padding: 16,
  },
  noticeText: { flexShrink: 1 },
});
