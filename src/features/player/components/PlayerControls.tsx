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

import { useControlColumns } from '../hooks/useControlColumns';
import { usePlayer, usePlayerSelector } from '../hooks/usePlayer';

export function PlayerControls(): ReactElement {
  const { t } = useTranslation();
  const { outer, inner, center } = useControlColumns();
  const player = usePlayer();
  const isPlaying = usePlayerSelector(({ status }) => status === 'playing');
  const mirrored = usePlayerSelector(({ run }) => run.mirrored);
  const { voiceOn } = useAppSelector(selectProfile);

  function toggleMirror(): void {
    selectionAsync().catch(() => undefined);
    player.sendCommand('toggleMirror');
  }

  return (
    <View style={styles.row}>
      <ControlButton
        {...outer}
        icon={ArrowLeftRight}
        label={t('player.controls.mirror')}
        checked={mirrored}
        onPress={toggleMirror}
      />
      <ControlButton
        {...inner}
        icon={SkipBack}
        label={t('player.controls.previous')}
        onPress={() => player.sendCommand('previous')}
      />
      <ControlButton
        isPrimary
        {...center}
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'player.controls.pause' : 'player.controls.play')}
        onPress={() => player.sendCommand(isPlaying ? 'pause' : 'play')}
      />
      <ControlButton
        {...inner}
        icon={SkipForward}
        label={t('player.controls.skip')}
        onPress={() => player.sendCommand('skip')}
      />
      <ControlButton
        {...outer}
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
});
