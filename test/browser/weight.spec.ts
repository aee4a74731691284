import { expect, type Page } from '@playwright/test';

import { launchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { readStoredDocument } from './support/storage';
import { buildWeightEntry, TODAY, YESTERDAY } from '../stand-ins/records';

const path = '/progress?section=weight';

async function submitWeight(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await getButton(page, 'Save').click();
}

async function addWeight(page: Page, text: string) {
  await getButton(page, 'Add weight').click();
  await submitWeight(page, text);
}

async function expectStoredWeights(page: Page, expected: { date: string; weightKg: number }[]) {
  await expect
    .poll(async () => (await readStoredDocument(page, 'weightEntries')) ?? [])
    .toMatchObject(expected);
}

test(
  '70 kg at 170 cm shows as BMI 24.2 and as 154.3 lb',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchApp(page, { path, data: { profile: { units: 'metric', heightCm: 170 } } });

    await addWeight(page, '70');
    await expect(getVisibleText(page, 'BMI 24.2')).toBeVisible();

    await getButton(page, 'Settings').click();
    await getButton(page, /^Units/).click();
    await page.getByRole('radio', { name: 'Imperial' }).click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Back').click();

    await expect(getVisibleText(page, '154.3 lb').first()).toBeVisible();
    await expect(getVisibleText(page, 'BMI 24.2')).toBeVisible();
  },
);

test('a weight with a decimal comma is stored unrounded', async ({ page }) => {
  await launchApp(page, { path });

  await addWeight(page, '70,05');

  await expectStoredWeights(page, [{ date: TODAY, weightKg: 70.05 }]);
});

test('an invalid weight is kept in the field and not stored', async ({ page }) => {
  await launchApp(page, { path });
  await getButton(page, 'Add weight').click();

  for (const text of ['9,3,5', '93x', '', '301']) {
    await submitWeight(page, text);
    await expect(page.getByRole('alert')).toHaveText('Enter a number from 30 to 300.');
    await expect(page.getByRole('textbox')).toHaveValue(text);
  }

  await expectStoredWeights(page, []);
});

test('a second weight on a date replaces the first only after confirmation', async ({ page }) => {
  await launchApp(page, { path, data: { weightEntries: [buildWeightEntry(TODAY, 94)] } });

  await addWeight(page, '93.5');
  await getButton(page, 'Cancel').click();
  await expectStoredWeights(page, [{ date: TODAY, weightKg: 94 }]);

  await getButton(page, 'Save').click();
  await getButton(page, 'Replace').click();
  await expectStoredWeights(page, [{ date: TODAY, weightKg: 93.5 }]);
});

test('changing only the date in imperial units keeps the stored kilograms', async ({ page }) => {
  await launchApp(page, {
    path,
    data: { profile: { units: 'imperial' }, weightEntries: [buildWeightEntry(TODAY, 70)] },
  });

  await getButton(page, /^Edit 154.3 lb/).click();
  await getButton(page, 'Date · Today').click();
  await getButton(page, 'Previous month').click();
  await page.getByRole('radio', { name: 'December 31' }).click();
  await getButton(page, 'Save').click();

  await expectStoredWeights(page, [{ date: '2026-12-31', weightKg: 70 }]);
});

test('the date picker offers no future date', async ({ page }) => {
  await launchApp(page, { path });

  await getButton(page, 'Add weight').click();
  await getButton(page, 'Date · Today').click();

  await expect(page.getByRole('radio', { name: 'January 9' })).toBeDisabled();
  await expect(getButton(page, 'Next month')).toBeDisabled();
});

test('editing the latest weight updates the trend', async ({ page }) => {
  const weightEntries = [buildWeightEntry(YESTERDAY, 70.1), buildWeightEntry(TODAY, 70.4)];
  await launchApp(page, { path, data: { weightEntries } });
  await expect(getVisibleText(page, 'Steady')).toBeVisible();

  await getButton(page, /^Edit 70.4 kg/).click();
  await submitWeight(page, '70.45');

  await expect(getVisibleText(page, 'Up')).toBeVisible();
});

test('BMI and trend follow deleting the latest weight and undoing it', async ({ page }) => {
  const weightEntries = [
    buildWeightEntry('2027-01-06', 71),
    buildWeightEntry(YESTERDAY, 70),
    buildWeightEntry(TODAY, 72.25),
  ];
  await launchApp(page, { path, data: { profile: { heightCm: 170 }, weightEntries } });
  await getButton(page, /^Delete .* Jan 6, 2027$/).hover();
  // The fake clock delays the rows' layout events, which FlashList cannot handle after a deletion.
  await page.clock.runFor(100);

  await getButton(page, /^Delete .* Jan 8, 2027$/).click();
  await expect(getVisibleText(page, 'BMI 24.2')).toBeVisible();
  await expect(getVisibleText(page, 'Down')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getVisibleText(page, 'BMI 25.0')).toBeVisible();
  await expect(getVisibleText(page, 'Up')).toBeVisible();
});

test('"Add height for BMI" accepts feet and inches', async ({ page }) => {
  await launchApp(page, {
    path,
    data: { profile: { units: 'imperial' }, weightEntries: [buildWeightEntry(TODAY, 70)] },
  });

  await getButton(page, 'Add height for BMI').click();
  await page.getByLabel('Feet').fill('5');
  await page.getByLabel('Inches').fill('6');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'BMI 24.9 Height: 5 ft 6 in')).toBeVisible();
});

test('removing the height removes the BMI', async ({ page }) => {
  await launchApp(page, {
    path,
    data: { profile: { heightCm: 170 }, weightEntries: [buildWeightEntry(TODAY, 70)] },
  });

  await getButton(page, /^BMI/).click();
  await getButton(page, 'Remove height').click();

  await expect(getButton(page, 'Add height for BMI')).toBeVisible();
});
