import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { getItemAt } from '../../domain/common/arrays';
import { parseLocalDate } from '../../domain/common/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { fonts, fontSizes, useColors } from '../../theme';

const WIDTH = 320;
const HEIGHT = 180;
const PLOT = { left: 32, right: 314, top: 10, bottom: 154 };
const AXIS_STEP = 10;

interface DailyLineChartProps {
  /** Consecutive days, oldest first. */
  days: readonly { date: string; value: number }[];
  /** What a screen reader says. */
  label: string;
}

export function DailyLineChart({ days, label }: DailyLineChartProps): ReactElement {
  const { formatDate, formatNumber } = useFormatters();
  const colors = useColors();
  const lastIndex = days.length - 1;
  const axisMaximum =
    Math.ceil(Math.max(1, ...days.map(({ value }) => value)) / AXIS_STEP) * AXIS_STEP;
  const getX = (dayIndex: number): number =>
    PLOT.left + (dayIndex / lastIndex) * (PLOT.right - PLOT.left);
  const getY = (value: number): number =>
    PLOT.bottom - (value / axisMaximum) * (PLOT.bottom - PLOT.top);
  const points = days.map(({ value }, dayIndex) => `${getX(dayIndex)},${getY(value)}`).join(' ');
  const labelProps = {
    fill: colors.textMuted,
    fontSize: fontSizes.caption,
    fontFamily: fonts.regular.family,
  };
  const dateTicks = [
    { dayIndex: 0, textAnchor: 'start' },
    { dayIndex: Math.round(lastIndex / 2), textAnchor: 'middle' },
    { dayIndex: lastIndex, textAnchor: 'end' },
  ] as const;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polygon
          points={`${PLOT.left},${PLOT.bottom} ${points} ${PLOT.right},${PLOT.bottom}`}
          fill={colors.primaryTint}
        />
        {[0, axisMaximum / 2, axisMaximum].map((value) => (
          <Fragment key={value}>
            <Line
              x1={PLOT.left}
              x2={PLOT.right}
              y1={getY(value)}
              y2={getY(value)}
              stroke={colors.border}
            />
            <SvgText {...labelProps} x={PLOT.left - 6} y={getY(value) + 4} textAnchor="end">
              {formatNumber(value)}
            </SvgText>
          </Fragment>
        ))}
        {dateTicks.map(({ dayIndex, textAnchor }) => (
          <SvgText
            key={dayIndex}
            {...labelProps}
            x={getX(dayIndex)}
            y={HEIGHT - 6}
            textAnchor={textAnchor}
          >
            {formatDate(parseLocalDate(getItemAt(days, dayIndex).date), 'day')}
          </SvgText>
        ))}
        <Polyline
          points={points}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={getX(lastIndex)}
          cy={getY(getItemAt(days, lastIndex).value)}
          r={4}
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
});
