import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateToToday } from '@/components/navigation/navigate';
import { Button } from '@/components/ui/Button';
import type { Season } from '@/data/seasons';
import type { Comfort } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectActiveSeason } from '@/state/practicePlan';
import { updateProfile } from '@/state/profile';
import { joinSeason } from '@/state/seasonEnrollments';

import { SeasonActionButton } from './SeasonActionButton';

/** Makes the week pattern of `season` and `comfort` the user's plan. */
export function JoinButton({
  season,
  comfort,
}: {
  season: Season;
  comfort: Comfort;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activeSeason = useAppSelector(selectActiveSeason);

  function applyPlan(): void {
    dispatch(updateProfile({ comfort }));
    if (season !== activeSeason) dispatch(joinSeason(season.id));
    navigateToToday();
  }

  if (!activeSeason) return <Button label={t('seasons.join')} onPress={applyPlan} />;
  if (season === activeSeason) return <Button label={t('seasons.usePlan')} onPress={applyPlan} />;
  return <SeasonActionButton action="change" onConfirm={applyPlan} />;
}
