import { useTranslation } from 'react-i18next';

import type { Guide } from '@/data/guides';
import { type ArticleSection, estimateReadingMinutes } from '@/domain/guides/article';

type Article = { title: string; readingTime: string; sections: ArticleSection[] };

export function useArticle(guide: Guide): Article {
  const { t } = useTranslation();
  const sections: ArticleSection[] = t(guide.bodyKey, { returnObjects: true });
  return {
    title: t(guide.titleKey),
    readingTime: t('guides.readingTime', { count: estimateReadingMinutes(sections) }),
    sections,
  };
}
