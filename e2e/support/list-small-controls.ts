import type { Page } from '@playwright/test';

import { SIZE } from '../../src/ui/theme';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** Lists the names of the visible controls that are smaller than Android's minimum touch target. */
export function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetHeight, offsetWidth }) => Math.min(offsetHeight, offsetWidth) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      SIZE.touchTarget,
    );
}
