import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Animates from 0 to `ratio`, and to each later value. Under reduce-motion it jumps. */
export function useAnimatedRatio(ratio: number, durationMs: number): SharedValue<number> {
  const animatedRatio = useSharedValue(0);
  useEffect(() => {
    animatedRatio.set(
      withTiming(Math.min(1, ratio), { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedRatio, ratio, durationMs]);
  return animatedRatio;
}
