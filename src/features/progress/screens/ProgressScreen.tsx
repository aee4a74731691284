import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';

import { CalendarSection } from '../components/calendar/CalendarSection';
import { StepsSection } from '../components/steps/StepsSection';
import { WeightSection } from '../components/weight/WeightSection';

const SECTIONS = ['steps', 'weight', 'calendar'] as const;

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'steps';

  return (
    <TabScreen title={t('common.tabs.progress')} scrollable={false}>
      <SegmentedButtons
        label={t('progress.sectionPicker')}
        options={SECTIONS.map((value) => ({ value, label: t(`progress.sections.${value}`) }))}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {section === 'steps' && <StepsSection />}
      {section === 'weight' && <WeightSection />}
      {section === 'calendar' && <CalendarSection />}
    </TabScreen>
  );
}
