import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Caption } from './Caption';
import { ThemedText } from './ThemedText';

const MINIMUM_WIDTH = 78;

/** A large number above its label. Several share a wrapping row. */
export function Statistic({ value, label }: { value: number; label: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { formatNumber } = useFormatters();
  return (
    <View
      accessible
      aria-label={`${formatNumber(value)} ${label}`}
      style={{ flexBasis: MINIMUM_WIDTH * fontScale, flexGrow: 1 }}
    >
      <ThemedText size="heading" weight="bold">
        {formatNumber(value)}
      </ThemedText>
      <Caption>{label}</Caption>
    </View>
  );
}
