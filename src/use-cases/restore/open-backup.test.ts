import { mapKeys } from 'es-toolkit';

import {
  createBackupBytes,
  listPrivateFiles,
  openBytes,
  restoreBytes,
  unzipTexts,
  zipTexts,
} from '../../../test/backup-steps';
import { createTestPhone, startProcess } from '../../../test/create-test-phone';
import { addSystemMessage } from '../../../test/messaging-steps';
import { MAX_BACKUP_BYTES } from '../../domain/backup/backup-format';
import { createUnattendedTask } from '../backup/backup-task';
import { runBackgroundTask } from '../events/run-background-task';
import { openBackup } from './open-backup';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function createBackup(password = null) {
  const oldPhone = await createTestPhone();
  addSystemMessage(oldPhone);
  return createBackupBytes(oldPhone, password);
}

async function editBackup(path, editText) {
  const texts = await unzipTexts(await createBackup());
  return zipTexts({ ...texts, [path]: editText(texts[path]) });
}

describe.each([
  ['a truncated zip', 'damaged', async () => (await createBackup()).slice(0, 500)],
  ['a missing message line', 'damaged', () => editBackup('messages.jsonl', () => '')],
  [
    'an invalid field',
    'damaged',
    () => editBackup('messages.jsonl', (text) => text.replace('"received"', '"queued"')),
  ],
  [
    'an attachment path outside the backup',
    'damaged',
    () =>
      editBackup('messages.jsonl', (text) =>
        JSON.stringify({
          ...JSON.parse(text),
          attachments: [{ path: '../messages.db', contentType: 'image/png', fileName: null }],
        }),
      ),
  ],
  [
    'a newer version',
    'newerVersion',
    () => editBackup('manifest.json', (text) => text.replace('"version":1', '"version":2')),
  ],
  [
    'an entry in a parent directory',
    'unsafeEntry',
    () => editBackup('media-0/../../other', () => 'x'),
  ],
  ['an entry with an absolute path', 'unsafeEntry', () => editBackup('/other', () => 'x')],
  ['an unrelated zip', 'notBackup', () => zipTexts({ 'notes.txt': 'x' })],
  ["another app's manifest", 'notBackup', () => zipTexts({ 'manifest.json': '{"version":3}' })],
  ['an SMS Import / Export zip', 'smsImportExport', () => zipTexts({ 'messages.ndjson': '{}' })],
  ['a zip of two XML files', 'nestedBackups', () => zipTexts({ 'a.xml': '', 'b.xml': '' })],
  ['a zip of a zip', 'nestedBackups', () => zipTexts({ 'Drive/messages.zip': '' })],
  ['a zipped call log', 'callLog', () => zipTexts({ 'calls-2027.xml': '<calls />' })],
  ['an empty file', 'emptyFile', () => ''],
  ['a web page', 'notBackup', () => '<!DOCTYPE html><html></html>'],
  ['a call log', 'callLog', () => '<calls count="0"></calls>'],
  ['truncated XML', 'damaged', () => '<smses><sms address="1" date="1" body="Hel'],
  ['XML in UTF-16', 'notUtf8', () => Buffer.from('\ufeff<smses/>', 'utf16le')],
])('%s', (_name, failure, createContent) => {
  test(`is refused with the failure ${failure}`, async () => {
    await expect(openBytes(phone, await createContent())).rejects.toMatchObject({ failure });
  });

  test('leaves no file', async () => {
    await openBytes(phone, await createContent()).catch(() => {});

    expect(listPrivateFiles(phone)).toEqual([]);
  });
});

test('refuses a file that exceeds the size limit without reading it', async () => {
  const source = { type: 'document', uri: 'content://missing', sizeBytes: MAX_BACKUP_BYTES + 1 };

  await expect(openBackup(phone, source, createUnattendedTask())).rejects.toMatchObject({
    failure: 'tooLarge',
  });
});

test('refuses an archive whose content exceeds the size limit', async () => {
  phone.archives.listEntries = async () => [
    { path: 'manifest.json', sizeBytes: MAX_BACKUP_BYTES + 1 },
  ];

  await expect(openBytes(phone, await createBackup())).rejects.toMatchObject({
    failure: 'tooLarge',
  });
});

test('refuses a file when free space is low', async () => {
  phone.files.setFreeSpaceBytes(100_000);

  await expect(openBytes(phone, await createBackup())).rejects.toMatchObject({
    failure: 'noSpace',
  });
});

test('opens a backup that was zipped again with its directory', async () => {
  const texts = await unzipTexts(await createBackup());
  const bytes = await zipTexts(mapKeys(texts, (_text, path) => `My backup #2/${path}`));

  expect(await restoreBytes(phone, bytes)).toMatchObject({ addedCount: 1 });
});

test('opens a backup with an XML attachment', async () => {
  const { summary } = await openBytes(phone, await editBackup('media-0/0.xml', () => '<note />'));

  expect(summary).toMatchObject({ messageCount: 1 });
});

test('asks again after a wrong password', async () => {
  const { summary } = await openBytes(phone, await createBackup('correct horse'), [
    'wrong horse',
    'correct horse',
  ]);

  expect(summary).toMatchObject({ messageCount: 1, threadCount: 1 });
});

test('the next process deletes the files of an open backup', async () => {
  await openBytes(phone, await createBackup());

  await runBackgroundTask(await startProcess(phone));

  expect(listPrivateFiles(phone)).toEqual([]);
});

test('a background task in the same process keeps the files of an open backup', async () => {
  const { contentUri } = await openBytes(phone, await createBackup());

  await runBackgroundTask(phone);

  expect(listPrivateFiles(phone)).toContain(`${contentUri}messages.jsonl`);
});
