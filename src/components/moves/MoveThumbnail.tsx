import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { findMove } from '@/data/moves/catalog';
import type { MoveVersion } from '@/domain/movement/moveTiming';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { TeacherStill } from '../teacher/TeacherStill';
import { Icon } from '../ui/Icon';

type MoveThumbnailProps = {
  /** A missing or unknown id shows a placeholder. */
  moveId: string | undefined;
  version?: MoveVersion;
  width?: DimensionValue;
  height: number;
};

/** A move's still pose on a tinted tile. */
export function MoveThumbnail({
  moveId,
  version,
  width,
  height,
}: MoveThumbnailProps): ReactElement {
  const styles = useStyles();
  const move = moveId === undefined ? undefined : findMove(moveId);
  return (
    <View style={[styles.tile, { width, height }]}>
      <View style={styles.picture}>
        {move ? (
          <TeacherStill move={move} version={version} />
        ) : (
          <Icon icon={CircleDashed} color="secondaryText" size={32} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    backgroundColor: colors.hero,
  },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
