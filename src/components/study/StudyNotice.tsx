import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { StudyOverview } from '../../domain/review/studyQueue';
import { Notice } from '../core/Notice';
import { TextButton } from '../core/TextButton';

interface StudyNoticeProps {
  overview: StudyOverview;
  isUnlocked: boolean;
  hasStudied: boolean;
  isGoalReached: boolean;
  isReviewQuotaDone: boolean;
  onClearFilter: () => void;
  onUnlock: () => void;
}

/** Explains the one state of the study queue that matters most now. */
export function StudyNotice({
  overview,
  isUnlocked,
  hasStudied,
  isGoalReached,
  isReviewQuotaDone,
  onClearFilter,
  onUnlock,
}: StudyNoticeProps): ReactElement | null {
  const { t } = useLingui();
  const unlockButton = !isUnlocked && (
    <TextButton label={t`Unlock everything`} onPress={onUnlock} />
  );

  if (overview.unfilteredNewCount === 0) {
    return (
      <Notice
        icon="trophy"
        message={
          isUnlocked
            ? t`You have started every word. Amazing!`
            : t`You have started all the free words.`
        }
      >
        {unlockButton}
      </Notice>
    );
  }
  if (overview.newCount === 0) {
    return (
      <Notice
        icon="funnel"
        message={
          isUnlocked
            ? t`No new words match this filter.`
            : t`No free words are left in this filter.`
        }
      >
        <TextButton label={t`Use all levels`} onPress={onClearFilter} />
        {unlockButton}
      </Notice>
    );
  }
  if (isReviewQuotaDone)
    return <Notice icon="cafe" message={t`Enough reviews for today. The rest can wait.`} />;
  if (isGoalReached) return <Notice icon="trophy" message={t`Daily goal reached. Well done!`} />;
  if (overview.dueCount > 0) return null;
  return hasStudied ? (
    <Notice icon="checkmark-done" message={t`Nothing to review right now.`} />
  ) : (
    <Notice icon="sparkles" message={t`Start with your first new words.`} />
  );
}
