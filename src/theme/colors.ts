export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  page: '#F6F8FA',
  card: '#FFFFFF',
  inset: '#EEF2F5',
  hero: '#E7F5F1',
  text: '#111827',
  secondaryText: '#434E5A',
  accent: '#0A594E',
  onAccent: '#FFFFFF',
  hairline: '#DCE3E8',
  outline: '#73808C',
  destructive: '#8F1D2C',
  scrim: 'rgba(17, 24, 39, 0.55)',
  // The tab bar and the snackbar, which are dark in both schemes.
  floating: '#18191C',
  floatingHighlight: '#36383D',
  onFloating: '#FFFFFF',
  onFloatingSecondary: '#D3D5DA',
  onFloatingAccent: '#7FE6D3',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorRole, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#000000',
  card: '#111111',
  inset: '#1C1C1E',
  hero: '#0C2B27',
  text: '#FFFFFF',
  secondaryText: '#C2C4C9',
  accent: '#5FD6C0',
  onAccent: '#04211C',
  hairline: '#2C2C2E',
  outline: '#8E8E93',
  destructive: '#FFA39B',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
