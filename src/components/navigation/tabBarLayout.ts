import { SPACING } from '@/theme/metrics';

export const TAB_BAR_HEIGHT = 72;

/** The distance from the bottom of the window to the tab bar. */
export function getTabBarOffset(bottomInset: number): number {
  return Math.max(bottomInset, SPACING.md);
}

/** The distance from the bottom of the window to the top of the tab bar. */
export function getTabBarClearance(bottomInset: number): number {
  return getTabBarOffset(bottomInset) + TAB_BAR_HEIGHT;
}
