import { COMMON_FOOD_IDS, getBundledFood } from '@/data/foodCatalog';
import type { MoveId } from '@/data/moves/moveIds';
import { type Backup, BACKUP_SCHEMA_VERSION, EMPTY_BACKUP_DATA } from '@/domain/backup/backup';
import type { CustomFood } from '@/domain/records/customFood';
import type { Meal, MealEntry } from '@/domain/records/mealEntry';
import type { PracticeLog } from '@/domain/records/practiceLog';
import { DEFAULT_PROFILE } from '@/domain/records/profile';
import type { Routine } from '@/domain/records/routine';
import type { StepEntry } from '@/domain/records/stepEntry';
import type { WeightEntry } from '@/domain/records/weightEntry';
import { addCalendarDays, listDates, type LocalDate } from '@/domain/time/localDate';

type SampleOptions = {
  seed: number;
  /** The last date that has records. */
  endDate: LocalDate;
  dayCount: number;
  mealEntriesPerDay?: number;
};

/** Returns a number in [0, 1). */
type RandomSource = () => number;

const SESSION_IDS = ['seated-1', 'seated-2', 'seated-3', 'seated-4', 'yoga-1', 'yoga-2'];
const MEAL_CYCLE: Meal[] = ['breakfast', 'lunch', 'dinner', 'snack', 'lunch', 'dinner'];
const ROUTINE_MOVE_IDS: MoveId[] = ['seated-open-close', 'seated-cloud-hands', 'seated-brush-knee'];
const SEASON_DAY_NUMBER = 10;

const CUSTOM_FOOD: CustomFood = {
  id: 'sample-custom-food',
  name: 'Homemade lentil soup',
  kcal: 230,
  proteinG: 13,
  fiberG: 9.5,
  servingLabel: '1 bowl',
  vegetarian: true,
  custom: true,
};

/** A 32-bit linear congruential generator. */
function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

function pickInteger(random: RandomSource, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty.');
  return item;
}

function pickItem<T>(random: RandomSource, items: readonly T[]): T {
  return getCyclicItem(items, pickInteger(random, 0, items.length - 1));
}

/** Has the length of a UUID, so that stored sizes are realistic. */
function createId(random: RandomSource): string {
  const hexDigits = Array.from({ length: 32 }, () => pickInteger(random, 0, 15).toString(16));
  return hexDigits.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function createPracticeLog(random: RandomSource, date: LocalDate): PracticeLog {
  const isCompleted = random() < 0.9;
  const totalMoves = 6;
  const completedMoves = isCompleted ? totalMoves : pickInteger(random, 1, totalMoves - 1);
  return {
    id: createId(random),
    date,
    sourceType: 'session',
    sourceId: pickItem(random, SESSION_IDS),
    completedMoves,
    totalMoves,
    durationSec: completedMoves * pickInteger(random, 65, 90),
    status: isCompleted ? 'completed' : 'partial',
  };
}

function createMealEntries(random: RandomSource, date: LocalDate, count: number): MealEntry[] {
  return Array.from({ length: count }, (_, index) => {
    const meal = getCyclicItem(MEAL_CYCLE, index);
    const foodId = pickItem(random, COMMON_FOOD_IDS[meal]);
    const { kcal, proteinG, fiberG } = getBundledFood(foodId);
    const servings = pickItem(random, [1, 1.5, 2]);
    return { id: createId(random), date, meal, foodId, servings, kcal, proteinG, fiberG };
  });
}

function createStepEntry(random: RandomSource, date: LocalDate): StepEntry {
  const steps = pickInteger(random, 2500, 8500);
  return { id: createId(random), date, steps, createdAt: `${date}T08:00:00.000Z` };
}

function createWeightEntry(random: RandomSource, date: LocalDate, dayIndex: number): WeightEntry {
  const weightKg = 72 + 1.5 * Math.sin(dayIndex / 60) + 0.6 * random();
  return { id: createId(random), date, weightKg: Number(weightKg.toFixed(1)) };
}

function createRoutine(createdAt: string): Routine {
  return {
    id: 'sample-routine',
    name: 'Evening wind-down',
    moveIds: ROUTINE_MOVE_IDS,
    workSec: 45,
    restSec: 15,
    createdAt,
    updatedAt: createdAt,
  };
}

/** A history with meals, steps, a weight and a practice on each day. Equal options give equal data. */
export function createSampleBackup({
  seed,
  endDate,
  dayCount,
  mealEntriesPerDay = 6,
}: SampleOptions): Backup {
  const random = createRandomSource(seed);
  const dates = listDates(addCalendarDays(endDate, 1 - dayCount), dayCount);
  const timestamp = `${endDate}T09:00:00.000Z`;
  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: timestamp,
    ...EMPTY_BACKUP_DATA,
    profile: { ...DEFAULT_PROFILE, heightCm: 168, disclaimerAccepted: true, onboardingDone: true },
    routines: [createRoutine(timestamp)],
    favorites: [{ sessionId: 'seated-1', createdAt: timestamp }],
    practiceLogs: dates.map((date) => createPracticeLog(random, date)),
    seasonEnrollments: [
      {
        seasonId: 'balance',
        startDate: addCalendarDays(endDate, 1 - SEASON_DAY_NUMBER),
        status: 'active',
        practicedDates: dates.slice(-SEASON_DAY_NUMBER),
      },
    ],
    customFoods: [CUSTOM_FOOD],
    mealEntries: dates.flatMap((date) => createMealEntries(random, date, mealEntriesPerDay)),
    stepEntries: dates.map((date) => createStepEntry(random, date)),
    weightEntries: dates.map((date, dayIndex) => createWeightEntry(random, date, dayIndex)),
  };
}
