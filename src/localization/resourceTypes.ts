import type common from './locales/en/common.json';
import type foods from './locales/en/foods.json';
import type mealPlan from './locales/en/mealPlan.json';
import type servings from './locales/en/servings.json';

/** Each locale file is a top-level key of the single namespace. English defines the keys. */
type Translations = {
  common: typeof common;
  foods: typeof foods;
  mealPlan: typeof mealPlan;
  servings: typeof servings;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
