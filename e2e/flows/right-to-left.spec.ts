import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/page-steps';
import { getBubble, openThreadWith } from '../support/thread-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

const BLOCK_AND_REPORT_LABEL = 'حظر وإبلاغ';

/** Lists the box of each line that the match of `pattern` occupies in the text of `element`. */
function listLineBoxes(element: Locator, pattern: RegExp) {
  return element.evaluate(({ firstChild: textNode }, textPattern) => {
    const match = textPattern.exec(textNode.textContent);
    const range = new Range();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    const boxes = Array.from(range.getClientRects(), ({ left, top }) => ({ left, top }));
    return boxes.filter(({ top }, index) => top !== boxes[index - 1]?.top);
  }, pattern);
}

test.use({ viewport: NARROW_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.open({ fontScale: 1.15, settings: { language: 'ar' } });
  await openThreadWith(app, 'redelivery fee');
});

test('the lines of an English message are aligned on the left', async ({ page }) => {
  const body = getBubble(page, 'redelivery fee').getByText('redelivery fee');

  const [firstLine, secondLine] = await listLineBoxes(body, /.+/);

  expect(secondLine.left).toBe(firstLine.left);
});

test('a phone number stays on one line of a dialog title', async ({ page }) => {
  await clickButton(page, BLOCK_AND_REPORT_LABEL);

  const title = page.getByRole('dialog').getByRole('heading');

  expect(await listLineBoxes(title, /\+.+\d/)).toHaveLength(1);
});
