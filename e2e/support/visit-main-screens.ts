import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { getBubble, openThreadWith } from './thread-steps';

const THREADS = {
  conversation: 'booked the terrace',
  bank: 'debited INR 1,250.00',
  spam: 'redelivery fee',
};

/** Opens each main screen of the sample inbox, in any language, and yields its name. */
export async function* visitMainScreens(app: AppDriver, page: Page) {
  const waitForText = (text: string) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

  await waitForText('Ananya Rao');
  yield 'inbox';

  await page.getByRole('tab').nth(1).click();
  await waitForText('HDFC Bank');
  yield 'transactions';

  await app.openRoute('/spending');
  await waitForText('Swiggy');
  yield 'spending';

  for (const [name, bodyPart] of Object.entries(THREADS)) {
    await openThreadWith(app, bodyPart);
    await getBubble(page, bodyPart).waitFor();
    yield `thread-${name}`;
  }

  await app.openRoute('/search');
  await page.getByRole('checkbox').first().waitFor();
  await page.getByRole('textbox').fill('ticket');
  await waitForText('IRCTC');
  yield 'search';

  await app.openRoute('/new');
  await waitForText('Daniel Ortiz');
  yield 'new-message';

  await app.openRoute('/settings');
  await page.getByRole('switch').first().waitFor();
  yield 'settings';
}
