import type { DailyStat } from '../progress/dailyStat';
import type { RowCodec } from './row';
import { isCount, isLocalDate, isTimestamp } from './rowGuards';

export const dailyStatRowCodec: RowCodec<DailyStat> = {
  encodeRow: (stat) => [
    stat.id,
    stat.updatedAt,
    stat.date,
    stat.answers,
    stat.newWords,
    stat.reviews,
    stat.speakingAttempts,
    stat.speakingScoreSum,
  ],

  decodeRow([id, updatedAt, date, answers, newWords, reviews, speakingAttempts, speakingScoreSum]) {
    const isValid =
      typeof id === 'string' &&
      isTimestamp(updatedAt) &&
      isLocalDate(date) &&
      isCount(answers) &&
      isCount(newWords) &&
      isCount(reviews) &&
      isCount(speakingAttempts) &&
      isCount(speakingScoreSum);
    return isValid
      ? { id, date, answers, newWords, reviews, speakingAttempts, speakingScoreSum, updatedAt }
      : null;
  },
};
