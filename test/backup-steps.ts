import {
  TextReader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';
import { pick, sortBy } from 'es-toolkit';

import { getPreferences } from '../src/database/backup/get-preferences';
import { getDraft } from '../src/database/drafts';
import { listThreadSchedules } from '../src/database/schedules';
import { updateSettings } from '../src/database/settings';
import { getCorrections } from '../src/database/spending/corrections';
import type { MessageContent } from '../src/domain/messages/message';
import { createUnattendedTask } from '../src/use-cases/backup/backup-task';
import { runBackup } from '../src/use-cases/backup/run-backup';
import { closeBackup, openBackup } from '../src/use-cases/restore/open-backup';
import { restoreBackup } from '../src/use-cases/restore/restore-backup';
import { startProcess, type TestPhone } from './create-test-phone';
import { listAllMessages, listAllThreads } from './messaging-steps';

export async function createBackupBytes(phone: TestPhone, password: string | null = null) {
  await runBackup(phone, { destination: 'document', password }, createUnattendedTask());
  return phone.documents.savedDocuments.at(-1)!.bytes;
}

/** The user types each of `passwords` in turn, and then cancels. */
export async function openBytes(
  phone: TestPhone,
  content: Uint8Array | string,
  passwords: string[] = [],
) {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content);
  const uri = `content://documents/${phone.files.createUniqueName()}`;
  await phone.files.writeBytes(uri, bytes);
  const remainingPasswords = [...passwords];
  return openBackup(
    phone,
    { type: 'document', uri, sizeBytes: bytes.length },
    { ...createUnattendedTask(), requestPassword: async () => remainingPasswords.shift() ?? null },
  );
}

export async function restoreBytes(
  phone: TestPhone,
  content: Uint8Array | string,
  passwords: string[] = [],
) {
  const backup = await openBytes(phone, content, passwords);
  const result = await restoreBackup(phone, backup, createUnattendedTask());
  await closeBackup(phone, backup);
  return result;
}

export async function transferBackup(oldPhone: TestPhone, newPhone: TestPhone) {
  return restoreBytes(newPhone, await createBackupBytes(oldPhone));
}

/** The app's data is lost, and Android's message store stays. */
export async function reinstallApp(phone: TestPhone) {
  await phone.databaseFile.archiveFile();
  await phone.files.deleteEntry(phone.files.documentDirectoryUri);
  phone.secureStore.values.clear();
  const reinstalledPhone = await startProcess(phone);
  await updateSettings(reinstalledPhone.database, { isOnboardingComplete: true });
  return reinstalledPhone;
}

export async function createPhoto({ files }: TestPhone, content: string) {
  const uri = `content://mms/part/${files.createUniqueName()}`;
  const bytes = new TextEncoder().encode(content);
  await files.writeBytes(uri, bytes);
  return { uri, contentType: 'image/jpeg', fileName: 'photo.jpg', sizeBytes: bytes.length };
}

export function listPrivateFiles({ files }: TestPhone) {
  return [...files.bytesByUri.keys()].filter((uri) => uri.startsWith('file:'));
}

export async function zipTexts(textsByPath: Record<string, string>) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  for (const [path, text] of Object.entries(textsByPath)) {
    await writer.add(path, new TextReader(text));
  }
  return writer.close();
}

export async function unzipTexts(bytes: Uint8Array) {
  const reader = new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false });
  const textsByPath: Record<string, string> = {};
  for (const entry of await reader.getEntries()) {
    if (!entry.directory) {
      textsByPath[entry.filename] = new TextDecoder().decode(await entry.arrayBuffer());
    }
  }
  return textsByPath;
}

/** Everything that the user sees or has decided, without the ids that belong to one phone. */
export async function readUserData(phone: TestPhone) {
  const { database } = phone;
  const messages = await listAllMessages(phone);
  const corrections = await getCorrections(
    database,
    messages.map(({ id }) => id),
  );
  const threads = sortBy(await listAllThreads(phone), ['participantsKey', 'category']);
  return {
    preferences: await getPreferences(database),
    threads: await Promise.all(
      threads.map(async ({ id, subId, ...thread }) => ({
        ...thread,
        draft: readContent(phone, await getDraft(database, id)),
        schedules: (await listThreadSchedules(database, id)).map((schedule) => ({
          ...readContent(phone, schedule),
          sendAtMs: schedule.sendAtMs,
        })),
        messages: messages
          .filter(({ threadId }) => threadId === id)
          .map((message) => ({
            ...readContent(phone, message),
            ...pick(message, ['senderKey', 'subject', 'dateMs', 'status', 'category', 'reasons']),
            ...pick(message, ['isMms', 'isRead', 'isStarred', 'isBlocked']),
            correction: corrections.get(message.id),
          })),
      })),
    ),
  };
}

function readContent({ files }: TestPhone, { body, attachments }: MessageContent) {
  return {
    body,
    attachments: attachments.map(({ uri, ...attachment }) => ({
      ...attachment,
      content: new TextDecoder().decode(files.bytesByUri.get(uri)),
    })),
  };
}
