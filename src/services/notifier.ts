export type NotificationChannel = 'people' | 'transactions' | 'unknown' | 'reminders' | 'failures';

/** Translated text that native code persists, so that it can notify while JavaScript is stopped. */
export type NotificationLabels = {
  channelNames: Record<NotificationChannel, string>;
  /** The generic notification, and the lock-screen version of every other. */
  newMessage: string;
  you: string;
  reply: string;
  markRead: string;
  retry: string;
  open: string;
  dismiss: string;
  send: string;
};

/** A tap opens the route `/thread/<threadId>`. A swipe queues a 'notificationDismissed' event. */
export type ThreadNotification = {
  threadId: number;
  newestMessageId: number;
  channel: NotificationChannel;
  /** Null under App Lock: the notification shows only `newMessage`, with no action or shortcut. */
  content: ThreadNotificationContent | null;
  /** True for a repost, which makes no sound. */
  isSilent: boolean;
};

export type ThreadNotificationContent = {
  title: string;
  photoUri: string | null;
  isGroup: boolean;
  /** Oldest first. */
  messages: { authorName: string; text: string; dateMs: number }[];
  canReply: boolean;
  copyAction: { label: string; text: string } | null;
};

/** A notification that is not a conversation, such as a bill reminder or a failed send. */
export type AlertNotification = {
  /** A later alert with the same key replaces this one. */
  alertKey: string;
  channel: NotificationChannel;
  title: string;
  text: string;
  /** The route that a tap opens, such as `/scheduled`. */
  path: string;
  /** Adds a Retry action, which queues a 'retryRequested' event. */
  retryMessageId: number | null;
};

/** Without the notification permission, posting does nothing. */
export type Notifier = {
  /** Also creates or renames the channels. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /** The senders for which native code posts no generic notification. */
  setSilentSenders(senderKeys: string[]): Promise<void>;
  postThreadNotification(notification: ThreadNotification): Promise<void>;
  cancelThreadNotification(threadId: number): Promise<void>;
  postAlert(alert: AlertNotification): Promise<void>;
  cancelAlert(alertKey: string): Promise<void>;
  cancelAllAlerts(): Promise<void>;
  /** Removes the launcher shortcuts that conversation notifications create; null removes all. */
  removeShortcuts(threadIds: number[] | null): Promise<void>;
  /** Android owns a channel's sound and vibration, so they are changed on its settings page. */
  openChannelSettings(channel: NotificationChannel): Promise<void>;
};
