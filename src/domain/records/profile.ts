import * as v from 'valibot';

import { createNumberSchema, type NumberRange } from './fields';
import { FALLBACK_LANGUAGE, resolveLanguage } from '../localization/language';

export const COMFORT_LEVELS = ['standing', 'chair', 'mobility'] as const;
export const ENERGY_LEVELS = ['gentle', 'moderate'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TEACHER_VIEWS = ['facing', 'side', 'behind'] as const;
export const PACES = ['slower', 'normal'] as const;
export const MEAL_PLAN_VARIANTS = ['standard', 'vegetarian'] as const;
export const BODY_AREAS = [
  'knees',
  'hips',
  'back',
  'shoulders',
  'neck',
  'wrists',
  'balance',
] as const;

export const HEIGHT_CM_RANGE: NumberRange = { min: 100, max: 250 };

export type Comfort = (typeof COMFORT_LEVELS)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type TeacherView = (typeof TEACHER_VIEWS)[number];
export type Pace = (typeof PACES)[number];
export type MealPlanVariant = (typeof MEAL_PLAN_VARIANTS)[number];
export type BodyArea = (typeof BODY_AREAS)[number];

export const ProfileSchema = v.object({
  comfort: v.picklist(COMFORT_LEVELS),
  energy: v.nullable(v.picklist(ENERGY_LEVELS)),
  units: v.picklist(UNIT_SYSTEMS),
  heightCm: v.nullable(createNumberSchema(HEIGHT_CM_RANGE)),
  locale: v.pipe(
    v.string(),
    v.transform((languageTag) => resolveLanguage([languageTag])),
  ),
  largeText: v.boolean(),
  reduceMotion: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
  voiceOn: v.boolean(),
  chimesOn: v.boolean(),
  mirrorDefault: v.boolean(),
  disclaimerAccepted: v.boolean(),
  onboardingDone: v.boolean(),
  teacherView: v.optional(v.picklist(TEACHER_VIEWS), 'facing'),
  pace: v.optional(v.picklist(PACES), 'normal'),
  mealPlanVariant: v.optional(v.picklist(MEAL_PLAN_VARIANTS)),
  /** The "Go easy on" setting. */
  sensitiveAreas: v.optional(v.array(v.picklist(BODY_AREAS)), () => []),
});

export type Profile = v.InferOutput<typeof ProfileSchema>;

export const DEFAULT_PROFILE: Profile = {
  comfort: 'chair',
  energy: null,
  units: 'metric',
  heightCm: null,
  locale: FALLBACK_LANGUAGE,
  largeText: false,
  reduceMotion: false,
  theme: 'system',
  voiceOn: true,
  chimesOn: true,
  mirrorDefault: false,
  disclaimerAccepted: false,
  onboardingDone: false,
  teacherView: 'facing',
  pace: 'normal',
  sensitiveAreas: [],
};
