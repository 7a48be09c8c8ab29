import { test } from './screenshotTest';

const PASTED_TEXT =
  'Mariko gave up her office job in the spring. She wanted to open a small bakery near the har-\nbor, and she had saved enough money for one year.\n\nThe first month was diﬃcult, but the neighbours kept coming back.';

test('curated article', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'active' });
  await page.getByRole('tab').nth(1).click();
  await driver.captureScreen('read-list');
  await page.getByRole('button', { name: /%/ }).first().click();
  await driver.pressControls('Play');
  await driver.captureScreen('read-article');
  await page.getByRole('link').nth(7).click();
  await driver.captureScreen('read-lookup');
  await driver.pressControls('Close', 'Take quiz');
  for (let index = 0; index < 5; index += 1) {
    await page.getByTestId('answer-option').first().click();
    if (index === 0) await driver.captureScreen('read-quiz');
    await driver.pressControls('Continue');
  }
  await driver.captureScreen('read-quiz-result');
});

test('pasted article', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'free' });
  await page.getByRole('tab').nth(1).click();
  await driver.pressControls('Paste article');
  await driver.captureScreen('read-editor');
  await driver.findControl('Text').fill(PASTED_TEXT.repeat(30));
  await driver.captureScreen('read-editor-truncated');
  await driver.findControl('Text').fill(PASTED_TEXT);
  await driver.findControl('Title').fill('A New Bakery');
  await driver.pressControls('Close');
  await driver.captureScreen('read-editor-discard');
  await driver.pressControls('Cancel', 'Save');
  await page.getByRole('link', { name: 'gave' }).click();
  await driver.captureScreen('read-lookup-phrase');
  await driver.pressControls('Close');
  await page.getByRole('link', { name: 'Mariko' }).click();
  await driver.captureScreen('read-lookup-unknown');
  await driver.pressControls('Close', 'Edit article', 'Delete article');
  await driver.captureScreen('read-editor-delete');
  await driver.pressControls('Cancel', 'Close', 'Back');
  await driver.captureScreen('read-list-locked');
});

test('text without a quiz', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'active' });
  await page.getByRole('tab').nth(1).click();
  await driver.pressControls('Paste article');
  await driver.findControl('Text').fill('1234567890 '.repeat(6));
  await driver.pressControls('Save', 'Take quiz');
  await driver.captureScreen('read-quiz-empty');
});
