import { selectionAsync } from 'expo-haptics';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlButton } from '@/components/ui/ControlButton';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { usePlayer, usePlayerSelector } from '../hooks/usePlayer';
import { usePlayerLayout } from '../hooks/usePlayerLayout';
import { estimateWidthEm, MIN_FONT_SIZE } from '../model/fitFontSize';

const CONTROL_COUNT = 5;
const LABEL_NAMES = ['mirror', 'previous', 'pause', 'play', 'skip', 'voice'] as const;

export function PlayerControls(): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { panelWidth, controlSize, playControlSize } = usePlayerLayout();
  const sizes = { primary: playControlSize, secondary: controlSize };
  const player = usePlayer();
  const isPlaying = usePlayerSelector(({ status }) => status === 'playing');
  const mirrored = usePlayerSelector(({ run }) => run.mirrored);
  const { voiceOn } = useAppSelector(selectProfile);

  // Where five labels do not fit, the three controls with universal icons go without.
  const labelWidthEm = Math.max(
    ...LABEL_NAMES.map((name) => estimateWidthEm(t(`player.controls.${name}`))),
  );
  const hidesLabel = labelWidthEm * MIN_FONT_SIZE * textScale > panelWidth / CONTROL_COUNT;

  function toggleMirror(): void {
    selectionAsync().catch(() => undefined);
    player.sendCommand('toggleMirror');
  }

  return (
    <View style={[styles.row, hidesLabel && styles.spacedRow]}>
      <ControlButton
        sizes={sizes}
        icon={ArrowLeftRight}
        label={t('player.controls.mirror')}
        checked={mirrored}
        onPress={toggleMirror}
      />
      <ControlButton
        sizes={sizes}
        icon={SkipBack}
        label={t('player.controls.previous')}
        hidesLabel={hidesLabel}
        onPress={() => player.sendCommand('previous')}
      />
      <ControlButton
        sizes={sizes}
        isPrimary
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'player.controls.pause' : 'player.controls.play')}
        hidesLabel={hidesLabel}
        onPress={() => player.sendCommand(isPlaying ? 'pause' : 'play')}
      />
      <ControlButton
        sizes={sizes}
        icon={SkipForward}
        label={t('player.controls.skip')}
        hidesLabel={hidesLabel}
        onPress={() => player.sendCommand('skip')}
      />
      <ControlButton
        sizes={sizes}
        icon={voiceOn ? Volume2 : VolumeX}
        label={t('player.controls.voice')}
        checked={voiceOn}
        onPress={player.toggleVoice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spacedRow: { gap: SPACING.xs },
});
