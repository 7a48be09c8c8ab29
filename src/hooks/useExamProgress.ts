import { useMemo } from 'react';

import {
  calculateExamProgress,
  type ExamContext,
  type ExamProgress,
} from '../domain/progress/examPlan';
import { useToday } from './useNow';
import { useCardCollection, useSetting } from './useRecords';

export function useExamContext(): ExamContext {
  const { wordBank, cards } = useCardCollection();
  const today = useToday();
  return useMemo(() => ({ wordBank, cards, today }), [wordBank, cards, today]);
}

/** Returns the progress of the saved plan, or null without one. */
export function useExamProgress(): ExamProgress | null {
  const plan = useSetting('examPlan');
  const context = useExamContext();
  return useMemo(() => plan && calculateExamProgress(plan, context), [plan, context]);
}
