import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startPractice } from '@/components/practice/startPractice';
import { Button } from '@/components/ui/Button';
import { SUGGESTED_SESSION_BY_COMFORT } from '@/data/sessions/programs';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

import { HeroCard } from './HeroCard';
import { RestingTeacher } from './RestingTeacher';

export function RestDayCard(): ReactElement {
  const { t } = useTranslation();
  const { comfort } = useAppSelector(selectProfile);
  const sourceId = SUGGESTED_SESSION_BY_COMFORT[comfort];

  return (
    <HeroCard
      overline={t('today.restDay.overline')}
      title={t('seasons.restDay')}
      details={[t('today.restDay.message')]}
      illustration={<RestingTeacher />}
    >
      <Button
        label={t('today.restDay.action')}
        icon={Play}
        onPress={() => startPractice({ sourceType: 'session', sourceId })}
      />
    </HeroCard>
  );
}
