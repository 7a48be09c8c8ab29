import { test } from './screenshotTest';

test('onboarding', async ({ driver }) => {
  await driver.openScenario({ learner: 'new' });
  await driver.captureScreen('onboarding');
  await driver.pressControls('Choose a level myself');
  await driver.captureScreen('onboarding-level');
});

test('study home', async ({ driver }) => {
  for (const learner of ['active', 'absent', 'freeFinished', 'free'] as const) {
    await driver.openScenario({ learner });
    await driver.captureScreen(`study-${learner}`);
  }
  await driver.scrollToEnd();
  await driver.captureScreen('study-free-end');
});

test('word list', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'active' });
  await driver.pressControls('Search words');
  await driver.captureScreen('words');
  await driver.findControl('Search words').fill('zzzz');
  await driver.captureScreen('words-empty');
  await driver.findControl('Search words').fill('deci');
  await driver.pressControls('Select words you know');
  await page.getByRole('checkbox', { name: /^deci/ }).first().click();
  await driver.captureScreen('words-selecting');
  await driver.pressControls('I already know these ({selectedCount})');
  await driver.captureScreen('words-marked-known');
});

test('word detail', async ({ driver }) => {
  await driver.openScenario({ learner: 'active' });
  await driver.pressControls('Search words');
  await driver.findControl('Search words').fill('decision');
  await driver.pressControls('decision');
  await driver.captureScreen('word-detail');
  await driver.pressControls('Add to review', 'Listen');
  await driver.scrollToEnd();
  await driver.captureScreen('word-detail-playing');
});

test('difficult words', async ({ driver }) => {
  for (const learner of ['active', 'free'] as const) {
    await driver.openScenario({ learner });
    await driver.pressControls('Difficult words');
    await driver.captureScreen(`words-difficult-${learner}`);
  }
});

test('storage faults', async ({ driver }) => {
  for (const storage of ['unavailable', 'corrupt', 'full'] as const) {
    await driver.openScenario({ learner: 'free', storage });
    if (storage === 'full') await driver.pressControls('Learn new', 'I don’t know');
    await driver.captureScreen(`storage-${storage}`);
  }
});
