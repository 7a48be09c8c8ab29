import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { incrementDailyStat } from '../../src/domain/progress/dailyStat';
import { launchApp, pressControls } from '../support/appDriver';
import { holdMicrophone, repeatSentence } from '../support/quizDriver';
import { TEST_NOW } from '../support/testTime';

async function openProgressAfterStudy(elapsedDayCounts) {
  const dailyStats = elapsedDayCounts.map((dayCount) =>
    incrementDailyStat(
      new Map(),
      { answers: 5, newWords: 5 },
      'device',
      subDays(TEST_NOW, dayCount),
    ),
  );
  await launchApp({ prepare: ({ records }) => records.commitChanges({ dailyStats }) });
  await pressControls('Progress');
}

test('acceptance 9: a streak of 3 with yesterday missed shows 0', async () => {
  await openProgressAfterStudy([4, 3, 2]);
  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

test('a streak that ended yesterday still shows', async () => {
  await openProgressAfterStudy([3, 2, 1]);
  expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
});

test('the drill-down totals only the last 30 days', async () => {
  await openProgressAfterStudy([30, 29, 0]);
  await pressControls('Flashcard Progress');
  expect(screen.getByLabelText('10 in the last 30 days')).toBeOnTheScreen();
});

test('acceptance 12: three attempts show their count and average', async () => {
  const services = await launchApp({ settings: { quizMode: 'speak' } });
  await pressControls('Learn new');
  await repeatSentence(services);
  await pressControls('Retry');
  await holdMicrophone(services, { text: 'สวัสดี' });
  await pressControls('Next');
  await repeatSentence(services);
  await pressControls('Close', 'Progress');
  expect(screen.getByLabelText('3 attempts')).toBeOnTheScreen();
  expect(screen.getByLabelText('67 average score')).toBeOnTheScreen();
});

test('a new learner’s “Try speaking” selects that mode', async () => {
  await openProgressAfterStudy([]);
  await pressControls('Try speaking');
  expect(screen.getByRole('radio', { name: 'Speaking' })).toBeChecked();
});
