import type { TFunction } from 'i18next';

import type { Move } from '@/data/moves/move';
import { joinPhrases } from '@/localization/formatters';

/** Returns the traditional name, unless the translated name already contains it. */
export function formatMoveSubtitle(
  { nameKey, traditionalName }: Move,
  t: TFunction,
): string | undefined {
  if (!traditionalName || t(nameKey).includes(traditionalName.chinese)) return undefined;
  return joinPhrases(traditionalName.chinese, traditionalName.pinyin);
}
