import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ChartLabel } from './ChartLabel';
import { getAxisRange, type Point, projectPoints } from './lineGeometry';

const PLOT_HEIGHT = 184;
const PLOT_INSET = 16;
const GRID_LINE_OFFSETS = [PLOT_INSET, PLOT_HEIGHT / 2, PLOT_HEIGHT - PLOT_INSET];
/** With more points than this, only the last has a marker. */
const MAX_MARKER_COUNT = 16;

type LineChartProps = {
  /** At least two, in ascending order of `x`. */
  points: readonly Point[];
  startLabel: string;
  endLabel: string;
  /** Describes the chart in words. */
  description: string;
  formatTick: (value: number) => string;
};

export function LineChart({
  points,
  startLabel,
  endLabel,
  description,
  formatTick,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const yRange = getAxisRange(points.map(({ y }) => y));
  const ticks = [yRange.max, (yRange.min + yRange.max) / 2, yRange.min];
  const vertices = projectPoints(points, yRange, { width, height: PLOT_HEIGHT, inset: PLOT_INSET });
  const markers = vertices.length > MAX_MARKER_COUNT ? vertices.slice(-1) : vertices;

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.columns}>
        <View style={styles.yAxis}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.tick}>
              <ChartLabel align="right">{formatTick(tick)}</ChartLabel>
            </View>
          ))}
        </View>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {GRID_LINE_OFFSETS.map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.hairline} />
            ))}
            <Polyline
              points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeWidth={3}
            />
            {markers.map(({ x, y }) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={5}
                fill={colors.card}
                stroke={colors.accent}
                strokeWidth={3}
              />
            ))}
          </Svg>
        </View>
      </View>
      <View style={styles.xAxis}>
        <ChartLabel style={styles.xLabel}>{startLabel}</ChartLabel>
        <ChartLabel align="right" style={styles.xLabel}>
          {endLabel}
        </ChartLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  yAxis: { justifyContent: 'space-between' },
  tick: { justifyContent: 'center', height: 2 * PLOT_INSET },
  plot: { flex: 1 },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  xLabel: { flexShrink: 1 },
});
