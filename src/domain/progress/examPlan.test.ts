import { createTestCards } from '../../../test/support/cardFixtures';
import { createEntry, createTestWordBank } from '../../../test/support/wordFixtures';
import { calculateExamProgress, createExamPlan, getExamFilter } from './examPlan';

const wordBank = createTestWordBank([...'abcdefghij'].map((headword) => createEntry(headword)));
const plan = createExamPlan(
  { target: 'B1', startLevel: 'B1', examDate: '2027-01-06' },
  { wordBank, cards: new Map(), today: '2027-01-01' },
);

test.each([
  { today: '2027-01-01', learnedCount: 0, status: 'onTrack', wordsPerDay: 2 },
  { today: '2027-01-03', learnedCount: 4, status: 'onTrack', wordsPerDay: 2 },
  { today: '2027-01-03', learnedCount: 3, status: 'behind', wordsPerDay: 3 },
  { today: '2027-01-03', learnedCount: 10, status: 'complete', wordsPerDay: 0 },
  { today: '2027-01-09', learnedCount: 9, status: 'expired', wordsPerDay: 1 },
])('$learnedCount of 10 words on $today is $status', ({ today, learnedCount, ...expected }) => {
  const cards = createTestCards(
    wordBank
      .listWordIds({})
      .slice(0, learnedCount)
      .map((wordId) => ({ wordId, intervalDays: 1 })),
  );
  expect(calculateExamProgress(plan, { wordBank, cards, today })).toMatchObject(expected);
});

test('a level target covers the levels from the study level up to it', () => {
  expect(getExamFilter('C1', 'B1').levels).toEqual(['B1', 'B2', 'C1']);
});
