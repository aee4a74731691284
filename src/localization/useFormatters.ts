import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/domain/localization/language';

import { type Formatters, getFormatters } from './formatters';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(resolveLanguage([i18n.language]));
}
