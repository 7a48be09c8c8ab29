import { screen } from '@testing-library/react-native';

import { launchApp, pressControls, readStoredRecords, renderApp } from '../support/appDriver';
import { answerCorrectly, repeatSentence } from '../support/quizDriver';

async function repeatStep(count, step) {
  for (let index = 0; index < count; index += 1) await step();
}

async function readTestResults(services) {
  return [...(await readStoredRecords(services)).testResults.values()];
}

test('acceptance 3: 25 correct answers show C2 and store a TestResult', async () => {
  const services = await launchApp();
  await pressControls('Profile', /^Level Test/);
  await repeatStep(25, () => answerCorrectly(services));
  expect(screen.getByText('C2 · Proficient')).toBeOnTheScreen();
  expect(await readTestResults(services)).toMatchObject([
    { kind: 'placement', level: 'C2', questions: 25 },
  ]);
});

test('the Level Test leads from onboarding to Study at its result', async () => {
  await renderApp();
  await pressControls(/^Find my level/);
  await repeatStep(25, () => pressControls('I don’t know'));
  await pressControls('Study at A1');
  expect(screen.getByRole('checkbox', { name: 'A1' })).toBeChecked();
});

describe('after quitting the Level Test', () => {
  let records;

  beforeEach(async () => {
    const services = await launchApp();
    await pressControls('Profile', /^Level Test/, 'I don’t know', 'Close', 'Quit');
    records = await readStoredRecords(services);
  });

  test('no TestResult is stored', () => {
    expect(records.testResults.size).toBe(0);
  });

  test('no review card is stored', () => {
    expect(records.cards.size).toBe(0);
  });

  test('the answer counts for the streak', async () => {
    await pressControls('Study');
    expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
  });
});

test('ten clear sentences give the speaking level C2', async () => {
  const services = await launchApp();
  await pressControls('Profile', /^Speaking Test/);
  await repeatStep(10, async () => {
    await repeatSentence(services);
    await pressControls('Next');
  });
  expect(await readTestResults(services)).toMatchObject([
    { kind: 'speaking', level: 'C2', questions: 10 },
  ]);
});
