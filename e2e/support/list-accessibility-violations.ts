import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Lists each violation as `<rule>: <element>`. */
export async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('[role=main]')
    .withTags(WCAG_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
