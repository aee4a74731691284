import type { ColorScheme } from './colors';

export type ArtworkTone = 'sky' | 'distant' | 'near' | 'ink' | 'light';

/** Saturation and lightness in percent. A season supplies only its hue. */
const TONES: Record<ColorScheme, Record<ArtworkTone, readonly [number, number]>> = {
  light: { sky: [70, 91], distant: [48, 80], near: [40, 66], ink: [42, 32], light: [100, 99] },
  dark: { sky: [38, 15], distant: [32, 24], near: [32, 35], ink: [52, 66], light: [70, 90] },
};

export function getArtworkColor(hue: number, tone: ArtworkTone, colorScheme: ColorScheme): string {
  const [saturation, lightness] = TONES[colorScheme][tone];
  return `hsl(${hue}, ${saturation}%, ${lightness}%)`;
}
