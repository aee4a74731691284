import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { SPACING } from '@/theme/metrics';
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

function GoalLine({ x }: { x: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Line
      x1={x}
      x2={x}
      y1={0}
      y2="100%"
      stroke={colors.text}
      strokeDasharray={[5, 3]}
      strokeWidth={GOAL_LINE_WIDTH}
    />
  );
}

type BarShapeProps = { rowIndex: number; width: string; isEmphasized: boolean };

function BarShape({ rowIndex, width, isEmphasized }: BarShapeProps): ReactElement {
  const { colors } = useTheme();
  const geometry = {
    y: rowIndex * ROW_HEIGHT + (ROW_HEIGHT - BAR_THICKNESS) / 2,
    height: BAR_THICKNESS,
    rx: BAR_THICKNESS / 2,
  };
  return (
    <G>
      <Rect {...geometry} width="100%" fill={colors.inset} />
      <Rect {...geometry} width={width} fill={colors.accent} opacity={isEmphasized ? 1 : 0.65} />
    </G>
  );
}

/** The bars are horizontal because five-digit values do not fit above seven columns on a phone. */
export function BarChart({ bars, goal, goalLabel, description }: BarChartProps): ReactElement {
  // The 15% margin keeps the goal line off the rounded ends of the tracks.
  const maxValue = Math.max(goal * 1.15, ...bars.map(({ value }) => value));

  function convertToPercentage(value: number): string {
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
          <Svg width="100%" height={bars.length * ROW_HEIGHT}>
            {bars.map(({ key, value, isEmphasized }, rowIndex) => (
              <BarShape
                key={key}
                rowIndex={rowIndex}
                width={convertToPercentage(value)}
                isEmphasized={isEmphasized}
              />
            ))}
            <GoalLine x={convertToPercentage(goal)} />
          </Svg>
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
        <Svg width={GOAL_LINE_WIDTH} height={LEGEND_LINE_HEIGHT}>
          <GoalLine x="50%" />
        </Svg>
        <ChartLabel style={styles.legendLabel}>{goalLabel}</ChartLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.md },
  row: { justifyContent: 'center', height: ROW_HEIGHT },
  plot: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  legendLabel: { flexShrink: 1 },
});
