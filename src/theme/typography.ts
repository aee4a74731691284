import type { TextStyle } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

export const FONT_FAMILY_BY_WEIGHT = {
  '400': 'Inter-Regular',
  '600': 'Inter-SemiBold',
  '700': 'Inter-Bold',
} as const;

type TextVariantMetrics = {
  fontSize: number;
  lineHeight: number;
  fontWeight: keyof typeof FONT_FAMILY_BY_WEIGHT;
  /** The fraction of a text scale increase that applies. Large variants grow less. */
  growthRate: number;
};

const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700', growthRate: 0.3 },
  title: { fontSize: 30, lineHeight: 37, fontWeight: '700', growthRate: 0.4 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700', growthRate: 0.6 },
  subheading: { fontSize: 20, lineHeight: 26, fontWeight: '700', growthRate: 0.8 },
  body: { fontSize: 18, lineHeight: 26, fontWeight: '400', growthRate: 1 },
  bodyStrong: { fontSize: 18, lineHeight: 24, fontWeight: '600', growthRate: 1 },
  caption: { fontSize: 16, lineHeight: 22, fontWeight: '400', growthRate: 1 },
  captionStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', growthRate: 1 },
  tabLabel: { fontSize: 14, lineHeight: 18, fontWeight: '600', growthRate: 1 },
} satisfies Record<string, TextVariantMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export type SizedTextStyle = TextStyle & { fontSize: number };

export function getTextScale(largeText: boolean, systemFontScale: number): number {
  const appScale = largeText ? LARGE_TEXT_SCALE : 1;
  return Math.min(appScale * Math.max(systemFontScale, 1), MAX_TEXT_SCALE);
}

/** `textScale` includes the system's font scale, so use the result with `allowFontScaling` off. */
export function getTextStyle(
  variant: TextVariant,
  textScale: number,
  usesSystemFont: boolean,
): SizedTextStyle {
  const { fontSize, lineHeight, fontWeight, growthRate } = TEXT_VARIANTS[variant];
  const scale = 1 + (textScale - 1) * growthRate;
  return {
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
    ...(usesSystemFont ? { fontWeight } : { fontFamily: FONT_FAMILY_BY_WEIGHT[fontWeight] }),
  };
}
