import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/createStylesHook';
import { SPACING } from '@/theme/metrics';
import { ThemeContext, useTheme } from '@/theme/useTheme';

import { MoveCaption } from './MoveCaption';
import { MoveStage } from './MoveStage';
import { MoveSteps } from './MoveSteps';
import { PhaseSummary } from './PhaseSummary';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader, type PlayerHeaderProps } from './PlayerHeader';
import { RestButtons } from './RestButtons';
import { RestCaption } from './RestCaption';
import { RestStage } from './RestStage';
import { usePlayerSelector } from '../hooks/usePlayer';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

/** The stage fills the remaining height; every other part has a fixed height. */
export function PlaybackView(headerProps: PlayerHeaderProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { isLandscape, padding, gap, panelWidth, maxTextScale } = usePlayerLayout();
  const phaseId = usePlayerSelector((timeline) => timeline.phaseId);
  const isRest = usePlayerSelector(({ run }) => run.phase === 'rest');

  const stage = isRest ? <RestStage /> : <MoveStage key={phaseId} />;
  const moveCaption = theme.reduceMotion ? <MoveSteps /> : <MoveCaption />;
  const pagePadding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
    paddingLeft: insets.left + padding,
    paddingRight: insets.right + padding,
  };

  return (
    // Labels that grew without limit would leave no room for the teacher and the caption.
    <ThemeContext value={{ ...theme, textScale: Math.min(theme.textScale, maxTextScale) }}>
      <View role="main" style={[styles.page, pagePadding, { gap: padding }]}>
        {isLandscape && (
          <View style={[styles.stageColumn, { gap }]}>
            {stage}
            {isRest && <RestButtons />}
          </View>
        )}
        <View style={{ width: panelWidth, gap }}>
          <PlayerHeader {...headerProps} />
          {!isLandscape && !isRest && stage}
          <PhaseSummary key={`summary-${phaseId}`} />
          {!isLandscape && isRest && stage}
          {isRest ? <RestCaption /> : moveCaption}
          {!isLandscape && isRest && <RestButtons />}
          <PlayerControls />
        </View>
      </View>
    </ThemeContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.page },
  stageColumn: { flex: 1 },
}));
