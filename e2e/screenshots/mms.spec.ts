import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/page-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

/** Opens a thread with one placeholder for each of `downloads`, which override its stored state. */
async function openPlaceholders(app: AppDriver, downloads: object[]) {
  await app.runOnPhone(async ({ mmsTransport }, count) => {
    const from = '+919000010009';
    const photo = { contentType: 'image/jpeg', fileName: null, bytes: new Uint8Array(240_000) };
    mmsTransport.carrier.isMobileDataOn = false;
    for (let index = 0; index < count; index += 1) {
      await mmsTransport.receiveMms({ from, attachments: [photo] });
    }
  }, downloads.length);
  const listPlaceholders = () =>
    app.runOnPhone(({ database }) =>
      database
        .selectFrom('mmsDownloads')
        .innerJoin('messages', 'id', 'messageId')
        .select(['messageId', 'threadId'])
        .where('state', '=', 'failed')
        .execute(),
    );
  await expect.poll(listPlaceholders).toHaveLength(downloads.length);

  const placeholders = await listPlaceholders();
  for (const [index, { messageId }] of placeholders.entries()) {
    await app.runOnPhone(
      async ({ database }, download) => {
        await database
          .updateTable('mmsDownloads')
          .set(download)
          .where('messageId', '=', download.messageId)
          .execute();
      },
      { ...downloads[index], messageId },
    );
  }
  await app.openRoute(`/thread/${placeholders[0].threadId}`);
}

test('placeholders that can be downloaded', async ({ app, page }) => {
  await app.open();

  await openPlaceholders(app, [
    { state: 'deferred', failure: null },
    { failure: 'mobileDataOff' },
    { state: 'downloading' },
  ]);

  await expect(page.getByText('Turn on mobile data to download it.')).toBeVisible();
  await app.captureScreenshots('mms-download');
});

test('placeholder from a sender in Spam', async ({ app, page }) => {
  await app.open();
  const threadId = await app.runOnPhone(async ({ database, mmsTransport }) => {
    const thread = await database
      .selectFrom('threads')
      .select(['id', 'participantsKey'])
      .where('category', '=', 'spam')
      .where('participantsKey', 'like', '+%')
      .executeTakeFirstOrThrow();
    const photo = { contentType: 'image/jpeg', fileName: null, bytes: new Uint8Array(240_000) };
    await mmsTransport.receiveMms({ from: thread.participantsKey, attachments: [photo] });
    return thread.id;
  });

  await app.openRoute(`/thread/${threadId}`);

  await expect(page.getByText(/^Not downloaded, because/)).toBeVisible();
  await app.captureScreenshots('mms-download-deferred');
});

test('placeholders that are expired or undecodable', async ({ app, page }) => {
  await app.open();

  await openPlaceholders(app, [{ expiresAtMs: 0 }, { failure: 'malformed' }]);

  await expect(getButton(page, 'Save original')).toBeVisible();
  await app.captureScreenshots('mms-download-error');
});

test('placeholder with 200% text on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({ fontScale: 2 });

  await openPlaceholders(app, [{ failure: 'mobileDataOff' }]);

  await expect(page.getByText('Turn on mobile data to download it.')).toBeVisible();
  await app.captureScreenshots('mms-download-large-text');
});
