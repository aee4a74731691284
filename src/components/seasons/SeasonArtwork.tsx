import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { SeasonId } from '@/data/seasons';
import { RADIUS } from '@/theme/metrics';
import { getArtworkColor } from '@/theme/seasonColors';
import { useTheme } from '@/theme/useTheme';

import { SCENE_VIEW_BOX, SEASON_SCENES } from './seasonScenes';

type SeasonArtworkProps = {
  seasonId: SeasonId;
  /** The side of a square crop. Without it, the artwork is a full-width banner. */
  size?: number;
};

export function SeasonArtwork({ seasonId, size }: SeasonArtworkProps): ReactElement {
  const { colorScheme } = useTheme();
  const { hue, layers } = SEASON_SCENES[seasonId];
  const backgroundColor = getArtworkColor(hue, 'sky', colorScheme);

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size ? { width: size, height: size } : styles.banner,
        { backgroundColor },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={SCENE_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {layers.map(([tone, pathData]) => (
          <Path key={pathData} d={pathData} fill={getArtworkColor(hue, tone, colorScheme)} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md, borderCurve: 'continuous' },
  banner: { width: '100%', aspectRatio: 8 / 3 },
});
