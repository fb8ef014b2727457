import { attachFromGallery, TEXT_IMAGE_PATH, waitForSentPdu } from '../support/attachment-steps';
import { expect, test } from '../support/fixtures';
import { clickButton, getComposer } from '../support/thread-steps';

const PHOTO_CAPTION = 'The view from the top';

test.use({ viewport: { width: 1200, height: 960 } });

test('a photo that arrived without mobile data downloads on request', async ({ app, page }) => {
  await app.open({ hasSimulator: true });
  const phone = page.getByRole('main');
  const simulator = page.getByRole('complementary');
  await phone
    .getByRole('button', { name: /Ananya Rao/ })
    .first()
    .click();
  await simulator.getByRole('switch', { name: 'Mobile data' }).click();
  await simulator.getByRole('button', { name: 'Photo', exact: true }).click();
  await expect(phone.getByText('Turn on mobile data to download it.')).toBeVisible();

  await simulator.getByRole('switch', { name: 'Mobile data' }).click();
  await phone.getByRole('button', { name: 'Download', exact: true }).click();

  await expect(phone.getByText(PHOTO_CAPTION).last()).toBeVisible();
});

test('a reaction appears on the group photo that it quotes', async ({ app, page }) => {
  await app.open({ hasSimulator: true });
  const phone = page.getByRole('main');
  const simulator = page.getByRole('complementary');
  await phone
    .getByRole('button', { name: /Weekend trek/ })
    .first()
    .click();

  await simulator.getByRole('button', { name: 'Group photo', exact: true }).click();
  await expect(phone.getByText(PHOTO_CAPTION).last()).toBeVisible();
  await simulator.getByRole('button', { name: 'Reaction to group photo' }).click();

  await expect(phone.getByText('😍').last()).toBeVisible();
  await expect(phone.getByText('Reacted').filter({ visible: true })).toHaveCount(0);
});

test('a photo goes to a group as one PDU, and is delivered', async ({ app, page }) => {
  await app.open();
  await page
    .getByRole('button', { name: /Weekend trek/ })
    .first()
    .click();
  await attachFromGallery(page, TEXT_IMAGE_PATH);
  await expect(page.getByRole('button', { name: 'Remove Photo' })).toBeVisible();
  await getComposer(page).fill('Our train');

  await clickButton(page, 'Send');

  expect(await waitForSentPdu(app)).toMatch(/(\/TYPE=PLMN.*){3}JFIF.*Our train$/s);
  await expect(page.getByText(/· Delivered/)).toBeVisible();
});
