import { expect, type Page } from '@playwright/test';

import type { PreviewOptions, PreviewPhone } from '../../dev/preview/create-preview';
import type { Services } from '../../src/services/services';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme';
import { emulateFontScale } from './emulate-font-scale';
import { listSmallControls } from './list-small-controls';
import { waitUntilIdle } from './wait-until-idle';

type OpenOptions = PreviewOptions & { path?: string };

/** 9:41 on Friday 22 January 2027, in the local time zone. */
const START_TIME_MS = new Date(2027, 0, 22, 9, 41).getTime();

/** The status bar and the gesture handle of a phone. */
const SAFE_AREA_INSETS = { top: 40, bottom: 16 };

const START_TIMEOUT_MS = 60_000;
const THEME_TIMEOUT_MS = 2000;
const SCREENSHOT_DIRECTORY = 'artifacts/screenshots';

/** Longer than the pause between refetches, and than any transition. */
const SETTLE_DURATION_MS = 300;

/** Functions that are passed to the page are serialized, so they cannot use outer variables. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** By default the app is past onboarding, with the sample inbox imported. */
  async open({ path = '/', preparePhone, beforeRender, ...overrides }: OpenOptions = {}) {
    const options = {
      hasSimulator: false,
      isOnboarded: true,
      startTimeMs: START_TIME_MS,
      ...overrides,
    };
    await this.page.addInitScript(`window.previewOptions = {
      ...${JSON.stringify(options)},
      preparePhone: ${preparePhone},
      beforeRender: ${beforeRender},
    };`);
    if (options.fontScale !== undefined) {
      await this.page.addInitScript(emulateFontScale, options.fontScale);
    }
    if (!options.hasSimulator) {
      const devTools = await this.page.context().newCDPSession(this.page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    }
    await this.page.goto(path);
    await this.page
      .getByRole('main')
      .getByRole('button')
      .first()
      .waitFor({ timeout: START_TIMEOUT_MS });
  }

  /** Navigates without reloading, which would reset the phone. */
  async openRoute(path: string) {
    await this.page.evaluate((routePath) => window.preview.openRoute(routePath), path);
    await this.page.waitForURL(({ pathname, search }) => pathname + search === path);
    await waitUntilIdle(this.page);
  }

  async runOnPhone<Result, Argument = undefined>(
    callback: (phone: PreviewPhone & Services, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const phoneHandle = await this.page.evaluateHandle(() => window.preview.loadServices());
    return phoneHandle.evaluate(callback, argument);
  }

  /**
   * Writes `<name>-light.png` and `<name>-dark.png`, and fails the test on a control below 48 dp.
   * `name` is `<screen>-<state>`.
   */
  async captureScreenshots(name: string) {
    await this.page.mouse.move(0, 0);
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.setColorScheme(colorScheme);
      await this.page.waitForTimeout(SETTLE_DURATION_MS);
      await waitUntilIdle(this.page);
      await this.page.screenshot({
        animations: 'disabled',
        path: `${SCREENSHOT_DIRECTORY}/${name}-${colorScheme}.png`,
      });
    }
    expect.soft(await listSmallControls(this.page), name).toEqual([]);
  }

  /** Chromium drops the change event when a render reads the media query first, so this retries. */
  private async setColorScheme(colorScheme: 'dark' | 'light') {
    const { background } = (colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME).colors;
    const channels = Buffer.from(background.slice(1), 'hex').join(', ');
    await expect(async () => {
      await this.page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await waitUntilIdle(this.page);
      await this.page.emulateMedia({ colorScheme });
      await expect(this.page.locator('body')).toHaveCSS('background-color', `rgb(${channels})`, {
        timeout: THEME_TIMEOUT_MS,
      });
    }).toPass();
  }
}
