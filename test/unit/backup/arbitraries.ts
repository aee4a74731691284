import fc from 'fast-check';

import { LANGUAGES } from '@/domain/localization/language';
import { NUTRIENT_RANGES } from '@/domain/records/customFood';
import type { NumberRange } from '@/domain/records/fields';
import { GOAL_RANGES } from '@/domain/records/goals';
import { MEALS, SERVING_OPTIONS } from '@/domain/records/mealEntry';
import { BODY_AREAS, HEIGHT_CM_RANGE } from '@/domain/records/profile';
import { REST_SEC_OPTIONS, WORK_SEC_OPTIONS } from '@/domain/records/routine';
import { STEP_ENTRY_RANGE } from '@/domain/records/stepEntry';
import { WEIGHT_KG_RANGE } from '@/domain/records/weightEntry';
import { saveCustomFood } from '@/state/customFoods';
import { toggleFavorite } from '@/state/favorites';
import { updateGoals } from '@/state/goals';
import { addMealEntries } from '@/state/mealEntries';
import { endPractice } from '@/state/playerSnapshot';
import { updatePracticeNote } from '@/state/practiceLogs';
import { updateProfile } from '@/state/profile';
import { updateReminderSettings } from '@/state/reminderSettings';
import { saveRoutine } from '@/state/routines';
import { joinSeason, leaveSeason } from '@/state/seasonEnrollments';
import { addStepEntry } from '@/state/stepEntries';
import type { AppThunk } from '@/state/types';
import { saveWeightEntry } from '@/state/weightEntries';

import { buildSnapshot, TODAY } from '../../stand-ins/records';

function createNumberArbitrary(range: NumberRange) {
  return fc.double({ ...range, noNaN: true });
}

const date = fc.constantFrom('2024-02-29', '2026-12-31', '2027-01-01', TODAY);
const text = fc.string({ unit: 'binary', maxLength: 40 });
const name = text.filter((value) => value.trim() !== '');
const nutrients = {
  kcal: createNumberArbitrary(NUTRIENT_RANGES.kcal),
  proteinG: createNumberArbitrary(NUTRIENT_RANGES.proteinG),
  fiberG: createNumberArbitrary(NUTRIENT_RANGES.fiberG),
};

const profileFields = fc.record({
  heightCm: fc.option(createNumberArbitrary(HEIGHT_CM_RANGE)),
  locale: fc.constantFrom(...LANGUAGES),
  largeText: fc.boolean(),
  sensitiveAreas: fc.subarray([...BODY_AREAS]),
});

const routine = fc.record({
  id: fc.uuid(),
  name,
  moveIds: fc.array(name, { minLength: 1 }),
  workSec: fc.constantFrom(...WORK_SEC_OPTIONS),
  restSec: fc.constantFrom(...REST_SEC_OPTIONS),
});

const source = fc.record({
  sourceType: fc.constantFrom('session', 'routine'),
  sourceId: fc.constantFrom('seated-1', 'flow-1'),
});

const mealEntry = fc.record({
  ...nutrients,
  date,
  meal: fc.constantFrom(...MEALS),
  foodId: fc.uuid(),
  servings: fc.constantFrom(...SERVING_OPTIONS),
  foodName: fc.option(name, { nil: undefined }),
});

function logPracticeWithNote([id, startDate, note]: [string, string, string]): AppThunk<
  Promise<void>
> {
  return async (dispatch) => {
    await dispatch(endPractice(buildSnapshot({ logId: id, startDate }), 'completed'));
    dispatch(updatePracticeNote({ id, date: startDate }, note));
  };
}

/** Any thunk that stores something that the user entered. */
export const userActionArbitrary: fc.Arbitrary<AppThunk<unknown>> = fc.oneof(
  profileFields.map(updateProfile),
  fc.record({ kcal: fc.integer(GOAL_RANGES.kcal) }).map(updateGoals),
  fc
    .record({ enabled: fc.boolean(), time: fc.constantFrom('07:30', '21:59') })
    .map(updateReminderSettings),
  routine.map(saveRoutine),
  source.map(toggleFavorite),
  fc.tuple(fc.uuid(), date, text).map(logPracticeWithNote),
  fc.constantFrom(joinSeason('balance'), joinSeason('bloom'), leaveSeason()),
  fc
    .record({ ...nutrients, id: fc.uuid(), name, servingLabel: text, vegetarian: fc.boolean() })
    .map(saveCustomFood),
  fc.array(mealEntry).map(addMealEntries),
  fc.tuple(fc.integer(STEP_ENTRY_RANGE), date).map((values) => addStepEntry(...values)),
  fc.record({ date, weightKg: createNumberArbitrary(WEIGHT_KG_RANGE) }).map(saveWeightEntry),
);
