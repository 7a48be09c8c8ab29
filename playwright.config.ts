import { defineConfig } from '@playwright/test';

import { createAppServer, createBrowserOptions } from './test/e2e/browserConfig';

const APP_PORT = 8091;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/buildBundle.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: createBrowserOptions(APP_PORT),
  webServer: [
    createAppServer(APP_PORT),
    {
      command: 'poetry -C server run python -m dev',
      url: 'http://127.0.0.1:8000/health',
      reuseExistingServer: true,
      timeout: 120_000,
    },
  ],
});
