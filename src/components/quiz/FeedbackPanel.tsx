import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, spacing, useColors, useIsCompact } from '../../theme';
import { Button } from '../core/Button';
import { Caption } from '../core/Caption';
import { Footer } from '../core/Footer';
import { ResultIcon } from '../core/ResultIcon';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { useAnimatedRatio } from '../core/useAnimatedRatio';
import { useAnnouncement } from '../core/useAnnouncement';
import { DoubleTapGuard } from './DoubleTapGuard';

const SLIDE_DISTANCE = 240;
const SLIDE_MS = 250;

interface FeedbackPanelProps {
  isCorrect: boolean;
  /** Announced to a screen reader after a wrong answer. */
  answerText: string;
  /** Replaces "Correct!". */
  correctTitle?: string;
  note?: string;
  onContinue: () => void;
  onUndo?: () => void;
  children?: ReactNode;
}

export function FeedbackPanel({
  isCorrect,
  answerText,
  correctTitle,
  note,
  onContinue,
  onUndo,
  children,
}: FeedbackPanelProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const isCompact = useIsCompact();
  const color = isCorrect ? 'primaryText' : 'error';
  const slideProgress = useAnimatedRatio(1, SLIDE_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: SLIDE_DISTANCE * (1 - slideProgress.get()) }],
  }));
  const title = isCorrect ? (correctTitle ?? t`Correct!`) : t`Not quite`;
  useAnnouncement(isCorrect ? title : t`Not quite. The answer is: ${answerText}`);

  return (
    <Animated.View
      style={[
        styles.panel,
        { backgroundColor: isCorrect ? colors.primaryTint : colors.errorTint },
        slideStyle,
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        <Row isWrapping gap="none" justify="space-between">
          <Row gap="xs">
            <ResultIcon isCorrect={isCorrect} />
            <ThemedText size="lead" weight="bold" color={color}>
              {title}
            </ThemedText>
          </Row>
          {note !== undefined && <Caption color={color}>{note}</Caption>}
        </Row>
        {children}
      </ScrollView>
      <DoubleTapGuard>
        <Footer>
          <Row isWrapping gap="none" justify="center">
            {onUndo && (
              <Button variant="plain" icon="arrow-undo" label={t`Undo`} onPress={onUndo} />
            )}
            <Button
              isFlexible
              variant={isCorrect ? 'primary' : 'destructive'}
              label={t`Continue`}
              onPress={onContinue}
            />
          </Row>
        </Footer>
      </DoubleTapGuard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '52%', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  compactContent: { gap: 0, paddingBottom: 0 },
});
