import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LevelProgress } from '../../domain/progress/progressSummary';
import type { WordStatus } from '../../domain/review/reviewCard';
import { LEVEL_NAMES, WORD_STATUS_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { type ColorName, radii, spacing, useColors } from '../../theme';
import { LevelBadge } from '../core/Badge';
import { Caption } from '../core/Caption';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

const SEGMENTS: readonly { status: WordStatus; color: ColorName }[] = [
  { status: 'mastered', color: 'primary' },
  { status: 'learning', color: 'streak' },
  { status: 'new', color: 'border' },
];

export function LevelBreakdownRow({ progress }: { progress: LevelProgress }): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row>
        <LevelBadge level={progress.level} />
        <ThemedText weight="semibold">{t(LEVEL_NAMES[progress.level])}</ThemedText>
      </Row>
      <View style={styles.bar}>
        {SEGMENTS.map(({ status, color }) => (
          <View
            key={status}
            style={{ flexGrow: progress[status], backgroundColor: colors[color] }}
          />
        ))}
      </View>
      <Row isWrapping justify="space-between">
        {SEGMENTS.map(({ status, color }) => (
          <Row key={status} gap="xs">
            <View style={[styles.legendMarker, { backgroundColor: colors[color] }]} />
            <Caption>{`${t(WORD_STATUS_NAMES[status])} ${formatNumber(progress[status])}`}</Caption>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  bar: { flexDirection: 'row', height: 10, borderRadius: radii.pill, overflow: 'hidden' },
  legendMarker: { width: 8, height: 8, borderRadius: radii.pill },
});
