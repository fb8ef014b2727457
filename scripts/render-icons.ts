// Renders each SVG of assets/ as the PNG that app.config.ts names.
// Usage: npx tsx scripts/render-icons.ts [CHROMIUM_PATH]
import { chromium } from '@playwright/test';
import { globSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { runCommand } from './run-command';

const ICON_SIZE_PX = 1024;

runCommand(async () => {
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const svgPath of globSync('assets/*.svg')) {
    await page.goto(pathToFileURL(svgPath).href);
    await page.screenshot({ path: svgPath.replace(/svg$/, 'png'), omitBackground: true });
  }
  await browser.close();
});
