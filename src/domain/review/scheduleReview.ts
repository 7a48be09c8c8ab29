import { MS_PER_DAY, MS_PER_MINUTE } from '../common/dates';
import {
  applyInterval,
  createDuePredicate,
  MAXIMUM_INTERVAL_DAYS,
  MINIMUM_EASE_FACTOR,
  type ReviewCard,
} from './reviewCard';

const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 3;
const LAPSE_INTERVAL_DAYS = (10 * MS_PER_MINUTE) / MS_PER_DAY;
const LAPSE_EASE_PENALTY = 0.2;

function getNextInterval({ intervalDays, easeFactor }: ReviewCard): number {
  if (intervalDays < FIRST_INTERVAL_DAYS) return FIRST_INTERVAL_DAYS;
  if (intervalDays < SECOND_INTERVAL_DAYS) return SECOND_INTERVAL_DAYS;
  return Math.min(intervalDays * easeFactor, MAXIMUM_INTERVAL_DAYS);
}

function applyLapse(card: ReviewCard, now: Date): ReviewCard {
  const reducedEase = Number((card.easeFactor - LAPSE_EASE_PENALTY).toFixed(2));
  const easeFactor = Math.max(reducedEase, MINIMUM_EASE_FACTOR);
  return applyInterval({ ...card, easeFactor, lapses: card.lapses + 1 }, LAPSE_INTERVAL_DAYS, now);
}

/** Simplified SM-2. Only a new or due card advances, so repetition in one sitting masters nothing. */
export function scheduleReview(card: ReviewCard, isCorrect: boolean, now: Date): ReviewCard {
  const timestamp = now.toISOString();
  const reviewedCard = { ...card, lastReviewedAt: timestamp, updatedAt: timestamp };
  if (!isCorrect) return applyLapse(reviewedCard, now);

  const isDue = createDuePredicate(now);
  const canAdvance = card.state === 'new' || isDue(card);
  return canAdvance ? applyInterval(reviewedCard, getNextInterval(card), now) : reviewedCard;
}
