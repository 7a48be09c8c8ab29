import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { GapSentence } from '../../domain/quiz/question';
import { fonts, useColors } from '../../theme';
import { Card } from '../core/Card';
import { ThemedText } from '../core/ThemedText';

const GAP_PLACEHOLDER = '______';

/** Lays out the sentence both with and without its answer, so that answering moves nothing. */
export function GapPrompt({
  sentence: { text, gap },
  isAnswered,
}: {
  sentence: GapSentence;
  isAnswered: boolean;
}): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const textBefore = text.slice(0, gap.startIndex);
  const textAfter = text.slice(gap.endIndex);
  const spokenGap = t({
    message: 'blank',
    comment: 'A screen reader says this for the gap in a sentence.',
  });

  return (
    <Card>
      <View style={styles.layers}>
        <ThemedText
          accessibilityLanguage="en-US"
          aria-hidden={isAnswered}
          aria-label={textBefore + spokenGap + textAfter}
          size="heading"
          weight="medium"
          style={[styles.layer, isAnswered && styles.hidden]}
        >
          {textBefore}
          <Text style={{ color: colors.primaryText }}>{GAP_PLACEHOLDER}</Text>
          {textAfter}
        </ThemedText>
        <ThemedText
          accessibilityLanguage="en-US"
          aria-hidden={!isAnswered}
          size="heading"
          weight="medium"
          style={[styles.layer, styles.overlaid, !isAnswered && styles.hidden]}
        >
          {textBefore}
          <Text style={[styles.answer, { color: colors.primaryText }]}>
            {text.slice(gap.startIndex, gap.endIndex)}
          </Text>
          {textAfter}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row' },
  layer: { width: '100%' },
  overlaid: { marginLeft: '-100%' },
  hidden: { opacity: 0 },
  answer: { fontFamily: fonts.semibold.family, textDecorationLine: 'underline' },
});
