import { getISODay } from 'date-fns/getISODay';

import { compareStrings, sumNumbers } from '../common/arrays';
import { addCalendarDays, parseLocalDate } from '../common/dates';
import { type CardsByWordId, getWordStatus, type WordStatus } from '../review/reviewCard';
import { type Level, LEVELS } from '../words/level';
import type { WordBank } from '../words/wordBank';
import { type CountsByDate, type DailyCounts, ZERO_COUNTS } from './dailyStat';

const DAYS_PER_WEEK = 7;

export type LevelProgress = { level: Level } & Record<WordStatus, number>;
export type DayActivity = { date: string } & DailyCounts;

export interface SpeakingDay {
  date: string;
  attemptCount: number;
  averageScore: number;
}

export interface SpeakingSummary {
  attemptCount: number;
  averageScore: number;
  /** The days with an attempt, newest first. */
  days: SpeakingDay[];
}

export function countWordsByLevel(wordBank: WordBank, cards: CardsByWordId): LevelProgress[] {
  return LEVELS.map((level) => {
    const progress = { level, new: 0, learning: 0, mastered: 0 };
    for (const wordId of wordBank.listWordIds({ levels: [level] })) {
      progress[getWordStatus(cards.get(wordId))] += 1;
    }
    return progress;
  });
}

/** Lists `dayCount` days that end on `lastDate`, oldest first, with zeros for missed days. */
export function listRecentDays(
  countsByDate: CountsByDate,
  lastDate: string,
  dayCount: number,
): DayActivity[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addCalendarDays(lastDate, index + 1 - dayCount);
    return { date, ...(countsByDate.get(date) ?? ZERO_COUNTS) };
  });
}

/** Lists Monday to Sunday of the week that contains `today`. */
export function listWeekDays(countsByDate: CountsByDate, today: string): DayActivity[] {
  const sunday = addCalendarDays(today, DAYS_PER_WEEK - getISODay(parseLocalDate(today)));
  return listRecentDays(countsByDate, sunday, DAYS_PER_WEEK);
}

export function listStudyDates(countsByDate: CountsByDate): string[] {
  return [...countsByDate].filter(([, counts]) => counts.answers > 0).map(([date]) => date);
}

export function summarizeSpeaking(countsByDate: CountsByDate): SpeakingSummary {
  const speakingDays = [...countsByDate].filter(([, counts]) => counts.speakingAttempts > 0);
  const attemptCount = sumNumbers(speakingDays.map(([, counts]) => counts.speakingAttempts));
  const scoreSum = sumNumbers(speakingDays.map(([, counts]) => counts.speakingScoreSum));
  return {
    attemptCount,
    averageScore: attemptCount === 0 ? 0 : Math.round(scoreSum / attemptCount),
    days: speakingDays
      .map(([date, counts]) => ({
        date,
        attemptCount: counts.speakingAttempts,
        averageScore: Math.round(counts.speakingScoreSum / counts.speakingAttempts),
      }))
      .sort((first, second) => compareStrings(second.date, first.date)),
  };
}
