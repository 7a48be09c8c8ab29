import * as z from 'zod/mini';

import { formatLocalDate, localDateSchema, timestampSchema } from '../common/dates';
import { countSchema } from '../common/schemas';

/** The counts of one device on one local date. Totals are sums over devices. */
export const dailyStatSchema = z.object({
  id: z.string(),
  date: localDateSchema,
  /** Every answer, in tests and article quizzes too. */
  answers: countSchema,
  newWords: countSchema,
  reviews: countSchema,
  speakingAttempts: countSchema,
  speakingScoreSum: countSchema,
  updatedAt: timestampSchema,
});

export type DailyStat = z.infer<typeof dailyStatSchema>;
export type DailyCounts = Omit<DailyStat, 'id' | 'date' | 'updatedAt'>;
export type DailyStatsById = ReadonlyMap<string, DailyStat>;
export type CountsByDate = ReadonlyMap<string, DailyCounts>;

export const ZERO_COUNTS: DailyCounts = {
  answers: 0,
  newWords: 0,
  reviews: 0,
  speakingAttempts: 0,
  speakingScoreSum: 0,
};

function addCounts(first: DailyCounts, second: DailyCounts): DailyCounts {
  return {
    answers: first.answers + second.answers,
    newWords: first.newWords + second.newWords,
    reviews: first.reviews + second.reviews,
    speakingAttempts: first.speakingAttempts + second.speakingAttempts,
    speakingScoreSum: first.speakingScoreSum + second.speakingScoreSum,
  };
}

/** Returns the stat of `deviceId` for the local date of `now`, with `increments` added. */
export function incrementDailyStat(
  dailyStats: DailyStatsById,
  increments: Partial<DailyCounts>,
  deviceId: string,
  now: Date,
): DailyStat {
  const date = formatLocalDate(now);
  const id = `${date}/${deviceId}`;
  const counts = addCounts(dailyStats.get(id) ?? ZERO_COUNTS, { ...ZERO_COUNTS, ...increments });
  return { id, date, ...counts, updatedAt: now.toISOString() };
}

export function sumCountsByDate(dailyStats: DailyStatsById): CountsByDate {
  const countsByDate = new Map<string, DailyCounts>();
  dailyStats.forEach((stat) => {
    countsByDate.set(stat.date, addCounts(countsByDate.get(stat.date) ?? ZERO_COUNTS, stat));
  });
  return countsByDate;
}
