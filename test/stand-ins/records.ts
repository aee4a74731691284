import type { CustomFood } from '@/domain/records/customFood';
import type { MealEntry } from '@/domain/records/mealEntry';
import type { PlayerState } from '@/domain/records/playerState';
import type { PracticeLog } from '@/domain/records/practiceLog';
import type { Routine } from '@/domain/records/routine';
import type { SeasonEnrollment } from '@/domain/records/seasonEnrollment';
import type { StepEntry } from '@/domain/records/stepEntry';
import type { WeightEntry } from '@/domain/records/weightEntry';

/** The date of the test clock. */
export const TODAY = '2027-01-08';
export const YESTERDAY = '2027-01-07';

export function buildMealEntry(fields: Partial<MealEntry> = {}): MealEntry {
  return {
    id: 'meal',
    date: TODAY,
    meal: 'lunch',
    foodId: 'apple',
    servings: 1,
    kcal: 95,
    proteinG: 0.5,
    fiberG: 4.4,
    ...fields,
  };
}

export function buildCustomFood(fields: Partial<CustomFood> = {}): CustomFood {
  return {
    id: 'barley-soup',
    name: 'Barley soup',
    kcal: 250,
    proteinG: 12,
    fiberG: 4.5,
    servingLabel: '1 mug',
    vegetarian: false,
    custom: true,
    ...fields,
  };
}

export function buildMealEntries(count: number, date = TODAY): MealEntry[] {
  return Array.from({ length: count }, (_, index) =>
    buildMealEntry({ id: `meal-${date}-${index}`, date }),
  );
}

export function buildPracticeLog(fields: Partial<PracticeLog> = {}): PracticeLog {
  return {
    id: 'log',
    date: TODAY,
    sourceType: 'session',
    sourceId: 'seated-1',
    completedMoves: 5,
    totalMoves: 5,
    durationSec: 300,
    status: 'completed',
    ...fields,
  };
}

export function buildStepEntry(date: string, steps: number): StepEntry {
  return { id: `steps-${date}-${steps}`, date, steps, createdAt: `${date}T08:30:00.000Z` };
}

export function buildWeightEntry(date: string, weightKg: number): WeightEntry {
  return { id: `weight-${date}`, date, weightKg };
}

export function buildEnrollment(fields: Partial<SeasonEnrollment> = {}): SeasonEnrollment {
  return {
    seasonId: 'balance',
    startDate: '2027-01-01',
    status: 'active',
    practicedDates: [],
    ...fields,
  };
}

/** A run with 2 of 5 moves completed, saved at the test clock's start time. */
export function buildSnapshot(fields: Partial<PlayerState> = {}): PlayerState {
  return {
    sourceType: 'session',
    sourceId: 'seated-1',
    stepIndex: 2,
    phase: 'work',
    remainingSec: 20,
    savedAt: '2027-01-08T10:00:00.000Z',
    logId: 'log',
    startDate: TODAY,
    steps: Array.from({ length: 5 }, () => ({ moveId: 'opening', sec: 45, version: 'standard' })),
    restSec: 15,
    completedStepIndexes: [0, 1],
    practicedSec: 145.4,
    mirrored: false,
    ...fields,
  };
}

export function buildRoutine(fields: Partial<Routine> = {}): Routine {
  return {
    id: 'routine',
    name: 'Evening calm',
    moveIds: ['opening', 'cloud-hands', 'closing'],
    workSec: 45,
    restSec: 15,
    createdAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
    ...fields,
  };
}
