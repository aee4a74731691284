import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

/** Five controls and their labels need this width. */
const MIN_PANEL_WIDTH = 304;
const LANDSCAPE_PANEL_RATIO = 0.48;

type PlayerSize = 'small' | 'medium' | 'large';

type PlayerMetrics = {
  padding: number;
  gap: number;
  maxTextScale: number;
  labelVariant: TextVariant;
  labelRowHeight: number;
  ringSize: number;
  restRingSize: number;
  nameFontSize: number;
  stageFontSize: number;
  captionFontSize: number;
  captionHeight: number;
  controlSize: number;
  playControlSize: number;
};

const METRICS_BY_SIZE: Record<PlayerSize, PlayerMetrics> = {
  small: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    maxTextScale: 1,
    labelVariant: 'bodyStrong',
    labelRowHeight: 40,
    ringSize: 60,
    restRingSize: 72,
    nameFontSize: 22,
    stageFontSize: 20,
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
    stageFontSize: 24,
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
    stageFontSize: 34,
    captionFontSize: 52,
    captionHeight: 136,
    controlSize: 64,
    playControlSize: 84,
  },
};

export type PlayerLayout = PlayerMetrics & {
  /** True on the smallest phones, which get less padding and lower buttons. */
  isMinimal: boolean;
  isLandscape: boolean;
  /** The width of the column that holds the header, the words and the controls. */
  panelWidth: number;
};

function getPlayerSize(width: number, height: number): PlayerSize {
  if (Math.min(width, height) >= 600) return 'large';
  const fitsMediumSize = width > height ? height >= 440 : width >= 360 && height >= 680;
  return fitsMediumSize ? 'medium' : 'small';
}

/** The player never scrolls, so its sizes follow the `width` and `height` of the safe area. */
export function getPlayerLayout(width: number, height: number): PlayerLayout {
  const metrics = METRICS_BY_SIZE[getPlayerSize(width, height)];
  const isLandscape = width > height;
  const isMinimal = Math.max(width, height) < 630 || width < 360;
  const padding = isMinimal ? SPACING.sm : metrics.padding;
  const panelWidth = isLandscape
    ? Math.max(MIN_PANEL_WIDTH, Math.round(width * LANDSCAPE_PANEL_RATIO))
    : Math.min(width - 2 * padding, MAX_CONTENT_WIDTH);
  return { ...metrics, padding, isMinimal, isLandscape, panelWidth };
}
