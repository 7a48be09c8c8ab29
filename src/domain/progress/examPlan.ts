import * as z from 'zod/mini';

import { getDayNumber, localDateSchema } from '../common/dates';
import { countSchema } from '../common/schemas';
import type { CardsByWordId } from '../review/reviewCard';
import { listNewWordIds, type StudyFilter } from '../review/studyQueue';
import { compareLevels, type Level, LEVELS, listLevelRange } from '../words/level';
import type { WordBank } from '../words/wordBank';

export const examPlanSchema = z.object({
  target: z.enum([...LEVELS, 'core3000', 'common5000']),
  examDate: localDateSchema,
  startDate: localDateSchema,
  /** The study level on `startDate`. A level target counts no word below it. */
  startLevel: z.enum(LEVELS),
  /** The number of target words that were still new on `startDate`. */
  startWordCount: countSchema,
});

export type ExamPlan = z.infer<typeof examPlanSchema>;
export type ExamTarget = ExamPlan['target'];
export type ExamStatus = 'onTrack' | 'behind' | 'complete' | 'expired';

export interface ExamContext {
  wordBank: WordBank;
  cards: CardsByWordId;
  today: string;
}

export interface ExamProgress {
  status: ExamStatus;
  remainingWordCount: number;
  remainingDayCount: number;
  wordsPerDay: number;
  completedRatio: number;
}

export function isExamPlanActive(status: ExamStatus): boolean {
  return status === 'onTrack' || status === 'behind';
}

export function getExamFilter(target: ExamTarget, startLevel: Level): StudyFilter {
  if (target === 'core3000' || target === 'common5000') return { levels: LEVELS, list: target };
  const lowestLevel = compareLevels(startLevel, target) < 0 ? startLevel : target;
  return { levels: listLevelRange(lowestLevel, target), list: 'all' };
}

function countRemainingWords(
  target: ExamTarget,
  startLevel: Level,
  { wordBank, cards }: ExamContext,
): number {
  return listNewWordIds({ wordBank, cards, isUnlocked: true }, getExamFilter(target, startLevel))
    .length;
}

export function createExamPlan(
  choice: Pick<ExamPlan, 'target' | 'examDate' | 'startLevel'>,
  context: ExamContext,
): ExamPlan {
  const startWordCount = countRemainingWords(choice.target, choice.startLevel, context);
  return { ...choice, startDate: context.today, startWordCount };
}

/** A learner is on track who has kept the plan's even pace up to the end of yesterday. */
function getExamStatus(
  plan: ExamPlan,
  remainingWordCount: number,
  remainingDayCount: number,
): ExamStatus {
  if (remainingWordCount === 0) return 'complete';
  if (remainingDayCount === 0) return 'expired';
  const totalDayCount = getDayNumber(plan.examDate) - getDayNumber(plan.startDate);
  const expectedRemainingCount = Math.ceil(
    (plan.startWordCount * remainingDayCount) / totalDayCount,
  );
  return remainingWordCount <= expectedRemainingCount ? 'onTrack' : 'behind';
}

export function calculateExamProgress(plan: ExamPlan, context: ExamContext): ExamProgress {
  const remainingWordCount = countRemainingWords(plan.target, plan.startLevel, context);
  const remainingDayCount = Math.max(0, getDayNumber(plan.examDate) - getDayNumber(context.today));
  return {
    status: getExamStatus(plan, remainingWordCount, remainingDayCount),
    remainingWordCount,
    remainingDayCount,
    wordsPerDay: Math.ceil(remainingWordCount / Math.max(1, remainingDayCount)),
    completedRatio: Math.max(0, 1 - remainingWordCount / Math.max(1, plan.startWordCount)),
  };
}
