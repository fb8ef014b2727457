import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowText } from '../../src/ui/row-text';
import { RADIUS } from '../../src/ui/theme';
import { createThemedStyles } from '../../src/ui/use-theme';
import { ActionChips, type PhoneProps } from './controls';
import { openDeepLink } from './open-deep-link';
import { ReplyField } from './reply-field';

export function PopupWindow({ phone }: PhoneProps): ReactNode {
  const { eventQueue, notifier, popup } = phone;
  const styles = useStyles();
  const message = useSyncExternalStore(popup.subscribe, popup.getMessage);
  const { labels } = useSyncExternalStore(notifier.subscribe, notifier.getState);
  if (message === null || labels === null) {
    return null;
  }
  const { threadId, content } = message;

  function sendReply(body: string): void {
    popup.dismissMessage();
    eventQueue.queueEvent({ type: 'replyRequested', threadId, body });
  }

  function openThread(): void {
    popup.dismissMessage();
    openDeepLink(phone, `/thread/${threadId}`);
  }

  return (
    <View role="dialog" aria-label="Pop-up" style={styles.window}>
      <RowText
        label={content?.title ?? labels.newMessage}
        description={content?.text}
        weight="medium"
      />
      {content?.canReply && <ReplyField labels={labels} onSend={sendReply} />}
      <ActionChips
        actions={[
          { label: labels.open, onPress: openThread },
          { label: labels.dismiss, onPress: popup.dismissMessage },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: {
    backgroundColor: colors.surfaceElevated,
    borderRadius: RADIUS.card,
    boxShadow: `0 8px 32px ${colors.shadow}`,
    gap: 8,
    left: 12,
    padding: 16,
    position: 'absolute',
    right: 12,
    top: 12,
  },
}));
