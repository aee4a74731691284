import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

import { ProfileSwitch } from './ProfileSwitch';
import { VoiceTestItem } from './VoiceTestItem';

export function SoundSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.sound.title')}>
      <ListCard>
        <ProfileSwitch field="voiceOn" icon={Volume2} title={t('settings.sound.voice')} />
        <VoiceTestItem />
        <ProfileSwitch
          field="chimesOn"
          icon={Music}
          title={t('settings.sound.chimes')}
          detail={t('settings.sound.chimesDetail')}
        />
      </ListCard>
    </Section>
  );
}
