import { INDIAN_SIM } from '../../dev/fakes/fake-telephony';
import { MESSAGES_PATH } from '../../src/domain/backup/backup-format';
import { DAY_MS } from '../../src/domain/time/durations';
import { createUnattendedTask } from '../../src/use-cases/backup/backup-task';
import { runBackup } from '../../src/use-cases/backup/run-backup';
import { createBackupBytes, createPhoto, restoreBytes, unzipTexts } from '../backup-steps';
import { createTestPhone } from '../create-test-phone';
import { addSystemMessage } from '../messaging-steps';
import { selectItem, type Command } from './command';
import { ADDRESSES, PEOPLE_ADDRESSES, type InboxModel, type ModelMessage } from './inbox-model';

/** Every backup of the previous phone holds the messages of the earlier ones and one more. */
function extendPreviousHistory(model: InboxModel, format: 'xml' | 'zip', choice: number) {
  const messages = model.previousMessages[format];
  messages.push(model.addMessage(selectItem(ADDRESSES, choice), { presence: 'optional' }));
  return [...messages];
}

function getPreviousDateMs(index: number) {
  return 1.7e12 + index * DAY_MS;
}

function createXmlBackup(messages: ModelMessage[]) {
  const elements = messages.map(
    ({ address, body }, index) =>
      `<sms type="1" address="${address}" body="${body}" date="${getPreviousDateMs(index)}" />`,
  );
  return `<smses>${elements.join('')}</smses>`;
}

/** A message from a person is an MMS with a photo. */
async function createZipBackup(messages: ModelMessage[]) {
  const previousPhone = await createTestPhone();
  for (const [index, { address, body }] of messages.entries()) {
    const isMms = PEOPLE_ADDRESSES.includes(address);
    addSystemMessage(previousPhone, {
      sender: address,
      body,
      dateMs: getPreviousDateMs(index),
      isMms,
      recipients: isMms ? [INDIAN_SIM.phoneNumber] : [],
      attachments: isMms ? [await createPhoto(previousPhone, body)] : [],
    });
  }
  return createBackupBytes(previousPhone);
}

export const BACKUP_COMMANDS: Record<string, Command> = {
  async restorePreviousXml({ model, services }, choice) {
    const messages = extendPreviousHistory(model, 'xml', choice);
    await model.recordRestore(messages, () => restoreBytes(services, createXmlBackup(messages)));
  },

  async restorePreviousZip({ model, services }, choice) {
    const messages = extendPreviousHistory(model, 'zip', choice);
    const bytes = await createZipBackup(messages);
    await model.recordRestore(messages, () => restoreBytes(services, bytes));
  },

  createOwnBackup: ({ services }) =>
    runBackup(services, { destination: 'document', password: null }, createUnattendedTask()),

  async restoreOwnBackup({ model, phone, services }, choice) {
    const document = selectItem(phone.documents.savedDocuments, choice);
    if (document) {
      const records = (await unzipTexts(document.bytes))[MESSAGES_PATH];
      for (const message of model.messages) {
        message.isInBackup ||= records.includes(`"${message.contentLocation}"`);
      }
      const messages = model.messages.filter(({ body }) => records.includes(body));
      await model.recordRestore(messages, () => restoreBytes(services, document.bytes));
    }
  },
};
