import type articles from './locales/en/articles.json';
import type backup from './locales/en/backup.json';
import type calendar from './locales/en/calendar.json';
import type catalog from './locales/en/catalog.json';
import type common from './locales/en/common.json';
import type foods from './locales/en/foods.json';
import type guides from './locales/en/guides.json';
import type mealPlan from './locales/en/mealPlan.json';
import type measures from './locales/en/measures.json';
import type movesMorning from './locales/en/movesMorning.json';
import type movesSeated from './locales/en/movesSeated.json';
import type movesStanding from './locales/en/movesStanding.json';
import type movesWalking from './locales/en/movesWalking.json';
import type movesWall from './locales/en/movesWall.json';
import type movesYoga from './locales/en/movesYoga.json';
import type nutrition from './locales/en/nutrition.json';
import type onboarding from './locales/en/onboarding.json';
import type player from './locales/en/player.json';
import type preferences from './locales/en/preferences.json';
import type programs from './locales/en/programs.json';
import type progress from './locales/en/progress.json';
import type reminders from './locales/en/reminders.json';
import type routines from './locales/en/routines.json';
import type seasons from './locales/en/seasons.json';
import type servings from './locales/en/servings.json';
import type settings from './locales/en/settings.json';
import type storage from './locales/en/storage.json';
import type today from './locales/en/today.json';

/** Each locale file is a top-level key of the single namespace. English defines the keys. */
type Translations = {
  articles: typeof articles;
  backup: typeof backup;
  calendar: typeof calendar;
  catalog: typeof catalog;
  common: typeof common;
  foods: typeof foods;
  guides: typeof guides;
  mealPlan: typeof mealPlan;
  measures: typeof measures;
  movesMorning: typeof movesMorning;
  movesSeated: typeof movesSeated;
  movesStanding: typeof movesStanding;
  movesWalking: typeof movesWalking;
  movesWall: typeof movesWall;
  movesYoga: typeof movesYoga;
  nutrition: typeof nutrition;
  onboarding: typeof onboarding;
  player: typeof player;
  preferences: typeof preferences;
  programs: typeof programs;
  progress: typeof progress;
  reminders: typeof reminders;
  routines: typeof routines;
  seasons: typeof seasons;
  servings: typeof servings;
  settings: typeof settings;
  storage: typeof storage;
  today: typeof today;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
