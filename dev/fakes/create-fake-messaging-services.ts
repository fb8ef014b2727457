import { delay } from 'es-toolkit';

import type { DatabaseFile } from '../../src/services/database-file';
import type { DeviceInfo } from '../../src/services/device-info';
import type { EventLoop } from '../../src/services/event-loop';
import { createFakeAlarmScheduler, type FakeAlarmScheduler } from './fake-alarm-scheduler';
import { createFakeAppActivity, type FakeAppActivity } from './fake-app-activity';
import { createFakeClipboard, type FakeClipboard } from './fake-clipboard';
import type { FakeClock } from './fake-clock';
import { createFakeContacts, type FakeContacts } from './fake-contacts';
import { createFakeDocuments, type FakeDocuments } from './fake-documents';
import { createFakeEventQueue, type FakeEventQueue } from './fake-event-queue';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeIntents, type FakeIntents } from './fake-intents';
import { createFakeMessageStore, type FakeMessageStore } from './fake-message-store';
import { createFakeMmsTransport, type FakeMmsTransport } from './fake-mms-transport';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';
import { createFakePermissions, type FakePermissions } from './fake-permissions';
import { createFakePopup, type FakePopup } from './fake-popup';
import { createFakeSecureStore, type FakeSecureStore } from './fake-secure-store';
import { createFakeSmsRole, type FakeSmsRole } from './fake-sms-role';
import { createFakeTelephony, type FakeTelephony } from './fake-telephony';

export type FakeMessagingServices = {
  alarmScheduler: FakeAlarmScheduler;
  appActivity: FakeAppActivity;
  clipboard: FakeClipboard;
  clock: FakeClock;
  contacts: FakeContacts;
  databaseFile: DatabaseFile;
  deviceInfo: DeviceInfo;
  documents: FakeDocuments;
  eventLoop: EventLoop;
  eventQueue: FakeEventQueue;
  files: FakeFiles;
  intents: FakeIntents;
  messageStore: FakeMessageStore;
  mmsTransport: FakeMmsTransport;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  popup: FakePopup;
  secureStore: FakeSecureStore;
  smsRole: FakeSmsRole;
  telephony: FakeTelephony;
};

export function createFakeMessagingServices(
  clock: FakeClock,
  databaseFile: DatabaseFile,
): FakeMessagingServices {
  const files = createFakeFiles();
  const permissions = createFakePermissions();
  const smsRole = createFakeSmsRole(permissions);
  const eventQueue = createFakeEventQueue(clock, files);
  const telephony = createFakeTelephony(permissions, eventQueue);
  const baseServices = { clock, databaseFile, eventQueue, files, permissions, smsRole, telephony };
  return {
    ...baseServices,
    alarmScheduler: createFakeAlarmScheduler(clock, eventQueue),
    appActivity: createFakeAppActivity(),
    clipboard: createFakeClipboard(),
    contacts: createFakeContacts(permissions),
    deviceInfo: { appVersion: '1.0.0', manufacturer: 'Google', listLanguageTags: () => ['en-US'] },
    documents: createFakeDocuments(files),
    eventLoop: { yieldThread: () => delay(0) },
    intents: createFakeIntents(),
    messageStore: createFakeMessageStore(permissions, smsRole, files),
    mmsTransport: createFakeMmsTransport(baseServices),
    notifier: createFakeNotifier(permissions),
    popup: createFakePopup(permissions),
    secureStore: createFakeSecureStore(),
  };
}
