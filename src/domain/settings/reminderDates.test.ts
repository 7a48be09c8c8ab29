import { listReminderDates } from './reminderDates';

test('a time that has passed today starts tomorrow', () => {
  expect(listReminderDates('08:00', false, new Date(2027, 0, 9, 12))[0]).toEqual(
    new Date(2027, 0, 10, 8),
  );
});

test('reminders keep their local time across daylight saving', () => {
  const hours = listReminderDates('19:00', false, new Date(2027, 2, 1)).map((date) =>
    date.getHours(),
  );
  expect(new Set(hours)).toEqual(new Set([19]));
});
