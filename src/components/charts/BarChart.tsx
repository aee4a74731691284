import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ChartLabel } from './ChartLabel';

const ROW_HEIGHT = 36;
const BAR_THICKNESS = 18;
const GOAL_LINE_WIDTH = 2;
const LEGEND_LINE_HEIGHT = 21;

type Bar = { key: string; label: string; value: number; valueLabel: string; isEmphasized: boolean };

type BarChartProps = {
  bars: readonly Bar[];
  goal: number;
  goalLabel: string;
  /** Describes the chart in words. */
  description: string;
};

function GoalLine({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  const x = GOAL_LINE_WIDTH / 2;
  return (
    <Svg width={GOAL_LINE_WIDTH} height={height}>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={height}
        stroke={colors.text}
        strokeDasharray={[5, 3]}
        strokeWidth={GOAL_LINE_WIDTH}
      />
    </Svg>
  );
}

/** The bars are horizontal because five-digit values do not fit above seven columns on a phone. */
export function BarChart({ bars, goal, goalLabel, description }: BarChartProps): ReactElement {
  const styles = useStyles();
  // The 15% margin keeps the goal line off the rounded ends of the tracks.
  const maxValue = Math.max(goal * 1.15, ...bars.map(({ value }) => value));

  function convertToPercentage(value: number): DimensionValue {
    return `${(100 * value) / maxValue}%`;
  }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.columns}>
        <View>
          {bars.map(({ key, label, isEmphasized }) => (
            <View key={key} style={styles.row}>
              <ChartLabel isEmphasized={isEmphasized}>{label}</ChartLabel>
            </View>
          ))}
        </View>
        <View style={styles.plot}>
          {bars.map(({ key, value, isEmphasized }) => (
            <View key={key} style={styles.row}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    !isEmphasized && styles.mutedBar,
                    { width: convertToPercentage(value) },
                  ]}
                />
              </View>
            </View>
          ))}
          <View style={[styles.goalLine, { left: convertToPercentage(goal) }]}>
            <GoalLine height={bars.length * ROW_HEIGHT} />
          </View>
        </View>
        <View>
          {bars.map(({ key, valueLabel, isEmphasized }) => (
            <View key={key} style={styles.row}>
              <ChartLabel align="right" isEmphasized={isEmphasized}>
                {valueLabel}
              </ChartLabel>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        <GoalLine height={LEGEND_LINE_HEIGHT} />
        <ChartLabel style={styles.legendLabel}>{goalLabel}</ChartLabel>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.md },
  row: { justifyContent: 'center', height: ROW_HEIGHT },
  plot: { flex: 1 },
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.inset },
  bar: { height: BAR_THICKNESS, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  mutedBar: { opacity: 0.65 },
  goalLine: { position: 'absolute', top: 0, marginLeft: -GOAL_LINE_WIDTH / 2 },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  legendLabel: { flexShrink: 1 },
}));
