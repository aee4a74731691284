import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasureFormatters } from '@/components/formatters/useMeasureFormatters';
import { HeightSheet } from '@/components/forms/HeightSheet';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { UNIT_SYSTEMS } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';

import { LinkItem } from './LinkItem';
import { ModalItem } from './ModalItem';
import { SelectItem } from './SelectItem';

export function MeasuresSection(): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useMeasureFormatters();
  const dispatch = useAppDispatch();
  const { heightCm, units } = useAppSelector(selectProfile);

  return (
    <Section title={t('settings.measures.title')}>
      <ListCard>
        <LinkItem
          href="/settings/goals"
          icon={Target}
          title={t('settings.measures.goals')}
          detail={t('settings.measures.goalsDetail')}
        />
        <SelectItem
          icon={Scale}
          label={t('settings.measures.units')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.measures.unitSystems.${value}`),
          }))}
          value={units}
          onChange={(value) => dispatch(updateProfile({ units: value }))}
        />
        <ModalItem
          icon={Ruler}
          title={t('measures.height.title')}
          detail={heightCm === null ? t('settings.measures.noHeight') : formatHeight(heightCm)}
          renderModal={(onClose) => <HeightSheet onClose={onClose} />}
        />
      </ListCard>
    </Section>
  );
}
