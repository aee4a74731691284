import type { TFunction } from 'i18next';

import type { Move } from '@/data/moves/move';
import type { Language } from '@/domain/localization/language';
import { createSearchIndex } from '@/domain/search/searchIndex';

function getKeywords({ position, loads, traditionalName }: Move, t: TFunction): string {
  return [
    t(`catalog.positions.${position}`),
    ...loads.map((area) => t(`preferences.bodyAreas.${area}`)),
    traditionalName?.pinyin,
    traditionalName?.chinese,
  ].join(' ');
}

/** Matches by name come first, then matches by position, body area or traditional name. */
export function searchMoves(
  moves: readonly Move[],
  query: string,
  t: TFunction,
  language: Language,
): readonly Move[] {
  if (query === '') return moves;
  const nameIndex = createSearchIndex(moves, (move) => t(move.nameKey), language);
  const keywordIndex = createSearchIndex(
    moves,
    (move) => `${t(move.nameKey)}, ${getKeywords(move, t)}`,
    language,
  );
  const matches = keywordIndex.search(query);
  const nameMatches = nameIndex.search(query).filter((move) => matches.includes(move));
  return [...new Set([...nameMatches, ...matches])];
}
