import { expect } from '@playwright/test';

import { pressControls, test } from './appTest';

const BODY =
  'Mariko gave up her job last spring. She opened a small shop near the beach. The first month was very difficult. Now she makes bread every morning. Her garden is full of flowers.';

test('a learner pastes, reads, looks up, quizzes and deletes an article', async ({ page }) => {
  await page.goto('/?learner=active');
  await pressControls(page, 'Read', 'Paste article');
  await page.getByLabel('Title').fill('A new shop');
  await page.getByLabel('Text', { exact: true }).fill(BODY);
  await pressControls(page, 'Save');

  await page.getByRole('link', { name: 'gave' }).click();
  await page.getByRole('heading', { name: 'give up' }).waitFor();
  await pressControls(page, 'Close', 'Take quiz');
  for (let index = 0; index < 5; index += 1) {
    await page.getByTestId('answer-option').first().click();
    await pressControls(page, 'Continue');
  }

  await pressControls(
    page,
    'Done',
    /^A new shop.*quiz \d\/5/,
    'Edit article',
    'Delete article',
    'Delete',
  );
  await expect(page.getByText('Read your own text')).toBeVisible();
});
