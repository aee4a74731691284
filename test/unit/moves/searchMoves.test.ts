import { expect, test } from 'vitest';

import { searchMoves } from '@/components/moves/searchMoves';
import { listMoves } from '@/data/moves/catalog';

import { loadTranslator } from '../../stand-ins/localeFiles';

const t = loadTranslator('en');

function searchMoveIds(query: string) {
  return searchMoves(listMoves(), query, t, 'en').map((move) => move.id);
}

test.each(['', '  '])('the blank query "%s" lists every move in order', (query) => {
  expect(searchMoveIds(query)).toEqual(listMoves().map((move) => move.id));
});

test.each(["horse's mane", 'HORSE’S', 'horses mane', ' mane wild '])(
  '"%s" finds the move by its name',
  (query) => {
    expect(searchMoveIds(query)).toEqual(['part-horse-mane']);
  },
);

test.each(['云手', 'yún shǒu', 'yun shou', 'yunshou'])(
  '"%s" ranks the moves with that traditional name first',
  (query) => {
    expect(searchMoveIds(query).slice(0, 2).sort()).toEqual(['cloud-hands', 'seated-cloud-hands']);
  },
);

test('a match by name precedes matches by body area', () => {
  const moveIds = searchMoveIds('wrist');

  expect(moveIds[0]).toBe('morning-wrist-circle');
  expect(moveIds).toContain('wall-push-up');
});

test.each(['chair cloud', 'chair cloud hands'])('"%s" combines a position with a name', (query) => {
  expect(searchMoveIds(query)).toEqual(['seated-cloud-hands']);
});
