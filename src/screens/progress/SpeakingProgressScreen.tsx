import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomSheet } from '../../components/core/BottomSheet';
import { Button } from '../../components/core/Button';
import { Card } from '../../components/core/Card';
import { GradientHeader } from '../../components/core/GradientHeader';
import { Column } from '../../components/core/Stack';
import { StatusMessage } from '../../components/core/StatusMessage';
import { SpeakingTotals } from '../../components/progress/SpeakingTotals';
import { SpeechResult } from '../../components/speaking/SpeechResult';
import { summarizeSpeaking } from '../../domain/progress/progressSummary';
import { assessSpeech, type SpeechAssessment } from '../../domain/speaking/assessSpeech';
import type { SpeakingAttempt } from '../../domain/speaking/speakingAttempt';
import { useActivity } from '../../hooks/useActivity';
import { useAppStores } from '../../hooks/useAppStores';
import { usePlayback } from '../../hooks/usePlayback';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../theme';
import { SpeakingDaySection } from './SpeakingDaySection';

export function SpeakingProgressScreen({
  navigation,
}: RootScreenProps<'SpeakingProgress'>): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { wordBank } = useAppStores();
  const summary = summarizeSpeaking(useActivity().countsByDate);
  const playback = usePlayback();
  const [assessment, setAssessment] = useState<SpeechAssessment>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openAttempt({ target, recognized }: SpeakingAttempt): void {
    setAssessment(assessSpeech(target, recognized, wordBank));
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    playback.stop();
    setIsSheetVisible(false);
  }

  const totals = (
    <Card>
      <SpeakingTotals summary={summary} />
    </Card>
  );

  return (
    <Column isFlexible>
      <GradientHeader title={t`Speaking Progress`} onBack={navigation.goBack} />
      <FlatList
        data={summary.days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <SpeakingDaySection day={item} onOpenAttempt={openAttempt} />}
        initialNumToRender={3}
        windowSize={5}
        ListHeaderComponent={summary.attemptCount > 0 ? totals : undefined}
        ListEmptyComponent={
          <StatusMessage
            icon="mic"
            color="C2"
            title={t`No attempts yet`}
            message={t`Say a sentence to get your first score.`}
          >
            <Button
              label={t`Take the Speaking Test`}
              onPress={() => navigation.navigate('AdaptiveTest', { kind: 'speaking' })}
            />
          </StatusMessage>
        }
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
      <BottomSheet isVisible={isSheetVisible} onClose={closeSheet}>
        {assessment && <SpeechResult assessment={assessment} playback={playback} />}
      </BottomSheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
