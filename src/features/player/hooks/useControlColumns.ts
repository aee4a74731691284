import { useTranslation } from 'react-i18next';

import type { ControlButtonProps } from '@/components/ui/ControlButton';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { usePlayerLayout } from './usePlayerLayout';
import { estimateWidthEm, MIN_FONT_SIZE } from '../model/fitFontSize';

type ControlColumn = Required<Pick<ControlButtonProps, 'sizes' | 'baseWidth' | 'hidesLabel'>>;

/** The row is symmetric: outer, inner, center, inner, outer. */
type ControlColumns = Record<'outer' | 'inner' | 'center', ControlColumn>;

/** Labels all controls if they fit; otherwise only Mirror and Voice, whose icons are least known. */
export function useControlColumns(): ControlColumns {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { panelWidth, controlSize, playControlSize } = usePlayerLayout();

  function addLabels(column: ControlColumn, ...labels: string[]): ControlColumn {
    const labelWidths = labels.map((label) => estimateWidthEm(label) * MIN_FONT_SIZE * textScale);
    return { ...column, baseWidth: Math.max(column.baseWidth, ...labelWidths), hidesLabel: false };
  }

  function fitsPanel({ outer, inner, center }: ControlColumns): boolean {
    return 2 * (outer.baseWidth + inner.baseWidth) + center.baseWidth + SPACING.sm <= panelWidth;
  }

  const sizes = { primary: playControlSize, secondary: controlSize };
  const secondary = { sizes, baseWidth: controlSize, hidesLabel: true };
  const primary = { ...secondary, baseWidth: playControlSize };
  const unlabeled = { outer: secondary, inner: secondary, center: primary };
  const labeled = {
    outer: addLabels(secondary, t('player.controls.mirror'), t('player.controls.voice')),
    inner: addLabels(secondary, t('player.controls.previous'), t('player.controls.skip')),
    center: addLabels(primary, t('player.controls.pause'), t('player.controls.play')),
  };
  return [labeled, { ...unlabeled, outer: labeled.outer }].find(fitsPanel) ?? unlabeled;
}
