import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { listSmallControls } from '../support/list-small-controls';
import { clickButton, getButton } from '../support/page-steps';
import { getBubble, getComposer, openThreadWith } from '../support/thread-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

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

  await page.getByLabel('Hour').fill('8');

  await expect(getButton(page, 'Schedule')).toBeDisabled();
});

test('a message is scheduled for the selected day and the typed time', async ({ page }) => {
  await clickButton(page, 'Pick date and time');

  await clickButton(page, 'Next month');
  await page.getByRole('radio', { name: 'Sunday, February 14' }).click();
  await page.getByLabel('Hour').fill('7');
  await page.getByLabel('Minute').fill('32');
  await page.getByRole('radio', { name: 'PM' }).click();
  await clickButton(page, 'Schedule');

  await expect(page.getByText('Sends Feb 14 at 7:32 PM')).toBeVisible();
});

test('the date and time sheet has no accessibility violation', async ({ page }) => {
  await clickButton(page, 'Pick date and time');
  await page.getByLabel('Hour').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the date and time sheet has 48 dp controls on a narrow phone', async ({ page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await clickButton(page, 'Pick date and time');
  await page.getByLabel('Hour').waitFor();

  expect(await listSmallControls(page)).toEqual([]);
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
  await clickButton(page.getByRole('dialog'), 'Cancel send');

  await expect(page.getByText('Nothing scheduled')).toBeVisible();
});
