import { expect, type Page } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { expectCaloriesLeft, getRows, savePortion } from './support/nutrition';
import { buildCustomFood, buildMealEntry, YESTERDAY } from '../stand-ins/records';

const customFoods = [buildCustomFood({ name: 'Barley soup', kcal: 250 })];

function launchDiary(page: Page, data = {}) {
  return launchApp(page, { path: '/nutrition', data });
}

test(
  '2 servings of a 250 kcal food leave 1,300 of 1,800',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchDiary(page, { customFoods });

    await getButton(page, 'Add food to lunch').click();
    await page.getByRole('searchbox').fill('SOUPS barley');
    await getRows(page, 'Barley soup').click();
    await savePortion(page, '2');
    await getButton(page, 'Done').click();

    await expectCaloriesLeft(page, '1,300');
    await relaunchApp(page, '/nutrition');
    await expectCaloriesLeft(page, '1,300');
  },
);

test('closing the portion sheet logs nothing', async ({ page }) => {
  await launchDiary(page, { customFoods });

  await getButton(page, 'Add food to lunch').click();
  await getRows(page, 'Barley soup').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Done').click();

  await expectCaloriesLeft(page, '1,800');
});

test('a double tap on Save logs one entry', async ({ page }) => {
  await launchDiary(page, { customFoods });

  await getButton(page, 'Add food to lunch').click();
  await getRows(page, 'Barley soup').click();
  await getButton(page, 'Save').dblclick();

  await relaunchApp(page, '/nutrition');
  await expectCaloriesLeft(page, '1,550');
});

test('quick add logs a usual food in its last portion with two taps', async ({ page }) => {
  const entry = buildMealEntry({ date: '2026-12-30', foodId: 'banana', servings: 2 });
  await launchDiary(page, { mealEntries: [entry] });

  await getButton(page, 'Add food to lunch').click();
  await getButton(page, 'Add Banana').click();

  await expect(getVisibleText(page, 'Fri, Jan 8 · 210 kcal')).toBeVisible();
});

test('quick add does not move the list', async ({ page }) => {
  await launchApp(page, { path: '/nutrition/add?meal=snack' });
  const initialBounds = await getButton(page, 'Add Almonds').boundingBox();

  await getButton(page, 'Add Almonds').click();

  expect(await getButton(page, 'Add Almonds again').boundingBox()).toEqual(initialBounds);
});

test('a food added after midnight is logged on the new day', async ({ page }) => {
  await launchApp(page, { path: '/nutrition', time: '2027-01-10T23:58:00Z' });
  await getButton(page, 'Add a snack').click();

  await page.clock.fastForward('04:00');
  await getButton(page, 'Add Banana').click();
  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'January 11, 2027')).toBeVisible();
  await expectCaloriesLeft(page, '1,695');
});

test('changing 2 servings of 250 kcal to 1.5 leaves 1,425', async ({ page }) => {
  await launchDiary(page, { mealEntries: [buildMealEntry({ kcal: 250, servings: 2 })] });

  await getRows(page, 'Apple').click();
  await savePortion(page, '1.5');

  await expectCaloriesLeft(page, '1,425');
});

test('an entry moves to another meal', async ({ page }) => {
  await launchDiary(page, { mealEntries: [buildMealEntry({ meal: 'lunch' })] });

  await getRows(page, 'Apple').click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('main')).toContainText(/Dinner.*Apple.*Snack/);
});

test('Undo restores a deleted entry', async ({ page }) => {
  await launchDiary(page, { mealEntries: [buildMealEntry({ kcal: 100 })] });

  await getRows(page, 'Apple').click();
  await getButton(page, 'Delete').click();
  await expectCaloriesLeft(page, '1,800');
  await getButton(page, 'Undo').click();

  await expectCaloriesLeft(page, '1,700');
});

test('an exceeded goal reads "over" in the color of the other amounts', async ({ page }) => {
  await launchDiary(page, { mealEntries: [buildMealEntry({ kcal: 2000, proteinG: 10 })] });

  const neutralColor = await getVisibleText(page, '50 g left').evaluate(
    (element) => getComputedStyle(element).color,
  );

  await expect(getVisibleText(page, '200 over')).toHaveCSS('color', neutralColor);
});

test('Repeat yesterday copies the meal and leaves yesterday unchanged', async ({ page }) => {
  const mealEntries = [
    buildMealEntry({ id: '1', date: YESTERDAY, meal: 'breakfast', foodId: 'croissant', kcal: 231 }),
    buildMealEntry({
      id: '2',
      date: YESTERDAY,
      meal: 'breakfast',
      foodId: 'cocoa',
      foodName: 'Cocoa',
      kcal: 169,
    }),
  ];
  await launchDiary(page, { mealEntries });

  await getRows(page, 'Repeat yesterday').click();

  await expectCaloriesLeft(page, '1,400');
  await expect(getRows(page, '(Croissant|Cocoa)')).toHaveCount(2);
  await getButton(page, 'Previous day').click();
  await expect(getVisibleText(page, 'Yesterday')).toBeVisible();
  await expectCaloriesLeft(page, '1,400');
});

test('Log this meal copies the planned foods into today', async ({ page }) => {
  await launchDiary(page);

  await getButton(page, 'Meal plan').click();
  await page.getByRole('radio', { name: 'Day 1' }).click();
  await getButton(page, 'Log this meal').first().click();
  await getButton(page, 'Back').click();

  await expect(getRows(page, '(Oatmeal, with milk|Blueberries|Walnuts)')).toHaveCount(3);
  await expectCaloriesLeft(page, '1,388');
});

test('the meal plan stays vegetarian after a restart', async ({ page }) => {
  await launchApp(page, { path: '/nutrition/meal-plan' });

  await page.getByRole('radio', { name: 'Vegetarian' }).click();
  await relaunchApp(page, '/nutrition/meal-plan');

  await expect(getVisibleText(page, 'Bean chili with a baked potato')).toBeVisible();
});

test('the diary returns to today after its tab is left', async ({ page }) => {
  await launchDiary(page, { mealEntries: [buildMealEntry({ date: YESTERDAY })] });
  await getButton(page, 'Previous day').click();

  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, /^Calories left/).click();

  await expectCaloriesLeft(page, '1,800');
});
