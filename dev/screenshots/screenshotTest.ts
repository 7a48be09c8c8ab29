import path from 'node:path';

import { type Locator, type Page, test as baseTest } from '@playwright/test';

import { resolveInterfaceLocale } from '../../src/domain/settings/deviceLanguage';
import { PROJECT_DIRECTORY } from '../../test/e2e/browserConfig';
import type { Scenario } from '../scenario';
import { createLabelMatcher } from './labelMatcher';

const ANIMATION_MS = 800;
const SCENARIO_TIME = '2027-01-09T18:30:00';

interface ScreenDriver {
  openScenario(scenario: Scenario): Promise<void>;
  /** Finds the frontmost control whose label starts with the translation of `englishMessage`. */
  findControl(englishMessage: string): Locator;
  pressControls(...englishMessages: string[]): Promise<void>;
  scrollToEnd(): Promise<void>;
  captureScreen(name: string): Promise<void>;
}

async function createDriver(
  page: Page,
  browserLocale: string,
  outputDirectory: string,
): Promise<ScreenDriver> {
  const locale = resolveInterfaceLocale('system', [browserLocale]);
  const matchLabel = await createLabelMatcher(locale);
  const findControl = (englishMessage: string): Locator =>
    page
      .getByLabel(matchLabel(englishMessage))
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .last();

  return {
    findControl,
    async openScenario(scenario) {
      const defaults: Scenario = {
        now: SCENARIO_TIME,
        audio: 'offline',
        lang: locale === 'en' ? 'es' : locale,
      };
      await page.goto(`/?${new URLSearchParams({ ...defaults, ...scenario }).toString()}`);
      await page.getByRole('button').first().waitFor();
    },
    async pressControls(...englishMessages) {
      for (const message of englishMessages) await findControl(message).click();
    },
    async scrollToEnd() {
      await page.mouse.move(8, 200);
      await page.mouse.wheel(0, 5000);
    },
    async captureScreen(name) {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
}

export const test = baseTest.extend<{ driver: ScreenDriver }>({
  driver: async ({ page, locale }, provideFixture, { project }) => {
    await provideFixture(
      await createDriver(
        page,
        locale ?? 'en',
        path.join(PROJECT_DIRECTORY, 'screenshots', project.name),
      ),
    );
  },
});
