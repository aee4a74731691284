import { expect, test } from 'vitest';

import { getMove } from '@/data/moves/catalog';
import type { MoveId } from '@/data/moves/moveIds';
import type { Language } from '@/domain/localization/language';
import { formatMoveSubtitle } from '@/features/programs/model/moveSubtitle';

import { loadTranslator } from '../../stand-ins/localeFiles';

function getSubtitle(moveId: MoveId, language: Language) {
  return formatMoveSubtitle(getMove(moveId), loadTranslator(language));
}

test('shows the traditional name and its pinyin under a translated title', () => {
  expect(getSubtitle('cloud-hands', 'en')).toBe('云手 · yún shǒu');
});

test('shows the full traditional name under a Chinese title that shortens it', () => {
  expect(getSubtitle('hold-up-sky', 'zh')).toBe('两手托天理三焦 · liǎng shǒu tuō tiān lǐ sān jiāo');
});

test.each(['cloud-hands', 'seated-cloud-hands'] as const)(
  'omits the subtitle of %s, whose Chinese title contains the traditional name',
  (moveId) => {
    expect(getSubtitle(moveId, 'zh')).toBeUndefined();
  },
);

test('omits the subtitle of a move without a traditional name', () => {
  expect(getSubtitle('wall-angel', 'en')).toBeUndefined();
});
