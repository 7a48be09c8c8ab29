import { test } from './screenshotTest';

const CHOICE_SCENARIOS = {
  meaning: { mode: 'wt' },
  definitions: { mode: 'wt', lang: 'en_only', level: 'C2' },
  word: { mode: 'dw' },
  blank: { mode: 'blank' },
  listening: { mode: 'listen' },
} as const;

for (const [name, scenario] of Object.entries(CHOICE_SCENARIOS)) {
  test(`${name} question`, async ({ driver, page }) => {
    await driver.openScenario({ learner: 'free', ...scenario });
    await driver.pressControls('Learn new');
    await driver.captureScreen(`quiz-${name}`);
    await page.getByTestId('answer-option').first().click();
    await driver.captureScreen(`quiz-${name}-answered`);
  });
}

test('listening without a voice', async ({ driver }) => {
  await driver.openScenario({ learner: 'free', mode: 'listen', audio: 'none' });
  await driver.pressControls('Learn new');
  await driver.captureScreen('quiz-listening-no-voice');
});

test('arrange question', async ({ driver, page }) => {
  const tiles = page.getByTestId('available-tiles').getByRole('button');
  await driver.openScenario({ learner: 'free', mode: 'arrange' });
  await driver.pressControls('Learn new');
  await tiles.first().click();
  await tiles.last().click();
  await driver.captureScreen('quiz-arrange');
  while ((await tiles.count()) > 0) await tiles.first().click();
  await driver.pressControls('Check');
  await driver.captureScreen('quiz-arrange-answered');
});

test('typed question', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'free', mode: 'typed' });
  await driver.pressControls('Learn new');
  await page.getByRole('textbox').fill('oportunity');
  await driver.captureScreen('quiz-typed');
  await driver.pressControls('Check');
  await driver.captureScreen('quiz-typed-answered');
});

test('summary and exhausted filter', async ({ driver }) => {
  await driver.openScenario({ learner: 'free', level: 'C1' });
  await driver.pressControls('Learn new', 'I already know this');
  await driver.captureScreen('quiz-marked-known');
  for (let index = 1; index < 10; index += 1) {
    await driver.pressControls('Continue', index < 8 ? 'I already know this' : 'I don’t know');
  }
  await driver.pressControls('Continue');
  await driver.captureScreen('quiz-summary');
  await driver.pressControls(
    'Done',
    'Learn new',
    'I don’t know',
    'Continue',
    'I don’t know',
    'Continue',
  );
  await driver.captureScreen('quiz-summary-low-score');
  await driver.pressControls('Done');
  await driver.captureScreen('study-filter-exhausted');
});
