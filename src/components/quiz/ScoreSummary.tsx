import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Confetti } from '../core/Confetti';
import { Footer } from '../core/Footer';
import { PlainScreen } from '../core/PlainScreen';
import { ProgressRing } from '../core/ProgressRing';
import { Column } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { useAnnouncement } from '../core/useAnnouncement';
import { DoubleTapGuard } from './DoubleTapGuard';

const GOOD_SCORE_RATIO = 0.6;

interface ScoreSummaryProps {
  correctCount: number;
  questionCount: number;
  footer: ReactNode;
  children: ReactNode;
}

/** The last screen of a session or an article quiz. */
export function ScoreSummary({
  correctCount,
  questionCount,
  footer,
  children,
}: ScoreSummaryProps): ReactElement {
  const { t } = useLingui();
  const ratio = correctCount / questionCount;
  const isGoodScore = ratio >= GOOD_SCORE_RATIO;
  const praise = ratio === 1 ? t`Perfect!` : t`Well done!`;
  const scoreLabel = t`${correctCount} of ${questionCount} correct`;
  useAnnouncement(scoreLabel);

  return (
    <PlainScreen>
      <ScrollView contentContainerStyle={styles.content}>
        <Column align="center">
          {isGoodScore && <Confetti />}
          <ProgressRing
            size="large"
            ratio={ratio}
            valueText={`${correctCount}/${questionCount}`}
            caption={t`correct`}
            label={scoreLabel}
          />
        </Column>
        <ThemedText role="heading" size="title" weight="bold" align="center">
          {isGoodScore ? praise : t`Keep going!`}
        </ThemedText>
        {children}
      </ScrollView>
      <DoubleTapGuard>
        <Footer>{footer}</Footer>
      </DoubleTapGuard>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xxl },
});
