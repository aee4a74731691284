import { expect, type Page } from '@playwright/test';

import { launchApp, relaunchApp } from './support/app';
import { test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { advancePlayer, freezeClock, getCountdown } from './support/player';
import { buildRoutine, buildSnapshot } from '../stand-ins/records';

const LIST_PATH = '/programs?section=routines';
const EDITOR_PATH = '/routines/routine/edit';

function getStepNames(page: Page) {
  return getVisibleText(page, /^\d+\. /);
}

function selectTimer(page: Page, name: string, label: string) {
  return page.getByRole('combobox', { name }).selectOption({ label });
}

async function addMoves(page: Page, moveNames: string[]) {
  await getButton(page, 'Add moves').click();
  for (const name of moveNames) await page.getByRole('checkbox', { name }).check();
  await getButton(page, /^Add \d moves?$/).click();
}

async function openEditorFromList(page: Page) {
  await getButton(page, /^Evening calm/).click();
  await getButton(page, 'Edit routine').click();
}

/** Plays the open player to its end, checking each phase. Rests must last 15 s. */
async function expectPhases(page: Page, moveCount: number, workSec: number) {
  await getCountdown(page).waitFor();
  await freezeClock(page);
  await getButton(page, 'Begin now').click();
  for (let moveNumber = 1; moveNumber <= moveCount; moveNumber++) {
    await expect(getVisibleText(page, `Move ${moveNumber} of ${moveCount}`)).toBeVisible();
    await expect(getCountdown(page)).toHaveText(String(workSec));
    await advancePlayer(page, workSec);
    if (moveNumber === moveCount) break;
    await expect(getVisibleText(page, 'Up Next')).toBeVisible();
    await advancePlayer(page, 15);
  }
  await expect(getVisibleText(page, 'Well done')).toBeVisible();
  await page.clock.resume();
}

test(
  'a routine of three 45 s moves plays each for 45 s, with Up Next in the rests',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchApp(page, { path: LIST_PATH });
    await expect(getVisibleText(page, 'No routines yet — build one')).toBeVisible();

    await getButton(page, 'Build a routine').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('After lunch');
    await addMoves(page, ['Opening', 'Wild Horse', 'Brush Knee and Push']);
    await selectTimer(page, 'Time for each move', '45 sec');
    await getButton(page, 'Save').click();
    await getButton(page, 'Start After lunch').click();

    await expectPhases(page, 3, 45);
  },
);

test('a routine that was played at 60 s plays at 30 s after an edit', async ({ page }) => {
  const routine = buildRoutine({ moveIds: ['opening', 'closing'], workSec: 60 });
  await launchApp(page, { path: LIST_PATH, data: { routines: [routine] } });
  await getButton(page, 'Start Evening calm').click();
  await expectPhases(page, 2, 60);
  await getButton(page, 'Back to Today').click();

  await page.getByRole('tab', { name: 'Programs' }).click();
  await page.getByRole('radio', { name: 'My routines' }).click();
  await openEditorFromList(page);
  await selectTimer(page, 'Time for each move', '30 sec');
  await getButton(page, 'Save').click();
  await getButton(page, 'Start').click();

  await expectPhases(page, 2, 30);
});

test('the snapshot of a deleted routine still resumes', async ({ page }) => {
  const playerState = buildSnapshot({
    sourceType: 'routine',
    sourceId: 'deleted',
    sourceName: 'Evening calm',
  });
  await launchApp(page, { data: { playerState } });

  await getButton(page, 'Resume').click();

  await expect(getVisibleText(page, 'Move 3 of 5')).toBeVisible();
});

test('the total follows a repeated move and both timers', async ({ page }) => {
  await launchApp(page, { path: EDITOR_PATH, data: { routines: [buildRoutine()] } });
  await expect(getVisibleText(page, '3 moves · Total time 2:45')).toBeVisible();

  await addMoves(page, ['Opening']);
  await selectTimer(page, 'Time for each move', '60 sec');
  await selectTimer(page, 'Rest between moves', '10 sec');

  await expect(getVisibleText(page, '4 moves · Total time 4:30')).toBeVisible();
});

test('an order set with the buttons persists across a restart', async ({ page }) => {
  await launchApp(page, { path: EDITOR_PATH, data: { routines: [buildRoutine()] } });

  await getButton(page, 'Move Opening down').click();
  await getButton(page, 'Move Cross Hands and Close up').click();
  await getButton(page, 'Save').click();
  await relaunchApp(page, EDITOR_PATH);

  await expect(getStepNames(page)).toHaveText([
    '1. Cloud Hands',
    '2. Cross Hands and Close',
    '3. Opening',
  ]);
});

test('dragging a handle reorders the moves', async ({ page }) => {
  await launchApp(page, { path: EDITOR_PATH, data: { routines: [buildRoutine()] } });
  const handles = page.getByTestId('drag-handle');

  await handles.last().dragTo(handles.first(), { steps: 20, force: true });

  await expect(getStepNames(page)).toHaveText([
    '1. Cross Hands and Close',
    '2. Opening',
    '3. Cloud Hands',
  ]);
});

test('Undo restores a removed move at its index', async ({ page }) => {
  await launchApp(page, { path: EDITOR_PATH, data: { routines: [buildRoutine()] } });

  await getButton(page, 'Remove Cloud Hands').click();
  await expect(getStepNames(page)).toHaveCount(2);
  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, '2. Cloud Hands')).toBeVisible();
});

test('the picker stops at the 30th move', async ({ page }) => {
  const routine = buildRoutine({ moveIds: Array(29).fill('closing') });
  await launchApp(page, { path: EDITOR_PATH, data: { routines: [routine] } });

  await getButton(page, 'Add moves').click();
  await page.getByRole('checkbox', { name: 'Opening' }).check();

  await expect(page.getByRole('checkbox', { name: 'Wild Horse' })).toBeDisabled();
  await expect(getVisibleText(page, /^This routine is full/)).toBeVisible();
});

test('leaving with unsaved edits asks first', async ({ page }) => {
  await launchApp(page, { path: LIST_PATH, data: { routines: [buildRoutine()] } });
  await openEditorFromList(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Renamed');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Renamed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Evening calm');
});

test('deleting a routine with unsaved edits returns to the list', async ({ page }) => {
  await launchApp(page, { path: LIST_PATH, data: { routines: [buildRoutine()] } });
  await openEditorFromList(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Renamed');

  await getButton(page, 'Delete routine').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No routines yet — build one')).toBeVisible();
});

test('a session can be copied into a routine', async ({ page }) => {
  await launchApp(page, { path: '/sessions/flow-1' });

  await getButton(page, 'Copy to my routines').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Saved to My routines')).toBeVisible();
  await relaunchApp(page, LIST_PATH);

  await expect(getButton(page, /^First Flow/)).toContainText('5 moves');
});

test('saving a restored routine keeps a move that is not in the catalog', async ({ page }) => {
  const routine = buildRoutine({ moveIds: ['unknown-move', 'opening'] });
  await launchApp(page, { path: EDITOR_PATH, data: { routines: [routine] } });

  await getButton(page, 'Move Opening up').click();
  await getButton(page, 'Save').click();
  await relaunchApp(page, EDITOR_PATH);

  await expect(getStepNames(page)).toHaveText(['1. Opening', '2. Unavailable move']);
  await expect(getVisibleText(page, '1 move · Total time 0:45')).toBeVisible();
});
