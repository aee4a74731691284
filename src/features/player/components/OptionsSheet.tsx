import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { PACES, TEACHER_VIEWS } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';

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
      <SegmentedField
        label={t('catalog.view.label')}
        options={TEACHER_VIEWS.map((value) => ({ value, label: t(`catalog.view.${value}`) }))}
        value={teacherView}
        onChange={(value) => dispatch(updateProfile({ teacherView: value }))}
      />
      <SegmentedField
        label={t('catalog.pace.label')}
        options={PACES.map((value) => ({ value, label: t(`catalog.pace.${value}`) }))}
        value={pace}
        onChange={player.setPace}
      />
      <SwitchItem
        title={t('catalog.easierVersion')}
        detail={t(move.easierKey)}
        value={version === 'easier'}
        onChange={() => player.sendCommand('toggleVersion')}
      />
    </Sheet>
  );
}
