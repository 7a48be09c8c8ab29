import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type FontSize, useColors } from '../../theme';
import { ThemedText } from './ThemedText';
import { useAnimatedRatio } from './useAnimatedRatio';

const ANIMATION_MS = 700;
const SIZES = {
  small: { diameter: 72, strokeWidth: 7, valueSize: 'body', captionSize: 'caption' },
  medium: { diameter: 84, strokeWidth: 8, valueSize: 'title', captionSize: 'caption' },
  large: { diameter: 152, strokeWidth: 12, valueSize: 'headword', captionSize: 'small' },
} satisfies Record<
  string,
  { diameter: number; strokeWidth: number; valueSize: FontSize; captionSize: FontSize }
>;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  ratio: number;
  size: keyof typeof SIZES;
  valueText: string;
  caption?: string;
  /** What a screen reader says. */
  label: string;
}

export function ProgressRing({
  ratio,
  size,
  valueText,
  caption,
  label,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const { diameter, strokeWidth, valueSize, captionSize } = SIZES[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedRatio = useAnimatedRatio(ratio, ANIMATION_MS);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedRatio.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.border} />
          {ratio > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <ThemedText size={valueSize} weight="bold" maxFontSizeMultiplier={1}>
        {valueText}
      </ThemedText>
      {caption !== undefined && (
        <ThemedText
          size={captionSize}
          color="textMuted"
          maxFontSizeMultiplier={1}
          style={styles.caption}
        >
          {caption}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -5 },
});
