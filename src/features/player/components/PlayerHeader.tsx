import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedProgress } from '@/components/charts/SegmentedProgress';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getTotalRemainingSec, isLeadIn } from '@/domain/player/timeline';
import { formatMinutesAndSeconds } from '@/localization/formatters';
import { SPACING } from '@/theme/metrics';

import { usePlayerSelector } from '../hooks/usePlayer';

export type PlayerHeaderProps = { onExit: () => void; onOpenOptions: () => void };

function TimeLeft(): ReactElement {
  const { t } = useTranslation();
  const time = usePlayerSelector(({ run }) => formatMinutesAndSeconds(getTotalRemainingSec(run)));
  return (
    <Text variant="caption" color="secondaryText" style={{ fontVariant: ['tabular-nums'] }}>
      {t('player.timeLeft', { time })}
    </Text>
  );
}

export function PlayerHeader({ onExit, onOpenOptions }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const steps = usePlayerSelector(({ run }) => run.steps);
  const stepIndex = usePlayerSelector(({ run }) => run.stepIndex);
  const isRest = usePlayerSelector(({ run }) => run.phase === 'rest');
  const restTitleKey = usePlayerSelector(({ run }) =>
    isLeadIn(run) ? 'player.getReady' : 'player.rest',
  );
  const reachedStepCount = isRest ? stepIndex : stepIndex + 1;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon={X} label={t('player.controls.exit')} onPress={onExit} />
        <View style={styles.titles}>
          <Heading level={1} variant="bodyStrong" align="center">
            {isRest
              ? t(restTitleKey)
              : t('player.moveNumber', { number: stepIndex + 1, total: steps.length })}
          </Heading>
          <TimeLeft />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label={t('player.options.title')}
          onPress={onOpenOptions}
        />
      </View>
      <SegmentedProgress segmentCount={steps.length} filledCount={reachedStepCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1, alignItems: 'center' },
});
