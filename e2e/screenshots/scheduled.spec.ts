import { test } from '../support/fixtures';
import { clickButton, getButton } from '../support/page-steps';
import { getComposer, openThreadWith } from '../support/thread-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

test('scheduling a message', async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, 'I booked the terrace');
  await getComposer(page).fill('Leaving now 🚕');
  await clickButton(page, 'Schedule send');
  await app.captureScreenshots('scheduled-permission');
  await clickButton(page, 'Allow');
  await app.captureScreenshots('scheduled-presets');

  await clickButton(page, 'Pick date and time');
  await app.captureScreenshots('scheduled-date');
  await page.getByLabel('Minute').fill('75');
  await app.captureScreenshots('scheduled-time-invalid');
  await page.getByLabel('Minute').fill('00');
  await page.getByLabel('Hour').fill('8');
  await app.captureScreenshots('scheduled-time-past');
  await page.getByLabel('Hour').fill('10');
  await clickButton(page, 'Schedule');
  await app.captureScreenshots('scheduled-bubble');

  await clickButton(page, /Leaving now/);
  await app.captureScreenshots('scheduled-sheet');
  await clickButton(page, 'Edit');
  await app.captureScreenshots('scheduled-edit');
  await app.runOnPhone(({ clock }) => clock.advanceTime(3_600_000));
  await page.getByText('This time has passed').waitFor();
  await app.captureScreenshots('scheduled-edit-overdue');
});

test('the list', async ({ app, page }) => {
  await app.open({ path: '/scheduled' });
  await app.captureScreenshots('scheduled-empty');

  await openThreadWith(app, 'Call me when you land');
  await getComposer(page).fill('Happy birthday, Mum! The cake arrives at ten 🎂');
  await clickButton(page, 'Schedule send');
  await clickButton(page, 'Not now');
  await clickButton(page, /Tomorrow morning/);
  await openThreadWith(app, 'I booked the terrace');
  await getComposer(page).fill('Leaving now 🚕');
  await clickButton(page, 'Schedule send');
  await clickButton(page, /This evening/);
  await app.openRoute('/scheduled');
  await app.captureScreenshots('scheduled-permission-refused');
  await clickButton(page, 'Allow');
  await app.captureScreenshots('scheduled-list');

  await app.runOnPhone(async ({ database }) => {
    await database.updateTable('scheduledMessages').set({ state: 'paused' }).execute();
  });
  await app.captureScreenshots('scheduled-paused');
  await getButton(page, 'Cancel send').first().click();
  await app.captureScreenshots('scheduled-cancel');
  await clickButton(page, 'Keep');

  await app.runOnPhone(({ appActivity, databaseFile }) => {
    databaseFile.failStatements(/from "scheduledMessages"/);
    appActivity.setActive(true);
  });
  await app.captureScreenshots('scheduled-error');
});

test('loading', async ({ app }) => {
  await app.open({
    path: '/scheduled',
    hasSampleInbox: false,
    beforeRender: (phone) => phone.databaseFile.holdStatements(),
  });
  await app.captureScreenshots('scheduled-loading');
});

for (const { name, options, scheduleLabel } of [
  { name: 'large-text', options: { fontScale: 2 }, scheduleLabel: 'Schedule send' },
  { name: 'arabic', options: { settings: { language: 'ar' } }, scheduleLabel: 'جدولة الإرسال' },
]) {
  test(`the date and time sheet on a narrow phone: ${name}`, async ({ app, page }) => {
    await page.setViewportSize(NARROW_VIEWPORT);
    await app.open({
      ...options,
      preparePhone: ({ permissions }) => permissions.setStatus('exactAlarms', 'granted'),
    });
    await openThreadWith(app, 'I booked the terrace');
    await page.getByRole('textbox').fill('Leaving now');
    await clickButton(page, scheduleLabel);
    await page.getByRole('dialog').getByRole('button').last().click();
    await app.captureScreenshots(`scheduled-date-${name}`);
  });
}
