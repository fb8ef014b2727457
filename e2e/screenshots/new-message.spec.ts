import { test } from '../support/fixtures';
import { clickButton } from '../support/page-steps';

test('contacts, a number and a group', async ({ app, page }) => {
  await app.open({ path: '/new' });
  const field = page.getByPlaceholder('Name or number');
  await app.captureScreenshots('new-message-content');

  await field.fill('9900011');
  await app.captureScreenshots('new-message-invalid');
  await field.fill('99000 11223');
  await app.captureScreenshots('new-message-number');

  await field.clear();
  await clickButton(page, 'Start a group');
  await page.getByRole('checkbox', { name: /Ananya Rao/ }).click();
  await page.getByRole('checkbox', { name: /Kabir Singh/ }).click();
  await app.captureScreenshots('new-message-group');
});

test('contacts refused', async ({ app }) => {
  await app.open({
    path: '/new',
    hasSampleInbox: false,
    preparePhone: (phone) => phone.permissions.setStatus('contacts', 'denied'),
  });
  await app.captureScreenshots('new-message-permission-refused');
});
