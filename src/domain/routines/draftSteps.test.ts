import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { type DraftStep, insertSteps, reorderSteps } from './draftSteps';

function createSteps(moveIds: Iterable<string>) {
  return insertSteps([], 0, [...moveIds]);
}

function joinMoveIds(steps: DraftStep[]) {
  return steps.map((step) => step.moveId).join('');
}

describe('insertSteps', () => {
  test('inserts several moves in order at the index', () => {
    expect(joinMoveIds(insertSteps(createSteps('ad'), 1, ['b', 'c']))).toBe('abcd');
  });

  test('stops at 30 steps and keeps the existing ones', () => {
    const steps = insertSteps(createSteps('a'.repeat(29)), 0, ['b', 'c']);

    expect(joinMoveIds(steps)).toBe(`b${'a'.repeat(29)}`);
  });

  test('keeps keys unique through any removals and repeats', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(5), fc.nat(5))), (edits) => {
        let steps = createSteps('aaa');
        for (const [removalIndex, insertionIndex] of edits) {
          steps = insertSteps(steps.toSpliced(removalIndex, 1), insertionIndex, ['a', 'a']);
        }

        expect(new Set(steps.map((step) => step.key)).size).toBe(steps.length);
      }),
    );
  });
});

describe('reorderSteps', () => {
  test.each([
    [0, 1, 'bacd'],
    [0, 3, 'bcda'],
    [3, 1, 'adbc'],
    [2, 2, 'abcd'],
  ])('moves index %i of abcd to %i', (fromIndex, toIndex, expected) => {
    expect(joinMoveIds(reorderSteps(createSteps('abcd'), fromIndex, toIndex))).toBe(expected);
  });
});
