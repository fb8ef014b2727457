import { listMessages } from '../../database/messages/get-messages';
import { getSettings } from '../../database/settings';
import { findThread } from '../../database/threads/get-threads';
import { findFreshCode } from '../../domain/messages/find-fresh-code';
import type { Message } from '../../domain/messages/message';
import { isSilentCategory } from '../../domain/threads/inbox-tabs';
import { canReceiveReplies, type Thread } from '../../domain/threads/thread';
import { i18n } from '../../i18n/i18n';
import { getMessagePreview } from '../../i18n/message-preview';
import { getSenderName, getThreadTitle } from '../../i18n/thread-title';
import type { ThreadNotificationContent } from '../../services/notifier';
import type { Services } from '../../services/services';
import { isAppLockEnabled } from '../app-lock/is-app-lock-enabled';

const MAX_MESSAGE_COUNT = 8;

type NotificationRequest = { threadId: number; messageIds: number[]; isSilent: boolean };

/** Shows `messageIds` in the thread's notification and the pop-up, or clears it when there are none. */
export async function showThreadNotification(
  services: Services,
  { threadId, messageIds, isSilent }: NotificationRequest,
): Promise<void> {
  const { database, notifier } = services;
  const thread = await findThread(database, threadId);
  const messages = await listMessages(database, messageIds.slice(-MAX_MESSAGE_COUNT));
  const newestMessageId = messages.at(-1)?.id;
  if (
    newestMessageId === undefined ||
    thread === null ||
    thread.isMuted ||
    isSilentCategory(thread.category)
  ) {
    return notifier.cancelThreadNotification(threadId);
  }

  const content = (await isAppLockEnabled(services))
    ? null
    : buildContent(thread, messages, services.clock.getTimeMs());
  await notifier.postThreadNotification({
    threadId,
    newestMessageId,
    channel: thread.category,
    content,
    isSilent,
  });
  if (!isSilent) {
    await showPopup(services, threadId, content);
  }
}

function buildContent(
  thread: Thread,
  messages: Message[],
  nowMs: number,
): ThreadNotificationContent {
  const isGroup = thread.kind === 'group';
  const code =
    messages.flatMap((message) => findFreshCode(thread, message, nowMs) ?? []).at(-1) ?? null;
  return {
    title: getThreadTitle(thread),
    photoUri: isGroup ? null : (thread.participants[0]?.contact?.photoUri ?? null),
    isGroup,
    messages: messages.map((message) => ({
      authorName: getSenderName(message.senderKey ?? '', message.senderContact),
      text: getMessagePreview(message),
      dateMs: message.dateMs,
    })),
    canReply: canReceiveReplies(thread.kind),
    copyAction:
      code === null ? null : { label: i18n.t('notifications.copyCode', { code }), text: code },
  };
}

async function showPopup(
  { appActivity, database, popup }: Services,
  threadId: number,
  content: ThreadNotificationContent | null,
): Promise<void> {
  const { isPopupEnabled, theme } = await getSettings(database);
  if (isPopupEnabled && !appActivity.isActive()) {
    const popupContent = content && {
      title: content.title,
      text: content.messages.at(-1)?.text ?? '',
      canReply: content.canReply,
    };
    await popup.showMessage({ threadId, content: popupContent, theme });
  }
}
