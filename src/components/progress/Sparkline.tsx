import type { ReactElement } from 'react';
import Svg, { Polyline } from 'react-native-svg';

import { useColors } from '../../theme';

const WIDTH = 80;
const HEIGHT = 40;
const PADDING = 3;

/** Draws the trend of at least two `values`, scaled to their own range. */
export function Sparkline({ values }: { values: readonly number[] }): ReactElement {
  const colors = useColors();
  const minimum = Math.min(...values);
  const range = Math.max(1, Math.max(...values) - minimum);
  const points = values.map((value, index) => {
    const x = PADDING + (index / (values.length - 1)) * (WIDTH - 2 * PADDING);
    const y = HEIGHT - PADDING - ((value - minimum) / range) * (HEIGHT - 2 * PADDING);
    return `${x},${y}`;
  });
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
