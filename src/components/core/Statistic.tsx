import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Caption } from './Caption';
import { ThemedText } from './ThemedText';

/** A large number above its label. Several share a wrapping row. */
export function Statistic({ value, label }: { value: number; label: string }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View accessible aria-label={`${formatNumber(value)} ${label}`} style={styles.statistic}>
      <ThemedText size="heading" weight="bold">
        {formatNumber(value)}
      </ThemedText>
      <Caption>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
