import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { compareLevels, type Level, LEVELS } from '../../domain/words/level';
import { spacing, useColors } from '../../theme';
import { ThemedText } from './ThemedText';

const FIRST_BAR_HEIGHT = 34;
const MAXIMUM_HEIGHT = 120;
const WINDOW_HEIGHT_RATIO = 0.14;

/** The brand's six rising bars. Those above `reachedLevel` are dimmed. */
export function LevelChart({ reachedLevel = 'C2' }: { reachedLevel?: Level }): ReactElement {
  const colors = useColors();
  const chartHeight = Math.min(MAXIMUM_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const heightIncrement = (chartHeight - FIRST_BAR_HEIGHT) / (LEVELS.length - 1);
  return (
    <View aria-hidden style={styles.chart}>
      {LEVELS.map((level, index) => {
        const isReached = compareLevels(level, reachedLevel) <= 0;
        const backgroundColor = isReached ? colors.onGradient : colors.gradientOverlay;
        return (
          <View
            key={level}
            style={[
              styles.bar,
              { backgroundColor, height: FIRST_BAR_HEIGHT + index * heightIncrement },
            ]}
          >
            <ThemedText
              size="small"
              weight="bold"
              color={isReached ? 'onGradientInverse' : 'onGradient'}
              maxFontSizeMultiplier={1.2}
            >
              {level}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, pointerEvents: 'none' },
  bar: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    borderRadius: spacing.xs,
    borderTopLeftRadius: spacing.md,
    borderTopRightRadius: spacing.md,
  },
});
