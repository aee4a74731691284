import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideItem } from '@/components/guides/GuideItem';
import { StackScreen } from '@/components/navigation/StackScreen';
import { CardGrid } from '@/components/ui/CardGrid';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { GUIDE_TOPICS, GUIDES } from '@/data/guides';

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('guides.title')}>
      <CardGrid>
        {GUIDE_TOPICS.map((topic) => (
          <Section key={topic} title={t(`guides.topics.${topic}`)}>
            <ListCard>
              {GUIDES.filter((guide) => guide.topic === topic).map((guide) => (
                <GuideItem key={guide.id} guide={guide} />
              ))}
            </ListCard>
          </Section>
        ))}
      </CardGrid>
    </StackScreen>
  );
}
