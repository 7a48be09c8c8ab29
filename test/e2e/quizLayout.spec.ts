import { expect } from '@playwright/test';

import { findControl, pressControls, test } from './appTest';

test('the options do not move when feedback appears', async ({ page }) => {
  const lastOption = page.getByTestId('answer-option').last();
  await page.goto('/?learner=free&mode=blank');
  await pressControls(page, 'Learn new');
  const expectedBox = await lastOption.boundingBox();
  await pressControls(page, 'I don’t know');
  await findControl(page, 'Continue').hover();
  expect(await lastOption.boundingBox()).toEqual(expectedBox);
});

test('on a small phone, the panel does not hide the correct definition', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?learner=free&lang=en_only&level=C2');
  await pressControls(page, 'Learn new');
  for (let index = 0; index < 4; index += 1) {
    await pressControls(page, 'I don’t know');
    await expect(findControl(page, /^Correct: /)).toBeInViewport({ ratio: 0.95 });
    await pressControls(page, 'Continue');
  }
});
