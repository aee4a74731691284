import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getCountdownSec } from '@/domain/player/timeline';
import { useTheme } from '@/theme/useTheme';

import { CountdownRing } from './CountdownRing';
import { usePlayerSelector } from '../hooks/usePlayer';
import { getLineHeight } from '../model/fitFontSize';

export function Countdown({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const countdownSec = usePlayerSelector(getCountdownSec);
  const digitCount = Math.max(String(countdownSec).length, 2);
  const fontSize = Math.round((size * (reduceMotion ? 1.3 : 0.86)) / digitCount);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('player.secondsLeft', { count: countdownSec })}
      style={[styles.countdown, { width: size, height: size }]}
    >
      {!reduceMotion && <CountdownRing size={size} />}
      <Text
        variant="display"
        style={[styles.number, { fontSize, lineHeight: getLineHeight(fontSize) }]}
      >
        {countdownSec}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', justifyContent: 'center' },
  number: { fontVariant: ['tabular-nums'], zIndex: 1 },
});
