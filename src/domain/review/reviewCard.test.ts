import { addHours } from 'date-fns/addHours';

import { createTestCard } from '../../../test/support/cardFixtures';
import { TEST_NOW } from '../../../test/support/testTime';
import {
  applyInterval,
  createDuePredicate,
  createUnscheduledCard,
  getWordStatus,
} from './reviewCard';

test.each([
  { intervalDays: 1, hourOffset: 11, isDue: true },
  { intervalDays: 1, hourOffset: 12, isDue: false },
  { intervalDays: 0.007, hourOffset: 0.1, isDue: false },
  { intervalDays: 0.007, hourOffset: 0, isDue: true },
])(
  'at noon, an interval of $intervalDays days that ends in $hourOffset hours has isDue=$isDue',
  ({ intervalDays, hourOffset, isDue }) => {
    const card = createTestCard({
      intervalDays,
      dueAt: addHours(TEST_NOW, hourOffset).toISOString(),
    });
    expect(createDuePredicate(TEST_NOW)(card)).toBe(isDue);
  },
);

test('a card answered early on a 25-hour day is not due again at once', () => {
  const now = new Date(2027, 10, 7, 0, 30);
  expect(createDuePredicate(now)(applyInterval(createTestCard(), 1, now))).toBe(false);
});

test('the review state counts as learning', () => {
  expect(getWordStatus(createTestCard({ intervalDays: 7 }))).toBe('learning');
});

test('an unscheduled card counts as new', () => {
  expect(getWordStatus(createUnscheduledCard('garden-noun', TEST_NOW))).toBe('new');
});
