import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/common/dates';
import {
  advanceTime,
  launchApp,
  pressControls,
  restartApp,
  returnToForeground,
} from '../support/appDriver';
import { createTestCard } from '../support/cardFixtures';
import { fullWordBank } from '../support/fullWordBank';
import { answerCards } from '../support/quizDriver';
import { TEST_NOW } from '../support/testTime';

function launchAfterAnswer(isCorrect) {
  return launchApp({
    prepare: ({ actions }) => actions.recordAnswer('garden-noun', 'wt', isCorrect),
  });
}

function launchWithKnownWords(filter) {
  return launchApp({
    prepare: ({ actions }) => actions.markWordsKnown(fullWordBank.listWordIds(filter)),
  });
}

test('with nothing due, “Review due” is disabled', async () => {
  await launchAfterAnswer(true);
  expect(screen.getByLabelText('Review due')).toBeDisabled();
});

test('the due count rises when a missed word becomes due', async () => {
  await launchAfterAnswer(false);
  await advanceTime(10 * MS_PER_MINUTE);
  expect(screen.getByLabelText('1 review due')).toBeOnTheScreen();
});

test('the due count rises at midnight', async () => {
  await launchAfterAnswer(true);
  await advanceTime(MS_PER_DAY / 2);
  expect(screen.getByLabelText('1 review due')).toBeOnTheScreen();
});

test('the due count is refreshed on return to the foreground', async () => {
  const services = await launchAfterAnswer(true);
  jest.setSystemTime(addDays(TEST_NOW, 2));
  await returnToForeground(services);
  expect(screen.getByLabelText('1 review due')).toBeOnTheScreen();
});

test('selecting a second level adds its words to the new count', async () => {
  await launchApp();
  await pressControls('B2');
  expect(screen.getByLabelText('36 new words')).toBeOnTheScreen();
});

test('an exhausted filter offers the other levels', async () => {
  await launchWithKnownWords({ isFreeOnly: true, levels: ['B1'] });
  await pressControls('Use all levels');
  expect(screen.getByLabelText('80 new words')).toBeOnTheScreen();
});

test('finishing the free words is explained', async () => {
  await launchWithKnownWords({ isFreeOnly: true });
  expect(screen.getByText('You have started all the free words.')).toBeOnTheScreen();
});

describe('after the daily goal is reached', () => {
  beforeEach(async () => {
    const services = await launchApp({ settings: { dailyGoal: 1 } });
    await pressControls('Learn new');
    await answerCards(services, 1);
    await pressControls('Close');
  });

  test('it is celebrated', () => {
    expect(screen.getByText('Daily goal reached. Well done!')).toBeOnTheScreen();
  });

  test('more words can still be learned', () => {
    expect(screen.getByLabelText('Learn new')).toBeEnabled();
  });
});

test('a backlog shows today’s share beside the total', async () => {
  const cards = fullWordBank
    .listWordIds({})
    .slice(0, 400)
    .map((wordId) => createTestCard({ wordId, intervalDays: 3 }));
  await launchApp({ isUnlocked: true, prepare: ({ records }) => records.commitChanges({ cards }) });
  expect(screen.getByLabelText('50 today, of 400 due')).toBeOnTheScreen();
});

test('practice of difficult words starts with the most missed one', async () => {
  const cards = [
    createTestCard({ lapses: 1, intervalDays: 1 }),
    createTestCard({ wordId: 'beach-noun', lapses: 4, intervalDays: 1 }),
  ];
  await launchApp({ prepare: ({ records }) => records.commitChanges({ cards }) });
  await pressControls(/^Difficult words/, 'Practice 2 words');
  expect(screen.getByTestId('headword')).toHaveTextContent('beach');
});

describe('with an exam plan for Core 3000 in 100 days', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ isUnlocked: true });
    await pressControls(/^Exam plan/, 'Core 3000');
    fireEvent(screen.getByLabelText('Exam date'), 'change', addDays(TEST_NOW, 100));
    await pressControls('Save plan', 'Back');
  });

  test('Study shows the words per day', () => {
    expect(screen.getByText('On track · 30 words a day')).toBeOnTheScreen();
  });

  test('the daily goal can follow the plan', async () => {
    await pressControls(/^Exam plan,/, 'Set my goal to 30', 'Back');
    expect(screen.getByLabelText('Daily goal: 0 of 30 new words')).toBeOnTheScreen();
  });

  test('a plan that is behind can restart from today', async () => {
    jest.setSystemTime(addDays(TEST_NOW, 25));
    await returnToForeground(services);
    await pressControls(/^Exam plan,/, 'Restart from today', 'Back');
    expect(screen.getByText('On track · 40 words a day')).toBeOnTheScreen();
  });

  test('days without study put the learner behind', async () => {
    jest.setSystemTime(addDays(TEST_NOW, 25));
    await returnToForeground(services);
    expect(screen.getByText('Behind plan · 40 words a day')).toBeOnTheScreen();
  });
});

test('the selected levels survive a restart', async () => {
  const services = await launchApp();
  await pressControls('B2');
  await restartApp(services);
  expect(screen.getByRole('checkbox', { name: 'B2' })).toBeChecked();
});
