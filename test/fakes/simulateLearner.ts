import { getItemAt } from '../../src/domain/common/arrays';
import { formatLocalDate, MS_PER_DAY } from '../../src/domain/common/dates';
import { pickRandomIndex } from '../../src/domain/common/random';
import { type DailyStat, ZERO_COUNTS } from '../../src/domain/progress/dailyStat';
import type { QuizAnswer } from '../../src/domain/quiz/quizAnswer';
import type { RecordLists } from '../../src/domain/records/records';
import { createCard, type ReviewCard } from '../../src/domain/review/reviewCard';
import { scheduleReview } from '../../src/domain/review/scheduleReview';
import type { SpeakingAttempt } from '../../src/domain/speaking/speakingAttempt';
import { createAudioKey } from '../../src/domain/words/audioKey';
import type { WordBank } from '../../src/domain/words/wordBank';
import { createSeededRandom } from './seededRandom';

const CORRECT_RATIO = 0.85;
const DUE_SAMPLE_SIZE = 8;
const MAXIMUM_ANSWER_GAP_MS = 10_000;

export interface LearnerProfile {
  wordIds: readonly string[];
  dayCount: number;
  answerCount: number;
  attemptCount: number;
  /** When the last study day starts. */
  lastSessionAt: Date;
}

type SimulatedRecords = Pick<RecordLists, 'cards' | 'dailyStats' | 'answers' | 'attempts'>;

/** Three years of daily study that reach every word. */
export function createLongTermProfile(wordBank: WordBank, lastSessionAt: Date): LearnerProfile {
  return {
    wordIds: wordBank.listWordIds({}),
    dayCount: 1095,
    answerCount: 100_000,
    attemptCount: 10_000,
    lastSessionAt,
  };
}

/** Spreads the profile's new words, reviews and attempts evenly over its days. */
export function simulateLearner(wordBank: WordBank, profile: LearnerProfile): SimulatedRecords {
  const { wordIds, dayCount, answerCount, attemptCount, lastSessionAt } = profile;
  const random = createSeededRandom();
  const cards = new Map<string, ReviewCard>();
  const dailyStats: DailyStat[] = [];
  const answers: QuizAnswer[] = [];
  const attempts: SpeakingAttempt[] = [];
  let now = lastSessionAt;

  const createUuid = (): string =>
    '00000000-0000-4000-8000-000000000000'.replace(/0/g, () =>
      pickRandomIndex(16, random).toString(16),
    );
  const pickStudiedWordId = (): string => getItemAt(wordIds, pickRandomIndex(cards.size, random));
  const deviceId = createUuid();

  /** Approximates the due queue with the most overdue of a few random cards. */
  function pickDueWordId(): string {
    const getDueAt = (wordId: string): string => cards.get(wordId)?.dueAt ?? '';
    return Array.from({ length: DUE_SAMPLE_SIZE }, pickStudiedWordId).reduce(
      (earliestId, wordId) => (getDueAt(wordId) < getDueAt(earliestId) ? wordId : earliestId),
    );
  }

  function advanceClock(stat: DailyStat): string {
    now = new Date(now.getTime() + pickRandomIndex(MAXIMUM_ANSWER_GAP_MS, random));
    stat.updatedAt = now.toISOString();
    return stat.updatedAt;
  }

  function answerWord(wordId: string, stat: DailyStat): void {
    const updatedAt = advanceClock(stat);
    const correct = random() < CORRECT_RATIO;
    stat.answers += 1;
    stat[cards.has(wordId) ? 'reviews' : 'newWords'] += 1;
    cards.set(wordId, scheduleReview(cards.get(wordId) ?? createCard(wordId, now), correct, now));
    answers.push({
      id: createUuid(),
      wordId,
      mode: 'wt',
      correct,
      answeredAt: updatedAt,
      localDate: stat.date,
      updatedAt,
    });
  }

  /** Says an example in full, or without its last word. */
  function speakExample(stat: DailyStat): void {
    const updatedAt = advanceClock(stat);
    const [, target] = wordBank.getWord(pickStudiedWordId()).examples;
    const spokenText = target.replace(/[^\w ]/g, '');
    const recognized = random() < 0.4 ? spokenText : spokenText.replace(/ \w+$/, '');
    const score = Math.round((100 * recognized.length) / spokenText.length);
    stat.speakingAttempts += 1;
    stat.speakingScoreSum += score;
    attempts.push({
      id: createUuid(),
      sentenceId: createAudioKey(target),
      target,
      recognized,
      score,
      at: updatedAt,
      localDate: stat.date,
      updatedAt,
    });
  }

  for (let dayNumber = 1; dayNumber <= dayCount; dayNumber += 1) {
    now = new Date(lastSessionAt.getTime() - (dayCount - dayNumber) * MS_PER_DAY);
    const date = formatLocalDate(now);
    const stat = { id: `${date}/${deviceId}`, date, ...ZERO_COUNTS, updatedAt: now.toISOString() };
    // The lag makes some days longer than others.
    const lag = dayNumber === dayCount ? 0 : random() * 0.7;
    const completedRatio = (dayNumber - lag) / dayCount;
    while (cards.size < wordIds.length * completedRatio)
      answerWord(getItemAt(wordIds, cards.size), stat);
    while (answers.length < answerCount * completedRatio) answerWord(pickDueWordId(), stat);
    while (attempts.length < attemptCount * completedRatio) speakExample(stat);
    dailyStats.push(stat);
  }
  return { cards: [...cards.values()], dailyStats, answers, attempts };
}
