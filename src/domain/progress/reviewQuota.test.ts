import { calculateReviewQuota } from './reviewQuota';

test.each([
  { dueCount: 50, reviewedTodayCount: 0, dailyGoal: 10, expected: null },
  { dueCount: 400, reviewedTodayCount: 20, dailyGoal: 10, expected: 30 },
  { dueCount: 400, reviewedTodayCount: 70, dailyGoal: 10, expected: 0 },
  { dueCount: 400, reviewedTodayCount: 0, dailyGoal: 30, expected: 150 },
  { dueCount: 3, reviewedTodayCount: 70, dailyGoal: 10, expected: null },
])(
  '$dueCount due after $reviewedTodayCount reviews with a goal of $dailyGoal gives $expected',
  ({ expected, ...load }) => {
    expect(calculateReviewQuota(load)).toBe(expected);
  },
);
