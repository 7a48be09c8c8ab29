import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../core/Button';
import { Card } from '../core/Card';
import { ProgressRing } from '../core/ProgressRing';
import { Row } from '../core/Stack';
import { Statistic } from '../core/Statistic';

interface TodayCardProps {
  learnedCount: number;
  dailyGoal: number;
  dueCount: number;
  /** Today's part of a backlog, or null when there is no backlog. */
  reviewQuota: number | null;
  newCount: number;
  onReview: () => void;
  onLearn: () => void;
  notice: ReactNode;
}

export function TodayCard({
  learnedCount,
  dailyGoal,
  dueCount,
  reviewQuota,
  newCount,
  onReview,
  onLearn,
  notice,
}: TodayCardProps): ReactElement {
  const { t } = useLingui();
  const dueTotal = useFormatters().formatNumber(dueCount);
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing
          size="small"
          ratio={learnedCount / dailyGoal}
          valueText={
            learnedCount > dailyGoal ? String(learnedCount) : `${learnedCount}/${dailyGoal}`
          }
          caption={t({ message: 'today', comment: 'Inside a small ring: at most 6 letters.' })}
          label={t`Daily goal: ${learnedCount} of ${dailyGoal} new words`}
        />
        <Row isFlexible isWrapping align="flex-start">
          {reviewQuota ? (
            <Statistic value={reviewQuota} label={t`today, of ${dueTotal} due`} />
          ) : (
            <Statistic
              value={dueCount}
              label={t`${plural(dueCount, { one: 'review due', other: 'reviews due' })}`}
            />
          )}
          <Statistic
            value={newCount}
            label={t`${plural(newCount, { one: 'new word', other: 'new words' })}`}
          />
        </Row>
      </Row>
      <Row isWrapping>
        <Button isFlexible label={t`Review due`} isDisabled={dueCount === 0} onPress={onReview} />
        <Button
          isFlexible
          label={t`Learn new`}
          variant={dueCount === 0 ? 'primary' : 'secondary'}
          isDisabled={newCount === 0}
          onPress={onLearn}
        />
      </Row>
      {notice}
    </Card>
  );
}
