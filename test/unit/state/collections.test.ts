import { describe, expect, test } from 'vitest';

import { DEFAULT_GOALS } from '@/domain/records/goals';
import { selectFavorites, selectIsFavorite, toggleFavorite } from '@/state/favorites';
import { selectGoals, updateGoals } from '@/state/goals';
import {
  deleteMealEntry,
  saveMealEntry,
  selectMealEntriesByDate,
  updateMealEntry,
} from '@/state/mealEntries';
import { selectPracticeLogsByDate, updatePracticeNote } from '@/state/practiceLogs';
import { deleteRoutine, type RoutineInput, saveRoutine, selectRoutines } from '@/state/routines';
import { addStepEntry, selectStepEntriesInRange } from '@/state/stepEntries';
import { saveWeightEntry, selectWeightEntries } from '@/state/weightEntries';

import { launchStore } from '../../stand-ins/launchStore';
import { buildMealEntry, buildPracticeLog, TODAY } from '../../stand-ins/records';

const routineInput: RoutineInput = {
  id: 'routine',
  name: 'Evening',
  moveIds: ['opening'],
  workSec: 45,
  restSec: 15,
};

describe('routines and favorites', () => {
  test('editing a routine keeps its creation time', async () => {
    const { dispatch, getState, services } = await launchStore();
    const routine = dispatch(saveRoutine(routineInput));
    services.clock.advanceTime(60_000);

    dispatch(saveRoutine({ ...routineInput, id: routine.id, workSec: 30 }));

    expect(selectRoutines(getState())).toEqual([
      { ...routine, workSec: 30, updatedAt: '2027-01-08T10:01:00.000Z' },
    ]);
  });

  test('deleting a routine deletes only its own favorite', async () => {
    const { dispatch, getState } = await launchStore();
    const { id } = dispatch(saveRoutine(routineInput));
    dispatch(toggleFavorite({ sourceType: 'routine', sourceId: id }));
    dispatch(toggleFavorite({ sourceType: 'session', sourceId: 'flow-1' }));

    dispatch(deleteRoutine(id));

    expect(selectFavorites(getState())).toMatchObject([{ sessionId: 'flow-1' }]);
  });

  test('toggling a favorite twice removes it', async () => {
    const { dispatch, getState } = await launchStore();
    const source = { sourceType: 'session', sourceId: 'flow-1' } as const;

    dispatch(toggleFavorite(source));
    dispatch(toggleFavorite(source));

    expect(selectIsFavorite(getState(), source)).toBe(false);
  });
});

describe('meal entries', () => {
  const [first, second] = [buildMealEntry({ id: 'first' }), buildMealEntry({ id: 'second' })];

  test('an update keeps the order', async () => {
    const { dispatch, getState } = await launchStore({ mealEntries: [first, second] });

    dispatch(updateMealEntry(first, { servings: 1.5 }));

    expect(selectMealEntriesByDate(getState(), TODAY)).toEqual([
      { ...first, servings: 1.5 },
      second,
    ]);
  });

  test('undoing a deletion twice adds the entry once', async () => {
    const { dispatch, getState } = await launchStore({ mealEntries: [first, second] });
    dispatch(deleteMealEntry(second));

    dispatch(saveMealEntry(second));
    dispatch(saveMealEntry(second));

    expect(selectMealEntriesByDate(getState(), TODAY)).toEqual([first, second]);
  });
});

describe('step entries', () => {
  test('are dated by the clock even before Today is refreshed', async () => {
    const { dispatch, services } = await launchStore();
    services.clock.setTime('2027-01-11T00:02:00Z');

    expect(dispatch(addStepEntry(500)).date).toBe('2027-01-11');
  });

  test('are selected by an inclusive range across months', async () => {
    const { dispatch, getState } = await launchStore();
    for (const date of ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02']) {
      dispatch(addStepEntry(500, date));
    }

    const entries = selectStepEntriesInRange(getState(), '2026-12-31', '2027-01-01');

    expect(entries.map(({ date }) => date)).toEqual(['2026-12-31', '2027-01-01']);
  });
});

describe('weight entries', () => {
  test('a second entry on a date replaces the first', async () => {
    const { dispatch, getState } = await launchStore();

    dispatch(saveWeightEntry({ weightKg: 70, date: TODAY }));
    dispatch(saveWeightEntry({ weightKg: 70.05, date: TODAY }));

    expect(selectWeightEntries(getState())).toMatchObject([{ date: TODAY, weightKg: 70.05 }]);
  });

  test('saving an entry with another date moves it', async () => {
    const { dispatch, getState } = await launchStore();
    const movedEntry = {
      ...dispatch(saveWeightEntry({ weightKg: 70, date: TODAY })),
      date: '2027-01-07',
    };

    dispatch(saveWeightEntry(movedEntry));

    expect(selectWeightEntries(getState())).toEqual([movedEntry]);
  });

  test('are selected oldest first', async () => {
    const { dispatch, getState } = await launchStore();

    dispatch(saveWeightEntry({ weightKg: 70, date: TODAY }));
    dispatch(saveWeightEntry({ weightKg: 71, date: '2026-12-01' }));

    expect(selectWeightEntries(getState())).toMatchObject([{ weightKg: 71 }, { weightKg: 70 }]);
  });
});

describe('practice notes', () => {
  test.each([
    [' Felt calm\n', 'Felt calm'],
    ['  ', undefined],
  ])('the text %j is stored as %j', async (text, expectedNote) => {
    const log = buildPracticeLog({ note: 'Earlier note' });
    const { dispatch, getState } = await launchStore({ practiceLogs: [log] });

    dispatch(updatePracticeNote(log, text));

    expect(selectPracticeLogsByDate(getState(), TODAY)).toEqual([{ ...log, note: expectedNote }]);
  });
});

describe('invalid input', () => {
  test('a goal outside its range throws and changes nothing', async () => {
    const { dispatch, getState } = await launchStore();

    expect(() => dispatch(updateGoals({ kcal: 999 }))).toThrow('999');
    expect(selectGoals(getState())).toEqual(DEFAULT_GOALS);
  });

  test('a record that the next launch would drop throws', async () => {
    const { dispatch } = await launchStore();

    expect(() => dispatch(addStepEntry(50_001))).toThrow('50001');
  });
});
