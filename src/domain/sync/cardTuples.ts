import { MS_PER_DAY } from '../common/dates';
import { cardRowCodec } from '../records/cardRowCodec';
import type { ReviewCard } from '../review/reviewCard';

/** The two offsets are 0 for most cards, so they compress to almost nothing. */
type CardTuple = [
  wordId: string,
  updatedTime: number,
  easeFactor: number,
  intervalDays: number,
  dueOffsetMs: number,
  lapses: number,
  reviewOffsetMs: number | null,
];

function calculateDueTime(updatedTime: number, intervalDays: number): number {
  return updatedTime + Math.round(intervalDays * MS_PER_DAY);
}

export function packCard(card: ReviewCard): CardTuple {
  const updatedTime = Date.parse(card.updatedAt);
  const dueOffsetMs = Date.parse(card.dueAt) - calculateDueTime(updatedTime, card.intervalDays);
  const reviewOffsetMs =
    card.lastReviewedAt === null ? null : Date.parse(card.lastReviewedAt) - updatedTime;
  return [
    card.wordId,
    updatedTime,
    card.easeFactor,
    card.intervalDays,
    dueOffsetMs,
    card.lapses,
    reviewOffsetMs,
  ];
}

/** Returns null if `tuple` is not a valid card. */
export function unpackCard(tuple: readonly unknown[]): ReviewCard | null {
  // `toJSON` gives null for an invalid time, and `decodeRow` validates every field.
  const [wordId, updatedTime, easeFactor, intervalDays, dueOffsetMs, lapses, reviewOffsetMs] =
    tuple as CardTuple;
  const dueAt = new Date(calculateDueTime(updatedTime, intervalDays) + dueOffsetMs).toJSON();
  const row = [wordId, new Date(updatedTime).toJSON(), easeFactor, intervalDays, dueAt, lapses];
  if (reviewOffsetMs === 0) return cardRowCodec.decodeRow(row);
  const lastReviewedAt =
    reviewOffsetMs === null ? null : new Date(updatedTime + reviewOffsetMs).toJSON();
  return cardRowCodec.decodeRow([...row, lastReviewedAt]);
}
