import { createTestCard } from '../../../test/support/cardFixtures';
import { TEST_NOW } from '../../../test/support/testTime';
import { calculateDueDelay } from './dueTime';
import { applyInterval } from './reviewCard';

test.each([
  [0, 0, 'now'],
  [10 / 1440, 10, 'minute'],
  [1, 1, 'day'],
  [90, 3, 'month'],
  [1100, 3, 'year'],
])('an interval of %d days is described as %i with the unit %s', (intervalDays, count, unit) => {
  expect(
    calculateDueDelay(applyInterval(createTestCard(), intervalDays, TEST_NOW), TEST_NOW),
  ).toEqual({ count, unit });
});
