import { execSync } from 'node:child_process';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

type WebServer = Exclude<NonNullable<PlaywrightTestConfig['webServer']>, unknown[]>;

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Uses the installed Chromium, so that Playwright downloads no browser. */
export function createBrowserOptions(port: number): PlaywrightTestConfig['use'] {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();
  return {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath },
  };
}

export function createAppServer(port: number, expoFlags = ''): WebServer {
  return {
    command: `npx expo start --offline --port ${port} ${expoFlags}`,
    cwd: path.join(PROJECT_DIRECTORY, 'dev'),
    // With CI set, Metro does not watch files.
    env: { CI: '1' },
    port,
    timeout: 120_000,
  };
}
