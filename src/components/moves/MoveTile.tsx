import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Move } from '@/data/moves/move';
import type { MoveVersion } from '@/domain/movement/moveTiming';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { MoveThumbnail } from './MoveThumbnail';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

/** Half the gap between tiles. A grid offsets it with a negative margin. */
export const TILE_MARGIN = SPACING.xs;

const PICTURE_HEIGHT = 148;

type MoveTileProps = Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> &
  PropsWithChildren<{
    move: Move;
    version?: MoveVersion;
    /** Shown over the corner of the picture. */
    badge?: ReactNode;
    onPress: () => void;
  }>;

/** One cell of a grid of moves. `children` follow the name. */
export function MoveTile({
  move,
  version,
  badge,
  children,
  ...touchableProps
}: MoveTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.tile, touchableProps['aria-checked'] && styles.checkedTile]}
      {...touchableProps}
    >
      <View>
        <MoveThumbnail moveId={move.id} version={version} height={PICTURE_HEIGHT} />
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      <View style={styles.text}>
        <Text variant="captionStrong">{t(move.nameKey)}</Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    margin: TILE_MARGIN,
    padding: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  checkedTile: { padding: SPACING.xs - 2, borderWidth: 3, borderColor: colors.accent },
  badge: { position: 'absolute', bottom: SPACING.sm, left: SPACING.sm },
  text: { gap: 2, paddingHorizontal: 6, paddingVertical: SPACING.sm },
}));
