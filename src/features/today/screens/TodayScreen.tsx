import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideItem } from '@/components/guides/GuideItem';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Column, Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { getGuideOfDay } from '@/data/guides';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectToday } from '@/state/today';

import { DailySummaries } from '../components/DailySummaries';
import { PlanCard } from '../components/PlanCard';
import { SeasonSummaryCard } from '../components/SeasonSummaryCard';
import { WeekCard } from '../components/WeekCard';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);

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
      <PlanCard today={today} />
      <SeasonSummaryCard />
      <Columns>
        <Column>
          <WeekCard today={today} />
        </Column>
        <Column>
          <DailySummaries today={today} />
          <ListCard>
            <GuideItem guide={getGuideOfDay(today)} />
          </ListCard>
        </Column>
      </Columns>
    </TabScreen>
  );
}
