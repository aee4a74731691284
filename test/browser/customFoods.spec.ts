import { expect, type Page } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { expectCaloriesLeft, getRows, savePortion } from './support/nutrition';
import { buildCustomFood, buildMealEntry } from '../stand-ins/records';

const food = buildCustomFood({ name: 'Barley soup', kcal: 250 });
const entry = buildMealEntry({ foodId: food.id, foodName: food.name, kcal: food.kcal });

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

async function openLoggedFoodEditor(page: Page) {
  const data = { customFoods: [food], mealEntries: [entry] };
  await launchApp(page, { path: '/nutrition/my-foods', data });
  await getRows(page, 'Barley soup').click();
}

test('a food created from a search while viewing yesterday is logged yesterday', async ({
  page,
}) => {
  await launchApp(page, { path: '/nutrition' });

  await getButton(page, 'Previous day').click();
  await getButton(page, 'Add food to lunch').click();
  await page.getByRole('searchbox').fill('Bobotie');
  await getButton(page, 'Create “Bobotie”').click();
  await getField(page, 'Calories').fill('250');
  await getButton(page, 'Save').click();
  await savePortion(page, '1');
  await getButton(page, 'Done').click();

  await expectCaloriesLeft(page, '1,550');
  await getButton(page, 'Next day').click();
  await expectCaloriesLeft(page, '1,800');
});

test('a searched name reaches the form unchanged', async ({ page }) => {
  const name = '2% & 50%25 <b> {{name}} $t(common.save) #1?';
  await launchApp(page, { path: '/nutrition/add?meal=lunch' });

  await page.getByRole('searchbox').fill(name);
  await getButton(page, `Create “${name}”`).click();

  await expect(getField(page, 'Name')).toHaveValue(name);
});

test('an invalid number keeps its text, shows the allowed range and stores nothing', async ({
  page,
}) => {
  await launchApp(page, { path: '/nutrition/custom-food' });

  await getField(page, 'Name').fill('Stew');
  await getField(page, 'Calories').fill('2001');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 to 2,000.');
  await expect(getField(page, 'Calories')).toHaveValue('2001');
  await relaunchApp(page, '/nutrition/my-foods');
  await expect(getVisibleText(page, 'No foods of your own yet — add one.')).toBeVisible();
});

test('editing a food leaves its past entries unchanged', async ({ page }) => {
  await openLoggedFoodEditor(page);

  await getField(page, 'Name').fill('Stew');
  await getField(page, 'Calories').fill('1.200');
  await getButton(page, 'Save').click();

  await expect(getRows(page, 'Stew')).toContainText('1,200 kcal');
  await relaunchApp(page, '/nutrition');
  await expect(getRows(page, 'Barley soup')).toContainText('250 kcal');
});

test('deleting a food leaves its past entries unchanged', async ({ page }) => {
  await openLoggedFoodEditor(page);

  await getButton(page, 'Delete this food').click();

  await expect(getVisibleText(page, 'No foods of your own yet — add one.')).toBeVisible();
  await relaunchApp(page, '/nutrition');
  await expect(getRows(page, 'Barley soup')).toContainText('250 kcal');
});
