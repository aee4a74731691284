import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectPlannedSessionId } from '@/state/practicePlan';
import { selectToday } from '@/state/today';

import { DailySummaries } from '../components/DailySummaries';
import { GuideCard } from '../components/GuideCard';
import { PracticeDoneCard } from '../components/PracticeDoneCard';
import { RestDayCard } from '../components/RestDayCard';
import { SeasonSummaryCard } from '../components/SeasonSummaryCard';
import { SessionCard } from '../components/SessionCard';
import { WeekCard } from '../components/WeekCard';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const sessionId = useAppSelector(selectPlannedSessionId);

  return (
    <TabScreen
      title={t('common.tabs.today')}
      subtitle={formatDate(today, 'weekdayLong')}
      actions={
        <IconButton
          icon={BookOpen}
          label={t('guides.title')}
          onPress={() => router.navigate('/guides')}
        />
      }
    >
      <PracticeDoneCard today={today} />
      {sessionId ? <SessionCard sessionId={sessionId} /> : <RestDayCard />}
      <SeasonSummaryCard />
      <WeekCard today={today} />
      <DailySummaries today={today} />
      <GuideCard today={today} />
    </TabScreen>
  );
}
