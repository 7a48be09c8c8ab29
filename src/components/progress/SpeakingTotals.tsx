import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { SpeakingSummary } from '../../domain/progress/progressSummary';
import { Row } from '../core/Stack';
import { Statistic } from '../core/Statistic';
import { Sparkline } from './Sparkline';

const TREND_DAY_COUNT = 7;

export function SpeakingTotals({
  summary: { averageScore, attemptCount, days },
}: {
  summary: SpeakingSummary;
}): ReactElement {
  const { t } = useLingui();
  const trend = days
    .slice(0, TREND_DAY_COUNT)
    .map((day) => day.averageScore)
    .reverse();
  return (
    <Row isWrapping align="flex-start">
      <Statistic value={averageScore} label={t`average score`} />
      <Statistic
        value={attemptCount}
        label={t`${plural(attemptCount, { one: 'attempt', other: 'attempts' })}`}
      />
      {trend.length > 1 && <Sparkline values={trend} />}
    </Row>
  );
}
