import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';

import { GradientHeader } from '../../components/core/GradientHeader';
import { Notice } from '../../components/core/Notice';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { Row } from '../../components/core/Stack';
import { Statistic } from '../../components/core/Statistic';
import { StreakButton } from '../../components/core/StreakButton';
import { TextButton } from '../../components/core/TextButton';
import { LevelBarChart } from '../../components/progress/LevelBarChart';
import { SpeakingTotals } from '../../components/progress/SpeakingTotals';
import { SummaryCard } from '../../components/progress/SummaryCard';
import { WeekCard } from '../../components/progress/WeekCard';
import { sumNumbers } from '../../domain/common/arrays';
import { calculateBestStreak } from '../../domain/progress/calculateStreak';
import {
  countWordsByLevel,
  listWeekDays,
  summarizeSpeaking,
} from '../../domain/progress/progressSummary';
import { useActivity } from '../../hooks/useActivity';
import { useAppStores } from '../../hooks/useAppStores';
import { useToday } from '../../hooks/useNow';
import { useCardCollection } from '../../hooks/useRecords';
import type { TabScreenProps } from '../../navigation/routeTypes';

export function ProgressTabScreen({ navigation }: TabScreenProps<'Progress'>): ReactElement {
  const { t } = useLingui();
  const { actions } = useAppStores();
  const { wordBank, cards } = useCardCollection();
  const { countsByDate, todayCounts, studyDates, streak } = useActivity();
  const today = useToday();
  const levels = useMemo(() => countWordsByLevel(wordBank, cards), [wordBank, cards]);
  const speaking = summarizeSpeaking(countsByDate);
  const bestStreak = calculateBestStreak(studyDates);
  const openFlashcardProgress = (): void => navigation.navigate('FlashcardProgress');

  function openSpeakingMode(): void {
    actions.updateSetting('quizMode', 'speak');
    navigation.navigate('Study');
  }

  return (
    <ScrollScreen
      header={
        <GradientHeader
          title={t`Progress`}
          subtitle={
            bestStreak === 0
              ? t`Start a streak today`
              : t`${plural(bestStreak, { one: 'Best streak: # day', other: 'Best streak: # days' })}`
          }
          actions={<StreakButton streak={streak} onPress={openFlashcardProgress} />}
        >
          <WeekCard days={listWeekDays(countsByDate, today)} today={today} />
        </GradientHeader>
      }
    >
      <SummaryCard
        title={t`Flashcard Progress`}
        icon="albums"
        color="A1"
        onPress={openFlashcardProgress}
      >
        <Row isWrapping align="flex-start">
          <Statistic value={todayCounts.newWords} label={t`learned today`} />
          <Statistic value={streak} label={t`day streak`} />
          <Statistic
            value={sumNumbers(levels.map((level) => level.mastered))}
            label={t`mastered`}
          />
        </Row>
        <LevelBarChart levels={levels} />
        {levels.every(({ learning, mastered }) => learning + mastered === 0) && (
          <Notice icon="sparkles" message={t`These bars grow with every word you learn.`}>
            <TextButton label={t`Go to Study`} onPress={() => navigation.navigate('Study')} />
          </Notice>
        )}
      </SummaryCard>
      <SummaryCard
        title={t`Speaking Progress`}
        icon="mic"
        color="C2"
        onPress={() => navigation.navigate('SpeakingProgress')}
      >
        {speaking.attemptCount > 0 ? (
          <SpeakingTotals summary={speaking} />
        ) : (
          <Notice
            icon="chatbubble-ellipses"
            color="C2"
            message={t`Say a sentence to get your first score.`}
          >
            <TextButton color="C2" label={t`Try speaking`} onPress={openSpeakingMode} />
          </Notice>
        )}
      </SummaryCard>
    </ScrollScreen>
  );
}
