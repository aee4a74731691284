import { describe, expect, test } from 'vitest';

import { listMoves } from '@/data/moves/catalog';
import { LANGUAGES } from '@/domain/localization/language';
import type { TranslationKey } from '@/domain/localization/translationKey';
import { estimateHeight, MIN_FONT_SIZE } from '@/features/player/model/fitFontSize';
import { getPlayerLayout } from '@/features/player/model/playerLayout';

import { loadTranslator } from '../../stand-ins/localeFiles';

const UP_NEXT_LABEL_HEIGHT = 24;

const { panelWidth, captionHeight, restRingSize, gap } = getPlayerLayout(320, 568);

describe.each(LANGUAGES)('on a 320x568 screen in %s', (language) => {
  const t = loadTranslator(language);

  function listOverflowingKeys(keys: TranslationKey[], width: number, height: number) {
    return keys.filter((key) => estimateHeight(t(key), width, MIN_FONT_SIZE) > height);
  }

  test('every cue and position fits the caption', () => {
    const keys = listMoves()
      .flatMap((move) => Object.values(move.versions))
      .flatMap((variant) => [
        variant.setupKey,
        ...variant.cues.flatMap(({ left, right }) => [left, right]),
      ]);

    expect(listOverflowingKeys([...new Set(keys)], panelWidth, captionHeight)).toEqual([]);
  });

  test('every name fits beside the ring of a rest', () => {
    const keys = listMoves().map((move) => move.nameKey);
    const width = panelWidth - restRingSize - gap;

    expect(listOverflowingKeys(keys, width, restRingSize - UP_NEXT_LABEL_HEIGHT)).toEqual([]);
  });
});
