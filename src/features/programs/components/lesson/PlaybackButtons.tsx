import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

import type { LoopPlayback } from '../../hooks/useLoopPlayback';

export function PlaybackButtons({ playback }: { playback: LoopPlayback }): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, togglePlayback, stepPose } = playback;
  return (
    <View style={styles.row}>
      <IconButton
        icon={StepBack}
        label={t('programs.move.previousPose')}
        size={CONTROL_HEIGHT}
        onPress={() => stepPose('previous')}
      />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'programs.move.pause' : 'programs.move.play')}
        variant="primary"
        size={64}
        onPress={togglePlayback}
      />
      <IconButton
        icon={StepForward}
        label={t('programs.move.nextPose')}
        size={CONTROL_HEIGHT}
        onPress={() => stepPose('next')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
