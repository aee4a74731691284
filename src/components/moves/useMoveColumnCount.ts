import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** The tile width that the longest word of a move's name needs at a text scale of 1. */
const MIN_TILE_WIDTH = 160;

/** The number of move tiles that fit side by side in a screen or sheet of up to `maxWidth`. */
export function useMoveColumnCount(maxWidth = MAX_CONTENT_WIDTH): number {
  const { width: windowWidth } = useWindowDimensions();
  const { textScale } = useTheme();
  const contentWidth = Math.min(windowWidth, maxWidth) - 2 * SPACING.lg;
  return Math.max(1, Math.floor(contentWidth / (MIN_TILE_WIDTH * textScale)));
}
