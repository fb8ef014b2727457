import { compact } from 'es-toolkit';
import { useSyncExternalStore, type ReactNode } from 'react';

import type {
  AlertNotification,
  NotificationLabels,
  ThreadNotification,
} from '../../../src/services/notifier';
import { RowText } from '../../../src/ui/row-text';
import { SettingsGroup } from '../../../src/ui/settings-group';
import { Text } from '../../../src/ui/text';
import { Touchable } from '../../../src/ui/touchable';
import { ActionChips, ControlBlock, type PhoneProps } from '../controls';
import { openDeepLink } from '../open-deep-link';
import { ReplyField } from '../reply-field';

type CardProps<Notification> = PhoneProps & {
  notification: Notification;
  labels: NotificationLabels;
};

export function NotificationsSection({ phone }: PhoneProps): ReactNode {
  const { labels, alerts, threadNotifications } = useSyncExternalStore(
    phone.notifier.subscribe,
    phone.notifier.getState,
  );

  if (labels === null || alerts.length + threadNotifications.length === 0) {
    return (
      <SettingsGroup title="Notification shade">
        <ControlBlock>
          <Text color="onSurfaceVariant">No notifications</Text>
        </ControlBlock>
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title="Notification shade">
      {alerts.map((alert) => (
        <AlertCard key={alert.alertKey} phone={phone} labels={labels} notification={alert} />
      ))}
      {threadNotifications.map((notification) => (
        <ThreadCard
          key={notification.threadId}
          phone={phone}
          labels={labels}
          notification={notification}
        />
      ))}
    </SettingsGroup>
  );
}

function ThreadCard({ phone, labels, notification }: CardProps<ThreadNotification>): ReactNode {
  const { clipboard, eventQueue, notifier } = phone;
  const { threadId, channel, content } = notification;
  const copyAction = content?.copyAction;
  const lines = content?.messages.map(({ authorName, text }) =>
    content.isGroup ? `${authorName}: ${text}` : text,
  );

  function openThread(): void {
    void notifier.cancelThreadNotification(threadId);
    openDeepLink(phone, `/thread/${threadId}`);
  }

  const actions = compact([
    copyAction && { label: copyAction.label, onPress: () => clipboard.copyText(copyAction.text) },
    content && {
      label: labels.markRead,
      onPress: () => eventQueue.queueEvent({ type: 'markReadRequested', threadId }),
    },
    { label: labels.dismiss, onPress: () => phone.dismissNotification(notification) },
  ]);

  return (
    <ControlBlock>
      <NotificationSummary
        channelName={labels.channelNames[channel]}
        title={content?.title ?? labels.newMessage}
        text={lines?.join('\n')}
        onPress={openThread}
      />
      {content?.canReply && (
        <ReplyField
          labels={labels}
          onSend={(body) => eventQueue.queueEvent({ type: 'replyRequested', threadId, body })}
        />
      )}
      <ActionChips actions={actions} />
    </ControlBlock>
  );
}

function AlertCard({ phone, labels, notification }: CardProps<AlertNotification>): ReactNode {
  const { alertKey, channel, title, text, path, retryMessageId } = notification;

  function dismissAlert(): void {
    void phone.notifier.cancelAlert(alertKey);
  }

  function openAlert(): void {
    dismissAlert();
    openDeepLink(phone, path);
  }

  function retryMessage(messageId: number): void {
    dismissAlert();
    phone.eventQueue.queueEvent({ type: 'retryRequested', messageId });
  }

  const actions = compact([
    retryMessageId !== null && { label: labels.retry, onPress: () => retryMessage(retryMessageId) },
    { label: labels.dismiss, onPress: dismissAlert },
  ]);

  return (
    <ControlBlock>
      <NotificationSummary
        channelName={labels.channelNames[channel]}
        title={title}
        text={text}
        onPress={openAlert}
      />
      <ActionChips actions={actions} />
    </ControlBlock>
  );
}

type SummaryProps = { channelName: string; title: string; text?: string; onPress: () => void };

function NotificationSummary({ channelName, title, text, onPress }: SummaryProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Text variant="label" color="primary">
        {channelName}
      </Text>
      <RowText label={title} description={text} weight="medium" />
    </Touchable>
  );
}
