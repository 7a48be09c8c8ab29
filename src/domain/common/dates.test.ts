import { addCalendarDays, createTimestampAfter, formatLocalDate } from './dates';

test('a local date follows the device time zone, not UTC', () => {
  expect(formatLocalDate(new Date('2027-01-10T03:00:00Z'))).toBe('2027-01-09');
});

test('adding a day crosses the end of daylight saving', () => {
  expect(addCalendarDays('2027-11-07', 1)).toBe('2027-11-08');
});

test('a timestamp follows the previous one when the clock is behind', () => {
  expect(createTimestampAfter('2027-06-01T00:00:00.000Z', new Date('2027-01-01'))).toBe(
    '2027-06-01T00:00:00.001Z',
  );
});
