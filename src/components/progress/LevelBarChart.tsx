import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LevelProgress } from '../../domain/progress/progressSummary';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, useColors } from '../../theme';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

const MINIMUM_BAR_HEIGHT = 4;
const MAXIMUM_BAR_HEIGHT = 100;

/** Draws the number of started words per level. */
export function LevelBarChart({ levels }: { levels: readonly LevelProgress[] }): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const maximumCount = Math.max(1, ...levels.map(({ learning, mastered }) => learning + mastered));
  return (
    <Row align="flex-end">
      {levels.map(({ level, learning, mastered }) => {
        const wordCount = learning + mastered;
        const height = Math.max(
          MINIMUM_BAR_HEIGHT,
          (MAXIMUM_BAR_HEIGHT * wordCount) / maximumCount,
        );
        return (
          <Column
            key={level}
            accessible
            aria-label={t`${level}: ${plural(wordCount, { one: '# word', other: '# words' })}`}
            isFlexible
            gap="xs"
            align="center"
          >
            <ThemedText size="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {formatNumber(wordCount)}
            </ThemedText>
            <View
              style={[
                styles.bar,
                { height, backgroundColor: wordCount === 0 ? colors.border : colors[level] },
              ]}
            />
            <ThemedText size="caption" weight="semibold">
              {level}
            </ThemedText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    borderRadius: 2,
    borderTopLeftRadius: radii.badge,
    borderTopRightRadius: radii.badge,
  },
});
