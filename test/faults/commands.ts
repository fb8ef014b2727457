import type { FakePhone } from '../../dev/fakes/create-fake-phone';
import { INDIAN_SIM, US_SIM } from '../../dev/fakes/fake-telephony';
import { createSystemMessage } from '../../src/domain/messages/system-message';
import { decodePdu } from '../../src/domain/mms/decode-pdu';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { runBackgroundTask } from '../../src/use-cases/events/run-background-task';
import { scheduleMessage } from '../../src/use-cases/scheduling/schedule-message';
import { retryMessage } from '../../src/use-cases/sending/retry-message';
import { sendMessage } from '../../src/use-cases/sending/send-message';
import { syncWithPhone } from '../../src/use-cases/sync/sync-with-phone';
import { deleteMessages } from '../../src/use-cases/threads/delete-messages';
import { openThread } from '../../src/use-cases/threads/open-thread';
import { markThreadsRead } from '../../src/use-cases/threads/set-read-state';
import { BACKUP_COMMANDS } from './backup-commands';
import { selectItem, type Command, type Context } from './command';
import { ADDRESSES, PEOPLE_ADDRESSES, type InboxModel } from './inbox-model';

function addOutgoingMessage(model: InboxModel, choice: number, presence) {
  const { subId } = selectItem([INDIAN_SIM, INDIAN_SIM, US_SIM], choice);
  return model.addMessage(selectItem(PEOPLE_ADDRESSES, choice), {
    presence,
    subId,
    maxSendCount: 1,
  });
}

async function composeMessage({ model, services }: Context, choice: number, submitRequest) {
  const message = addOutgoingMessage(model, choice, 'optional');
  const threadId = await openThread(services, [message.address]);
  const result = await submitRequest({
    threadId,
    body: message.body,
    attachments: [],
    chosenSubId: message.subId,
  });
  message.presence = result === 'sendTimeNotInFuture' ? 'absent' : 'required';
}

async function selectStoredMessage({ model, services }: Context, choice: number, statuses) {
  const rows = await services.database
    .selectFrom('messages')
    .select(['id', 'body', 'subId'])
    .where('status', 'in', statuses)
    .where('body', '!=', '')
    .execute();
  const row = selectItem(rows, choice);
  return row && { ...row, message: model.findMessage(row.body)! };
}

export const COMMANDS: Record<string, Command> = {
  async receiveSms({ model, phone }, choice) {
    const message = model.addMessage(selectItem(ADDRESSES, choice));
    const [isHeld] = await Promise.all([phone.smsRole.isHeld(), phone.receiveSms(message)]);
    message.notification = isHeld ? 'required' : 'absent';
  },

  async receiveMms({ model, phone }, choice) {
    if (await phone.smsRole.isHeld()) {
      const message = model.addMessage(selectItem(PEOPLE_ADDRESSES, choice), {
        notification: 'required',
      });
      const mms = await phone.mmsTransport.receiveMms({
        from: message.address,
        body: message.body,
      });
      message.contentLocation = decodePdu(mms.notificationPdu).contentLocation;
    }
  },

  async storeFromAnotherApp({ model, phone }, choice) {
    const { address: sender, body } = model.addMessage(selectItem(ADDRESSES, choice));
    const dateMs = phone.clock.getTimeMs() - choice * DAY_MS;
    phone.messageStore.addMessage(createSystemMessage({ box: 'inbox', sender, body, dateMs }));
  },

  sendSms: (context, choice) =>
    composeMessage(context, choice, (request) => sendMessage(context.services, request)),

  async sendMms(context, choice) {
    const { files } = context.phone;
    const uri = files.documentDirectoryUri + files.createUniqueName();
    await files.writeBytes(uri, Uint8Array.of(choice));
    const attachments = [{ uri, contentType: 'application/pdf', fileName: null, sizeBytes: 1 }];
    await composeMessage(context, choice, (request) =>
      sendMessage(context.services, { ...request, attachments }),
    );
  },

  scheduleSms: (context, choice) =>
    composeMessage(context, choice, (request) =>
      scheduleMessage(context.services, {
        ...request,
        sendAtMs: context.phone.clock.getTimeMs() + choice * MINUTE_MS,
      }),
    ),

  async replyToCall({ model, phone }, choice) {
    const { address, body, subId } = addOutgoingMessage(model, choice, 'required');
    phone.eventQueue.queueEvent({
      type: 'callReplyRequested',
      addresses: [address],
      body,
      subId,
    });
  },

  async retryFailure(context, choice) {
    const stored = await selectStoredMessage(context, choice, ['failed']);
    if (stored) {
      stored.message.maxSendCount += 1;
      if (stored.message.isInBackup && stored.subId === null) {
        stored.message.subId = undefined; // A backup records no SIM.
      }
      await retryMessage(context.services, stored.id, null);
    }
  },

  async deleteMessage(context, choice) {
    const stored = await selectStoredMessage(context, choice, [
      'received',
      'queued',
      'sending',
      'delivered',
      'failed',
    ]);
    if (stored) {
      context.model.recordDeleteAttempt(stored.message);
      stored.message.isDeleted ||=
        (await deleteMessages(context.services, [stored.id])) === 'deleted';
    }
  },

  async readThread({ model, services }, choice) {
    const address = selectItem(PEOPLE_ADDRESSES, choice);
    const threadId = await openThread(services, [address]);
    model.recordRead(address);
    await markThreadsRead(services, [threadId]);
  },

  ...BACKUP_COMMANDS,

  runBackgroundTask: ({ services }) => runBackgroundTask(services),
  importMessages: ({ services }) => syncWithPhone(services),

  async repeatEvent({ pastEvents, phone }, choice) {
    // An event's PDU file is deleted with its acknowledgement, so only a kill can repeat those.
    const event = selectItem(
      pastEvents.filter((pastEvent) => !('pduUri' in pastEvent)),
      choice,
    );
    if (event) {
      phone.eventQueue.repeatEvent(event);
    }
  },

  advanceClock: async ({ phone }, choice) => phone.clock.advanceTime(choice * MINUTE_MS),

  async setClock({ phone }, choice) {
    phone.clock.setTime(phone.clock.getTimeMs() + (choice - 15) * 3 * MINUTE_MS);
    phone.eventQueue.queueEvent({ type: 'wakeUp' });
  },

  async changeService({ phone }, choice) {
    phone.telephony.network.hasService = choice % 2 === 0;
  },
};

/** Android ends the process for each of these. */
export const RESTARTS: Record<string, (phone: FakePhone) => unknown> = {
  reboot: (phone) => phone.rebootPhone(),
  revokeContacts: (phone) => phone.permissions.setStatus('contacts', 'denied'),
  revokePhone: (phone) => phone.permissions.setStatus('phone', 'denied'),
  revokeSms: (phone) => phone.permissions.setStatus('sms', 'denied'),
  revokeRole: (phone) => phone.smsRole.setHeld(false),
  // Android also revokes a permission that the role granted.
  revokeRoleAndSms: (phone) => {
    phone.smsRole.setHeld(false);
    phone.permissions.setStatus('sms', 'denied');
  },
  grantAccess: (phone) => phone.grantMessagingAccess(),
};
