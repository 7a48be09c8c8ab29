import type { FullConfig } from '@playwright/test';

/** Makes Metro build the bundle before the first test's timeout starts. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const baseUrl = projects[0]?.use.baseURL ?? '';
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(baseUrl + bundlePath.replaceAll('&amp;', '&'));
  const bundle = await response.text();
  if (!response.ok) throw new Error(`Metro returned status ${response.status}: ${bundle}`);
}
