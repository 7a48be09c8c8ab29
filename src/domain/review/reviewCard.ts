import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { MS_PER_DAY } from '../common/dates';

export const MAXIMUM_INTERVAL_DAYS = 3650;
export const MINIMUM_EASE_FACTOR = 1.3;
export const WORD_STATUSES = ['new', 'learning', 'mastered'] as const;

const DEFAULT_EASE_FACTOR = 2.5;
const REVIEW_INTERVAL_DAYS = 3;
const MASTERED_INTERVAL_DAYS = 21;
/** Sync cannot express a deleted card, so a word leaves review by never becoming due. */
const UNSCHEDULED_DUE_AT = '9999-01-01T00:00:00.000Z';

export type CardState = 'new' | 'learning' | 'review' | 'mastered';
/** What the learner sees: the `review` state counts as learning. */
export type WordStatus = (typeof WORD_STATUSES)[number];

export interface ReviewCard {
  wordId: string;
  state: CardState;
  easeFactor: number;
  intervalDays: number;
  dueAt: string;
  lapses: number;
  lastReviewedAt: string | null;
  updatedAt: string;
}

export type CardsByWordId = ReadonlyMap<string, ReviewCard>;

export function getCardState(intervalDays: number): CardState {
  if (intervalDays === 0) return 'new';
  if (intervalDays < REVIEW_INTERVAL_DAYS) return 'learning';
  return intervalDays < MASTERED_INTERVAL_DAYS ? 'review' : 'mastered';
}

/** Creates a card that has never been answered and is due at once. */
export function createCard(wordId: string, now: Date): ReviewCard {
  return {
    wordId,
    state: 'new',
    easeFactor: DEFAULT_EASE_FACTOR,
    intervalDays: 0,
    dueAt: now.toISOString(),
    lapses: 0,
    lastReviewedAt: null,
    updatedAt: now.toISOString(),
  };
}

export function applyInterval(card: ReviewCard, intervalDays: number, now: Date): ReviewCard {
  const dueTime = now.getTime() + Math.round(intervalDays * MS_PER_DAY);
  return {
    ...card,
    state: getCardState(intervalDays),
    intervalDays,
    dueAt: new Date(dueTime).toISOString(),
  };
}

export function markCardKnown(card: ReviewCard, now: Date): ReviewCard {
  return applyInterval(card, MAXIMUM_INTERVAL_DAYS, now);
}

/** Creates a card that is equivalent to having no card. */
export function createUnscheduledCard(wordId: string, now: Date): ReviewCard {
  return { ...createCard(wordId, now), dueAt: UNSCHEDULED_DUE_AT };
}

export function isScheduled(card: ReviewCard): boolean {
  return card.dueAt !== UNSCHEDULED_DUE_AT;
}

/** False for a word that is only added to review, although its status is `learning`. */
export function hasBeenStudied(card: ReviewCard | undefined): boolean {
  return card !== undefined && card.state !== 'new';
}

export function getWordStatus(card: ReviewCard | undefined): WordStatus {
  if (!card || !isScheduled(card)) return 'new';
  return card.state === 'mastered' ? 'mastered' : 'learning';
}

/** A card whose interval is one day or more is due from the start of its local due date. */
export function createDuePredicate(now: Date): (card: ReviewCard) => boolean {
  const dayStart = startOfDay(now);
  // On a 25-hour day, a card answered in the first hour must not be due again at once.
  const dayEndTime = Math.min(addDays(dayStart, 1).getTime(), dayStart.getTime() + MS_PER_DAY);
  const dayEndTimestamp = new Date(dayEndTime).toISOString();
  const nowTimestamp = now.toISOString();
  return (card) =>
    card.dueAt <= nowTimestamp || (card.intervalDays >= 1 && card.dueAt < dayEndTimestamp);
}
