import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ExamProgress } from '../../domain/progress/examPlan';
import { Notice } from '../core/Notice';
import { TextButton } from '../core/TextButton';

const DEMANDING_WORDS_PER_DAY = 50;

interface ExamPlanAdviceProps {
  progress: ExamProgress;
  isSaved: boolean;
  dailyGoal: number;
  onRestart: () => void;
  onSetDailyGoal: (wordCount: number) => void;
}

export function ExamPlanAdvice({
  progress: { status, wordsPerDay },
  isSaved,
  dailyGoal,
  onRestart,
  onSetDailyGoal,
}: ExamPlanAdviceProps): ReactElement | null {
  const { t } = useLingui();
  if (status === 'expired') {
    return <Notice icon="calendar" color="warning" message={t`Choose a date after today.`} />;
  }
  if (wordsPerDay > DEMANDING_WORDS_PER_DAY) {
    return (
      <Notice
        icon="speedometer"
        color="warning"
        message={t`That is a lot for one day. Try a later date or a smaller target.`}
      />
    );
  }
  if (status === 'behind') {
    return (
      <Notice
        icon="refresh"
        color="warning"
        message={t`At this new pace, you can still finish in time.`}
      >
        <TextButton color="warning" label={t`Restart from today`} onPress={onRestart} />
      </Notice>
    );
  }
  if (!isSaved || wordsPerDay <= dailyGoal) return null;
  return (
    <Notice
      icon="trophy"
      color="info"
      message={t`This plan needs more words than your daily goal.`}
    >
      <TextButton
        color="info"
        label={t`Set my goal to ${wordsPerDay}`}
        onPress={() => onSetDailyGoal(wordsPerDay)}
      />
    </Notice>
  );
}
