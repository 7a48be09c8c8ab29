import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

import { MS_PER_MINUTE } from '../common/dates';
import { type CardsByWordId, createDuePredicate, type ReviewCard } from './reviewCard';

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

export interface DueDelay {
  unit: 'now' | 'minute' | 'day' | 'month' | 'year';
  count: number;
}

export function calculateDueDelay(card: ReviewCard, now: Date): DueDelay {
  const isDue = createDuePredicate(now);
  if (isDue(card)) return { unit: 'now', count: 0 };
  const dueDate = new Date(card.dueAt);
  if (card.intervalDays < 1) {
    return {
      unit: 'minute',
      count: Math.max(1, Math.round((dueDate.getTime() - now.getTime()) / MS_PER_MINUTE)),
    };
  }
  const dayCount = Math.max(1, differenceInCalendarDays(dueDate, now));
  if (dayCount < 2 * DAYS_PER_MONTH) return { unit: 'day', count: dayCount };
  if (dayCount < 2 * DAYS_PER_YEAR)
    return { unit: 'month', count: Math.round(dayCount / DAYS_PER_MONTH) };
  return { unit: 'year', count: Math.round(dayCount / DAYS_PER_YEAR) };
}

/** Returns when the counts next change: at midnight, or earlier if a card becomes due. */
export function findNextRefreshTime(cards: CardsByWordId, now: Date): Date {
  const isDue = createDuePredicate(now);
  let refreshAt = startOfDay(addDays(now, 1)).toISOString();
  cards.forEach((card) => {
    if (card.dueAt < refreshAt && !isDue(card)) refreshAt = card.dueAt;
  });
  return new Date(refreshAt);
}
