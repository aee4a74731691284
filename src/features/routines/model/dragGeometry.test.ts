import { expect, test } from 'vitest';

import { getDropIndex, getRowShift } from '@/features/routines/model/dragGeometry';

const ROW_HEIGHTS = [100, 140, 100, 120];

test.each([
  { fromIndex: 0, offsetY: 70, expected: 0 },
  { fromIndex: 0, offsetY: 71, expected: 1 },
  { fromIndex: 0, offsetY: 191, expected: 2 },
  { fromIndex: 3, offsetY: -51, expected: 2 },
  { fromIndex: 1, offsetY: 5000, expected: 3 },
  { fromIndex: 1, offsetY: -5000, expected: 0 },
])('row $fromIndex dragged by $offsetY drops at $expected', ({ expected, ...drag }) => {
  expect(getDropIndex(ROW_HEIGHTS, drag)).toBe(expected);
});

test.each([
  { fromIndex: 1, offsetY: 60, expected: [0, 0, -140, 0] },
  { fromIndex: 3, offsetY: -200, expected: [0, 120, 120, 0] },
])('rows that row $fromIndex passes shift by its height', ({ expected, ...drag }) => {
  expect(ROW_HEIGHTS.map((_, index) => getRowShift(ROW_HEIGHTS, drag, index))).toEqual(expected);
});
