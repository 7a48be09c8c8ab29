import { formatLocalDate } from '../common/dates';

export interface DailyCounts {
  /** Every answer, in tests and article quizzes too. */
  answers: number;
  newWords: number;
  reviews: number;
  speakingAttempts: number;
  speakingScoreSum: number;
}

/** The counts of one device on one local date. Totals are sums over devices. */
export interface DailyStat extends DailyCounts {
  id: string;
  date: string;
  updatedAt: string;
}

type DailyStatsById = ReadonlyMap<string, DailyStat>;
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

/** Returns the stat of `counterId` for the local date of `now`, with `increments` added. */
export function incrementDailyStat(
  dailyStats: DailyStatsById,
  increments: Partial<DailyCounts>,
  counterId: string,
  now: Date,
): DailyStat {
  const date = formatLocalDate(now);
  const id = `${date}/${counterId}`;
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
