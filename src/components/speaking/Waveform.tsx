import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors, useIsCompact } from '../../theme';

const BAR_COUNT = 31;
const BAR_WIDTH = 5;

/** Draws the latest microphone `volumes`, each from 0 to 1, with the newest on the right. */
export function Waveform({ volumes }: { volumes: readonly number[] }): ReactElement {
  const colors = useColors();
  const maximumHeight = useIsCompact() ? 36 : 64;
  return (
    <View aria-hidden style={[styles.waveform, { height: maximumHeight }]}>
      {Array.from({ length: BAR_COUNT }, (_, barIndex) => {
        const volume = volumes[volumes.length - BAR_COUNT + barIndex];
        const height = BAR_WIDTH + (volume ?? 0) * (maximumHeight - BAR_WIDTH);
        return (
          <View
            key={barIndex}
            testID={volume === undefined ? undefined : 'waveform-sample'}
            style={[
              styles.bar,
              { height, backgroundColor: volume === undefined ? colors.border : colors.accent },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
