import type { CustomFood, Nutrients } from '../records/customFood';

export type BundledFood = Nutrients & {
  id: string;
  nameKey: string;
  /** A translation key. */
  servingLabel: string;
  /** The weight of one serving. */
  grams: number;
  /** False also when the usual recipe has broth, gelatin, lard, fish sauce or anchovy. */
  vegetarian: boolean;
  custom: false;
  /** The food's number in USDA SR28 (5 digits) or FNDDS 2021-2023 (8 digits). */
  usda: string;
};

export type Food = BundledFood | CustomFood;

export type Portion = { food: Food; servings: number };
