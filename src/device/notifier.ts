import { notifierModule } from '../../modules/telephony/notifier-module';
import type { Notifier } from '../services/notifier';

export const notifier: Notifier = {
  setLabels: ({ channelNames, ...labels }) => notifierModule.setLabels(labels, channelNames),
  setSilentSenders: (senderKeys) => notifierModule.setSilentSenders(senderKeys),
  postThreadNotification: (notification) => notifierModule.postThreadNotification(notification),
  cancelThreadNotification: (threadId) => notifierModule.cancelThreadNotification(threadId),
  postAlert: (alert) => notifierModule.postAlert(alert),
  cancelAlert: (alertKey) => notifierModule.cancelAlert(alertKey),
  cancelAllAlerts: () => notifierModule.cancelAllAlerts(),
  removeShortcuts: (threadIds) => notifierModule.removeShortcuts(threadIds),
  openChannelSettings: (channel) => notifierModule.openChannelSettings(channel),
};
