import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ChartLabel } from './ChartLabel';

const ROW_HEIGHT = 36;
const BAR_THICKNESS = 18;
const GOAL_LINE_WIDTH = 2;

type Bar = { key: string; label: string; value: number; valueLabel: string; isEmphasized: boolean };

type BarChartProps = {
  bars: readonly Bar[];
  goal: number;
  goalLabel: string;
  /** Describes the chart in words. */
  description: string;
};

/** The bars are horizontal because five-digit values do not fit above seven columns on a phone. */
export function BarChart({ bars, goal, goalLabel, description }: BarChartProps): ReactElement {
  const styles = useStyles();
  // The headroom keeps the goal line off the rounded ends of the tracks.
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
          <View style={[styles.goalMark, styles.goalLine, { left: convertToPercentage(goal) }]} />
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
        <View style={[styles.goalMark, styles.legendMark]} />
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
  goalMark: { width: GOAL_LINE_WIDTH, borderRadius: RADIUS.full, backgroundColor: colors.text },
  goalLine: { position: 'absolute', top: 0, bottom: 0, marginLeft: -GOAL_LINE_WIDTH / 2 },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  legendMark: { height: BAR_THICKNESS },
  legendLabel: { flexShrink: 1 },
}));
