import { router, useNavigation } from 'expo-router';
import { useRef, type ReactNode } from 'react';

import type { Thread } from '../../domain/threads/thread';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useThreadActions } from '../thread-actions/use-thread-actions';
import { MessageHistory, type MessageHistoryHandle } from './message-history';
import { SpamBanner } from './spam-banner';
import { ThreadComposer } from './thread-composer';
import { ThreadHeader } from './thread-header';
import { UnknownSenderBanner } from './unknown-sender-banner';
import { useMarkRead } from './use-mark-read';

type Props = { thread: Thread; messageId: number | null };

export function Conversation({ thread, messageId }: Props): ReactNode {
  const navigation = useNavigation();
  const historyRef = useRef<MessageHistoryHandle>(null);
  const { actions, dialog } = useThreadActions({
    onMoved: showThread,
    onBlocked: showThread,
    onDeleted: navigateBack,
  });
  useMarkRead(thread);

  /** A move or a block can merge the thread into another. Its Undo outlives this screen. */
  function showThread(threadId: number): void {
    if (navigation.isFocused()) {
      router.setParams({ threadId: String(threadId) });
    }
  }

  return (
    <Screen hasBottomInset={false} header={<ThreadHeader thread={thread} actions={actions} />}>
      {thread.category === 'spam' && <SpamBanner thread={thread} actions={actions} />}
      {thread.category === 'unknown' && <UnknownSenderBanner thread={thread} actions={actions} />}
      <MessageHistory ref={historyRef} thread={thread} initialAnchorId={messageId} />
      <ThreadComposer thread={thread} onSubmitted={() => historyRef.current?.showLatest()} />
      {dialog}
    </Screen>
  );
}
