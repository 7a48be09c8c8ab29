import {
  getCardState,
  MAXIMUM_INTERVAL_DAYS,
  MINIMUM_EASE_FACTOR,
  type ReviewCard,
} from '../review/reviewCard';
import type { RowCodec } from './row';

const TIMESTAMP_LENGTH = 24;

function isTimestamp(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    value.length === TIMESTAMP_LENGTH &&
    !Number.isNaN(Date.parse(value))
  );
}

function isNumberInRange(value: unknown, minimum: number, maximum: number): value is number {
  return typeof value === 'number' && value >= minimum && value <= maximum;
}

/** Validates without zod, because launch decodes one row per studied word. */
export const cardRowCodec: RowCodec<ReviewCard> = {
  encodeRow: (card) => [
    card.wordId,
    card.updatedAt,
    card.easeFactor,
    card.intervalDays,
    card.dueAt,
    card.lapses,
    card.lastReviewedAt,
  ],
  decodeRow(row) {
    const {
      0: wordId,
      1: updatedAt,
      2: easeFactor,
      3: intervalDays,
      4: dueAt,
      5: lapses,
      6: lastReviewedAt,
    } = row;
    const isValid =
      typeof wordId === 'string' &&
      isTimestamp(updatedAt) &&
      isTimestamp(dueAt) &&
      (lastReviewedAt === null || isTimestamp(lastReviewedAt)) &&
      isNumberInRange(easeFactor, MINIMUM_EASE_FACTOR, Infinity) &&
      isNumberInRange(intervalDays, 0, MAXIMUM_INTERVAL_DAYS) &&
      isNumberInRange(lapses, 0, Infinity);
    if (!isValid) return null;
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
