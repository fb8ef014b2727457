import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createWebDavStore } from '../../src/device/backup/webdav-store';
import { DAY_MS } from '../../src/domain/time/durations';
import {
  connectWebDavLocation,
  listStoredBackups,
} from '../../src/use-cases/backup/backup-location';
import { createUnattendedTask } from '../../src/use-cases/backup/backup-task';
import { enableDailyBackup } from '../../src/use-cases/backup/configure-daily-backup';
import { runBackup } from '../../src/use-cases/backup/run-backup';
import { runBackgroundTask } from '../../src/use-cases/events/run-background-task';
import { openBackup } from '../../src/use-cases/restore/open-backup';
import { createTestPhone } from '../create-test-phone';
import { addSystemMessage } from '../messaging-steps';

const REQUEST = { destination: 'location', password: null };
const CREDENTIALS = { username: 'asha', password: 'pässword' };

let directory;
let server;
let account;
let phone;

function createFetchClient(files) {
  return {
    sendRequest: async (method, url, { headers, signal }, body) => {
      const response = await fetch(url, { method, headers, signal, body });
      return { status: response.status, body: await response.text() };
    },
    uploadFile: async (url, sourceUri, { headers, signal }) => {
      const body = await files.readBytes(sourceUri);
      return (await fetch(url, { method: 'PUT', headers, signal, body })).status;
    },
    downloadFile: async (url, destinationUri, { headers, signal }) => {
      const response = await fetch(url, { headers, signal });
      await files.writeBytes(destinationUri, await response.bytes());
    },
  };
}

/** Resolves to the URL of the port that the operating system assigned. */
function startServer() {
  server = spawn('rclone', [
    ...['serve', 'webdav', directory, '--config', '', '--addr', '127.0.0.1:0'],
    ...['--user', CREDENTIALS.username, '--pass', CREDENTIALS.password],
  ]);
  return new Promise((resolve, reject) => {
    let log = '';
    server.on('error', reject);
    server.on('exit', () => reject(new Error(`rclone exited: log=${log}`)));
    server.stderr.on('data', (chunk) => {
      log += chunk;
      const match = /http:\/\/127\.0\.0\.1:\d+\//.exec(log);
      if (match) {
        resolve(match[0]);
      }
    });
  });
}

async function stopServer() {
  if (server.kill()) {
    await once(server, 'exit');
  }
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'webdav-'));
  account = { ...CREDENTIALS, url: await startServer() };
  phone = await createTestPhone();
  phone.backupStores.openWebDavStore = (storeAccount) =>
    createWebDavStore(createFetchClient(phone.files), storeAccount);
  addSystemMessage(phone);
  await connectWebDavLocation(phone, account);
});

afterEach(async () => {
  await stopServer();
  rmSync(directory, { recursive: true });
});

test('an uploaded backup is listed and can be opened', async () => {
  const { backup } = await runBackup(phone, REQUEST, createUnattendedTask());

  const [storedBackup] = await listStoredBackups(phone);
  const { summary } = await openBackup(
    phone,
    { type: 'location', ...storedBackup },
    createUnattendedTask(),
  );

  expect(storedBackup).toMatchObject({ fileName: backup.fileName, sizeBytes: backup.sizeBytes });
  expect(summary.messageCount).toBe(1);
});

test('the daily backup leaves five files on the server', async () => {
  await enableDailyBackup(phone, null);

  for (let index = 0; index < 7; index++) {
    phone.clock.advanceTime(DAY_MS);
    await runBackgroundTask(phone);
  }

  expect(readdirSync(directory)).toHaveLength(5);
});

test('a wrong password is reported as unauthorized', async () => {
  await expect(
    connectWebDavLocation(phone, { ...account, password: 'wrong' }),
  ).rejects.toMatchObject({ failure: 'unauthorized' });
});

test('a missing collection is reported as a missing location', async () => {
  await expect(
    connectWebDavLocation(phone, { ...account, url: `${account.url}missing/` }),
  ).rejects.toMatchObject({ failure: 'locationMissing' });
});

test('a stopped server is reported as unreachable', async () => {
  await stopServer();

  expect(await runBackup(phone, REQUEST, createUnattendedTask())).toMatchObject({
    failure: 'noNetwork',
  });
});
