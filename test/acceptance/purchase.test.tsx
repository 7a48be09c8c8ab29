import { screen } from '@testing-library/react-native';

import { createFakeBilling, TEST_PURCHASE } from '../fakes/fakeBilling';
import {
  advanceTime,
  launchApp,
  pressControls,
  readStoredRecords,
  renderApp,
  restartApp,
} from '../support/appDriver';
import { fullWordBank } from '../support/fullWordBank';
import { getOptionLabels } from '../support/quizDriver';

async function buyUnlock(outcome) {
  const services = await launchApp({ services: { billing: createFakeBilling(outcome) } });
  await pressControls(/, Locked$/, 'Unlock for $9.99');
  return services;
}

describe('on a fresh install', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControls('Choose a level myself', 'Study at A1', 'A2', 'B1', 'B2', 'C1', 'C2');
  });

  test('acceptance 1: “Learn new” across all levels shows only free words', async () => {
    const freeHeadwords = fullWordBank
      .listWordIds({ isFreeOnly: true })
      .map((wordId) => fullWordBank.getWord(wordId).headword);
    const shownHeadwords = [];
    await pressControls('Definition', 'Learn new');
    for (let index = 0; index < 10; index += 1) {
      shownHeadwords.push(...getOptionLabels());
      await pressControls('I don’t know', 'Continue');
    }
    expect(shownHeadwords.filter((headword) => freeHeadwords.includes(headword))).toHaveLength(40);
  });

  test('acceptance 1: a locked word opens Unlock', async () => {
    await pressControls(/, Locked$/);
    expect(screen.getByText('Unlock every step')).toBeOnTheScreen();
  });
});

test('acceptance 11: a purchase makes every word available after an offline restart', async () => {
  const services = await buyUnlock('purchased');
  services.billing.purchaseOutcome = 'unavailable';
  await restartApp(services);
  await pressControls('A1', 'A2', 'B2', 'C1', 'C2');
  expect(
    screen.getByLabelText(`${fullWordBank.listWordIds({}).length.toLocaleString('en')} new words`),
  ).toBeOnTheScreen();
  expect((await readStoredRecords(services)).entitlements.get('unlock').unlocked).toBe(true);
});

test.each([
  ['failed', /The purchase failed/],
  ['cancelled', /You paid nothing/],
  ['pending', /waiting for approval/],
])('a %s purchase is explained on the locked screen', async (outcome, expectedMessage) => {
  await buyUnlock(outcome);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a pending purchase unlocks when it is approved', async () => {
  const { billing } = await buyUnlock('pending');
  billing.changeOwnership(TEST_PURCHASE);
  await advanceTime();
  expect(screen.getByText('Every step is open')).toBeOnTheScreen();
});

test('an unavailable store shows the price after Retry', async () => {
  const { billing } = await launchApp({ services: { billing: createFakeBilling('unavailable') } });
  await pressControls(/, Locked$/);
  billing.purchaseOutcome = 'purchased';
  await pressControls('Retry');
  expect(screen.getByLabelText('Unlock for $9.99')).toBeOnTheScreen();
});

test('restoring without a purchase says that none was found', async () => {
  await launchApp();
  await pressControls('Profile', 'Settings', 'Restore purchase');
  expect(screen.getByText('We found no purchase on this store account.')).toBeOnTheScreen();
});
