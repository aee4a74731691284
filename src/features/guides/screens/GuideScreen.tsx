import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { findGuide } from '@/data/guides';

import { GuideArticle } from '../components/GuideArticle';

export function GuideScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const guide = findGuide(id);
  return guide ? <GuideArticle guide={guide} /> : <NotFoundScreen />;
}
