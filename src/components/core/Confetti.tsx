import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getItemAt } from '../../domain/common/arrays';
import { LEVELS } from '../../domain/words/level';
import { useColors } from '../../theme';
import { useAnimatedRatio } from './useAnimatedRatio';

const PARTICLE_COUNT = 24;
const ANIMATION_MS = 1800;
const DISTANCES = [110, 150, 125, 170];

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const colors = useColors();
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = getItemAt(DISTANCES, index % DISTANCES.length);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 8,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + 6 * progress.get()}rad` },
      { scale: progress.get() },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: colors[getItemAt(LEVELS, index % LEVELS.length)] },
        animatedStyle,
      ]}
    />
  );
}

/** Bursts once from the centre of its parent. */
export function Confetti(): ReactElement {
  const progress = useAnimatedRatio(1, ANIMATION_MS);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
