import { expect, test } from '../support/fixtures';
import { clickButton, getBubble, getComposer, openThreadWith } from '../support/thread-steps';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, 'I booked the terrace');
  await getComposer(page).fill('Leaving now');
  await clickButton(page, 'Schedule send');
  await clickButton(page, 'Allow');
});

test('a scheduled message goes out at its time', async ({ app, page }) => {
  await clickButton(page, /This afternoon/);
  await expect(page.getByText('Sends today at 1:00 PM')).toBeVisible();

  await app.runOnPhone(({ clock }) => clock.advanceTime(4 * 3_600_000));

  await expect(getBubble(page, 'Leaving now')).toBeVisible();
});

test('a time in the past cannot be scheduled', async ({ page }) => {
  await clickButton(page, 'Pick date and time');
  await page.getByRole('radio', { name: '10:00' }).click();

  await page.getByRole('dialog').getByText('8', { exact: true }).click({ force: true });

  await expect(page.getByRole('button', { name: 'Schedule', exact: true })).toBeDisabled();
});

test('an edited message can be sent at once from the list', async ({ app, page }) => {
  await clickButton(page, /Tonight/);
  await app.openRoute('/scheduled');

  await clickButton(page, 'Edit');
  await page.getByRole('dialog').getByRole('textbox').fill('Leaving in ten');
  await clickButton(page, 'Save');
  await clickButton(page, 'Send now');

  await expect
    .poll(() => app.runOnPhone(({ telephony }) => telephony.sentMessages))
    .toMatchObject([{ body: 'Leaving in ten' }]);
});

test('a cancelled message leaves the list', async ({ app, page }) => {
  await clickButton(page, /Tonight/);
  await app.openRoute('/scheduled');

  await clickButton(page, 'Cancel send');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel send' }).click();

  await expect(page.getByText('Nothing scheduled')).toBeVisible();
});
