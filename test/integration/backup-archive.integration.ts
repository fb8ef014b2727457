import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createBackupBytes, createPhoto, readUserData, restoreBytes } from '../backup-steps';
import { createTestPhone } from '../create-test-phone';
import { addSystemMessage } from '../messaging-steps';

const PASSWORD = 'correct horse';

let directory;
let phone;

function run7Zip(...commandArguments) {
  return execFileSync('7zz', commandArguments, { cwd: directory, encoding: 'utf8', stdio: 'pipe' });
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'backup-archive-'));
  phone = await createTestPhone();
  addSystemMessage(phone, { isMms: true, attachments: [await createPhoto(phone, 'cat')] });
  writeFileSync(join(directory, 'backup.zip'), await createBackupBytes(phone, PASSWORD));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('7-Zip identifies the encryption of every entry as AES-256', () => {
  const methods = run7Zip('l', '-slt', 'backup.zip').match(/^Method = \S+/gm);

  expect(new Set(methods)).toEqual(new Set(['Method = AES-256']));
});

test('7-Zip extracts the media with the password', () => {
  run7Zip('x', `-p${PASSWORD}`, '-ocontent', 'backup.zip');

  expect(readFileSync(join(directory, 'content/media-0/0.jpeg'), 'utf8')).toBe('cat');
});

test('7-Zip refuses another password', () => {
  expect(() => run7Zip('t', '-pwrong', 'backup.zip')).toThrow(/Wrong password/);
});

test('a backup that 7-Zip has packed again is restored', async () => {
  run7Zip('x', `-p${PASSWORD}`, '-ocontent', 'backup.zip');
  run7Zip('a', `-p${PASSWORD}`, '-mem=AES256', 'repacked.zip', './content/*');
  const newPhone = await createTestPhone();

  await restoreBytes(newPhone, readFileSync(join(directory, 'repacked.zip')), [PASSWORD]);

  expect((await readUserData(newPhone)).threads).toEqual((await readUserData(phone)).threads);
});
