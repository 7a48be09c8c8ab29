import { SESSION_CARD_COUNT } from '../review/studyQueue';

const MINIMUM_DAILY_REVIEW_COUNT = 50;
const REVIEWS_PER_GOAL_WORD = 5;

interface ReviewLoad {
  dueCount: number;
  reviewedTodayCount: number;
  dailyGoal: number;
}

/** Returns how many of the due reviews remain for today, or null when all of them fit the day. */
export function calculateReviewQuota({
  dueCount,
  reviewedTodayCount,
  dailyGoal,
}: ReviewLoad): number | null {
  const dailyReviewCount = Math.max(MINIMUM_DAILY_REVIEW_COUNT, dailyGoal * REVIEWS_PER_GOAL_WORD);
  const remainingCount = Math.max(0, dailyReviewCount - reviewedTodayCount);
  // An excess of one session or less is not worth postponing.
  return dueCount > remainingCount + SESSION_CARD_COUNT ? remainingCount : null;
}
