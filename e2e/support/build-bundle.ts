import type { FullConfig } from '@playwright/test';

const BUNDLE_PATH_PATTERN = /src="([^"]+\.bundle[^"]*)"/;

/** Metro builds on the first request, which would otherwise count against a test's timeout. */
export default async function buildBundle({ projects }: FullConfig) {
  const baseUrl = projects[0].use.baseURL!;
  const html = await (await fetch(baseUrl)).text();
  const response = await fetch(new URL(BUNDLE_PATH_PATTERN.exec(html)![1], baseUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling failed: status=${response.status} body=${body.slice(0, 2000)}`);
  }
}
