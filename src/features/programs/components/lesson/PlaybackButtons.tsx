import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlButton } from '@/components/ui/ControlButton';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import type { LoopPlayback } from '../../hooks/useLoopPlayback';

const CONTROL_SIZES = { primary: 60, secondary: 52 };

export function PlaybackButtons({ playback }: { playback: LoopPlayback }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { isPlaying, togglePlayback, stepPose } = playback;
  const sharedProps = { sizes: CONTROL_SIZES, hidesLabel: isCompact };

  return (
    <View style={[styles.row, isCompact && styles.spacedRow]}>
      <ControlButton
        icon={ChevronLeft}
        label={t('programs.move.previousPose')}
        onPress={() => stepPose('previous')}
        {...sharedProps}
      />
      <ControlButton
        isPrimary
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'player.controls.pause' : 'player.controls.play')}
        onPress={togglePlayback}
        {...sharedProps}
      />
      <ControlButton
        icon={ChevronRight}
        label={t('programs.move.nextPose')}
        onPress={() => stepPose('next')}
        {...sharedProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
  },
  spacedRow: { gap: SPACING.xl },
});
