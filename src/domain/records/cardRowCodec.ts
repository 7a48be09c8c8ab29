import {
  getCardState,
  MAXIMUM_INTERVAL_DAYS,
  MINIMUM_EASE_FACTOR,
  type ReviewCard,
} from '../review/reviewCard';
import type { Row, RowCodec } from './row';
import { isCount, isNumberInRange, isTimestamp } from './rowGuards';

/** A row omits `lastReviewedAt` where it equals `updatedAt`, as it does after every answer. */
export const cardRowCodec: RowCodec<ReviewCard> = {
  encodeRow({ wordId, updatedAt, easeFactor, intervalDays, dueAt, lapses, lastReviewedAt }) {
    const row: Row = [wordId, updatedAt, easeFactor, intervalDays, dueAt, lapses];
    return lastReviewedAt === updatedAt ? row : [...row, lastReviewedAt];
  },

  // Destructuring by index avoids the iterator that an array pattern would create for every card.
  decodeRow({
    0: wordId,
    1: updatedAt,
    2: easeFactor,
    3: intervalDays,
    4: dueAt,
    5: lapses,
    6: reviewedAt,
  }) {
    const isValid =
      typeof wordId === 'string' &&
      isTimestamp(updatedAt) &&
      isNumberInRange(easeFactor, MINIMUM_EASE_FACTOR, Infinity) &&
      isNumberInRange(intervalDays, 0, MAXIMUM_INTERVAL_DAYS) &&
      isTimestamp(dueAt) &&
      isCount(lapses) &&
      (reviewedAt === undefined || reviewedAt === null || isTimestamp(reviewedAt));
    if (!isValid) return null;
    const lastReviewedAt = reviewedAt === undefined ? updatedAt : reviewedAt;
    return {
      wordId,
      state: getCardState(intervalDays),
      easeFactor,
      intervalDays,
      dueAt,
      lapses,
      lastReviewedAt,
      updatedAt,
    };
  },
};
