import { describe, expect, test } from 'vitest';

import { insertSteps, reorderSteps } from './draftSteps';
import {
  createDraft,
  createDraftFromSession,
  EMPTY_DRAFT,
  getRoutineFields,
  hasDraftChanged,
  validateDraft,
} from './routineDraft';

const draft = createDraft({ name: 'Calm', moveIds: ['a', 'b'], workSec: 45, restSec: 15 });

describe('validateDraft', () => {
  test('reports both fields of an empty draft', () => {
    expect(validateDraft(EMPTY_DRAFT)).toEqual({ name: 'emptyName', steps: 'noMoves' });
  });

  test.each(['A', ` ${'a'.repeat(40)} `, '🌿'.repeat(40)])('accepts the name "%s"', (name) => {
    expect(validateDraft({ ...draft, name })).toEqual({});
  });

  test('rejects a name of only whitespace', () => {
    expect(validateDraft({ ...draft, name: ' \u3000' })).toEqual({ name: 'emptyName' });
  });

  test('rejects a name of 41 characters', () => {
    expect(validateDraft({ ...draft, name: 'a'.repeat(41) })).toEqual({ name: 'longName' });
  });
});

describe('hasDraftChanged', () => {
  test.each([
    ['name', { name: 'Calmer' }],
    ['workSec', { workSec: 30 }],
    ['restSec', { restSec: 20 }],
    ['step order', { steps: reorderSteps(draft.steps, 0, 1) }],
  ] as const)('detects a change of %s', (_field, fields) => {
    expect(hasDraftChanged({ ...draft, ...fields }, draft)).toBe(true);
  });

  test('ignores a step that was removed and restored', () => {
    const steps = insertSteps(draft.steps.slice(1), 0, ['a']);

    expect(hasDraftChanged({ ...draft, steps }, draft)).toBe(false);
  });
});

describe('createDraftFromSession', () => {
  test('keeps the order, the repeats and the rest length', () => {
    const steps = ['b', 'a', 'b'].map((moveId) => ({ moveId, sec: 60 }));

    const fields = getRoutineFields(createDraftFromSession('Copy', { steps, restSec: 10 }));

    expect(fields).toEqual({ name: 'Copy', moveIds: ['b', 'a', 'b'], workSec: 60, restSec: 10 });
  });

  test.each([
    { durations: [30, 40], expected: 30 },
    { durations: [40, 60], expected: 45 },
    { durations: [60, 96], expected: 60 },
  ])('chooses $expected s for steps of $durations s', ({ durations, expected }) => {
    const steps = durations.map((sec) => ({ moveId: 'a', sec }));

    expect(createDraftFromSession('Copy', { steps, restSec: 10 }).workSec).toBe(expected);
  });
});
