import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import type { Language } from '@/domain/localization/language';

import { FONT_FAMILY_BY_WEIGHT } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILY_BY_WEIGHT['400']]: Inter_400Regular,
  [FONT_FAMILY_BY_WEIGHT['600']]: Inter_600SemiBold,
  [FONT_FAMILY_BY_WEIGHT['700']]: Inter_700Bold,
};

/** Inter has no glyphs for these languages. */
export const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ja', 'ko', 'zh'];
