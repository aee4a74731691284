import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

import { LinkItem } from './LinkItem';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.about.title')}>
      <ListCard>
        <LinkItem href="/settings/disclaimer" icon={Stethoscope} title={t('settings.disclaimer')} />
        <LinkItem
          href="/settings/about"
          icon={Info}
          title={t('settings.about.versionAndCredits')}
        />
      </ListCard>
    </Section>
  );
}
