import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  createAppServer,
  createBrowserOptions,
  PROJECT_DIRECTORY,
} from '../../test/e2e/browserConfig';

const APP_PORT = 8092;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  testDir: '.',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results/screenshots'),
  globalSetup: path.join(PROJECT_DIRECTORY, 'test/e2e/buildBundle.ts'),
  timeout: 120_000,
  fullyParallel: true,
  workers: '100%',
  reporter: 'dot',
  use: { ...createBrowserOptions(APP_PORT), actionTimeout: 20_000 },
  webServer: createAppServer(APP_PORT, '--no-dev'),
  projects: [
    ...(['light', 'dark'] as const).flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${colorScheme}-${viewport.width}`,
        use: { colorScheme, viewport, locale: 'en' },
      })),
    ),
    ...['th', 'ja', 'fr'].flatMap((locale) =>
      VIEWPORTS.map((viewport) => ({
        name: `${locale}-${viewport.width}`,
        use: { viewport, locale },
      })),
    ),
  ],
});
