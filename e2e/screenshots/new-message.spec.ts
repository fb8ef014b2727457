import { test } from '../support/fixtures';
import { clickButton } from '../support/page-steps';
import { getComposer, openMessageSheet, openThreadWith } from '../support/thread-steps';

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

test('no contacts', async ({ app }) => {
  await app.open({ path: '/new', hasSampleInbox: false });
  await app.captureScreenshots('new-message-empty');
});

test('loading', async ({ app }) => {
  await app.open({
    path: '/new',
    hasSampleInbox: false,
    beforeRender: ({ contacts }) => {
      contacts.listContactNumbers = () => new Promise(() => {});
    },
  });
  await app.captureScreenshots('new-message-loading');
});

test('error', async ({ app }) => {
  await app.open({
    path: '/new',
    hasSampleInbox: false,
    beforeRender: ({ contacts }) => {
      contacts.listContactNumbers = () => Promise.reject(new Error('Provider failure'));
    },
  });
  await app.captureScreenshots('new-message-error');
});

test('forwarding to a new number', async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, 'booked the terrace');
  await openMessageSheet(page, 'booked the terrace');
  await clickButton(page, 'Forward');
  await app.captureScreenshots('new-message-forward');

  await page.getByPlaceholder('Name or number').fill('99000 11223');
  await clickButton(page, /Send to/);
  await getComposer(page).waitFor();
  await app.captureScreenshots('thread-empty');
});
