import type { Page } from '@playwright/test';

import { SIZE } from '../../src/ui/theme';

/** A message bubble has the role 'article'. */
const CONTROL_ROLES = [
  'article',
  'button',
  'checkbox',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** Lists the names of the visible controls that are smaller than Android's minimum touch target. */
export function listSmallControls(page: Page) {
  return page
    .getByRole('main')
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
