import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const port = Number(process.env.PREVIEW_PORT ?? 8081);

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
function findSystemChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((executablePath) => existsSync(executablePath));
}

export default defineConfig({
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  globalSetup: './e2e/support/build-bundle.ts',
  outputDir: 'artifacts/test-results',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  reporter: 'list',
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  use: {
    actionTimeout: 15_000,
    baseURL: `http://localhost:${port}`,
    // Android positions glyphs without hinting and has no subpixel antialiasing.
    launchOptions: {
      args: ['--disable-lcd-text', '--font-render-hinting=none'],
      executablePath: findSystemChromium(),
    },
    viewport: { width: 412, height: 892 },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    port,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
