import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { Text } from '@/components/ui/Text';
import { PACES, TEACHER_VIEWS } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';
import { SPACING } from '@/theme/metrics';

import { useCurrentStep, usePlayer } from '../hooks/usePlayer';

type OptionsSheetProps = { onContinue: () => void; onClose: () => void };

export function OptionsSheet({ onContinue, onClose }: OptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const player = usePlayer();
  const { pace, teacherView } = useAppSelector(selectProfile);
  const { move, version } = useCurrentStep();

  return (
    <Sheet
      title={t('player.options.title')}
      footer={<Button icon={Play} label={t('player.options.continue')} onPress={onContinue} />}
      onClose={onClose}
    >
      <View style={styles.field}>
        <Text variant="captionStrong" aria-hidden>
          {t('catalog.view.label')}
        </Text>
        <SegmentedButtons
          label={t('catalog.view.label')}
          options={TEACHER_VIEWS.map((value) => ({ value, label: t(`catalog.view.${value}`) }))}
          value={teacherView}
          onChange={(value) => dispatch(updateProfile({ teacherView: value }))}
        />
      </View>
      <View style={styles.field}>
        <Text variant="captionStrong" aria-hidden>
          {t('catalog.pace.label')}
        </Text>
        <SegmentedButtons
          label={t('catalog.pace.label')}
          options={PACES.map((value) => ({ value, label: t(`catalog.pace.${value}`) }))}
          value={pace}
          onChange={player.setPace}
        />
      </View>
      <SwitchItem
        title={t('player.options.easier')}
        detail={t(move.easierKey)}
        value={version === 'easier'}
        onChange={() => player.sendCommand('toggleVersion')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
