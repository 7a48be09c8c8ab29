import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type ExamProgress, isExamPlanActive } from '../../domain/progress/examPlan';
import { EXAM_STATUS_NAMES } from '../../i18n/labels';
import { Badge } from '../core/Badge';
import { Card } from '../core/Card';
import { ProgressBar } from '../core/ProgressBar';
import { Column, Row } from '../core/Stack';
import { Statistic } from '../core/Statistic';

/** A plan that is not saved yet has a pace, but no status. */
export function ExamProgressCard({
  progress,
  isSaved,
}: {
  progress: ExamProgress;
  isSaved: boolean;
}): ReactElement {
  const { t } = useLingui();
  const { status, wordsPerDay, remainingWordCount, remainingDayCount, completedRatio } = progress;
  return (
    <Card>
      <Row isWrapping align="flex-start">
        {isExamPlanActive(status) && (
          <Statistic
            value={wordsPerDay}
            label={t`${plural(wordsPerDay, { one: 'word a day', other: 'words a day' })}`}
          />
        )}
        <Statistic
          value={remainingWordCount}
          label={t`${plural(remainingWordCount, { one: 'word left', other: 'words left' })}`}
        />
        <Statistic
          value={remainingDayCount}
          label={t`${plural(remainingDayCount, { one: 'day left', other: 'days left' })}`}
        />
      </Row>
      {isSaved && (
        <Row gap="md">
          <Column isFlexible>
            <ProgressBar ratio={completedRatio} label={t`Exam plan`} />
          </Column>
          <Badge
            text={t(EXAM_STATUS_NAMES[status])}
            color={status === 'behind' || status === 'expired' ? 'warning' : 'primaryText'}
          />
        </Row>
      )}
    </Card>
  );
}
