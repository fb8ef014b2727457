import { BACKUP_PASSWORD, fillNewPassword, submitPassword } from '../support/backup-steps';
import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { clickButton, getButton, waitForHeading } from '../support/page-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

test.slow();

test('backing up to a server, and restoring from it', async ({ app, page }) => {
  await app.open({ path: '/backup' });
  await app.runOnPhone(async ({ clock, database }) => {
    const createdAtMs = clock.getTimeMs();
    const schedule = { threadId: 1, body: 'Hi', attachments: '[]', createdAtMs, sendAtMs: 2e12 };
    await database
      .insertInto('scheduledMessages')
      .values({ ...schedule, state: 'pending' })
      .execute();
  });
  await app.captureScreenshots('backup-empty');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await clickButton(page, /Backup location/);
  await app.captureScreenshots('backup-location-sheet');
  await clickButton(page, /WebDAV server/);
  await page.getByLabel('Folder address').fill('http://cloud.example.com/dav');
  await clickButton(page, 'Connect');
  await app.captureScreenshots('backup-webdav-invalid');
  await page.getByLabel('Folder address').fill('https://cloud.example.com/dav');
  await page.getByLabel('Username').fill('asha');
  await page.getByLabel('Password', { exact: true }).fill('secret');
  await app.runOnPhone((phone) => (phone.backupStores.conditions.failure = 'unauthorized'));
  await clickButton(page, 'Connect');
  await app.captureScreenshots('backup-webdav-refused');
  await app.runOnPhone((phone) => (phone.backupStores.conditions.failure = null));
  await clickButton(page, 'Connect');

  await page.getByRole('switch', { name: /Daily backup/ }).click();
  await waitForHeading(page, 'Daily backup');
  await app.captureScreenshots('backup-daily');
  await page.getByRole('checkbox').click();
  await app.captureScreenshots('backup-daily-unprotected');
  await clickButton(page, 'Turn on');

  await clickButton(page, 'Back up now');
  await clickButton(page, 'Back up');
  await app.captureScreenshots('backup-form-invalid');
  await fillNewPassword(page);
  await app.captureScreenshots('backup-form');
  await app.runOnPhone((phone) => (phone.backupStores.conditions.failure = 'noNetwork'));
  await clickButton(page, 'Back up');
  await waitForHeading(page, 'Backup not uploaded');
  await app.captureScreenshots('backup-not-uploaded');
  await clickButton(page, 'Close');
  await app.captureScreenshots('backup-kept');
  await clickButton(page, /Backup kept in this app/);
  await app.captureScreenshots('backup-kept-sheet');
  await clickButton(page, 'Delete this copy');
  await app.captureScreenshots('backup-kept-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, /Backup kept in this app/);
  await app.runOnPhone((phone) => (phone.backupStores.conditions.failure = null));
  await clickButton(page, /Upload to/);
  await waitForHeading(page, 'Backup saved');
  await app.captureScreenshots('backup-saved');
  await clickButton(page, 'Done');
  await app.captureScreenshots('backup-permission-refused');
  await clickButton(page, 'Allow');
  await app.captureScreenshots('backup-content');

  await clickButton(page, /Restore a backup/);
  await app.captureScreenshots('restore-sources');
  await clickButton(page, /Jan 22, 2027/);
  await submitPassword(page, 'wrong horse');
  await page.getByText('Wrong password').waitFor();
  await app.captureScreenshots('restore-wrong-password');
  await submitPassword(page, BACKUP_PASSWORD);
  await waitForHeading(page, 'Restore this backup?');
  await app.captureScreenshots('restore-preview');
  await app.runOnPhone(
    async ({ database }) => void (await database.deleteFrom('scheduledMessages').execute()),
  );
  await clickButton(page, 'Restore');
  await waitForHeading(page, 'Restore complete');
  await app.captureScreenshots('restore-complete');
});

test('importing XML', async ({ app, page }) => {
  async function chooseXml(xml: string) {
    await app.runOnPhone(({ documents }, text) => {
      const bytes = new TextEncoder().encode(text);
      documents.setNextDocument({ fileName: 'sms.xml', contentType: 'text/xml', bytes });
    }, xml);
    await clickButton(page, 'Choose a file');
  }

  await app.open({
    path: '/backup/import',
    hasSampleInbox: false,
    preparePhone: (phone) => phone.smsRole.setHeld(false),
  });
  await app.captureScreenshots('import-intro');
  await chooseXml('<calls />');
  await app.captureScreenshots('import-call-log');
  await clickButton(page, 'Choose another file');
  await chooseXml('<smses />');
  await app.captureScreenshots('import-empty');
  await clickButton(page, 'Choose another file');

  const elements = Array.from(
    { length: 1200 },
    (_, index) =>
      `<sms address="+12025550101" date="${1.6e12 + index * 1e8}" type="1" body="Text ${index}" />`,
  );
  await chooseXml(`<smses>${elements.join('')}</smses>`);
  await waitForHeading(page, 'Import these messages?');
  await app.captureScreenshots('import-not-default');
  await clickButton(page, 'Set as default');
  // The second batch waits until the test fails it.
  await app.runOnPhone(({ messageStore }) => {
    const { insertMessages, listAllMessages } = messageStore;
    messageStore.insertMessages = (messages) =>
      listAllMessages().length === 0
        ? insertMessages(messages)
        : new Promise((_resolve, reject) =>
            window.addEventListener('diskfull', () => reject(new Error('ENOSPC'))),
          );
  });
  await clickButton(page, 'Import');
  await waitForHeading(page, 'Adding your messages');
  await app.captureScreenshots('import-progress');
  await page.evaluate(() => window.dispatchEvent(new Event('diskfull')));
  await waitForHeading(page, 'Import stopped');
  await app.captureScreenshots('import-disk-full');
});

test('large text on a small phone', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({ path: '/backup', fontScale: 2, hasSampleInbox: false });
  await clickButton(page, 'Back up now');
  await app.captureScreenshots('backup-form-large-text');
});

test('a backup that runs and then fails', async ({ app, page }) => {
  await app.open({
    path: '/backup',
    preparePhone: ({ archives }) => {
      archives.createArchive = () =>
        new Promise((_resolve, reject) =>
          window.addEventListener('diskfull', () => reject(new Error('ENOSPC'))),
        );
    },
  });
  await clickButton(page, 'Back up now');
  await fillNewPassword(page);
  await clickButton(page, 'Back up');
  await waitForHeading(page, 'Packing the backup');
  await app.captureScreenshots('backup-progress');
  await clickButton(page, 'Back');
  await app.captureScreenshots('backup-stop-dialog');

  await page.evaluate(() => window.dispatchEvent(new Event('diskfull')));
  await getButton(page, 'Try again').waitFor();
  await app.captureScreenshots('backup-failed');
});

test('a backup location that is empty, unreachable or loading', async ({ app, page }) => {
  async function captureRestoreScreen(name: string) {
    await clickButton(page, /Restore a backup/);
    await app.captureScreenshots(name);
    await clickButton(page, 'Back');
  }

  await app.open({
    path: '/backup',
    hasSampleInbox: false,
    preparePhone: ({ backupStores }) => {
      backupStores.pickDirectory = async () => ({ uri: 'content://documents/', name: 'Documents' });
    },
  });
  await captureRestoreScreen('restore-intro');
  await clickButton(page, /Backup location/);
  await clickButton(page, /^A folder/);
  await app.runOnPhone(({ backupStores }) => {
    backupStores.openDirectoryStore = () => ({
      list: () => new Promise((resolve) => window.addEventListener('listed', () => resolve([]))),
    });
  });
  await clickButton(page, /Restore a backup/);
  await app.captureScreenshots('restore-loading');
  await page.evaluate(() => window.dispatchEvent(new Event('listed')));
  await app.captureScreenshots('restore-empty');
  await clickButton(page, 'Back');

  await app.runOnPhone(({ backupStores }) => {
    backupStores.openDirectoryStore = () => ({ list: () => Promise.reject(new Error('EIO')) });
  });
  await captureRestoreScreen('restore-error');
});

for (const [state, beforeRender] of Object.entries({
  loading: (phone) => phone.databaseFile.holdStatements(),
  error: (phone) => phone.databaseFile.failStatements(),
})) {
  test(state, async ({ app }) => {
    await app.open({ path: '/backup', hasSampleInbox: false, beforeRender });
    await app.captureScreenshots(`backup-${state}`);
  });
}
