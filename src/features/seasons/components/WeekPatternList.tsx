import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import type { WeekPattern } from '@/data/seasons';
import { getSession } from '@/data/sessions/sessions';
import { getTotalSec, roundToMinutes } from '@/domain/practice/duration';
import { listWeekDates } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectToday } from '@/state/today';

export function WeekPatternList({ weekPattern }: { weekPattern: WeekPattern }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);

  const items = listWeekDates(today).map((date, weekdayIndex) => {
    const weekdayName = formatDate(date, 'weekdayName');
    const sessionId = weekPattern[weekdayIndex];
    if (!sessionId)
      return <ListItem key={date} title={weekdayName} detail={t('seasons.restDay')} />;

    const session = getSession(sessionId);
    const length = t('common.minuteCount', { count: roundToMinutes(getTotalSec(session)) });
    return (
      <ListItem
        key={date}
        title={weekdayName}
        detail={joinPhrases(t(session.nameKey), length)}
        onPress={() => router.navigate({ pathname: '/sessions/[id]', params: { id: sessionId } })}
      />
    );
  });

  return <ListCard>{items}</ListCard>;
}
