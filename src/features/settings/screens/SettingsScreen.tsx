import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Column, Columns } from '@/components/ui/Columns';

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
      <Columns>
        <Column>
          <DisplaySection />
          <PracticeSection />
          <ReminderSection />
        </Column>
        <Column>
          <SoundSection />
          <MeasuresSection />
          <DataSection />
          <AboutSection />
        </Column>
      </Columns>
    </StackScreen>
  );
}
