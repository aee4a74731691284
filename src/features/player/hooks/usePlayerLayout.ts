import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

/** Five controls and their labels need this width. */
const MIN_PANEL_WIDTH = 304;
const LANDSCAPE_PANEL_RATIO = 0.48;

const METRICS_BY_SIZE = {
  small: {
    padding: SPACING.sm,
    gap: SPACING.sm,
    maxTextScale: 1,
    labelVariant: 'captionStrong',
    labelRowHeight: 32,
    ringSize: 60,
    restRingSize: 72,
    nameFontSize: 22,
    safetyFontSize: 22,
    captionFontSize: 26,
    captionHeight: 76,
    controlSize: 48,
    playControlSize: 56,
  },
  medium: {
    padding: SPACING.lg,
    gap: SPACING.md,
    maxTextScale: 1.15,
    labelVariant: 'subheading',
    labelRowHeight: 40,
    ringSize: 80,
    restRingSize: 96,
    nameFontSize: 28,
    safetyFontSize: 24,
    captionFontSize: 32,
    captionHeight: 96,
    controlSize: 52,
    playControlSize: 68,
  },
  large: {
    padding: SPACING.xl,
    gap: SPACING.lg,
    maxTextScale: 1.5,
    labelVariant: 'title',
    labelRowHeight: 56,
    ringSize: 128,
    restRingSize: 160,
    nameFontSize: 44,
    safetyFontSize: 34,
    captionFontSize: 52,
    captionHeight: 136,
    controlSize: 64,
    playControlSize: 84,
  },
} as const;

type PlayerSize = keyof typeof METRICS_BY_SIZE;

type PlayerLayout = (typeof METRICS_BY_SIZE)[PlayerSize] & {
  size: PlayerSize;
  isLandscape: boolean;
  /** The width of the column that holds the header, the words and the controls. */
  panelWidth: number;
};

function getPlayerSize(width: number, height: number): PlayerSize {
  if (Math.min(width, height) >= 600) return 'large';
  const isRoomy = width > height ? height >= 440 : width >= 360 && height >= 680;
  return isRoomy ? 'medium' : 'small';
}

/** The player never scrolls, so its sizes follow the window. */
export function usePlayerLayout(): PlayerLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const size = getPlayerSize(width, height);
  const metrics = METRICS_BY_SIZE[size];
  const isLandscape = width > height;
  const panelWidth = isLandscape
    ? Math.max(MIN_PANEL_WIDTH, Math.round(width * LANDSCAPE_PANEL_RATIO))
    : Math.min(width - 2 * metrics.padding, MAX_CONTENT_WIDTH);
  return { ...metrics, size, isLandscape, panelWidth };
}
