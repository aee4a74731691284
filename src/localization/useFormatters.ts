import { type Formatters, getFormatters } from './formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
