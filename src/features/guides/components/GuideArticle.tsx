import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArticle } from '@/components/guides/useArticle';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Divider } from '@/components/ui/Divider';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import type { Guide } from '@/data/guides';
import { useTheme } from '@/theme/useTheme';

import { MoveFigure } from './MoveFigure';
import { SectionText } from './SectionText';
import { SuggestedSession } from './SuggestedSession';

export function GuideArticle({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { title, readingTime, sections } = useArticle(guide);

  return (
    <StackScreen title={t(`guides.topics.${guide.topic}`)}>
      <Heading variant={isCompact ? 'heading' : 'title'} color="accent">
        {title}
      </Heading>
      <Text variant="caption" color="secondaryText">
        {readingTime}
      </Text>
      <Divider />
      {sections.map((section, index) => {
        const moveId = guide.moveIdBySectionIndex[index];
        return (
          <Fragment key={section.heading}>
            <SectionText section={section} />
            {moveId && <MoveFigure moveId={moveId} />}
          </Fragment>
        );
      })}
      <SuggestedSession sessionId={guide.sessionId} />
      <Text variant="caption" color="secondaryText">
        {t('guides.notice')}
      </Text>
    </StackScreen>
  );
}
