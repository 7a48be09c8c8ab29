import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StudyNotice } from '../../components/study/StudyNotice';
import { TodayCard } from '../../components/study/TodayCard';
import { calculateReviewQuota } from '../../domain/progress/reviewQuota';
import type { StudyFilter, StudyOverview } from '../../domain/review/studyQueue';
import { useActivity } from '../../hooks/useActivity';
import { useIsUnlocked, useSetting } from '../../hooks/useRecords';
import type { RootNavigation } from '../../navigation/routeTypes';

interface TodaySectionProps {
  overview: StudyOverview;
  filter: StudyFilter;
  onClearFilter: () => void;
}

export function TodaySection({ overview, filter, onClearFilter }: TodaySectionProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isUnlocked = useIsUnlocked();
  const { todayCounts, countsByDate } = useActivity();
  const dailyGoal = useSetting('dailyGoal');
  const mode = useSetting('quizMode');
  const { dueCount, newCount } = overview;
  const reviewQuota = calculateReviewQuota({
    dueCount,
    reviewedTodayCount: todayCounts.reviews,
    dailyGoal,
  });

  return (
    <TodayCard
      learnedCount={todayCounts.newWords}
      dailyGoal={dailyGoal}
      dueCount={dueCount}
      reviewQuota={reviewQuota}
      newCount={newCount}
      onReview={() => navigation.navigate('Session', { source: { kind: 'review', filter }, mode })}
      onLearn={() => navigation.navigate('Session', { source: { kind: 'learn', filter }, mode })}
      notice={
        <StudyNotice
          overview={overview}
          isUnlocked={isUnlocked}
          hasStudied={[...countsByDate.values()].some(({ newWords }) => newWords > 0)}
          isGoalReached={todayCounts.newWords >= dailyGoal}
          isReviewQuotaDone={reviewQuota === 0}
          onClearFilter={onClearFilter}
          onUnlock={() => navigation.navigate('Unlock')}
        />
      }
    />
  );
}
