import {
  BACKUP_PASSWORD,
  chooseSavedBackup,
  fillNewPassword,
  submitPassword,
} from '../support/backup-steps';
import { expect, test } from '../support/fixtures';
import { clickButton, waitForHeading } from '../support/page-steps';

test('restoring a backup of the same phone adds no message', async ({ app, page }) => {
  const countMessages = () =>
    app.runOnPhone((phone) => phone.messageStore.listAllMessages().length);
  await app.open({ path: '/backup' });
  const expectedCount = await countMessages();
  await clickButton(page, 'Back up now');
  await fillNewPassword(page);
  await clickButton(page, 'Back up');
  await clickButton(page, 'Done');

  await clickButton(page, /Restore a backup/);
  await chooseSavedBackup(app, page);
  await submitPassword(page, BACKUP_PASSWORD);
  await clickButton(page, 'Restore');
  await waitForHeading(page, 'Restore complete');

  expect(await countMessages()).toBe(expectedCount);
});
