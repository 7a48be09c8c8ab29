import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, useColors } from '../../theme';
import { useAnimatedRatio } from './useAnimatedRatio';

const ANIMATION_MS = 300;

export function ProgressBar({ ratio, label }: { ratio: number; label: string }): ReactElement {
  const colors = useColors();
  const animatedRatio = useAnimatedRatio(ratio, ANIMATION_MS);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.pill, overflow: 'hidden' },
});
