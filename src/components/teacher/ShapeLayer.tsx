import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Shape } from '@/figure/drawing/slots';
import { getViewBox, type Stage } from '@/figure/stage/stage';
import { getPaintAttributes, TEACHER_PALETTES } from '@/theme/teacherColors';
import { useTheme } from '@/theme/useTheme';

type ShapeLayerProps = {
  stage: Stage;
  shapes: readonly Shape[];
};

/** Shapes that do not move. They have their own Svg because Android redraws a whole Svg at once. */
export function ShapeLayer({ stage, shapes }: ShapeLayerProps): ReactElement | null {
  const palette = TEACHER_PALETTES[useTheme().colorScheme];
  if (shapes.length === 0) return null;

  return (
    <Svg width="100%" height="100%" viewBox={getViewBox(stage)} style={StyleSheet.absoluteFill}>
      {shapes.map(({ path, paint }, index) => (
        <Path key={index} d={path} {...getPaintAttributes(paint, palette)} />
      ))}
    </Svg>
  );
}
