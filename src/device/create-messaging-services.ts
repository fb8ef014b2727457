import { contactsModule } from '../../modules/contacts/contacts-module';
import { alarmSchedulerModule } from '../../modules/telephony/alarm-scheduler-module';
import { messageStoreModule } from '../../modules/telephony/message-store-module';
import { mmsTransportModule } from '../../modules/telephony/mms-transport-module';
import { popupModule } from '../../modules/telephony/popup-module';
import { smsRoleModule } from '../../modules/telephony/sms-role-module';
import type { MessagingServices } from '../services/messaging-services';
import { appActivity } from './app-activity';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createDatabaseFile } from './database-file';
import { deviceInfo } from './device-info';
import { documents } from './documents';
import { eventLoop } from './event-loop';
import { eventQueue } from './event-queue';
import { files } from './files';
import { intents } from './intents';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { secureStore } from './secure-store';
import { telephony } from './telephony';

/** A native module that already has the shape of its service needs no adapter. */
export function createMessagingServices(): MessagingServices {
  return {
    alarmScheduler: alarmSchedulerModule,
    appActivity,
    clipboard,
    clock,
    contacts: contactsModule,
    databaseFile: createDatabaseFile(),
    deviceInfo,
    documents,
    eventLoop,
    eventQueue,
    files,
    intents,
    messageStore: messageStoreModule,
    mmsTransport: mmsTransportModule,
    notifier,
    permissions,
    popup: popupModule,
    secureStore,
    smsRole: smsRoleModule,
    telephony,
  };
}
