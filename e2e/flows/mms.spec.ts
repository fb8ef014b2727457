import { attachFromGallery, TEXT_IMAGE_PATH, waitForSentPdu } from '../support/attachment-steps';
import { expect, test } from '../support/fixtures';
import { getRow } from '../support/inbox-steps';
import { clickButton, getButton } from '../support/page-steps';
import { getComposer } from '../support/thread-steps';
import { SIMULATOR_VIEWPORT } from '../support/viewports';

const PHOTO_CAPTION = 'The view from the top';

test.use({ viewport: SIMULATOR_VIEWPORT });

test('a photo that arrived without mobile data downloads on request', async ({ app, page }) => {
  await app.open({ hasSimulator: true });
  const phone = page.getByRole('main');
  const simulator = page.getByRole('complementary');
  await getRow(page, 'Ananya Rao').click();
  await simulator.getByRole('switch', { name: 'Mobile data' }).click();
  await clickButton(simulator, 'Photo');
  await expect(phone.getByText('Turn on mobile data to download it.')).toBeVisible();

  await simulator.getByRole('switch', { name: 'Mobile data' }).click();
  await clickButton(phone, 'Download');

  await expect(phone.getByText(PHOTO_CAPTION).last()).toBeVisible();
});

test('a reaction appears on the group photo that it quotes', async ({ app, page }) => {
  await app.open({ hasSimulator: true });
  const phone = page.getByRole('main');
  const simulator = page.getByRole('complementary');
  await getRow(page, 'Weekend trek').click();

  await clickButton(simulator, 'Group photo');
  await expect(phone.getByText(PHOTO_CAPTION).last()).toBeVisible();
  await clickButton(simulator, 'Reaction to group photo');

  await expect(phone.getByText('😍').last()).toBeVisible();
  await expect(phone.getByText('Reacted').filter({ visible: true })).toHaveCount(0);
});

test('a photo goes to a group as one PDU, and is delivered', async ({ app, page }) => {
  await app.open();
  await getRow(page, 'Weekend trek').click();
  await attachFromGallery(page, TEXT_IMAGE_PATH);
  await expect(getButton(page, 'Remove Photo')).toBeVisible();
  await getComposer(page).fill('Our train');

  await clickButton(page, 'Send');

  expect(await waitForSentPdu(app)).toMatch(/(\/TYPE=PLMN.*){3}JFIF.*Our train$/s);
  await expect(page.getByText(/· Delivered/)).toBeVisible();
});
