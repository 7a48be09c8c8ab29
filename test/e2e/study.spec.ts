import { expect } from '@playwright/test';

import { findControl, pressControls, test } from './appTest';

test('a new learner completes a session, restarts, and finds the reviews due next day', async ({
  page,
}) => {
  await page.goto('/?now=2027-01-09T12:00:00');
  await pressControls(
    page,
    'Español',
    'Choose a level myself',
    'B1 · Intermediate',
    'Study at B1',
    'Learn new',
  );
  for (let index = 0; index < 10; index += 1) {
    await page.getByTestId('answer-option').first().click();
    await pressControls(page, 'Continue');
  }
  await pressControls(page, 'Done');

  await page.goto('/?now=2027-01-10T08:00:00');
  await expect(findControl(page, '10 reviews due')).toBeVisible();
});

test('a new learner goes from the Level Test to a Speaking session', async ({ page }) => {
  await page.goto('/');
  await pressControls(page, /^Find my level/);
  for (let questionNumber = 1; questionNumber <= 25; questionNumber += 1) {
    await findControl(page, `Question ${questionNumber} of 25`).waitFor();
    await pressControls(page, 'I don’t know');
  }
  await pressControls(page, 'Study at A1', 'Speaking', 'Learn new', 'Allow microphone', 'Listen');
  await page.getByTestId('highlighted-word').first().waitFor();
  await findControl(page, 'Record').click({ delay: 800 });
  await expect(findControl(page, 'Score: 100 of 100')).toBeVisible();
});

test('the Progress, Profile and Settings screens open', async ({ page }) => {
  await page.goto('/?learner=active');
  await pressControls(
    page,
    'Progress',
    'Flashcard Progress',
    'Back',
    'Speaking Progress',
    'Back',
    'Profile',
    'Settings',
    'About and privacy',
  );
  await expect(page.getByText('We collect no data')).toBeVisible();
});
