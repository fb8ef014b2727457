import { createSystemMessage } from '../../src/domain/messages/system-message';
import type { DatabaseFile } from '../../src/services/database-file';
import type { ThreadNotification } from '../../src/services/notifier';
import { createFakeBackupServices, type FakeBackupServices } from './create-fake-backup-services';
import { createFakeMediaServices, type FakeMediaServices } from './create-fake-media-services';
import {
  createFakeMessagingServices,
  type FakeMessagingServices,
} from './create-fake-messaging-services';
import {
  createFakePrivacyServices,
  type FakePrivacyServices,
} from './create-fake-privacy-services';
import type { FakeClock } from './fake-clock';

/** `subId` defaults to the first SIM. */
type IncomingSms = { address: string | null; body: string; subId?: number };

/** The `PlatformServices` of a simulated phone, with controls for what happens to it. */
export type FakePhone = FakeBackupServices &
  FakeMediaServices &
  FakeMessagingServices &
  FakePrivacyServices & {
    /** Without the SMS role, another app stores the message and this app gets no event. */
    receiveSms(sms: IncomingSms): Promise<void>;
    /** Swipes `notification` out of the shade. */
    dismissNotification(notification: ThreadNotification): Promise<void>;
    rebootPhone(): Promise<void>;
    /** Grants the SMS role and the permissions that onboarding asks for. */
    grantMessagingAccess(): void;
  };

/** The app is freshly installed: it has no role and no permission. */
export function createFakePhone(clock: FakeClock, databaseFile: DatabaseFile): FakePhone {
  const services = createFakeMessagingServices(clock, databaseFile);
  const { alarmScheduler, eventQueue, messageStore, notifier, permissions, smsRole, telephony } =
    services;

  return {
    ...services,
    ...createFakeBackupServices(services.files),
    ...createFakeMediaServices(services),
    ...createFakePrivacyServices(clock),
    receiveSms: async ({ address, body, subId: receivingSubId }) => {
      const subId = receivingSubId ?? telephony.network.sims[0]?.subId ?? null;
      const timestamp = clock.getTimeMs();
      const { systemId } = messageStore.addMessage(
        createSystemMessage({ box: 'inbox', sender: address, body, dateMs: timestamp, subId }),
      );
      if (await smsRole.isHeld()) {
        eventQueue.queueEvent({ type: 'smsReceived', address, body, timestamp, subId, systemId });
      }
    },
    dismissNotification: async ({ threadId, newestMessageId }) => {
      await notifier.cancelThreadNotification(threadId);
      eventQueue.queueEvent({ type: 'notificationDismissed', threadId, newestMessageId });
    },
    rebootPhone: async () => {
      await alarmScheduler.cancelAlarm();
      notifier.clearShade();
      clock.recordBoot();
      eventQueue.queueEvent({ type: 'restarted' });
    },
    grantMessagingAccess: () => {
      smsRole.setHeld(true);
      permissions.setStatus('contacts', 'granted');
      permissions.setStatus('phone', 'granted');
      permissions.setStatus('notifications', 'granted');
    },
  };
}
