import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Compass from 'lucide-react-native/icons/compass';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SensitiveAreasItem } from '@/components/preferences/SensitiveAreasItem';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { joinPhrases } from '@/localization/formatters';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

import { LinkItem } from './LinkItem';
import { ProfileSwitch } from './ProfileSwitch';
import { SettingIcon } from './SettingIcon';

export function PracticeSection(): ReactElement {
  const { t } = useTranslation();
  const { comfort, energy } = useAppSelector(selectProfile);
  const energyName = energy ? t(`preferences.energy.${energy}.name`) : '';

  return (
    <Section title={t('settings.practice.title')}>
      <ListCard>
        <LinkItem
          href="/settings/fit/comfort"
          icon={Compass}
          title={t('preferences.findYourFit')}
          detail={joinPhrases(t(`preferences.comfort.${comfort}.name`), energyName)}
        />
        <SensitiveAreasItem leading={<SettingIcon icon={HeartHandshake} />} />
        <ProfileSwitch
          field="mirrorDefault"
          icon={ArrowLeftRight}
          title={t('settings.practice.mirror')}
          detail={t('settings.practice.mirrorDetail')}
        />
      </ListCard>
    </Section>
  );
}
