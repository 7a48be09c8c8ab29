import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { createTestCard } from '../../../test/support/cardFixtures';
import { TEST_NOW } from '../../../test/support/testTime';
import { scheduleReview } from './scheduleReview';

test.each([
  [0, 1, 'learning'],
  [10 / 1440, 1, 'learning'],
  [1, 3, 'review'],
  [3, 7.5, 'review'],
  [8.4, 21, 'mastered'],
  [3000, 3650, 'mastered'],
])('a correct answer moves %d days to %d and the state %s', (intervalDays, expectedDays, state) => {
  expect(scheduleReview(createTestCard({ intervalDays }), true, TEST_NOW)).toMatchObject({
    intervalDays: expectedDays,
    state,
  });
});

test('dueAt is the answer time plus the interval', () => {
  expect(scheduleReview(createTestCard({ intervalDays: 1 }), true, TEST_NOW).dueAt).toBe(
    addDays(TEST_NOW, 3).toISOString(),
  );
});

test('a wrong answer lapses the card', () => {
  expect(scheduleReview(createTestCard({ intervalDays: 30 }), false, TEST_NOW)).toMatchObject({
    dueAt: addMinutes(TEST_NOW, 10).toISOString(),
    easeFactor: 2.3,
    lapses: 1,
    state: 'learning',
  });
});

test('the ease never falls below 1.3', () => {
  expect(scheduleReview(createTestCard({ easeFactor: 1.4 }), false, TEST_NOW).easeFactor).toBe(1.3);
});

describe('before a card is due', () => {
  const card = createTestCard({ intervalDays: 3, dueAt: addDays(TEST_NOW, 1).toISOString() });

  test('a correct answer leaves the schedule unchanged', () => {
    expect(scheduleReview(card, true, TEST_NOW)).toMatchObject({
      intervalDays: 3,
      dueAt: card.dueAt,
    });
  });

  test('a wrong answer still lapses', () => {
    expect(scheduleReview(card, false, TEST_NOW).lapses).toBe(1);
  });
});
