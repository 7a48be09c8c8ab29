import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate } from '../../domain/common/dates';
import type { DayActivity } from '../../domain/progress/progressSummary';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, spacing, useColors } from '../../theme';
import { Card } from '../core/Card';
import { Icon } from '../core/Icon';
import { Column } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

export function WeekCard({
  days,
  today,
}: {
  days: readonly DayActivity[];
  today: string;
}): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormatters();
  const colors = useColors();
  return (
    <Card gap="none" style={styles.card}>
      {days.map(({ date, answers }) => {
        const weekday = formatDate(parseLocalDate(date), 'weekday');
        const isStudied = answers > 0;
        const backgroundColor = isStudied ? colors.primary : colors.border;
        return (
          <Column
            key={date}
            accessible
            aria-label={isStudied ? t`${weekday}: studied` : t`${weekday}: not studied`}
            gap="xs"
            align="center"
          >
            <ThemedText
              size="caption"
              weight="semibold"
              color={date === today ? 'primaryText' : 'textMuted'}
            >
              {formatDate(parseLocalDate(date), 'weekdayInitial')}
            </ThemedText>
            <View
              style={[
                styles.circle,
                { backgroundColor, borderColor: date === today ? colors.primary : backgroundColor },
              ]}
            >
              {isStudied && <Icon name="checkmark" color="onPrimary" />}
            </View>
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.md },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
