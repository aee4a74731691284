import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';

import { AboutSection } from '../components/AboutSection';
import { DataSection } from '../components/DataSection';
import { DisplaySection } from '../components/DisplaySection';
import { MeasuresSection } from '../components/MeasuresSection';
import { PracticeSection } from '../components/PracticeSection';
import { ReminderSection } from '../components/ReminderSection';
import { SoundSection } from '../components/SoundSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('common.settings')}>
      <DisplaySection />
      <PracticeSection />
      <ReminderSection />
      <SoundSection />
      <MeasuresSection />
      <DataSection />
      <AboutSection />
    </StackScreen>
  );
}
