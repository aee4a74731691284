import type { Page } from '@playwright/test';

import { getBundledFood } from '@/data/foodCatalog';
import { createMealEntryDraft } from '@/domain/nutrition/mealEntryDraft';
import type { Meal } from '@/domain/records/mealEntry';

import type { Scenario } from './scenario';
import { buildCustomFood, TODAY, YESTERDAY } from '../stand-ins/records';

const SEARCH_PATH = '/nutrition/add?meal=lunch';

function buildEntry(date: string, meal: Meal, foodId: string, servings = 1) {
  const draft = createMealEntryDraft({ food: getBundledFood(foodId), servings }, { date, meal });
  return { ...draft, id: `${date}-${meal}-${foodId}` };
}

async function openSheet(page: Page, foodName: string) {
  await page.getByText(foodName, { exact: true }).click();
  await page.getByRole('dialog').waitFor();
}

const customFood = buildCustomFood();
const data = {
  customFoods: [customFood, buildCustomFood({ id: 'bar', name: 'Seed bar', servingLabel: '' })],
  mealEntries: [
    buildEntry(YESTERDAY, 'lunch', 'lentilSoup', 1.5),
    buildEntry(YESTERDAY, 'dinner', 'salmonBaked'),
    buildEntry(YESTERDAY, 'dinner', 'potatoBoiled'),
    buildEntry(TODAY, 'breakfast', 'oatmealWithMilk'),
    buildEntry(TODAY, 'breakfast', 'blueberries'),
    buildEntry(TODAY, 'lunch', 'breadWholeWheat', 2),
  ],
};

export const scenarios: Scenario[] = [
  { name: 'nutrition-diary-empty', path: '/nutrition' },
  { name: 'nutrition-diary-filled', path: '/nutrition', data },
  {
    name: 'nutrition-diary-past-day-over',
    path: '/nutrition',
    data: { mealEntries: [buildEntry('2027-01-06', 'breakfast', 'paella', 5)] },
    async prepare(page, t) {
      await page.getByRole('button', { name: t('calendar.previousDay'), exact: true }).dblclick();
      await page.getByRole('button', { name: t('calendar.showToday') }).waitFor();
    },
  },
  {
    name: 'nutrition-edit-entry',
    path: '/nutrition',
    data,
    prepare: (page, t) => openSheet(page, t('foods.oatmealWithMilk')),
  },
  { name: 'nutrition-search-suggestions', path: SEARCH_PATH, data },
  {
    name: 'nutrition-search-no-match',
    path: SEARCH_PATH,
    async prepare(page, t) {
      await page.getByRole('searchbox').fill('Bobotie');
      await page.getByText(t('nutrition.search.noMatch')).waitFor();
    },
  },
  {
    name: 'nutrition-portion',
    path: SEARCH_PATH,
    data,
    prepare: (page, t) => openSheet(page, t('foods.lentilSoup')),
  },
  { name: 'nutrition-my-foods-empty', path: '/nutrition/my-foods' },
  { name: 'nutrition-my-foods-filled', path: '/nutrition/my-foods', data },
  { name: 'nutrition-custom-food-edit', path: `/nutrition/custom-food?id=${customFood.id}`, data },
  {
    name: 'nutrition-custom-food-errors',
    path: '/nutrition/custom-food',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByText(t('nutrition.customFood.errors.nameRequired')).waitFor();
    },
  },
  { name: 'nutrition-meal-plan', path: '/nutrition/meal-plan' },
  {
    name: 'nutrition-meal-plan-logged',
    path: '/nutrition/meal-plan',
    async prepare(page, t) {
      await page
        .getByRole('button', { name: t('mealPlan.logMeal') })
        .first()
        .click();
      await page.getByText(t('mealPlan.alreadyLogged'), { exact: true }).waitFor();
    },
  },
];
