import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { CRANE_CANVAS_SIZE, CRANE_SHAPES, CRANE_TILE } from './craneShapes';

type CraneMarkProps = { size: number };

/** The app's icon as a rounded tile. It is decorative, so screen readers skip it. */
export function CraneMark({ size }: CraneMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${CRANE_CANVAS_SIZE} ${CRANE_CANVAS_SIZE}`}>
        <Rect
          width={CRANE_CANVAS_SIZE}
          height={CRANE_CANVAS_SIZE}
          rx={CRANE_TILE.cornerRadius}
          fill={CRANE_TILE.fill}
        />
        {CRANE_SHAPES.map(({ name, fill, path }) => (
          <Path key={name} d={path} fill={fill} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}
