import { calculateBestStreak, calculateStreak } from './calculateStreak';

test.each([
  ['no study', [], '2027-01-09', 0],
  ['a run that ends today', ['2027-01-08', '2027-01-09'], '2027-01-09', 2],
  ['a run that ends yesterday', ['2027-01-07', '2027-01-08'], '2027-01-09', 2],
  ['a missed day', ['2027-01-06', '2027-01-07'], '2027-01-09', 0],
  ['study after a missed day', ['2027-01-06', '2027-01-07', '2027-01-09'], '2027-01-09', 1],
  ['unsorted and repeated dates', ['2027-01-01', '2026-12-31', '2027-01-01'], '2027-01-01', 2],
  ['the start of daylight saving', ['2027-03-13', '2027-03-14', '2027-03-15'], '2027-03-15', 3],
  ['travel to an earlier date', ['2027-01-09', '2027-01-10'], '2027-01-09', 2],
])('%s gives the expected streak', (_description, studyDates, today, expectedStreak) => {
  expect(calculateStreak(studyDates, today)).toBe(expectedStreak);
});

test('the best streak can lie in the past', () => {
  expect(calculateBestStreak(['2026-05-01', '2026-05-02', '2027-01-09'])).toBe(2);
});
