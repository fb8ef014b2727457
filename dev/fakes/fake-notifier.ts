import { difference, union } from 'es-toolkit';

import type {
  AlertNotification,
  NotificationChannel,
  NotificationLabels,
  Notifier,
  ThreadNotification,
} from '../../src/services/notifier';
import { createEmitter, type Emitter } from './create-emitter';
import type { FakePermissions } from './fake-permissions';

/** As in NotificationPoster.kt, where alerts also count. */
const MAX_NOTIFICATION_COUNT = 20;

type FakeNotifierState = {
  labels: NotificationLabels | null;
  silentSenderKeys: string[];
  /** What the notification shade shows now. */
  threadNotifications: ThreadNotification[];
  alerts: AlertNotification[];
  shortcutThreadIds: number[];
  openedChannel: NotificationChannel | null;
};

export type FakeNotifier = Notifier & {
  /** Every thread notification that was posted, including replaced and cancelled ones. */
  postedNotifications: ThreadNotification[];
  getState(): FakeNotifierState;
  clearShade(): void;
  subscribe: Emitter['subscribe'];
};

export function createFakeNotifier(permissions: FakePermissions): FakeNotifier {
  const { subscribe, emitChange } = createEmitter();
  const postedNotifications: ThreadNotification[] = [];
  let state: FakeNotifierState = {
    labels: null,
    silentSenderKeys: [],
    threadNotifications: [],
    alerts: [],
    shortcutThreadIds: [],
    openedChannel: null,
  };

  function updateState(changes: Partial<FakeNotifierState>): void {
    state = { ...state, ...changes };
    emitChange();
  }
  const listOtherThreadNotifications = (threadId: number): ThreadNotification[] =>
    state.threadNotifications.filter((notification) => notification.threadId !== threadId);
  const listOtherAlerts = (alertKey: string): AlertNotification[] =>
    state.alerts.filter((alert) => alert.alertKey !== alertKey);

  return {
    subscribe,
    postedNotifications,
    getState: () => state,
    clearShade: () => updateState({ threadNotifications: [], alerts: [] }),
    setLabels: async (labels) => updateState({ labels }),
    setSilentSenders: async (silentSenderKeys) => updateState({ silentSenderKeys }),
    postThreadNotification: async (notification) => {
      const { threadId, content } = notification;
      if (content !== null) {
        updateState({ shortcutThreadIds: union(state.shortcutThreadIds, [threadId]) });
      }
      if (permissions.isGranted('notifications')) {
        const notifications = [notification, ...listOtherThreadNotifications(threadId)];
        postedNotifications.push(notification);
        updateState({ threadNotifications: notifications.slice(0, MAX_NOTIFICATION_COUNT) });
      }
    },
    cancelThreadNotification: async (threadId) =>
      updateState({ threadNotifications: listOtherThreadNotifications(threadId) }),
    postAlert: async (alert) => {
      if (permissions.isGranted('notifications')) {
        updateState({ alerts: [alert, ...listOtherAlerts(alert.alertKey)] });
      }
    },
    cancelAlert: async (alertKey) => updateState({ alerts: listOtherAlerts(alertKey) }),
    cancelAllAlerts: async () => updateState({ alerts: [] }),
    removeShortcuts: async (threadIds) =>
      updateState({
        shortcutThreadIds: threadIds === null ? [] : difference(state.shortcutThreadIds, threadIds),
      }),
    openChannelSettings: async (openedChannel) => updateState({ openedChannel }),
  };
}
