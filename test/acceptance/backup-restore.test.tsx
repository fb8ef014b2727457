import { setTimeout as waitRealTime } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';

import { chooseDirectoryLocation } from '../../src/use-cases/backup/backup-location';
import { updateThreads } from '../../src/use-cases/threads/update-threads';
import { createBackupBytes, openBytes, readUserData, reinstallApp } from '../backup-steps';
import { createTestPhone } from '../create-test-phone';
import { BANK_ADDRESS, DEBIT_BODY, PERSON_ADDRESS, receiveSms } from '../messaging-steps';
import { renderApp } from '../render-app';
import { pressButton, pressRole, typeText } from '../screen-steps';

const PASSWORD = 'correct horse';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;
const MAX_POLL_COUNT = TIMEOUT_MS / POLL_INTERVAL_MS;

/** Zipping takes real time, whereas the `findBy` queries only advance the fake timers. */
async function waitForText(text) {
  for (let count = 0; count < MAX_POLL_COUNT && screen.queryByText(text) === null; count++) {
    await act(async () => {
      await waitRealTime(POLL_INTERVAL_MS);
      jest.advanceTimersByTime(POLL_INTERVAL_MS);
    });
  }
  return screen.getByText(text);
}

async function restoreThroughScreens(phone, bytes) {
  phone.documents.setNextDocument({
    fileName: 'backup.zip',
    contentType: 'application/zip',
    bytes,
  });
  await pressButton(/Restore a backup/);
  await pressButton('Choose a file');
  await waitForText('Enter the backup’s password');
  await typeText('Password', PASSWORD);
  await pressButton('Open');
  await waitForText('Restore this backup?');
  await pressButton('Restore');
  await waitForText('Restore complete');
  await pressButton('Done');
}

test('check 10: after a reinstall, restoring twice returns every thread without duplicates', async () => {
  const oldPhone = await createTestPhone();
  await receiveSms(oldPhone, BANK_ADDRESS, DEBIT_BODY);
  const { thread } = await receiveSms(oldPhone, PERSON_ADDRESS, 'Dinner at eight?');
  await updateThreads(oldPhone, [thread.id], { isPinned: true });
  const bytes = await createBackupBytes(oldPhone, PASSWORD);
  const expectedData = await readUserData(oldPhone);
  const phone = await reinstallApp(oldPhone);
  phone.messageStore.removeMessage(phone.messageStore.listAllMessages()[0].systemId);
  await renderApp(phone, '/backup');

  await restoreThroughScreens(phone, bytes);
  await restoreThroughScreens(phone, bytes);

  expect(await readUserData(phone)).toEqual(expectedData);
  expect(phone.messageStore.listAllMessages()).toHaveLength(2);
});

test('a backup with the default choices needs its password', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/backup');

  await pressButton('Back up now');
  await typeText('Password', PASSWORD);
  await typeText('Confirm password', PASSWORD);
  await pressButton('Back up');
  await waitForText('Backup saved');

  const [{ bytes }] = phone.documents.savedDocuments;
  await expect(openBytes(phone, bytes)).rejects.toMatchObject({ failure: 'cancelled' });
});

test('refused credentials show "Backup not uploaded" with the cause', async () => {
  const phone = await createTestPhone();
  await chooseDirectoryLocation(phone);
  phone.backupStores.conditions.failure = 'unauthorized';
  await renderApp(phone, '/backup');

  await pressButton('Back up now');
  await pressRole('checkbox', /Protect with a password/);
  await pressButton('Back up');

  expect(await waitForText('Backup not uploaded')).toBeOnTheScreen();
  expect(screen.getByText('The server refused the username or password.')).toBeOnTheScreen();
});

test('switching the daily backup on without a location asks for one', async () => {
  await renderApp(await createTestPhone(), '/backup');

  await pressRole('switch', /Daily backup/);

  expect(await screen.findByRole('button', { name: /WebDAV server/ })).toBeOnTheScreen();
});

test('a file that is not a backup offers no retry', async () => {
  const phone = await createTestPhone();
  const bytes = new TextEncoder().encode('<calls />');
  phone.documents.setNextDocument({ fileName: 'calls.xml', contentType: 'text/xml', bytes });
  await renderApp(phone, '/backup/import');

  await pressButton('Choose a file');
  await waitForText(/This is a call log/);

  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});
