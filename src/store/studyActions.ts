import type { TestResult } from '../domain/assessment/testResult';
import { createTimestampAfter, formatLocalDate } from '../domain/common/dates';
import { type DailyCounts, type DailyStat, incrementDailyStat } from '../domain/progress/dailyStat';
import type { QuizMode } from '../domain/quiz/question';
import { getResetAt } from '../domain/records/progressReset';
import { PROGRESS_TYPES } from '../domain/records/records';
import { createCard } from '../domain/review/reviewCard';
import { scheduleReview } from '../domain/review/scheduleReview';
import type { SpokenResult } from '../domain/speaking/speakingAttempt';
import { createAudioKey } from '../domain/words/audioKey';
import type { Services } from '../services/services';
import type { RecordStore } from './recordStore';

export type Undo = () => void;

export interface StudyActions {
  /** Schedules the word and saves the answer. The result restores the card and the counts. */
  recordAnswer(wordId: string, mode: QuizMode, isCorrect: boolean): Undo;
  /** Counts an answer of a test or article quiz toward the streak, without a review card. */
  countUnscheduledAnswer(): void;
  recordSpeakingAttempt(result: SpokenResult): void;
  saveTestResult(result: Omit<TestResult, 'id' | 'at' | 'updatedAt'>): TestResult;
  resetProgress(): void;
}

export function createStudyActions(
  records: RecordStore,
  { clock, device }: Pick<Services, 'clock' | 'device'>,
): StudyActions {
  // Today's counts may be in an unreadable value; counting under a new id leaves them intact.
  const deviceId = records.status.getState().formatProblem
    ? device.createId()
    : device.getDeviceId();

  function incrementCounts(increments: Partial<DailyCounts>, now: Date): DailyStat {
    const { dailyStats, resets } = records.state.getState();
    // A reset starts new counters, so a backup from earlier that day adds to them.
    const counterId = `${deviceId}/${getResetAt(resets.values())}`;
    return incrementDailyStat(dailyStats, increments, counterId, now);
  }

  function createEventFields(now: Date): { id: string; at: string; updatedAt: string } {
    return { id: device.createId(), at: now.toISOString(), updatedAt: now.toISOString() };
  }

  return {
    recordAnswer(wordId, mode, isCorrect) {
      const now = clock.getNow();
      const { cards, dailyStats } = records.state.getState();
      const previousCard = cards.get(wordId);
      const askedCard = previousCard ?? createCard(wordId, now);
      // This review must win the sync merge even if the previous one came from a faster clock.
      const lastReviewedAt = createTimestampAfter(askedCard.lastReviewedAt, now);
      const card = { ...scheduleReview(askedCard, isCorrect, now), lastReviewedAt };
      const stat = incrementCounts(
        askedCard.state === 'new' ? { answers: 1, newWords: 1 } : { answers: 1, reviews: 1 },
        now,
      );
      const previousStat = dailyStats.get(stat.id);
      const { id, at, updatedAt } = createEventFields(now);
      const answer = {
        id,
        wordId,
        mode,
        correct: isCorrect,
        answeredAt: at,
        localDate: stat.date,
        updatedAt,
      };

      void records.commitChanges({ cards: [card], dailyStats: [stat], answers: [answer] });
      return () =>
        void records.commitChanges(
          {
            cards: previousCard ? [previousCard] : [],
            dailyStats: previousStat ? [previousStat] : [],
          },
          { cards: [card], dailyStats: [stat], answers: [answer] },
        );
    },

    countUnscheduledAnswer() {
      void records.commitChanges({ dailyStats: [incrementCounts({ answers: 1 }, clock.getNow())] });
    },

    recordSpeakingAttempt(result) {
      const now = clock.getNow();
      void records.commitChanges({
        attempts: [
          {
            ...result,
            ...createEventFields(now),
            sentenceId: createAudioKey(result.target),
            localDate: formatLocalDate(now),
          },
        ],
        dailyStats: [incrementCounts({ speakingAttempts: 1, speakingScoreSum: result.score }, now)],
      });
    },

    saveTestResult(result) {
      const testResult = { ...result, ...createEventFields(clock.getNow()) };
      void records.commitChanges({ testResults: [testResult] });
      return testResult;
    },

    resetProgress() {
      const state = records.state.getState();
      const latestUpdatedAt = [...PROGRESS_TYPES, 'resets' as const]
        .flatMap((type) => [...state[type].values()].map((record) => record.updatedAt))
        .sort()
        .at(-1);
      void records.commitChanges({
        resets: [
          { id: 'resetAt', updatedAt: createTimestampAfter(latestUpdatedAt, clock.getNow()) },
        ],
      });
    },
  };
}
