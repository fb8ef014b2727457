import type { AppDriver } from '../support/app-driver';
import { selectSource } from '../support/attachment-steps';
import { expect, test } from '../support/fixtures';
import { clickButton, getButton } from '../support/page-steps';
import { getComposer } from '../support/thread-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

const MEMBERS = ['+919000010003', '+919000010005', '+919000010008', '+919000020001'];

function receiveFromMember(app: AppDriver, from: string, body: string) {
  const otherRecipients = MEMBERS.filter((member) => member !== from);
  return app.runOnPhone(({ mmsTransport }, mms) => mmsTransport.receiveMms(mms), {
    from,
    otherRecipients,
    body,
  });
}

/** Receives a message in a new group of contacts and a stranger, and resolves to its thread id. */
async function receiveGroupMessage(app: AppDriver) {
  await receiveFromMember(app, MEMBERS[0], 'Book club is at mine this month');
  const findThreadId = () =>
    app.runOnPhone(async ({ database }) => {
      const query = database.selectFrom('messages').select('threadId');
      return (await query.where('body', 'like', 'Book club%').executeTakeFirst())?.threadId;
    });
  await expect.poll(findThreadId).toBeGreaterThan(0);
  return findThreadId();
}

test('group thread with authors, a photo and reactions', async ({ app, page }) => {
  await app.open();
  await app.openRoute(`/thread/${await receiveGroupMessage(app)}`);
  await receiveFromMember(app, MEMBERS[3], 'Can we meet outdoors?');
  await selectSource(page, 'Camera');
  await clickButton(page, 'Take photo');
  await expect(getButton(page, 'Remove Photo')).toBeVisible();
  await getComposer(page).fill('How about here?');
  await clickButton(page, 'Send');
  await expect(page.getByText(/· Delivered/)).toBeVisible();

  await receiveFromMember(app, MEMBERS[1], 'Loved “How about here?”');
  await receiveFromMember(app, MEMBERS[2], 'Le gustó “How about…”');

  await expect(page.getByText('❤️ 👍')).toBeVisible();
  await app.captureScreenshots('group-thread');
});

test('group info', async ({ app, page }) => {
  await app.open({ path: '/settings/groups' });
  await app.openRoute(`/group/${await receiveGroupMessage(app)}`);
  await expect(page.getByText('You and 4 others')).toBeVisible();
  await app.captureScreenshots('group-unnamed');

  await page.getByText('Add a name').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Book club');
  await app.captureScreenshots('group-rename');

  await clickButton(page, 'Save');
  await expect(getButton(page, 'Group name Book club')).toBeVisible();
  await app.captureScreenshots('group-content');
});

test('group info with 200% text on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({ path: '/settings/groups', fontScale: 2 });
  await app.captureScreenshots('group-settings-large-text');

  await app.openRoute(`/group/${await receiveGroupMessage(app)}`);
  await getButton(page, /to contacts$/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('group-large-text');
});

test('group that is missing, fails to load or is loading', async ({ app, page }) => {
  await app.open({ path: '/group/99999' });
  await expect(page.getByText('Group not found')).toBeVisible();
  await app.captureScreenshots('group-empty');

  await app.runOnPhone(({ databaseFile }) =>
    databaseFile.failStatements(/select \* from "threads"/),
  );
  await app.openRoute('/group/1');
  await expect(page.getByText('This group couldn’t be loaded.')).toBeVisible();
  await app.captureScreenshots('group-error');

  await app.runOnPhone(({ databaseFile }) => {
    databaseFile.clearFaults();
    databaseFile.holdStatements();
  });
  await app.openRoute('/group/2');
  await app.captureScreenshots('group-loading');
});

test('group messaging settings', async ({ app, page }) => {
  await app.open({ path: '/settings/groups' });
  await app.captureScreenshots('group-settings-content');

  await page.getByText('Add your number').click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('415');
  await clickButton(page, 'Add');
  await app.captureScreenshots('group-settings-invalid-number');

  await clickButton(page, 'Cancel');
  await getButton(page, /^Remove/)
    .first()
    .click();
  await app.captureScreenshots('group-settings-remove-number');
});

test('carrier without group MMS', async ({ app, page }) => {
  await app.open({
    path: '/settings/groups',
    preparePhone: ({ mmsTransport, telephony }) => {
      mmsTransport.carrier.isGroupMmsEnabled = false;
      telephony.network.sims = telephony.network.sims.slice(0, 1);
    },
  });

  await expect(page.getByText('No group messages on Airtel')).toBeVisible();
  await app.captureScreenshots('group-settings-unsupported');
});
