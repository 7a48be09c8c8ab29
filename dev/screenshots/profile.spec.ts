import { test } from './screenshotTest';

test('progress', async ({ driver, page }) => {
  for (const learner of ['free', 'active'] as const) {
    await driver.openScenario({ learner });
    await page.getByRole('tab').nth(2).click();
    await driver.captureScreen(`progress-${learner}`);
    await driver.pressControls('Flashcard Progress');
    await driver.captureScreen(`progress-flashcards-${learner}`);
    await driver.pressControls('Back', 'Speaking Progress');
    await driver.captureScreen(`progress-speaking-${learner}`);
  }
  await page.getByRole('button', { name: /100/ }).first().click();
  await driver.captureScreen('progress-speaking-attempt');
});

test('level test', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'free' });
  await driver.pressControls('Profile');
  await driver.captureScreen('profile');
  await driver.pressControls('Level Test', 'I don’t know');
  await driver.captureScreen('profile-test');
  await driver.pressControls('Close');
  await driver.captureScreen('profile-test-quit');
  await driver.pressControls('Cancel');
  for (let questionNumber = 2; questionNumber <= 25; questionNumber += 1) {
    await page.getByText(`${questionNumber}/25`).waitFor();
    await page.getByTestId('answer-option').or(driver.findControl('I don’t know')).first().click();
  }
  await driver.captureScreen('profile-test-result');
  await driver.pressControls('Back');
  await driver.captureScreen('profile-with-result');
});

test('exam plan', async ({ driver }) => {
  await driver.openScenario({ learner: 'active' });
  await driver.pressControls('Exam plan');
  await driver.captureScreen('profile-plan');
  await driver.pressControls('Save plan');
  await driver.captureScreen('profile-plan-saved');
});
