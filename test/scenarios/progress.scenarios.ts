import type { Page } from '@playwright/test';

import { listDates } from '@/domain/time/localDate';

import type { Scenario } from './scenario';
import { buildPracticeLog, buildStepEntry, buildWeightEntry, TODAY } from '../stand-ins/records';

const STEPS_PATH = '/progress?section=steps';
const WEIGHT_PATH = '/progress?section=weight';
const CALENDAR_PATH = '/progress?section=calendar';

const stepEntries = [
  buildStepEntry('2027-01-02', 7420),
  buildStepEntry('2027-01-03', 10_250),
  buildStepEntry('2027-01-04', 4800),
  buildStepEntry('2027-01-06', 6000),
  buildStepEntry('2027-01-07', 5130),
  buildStepEntry(TODAY, 3250),
  buildStepEntry(TODAY, 1000),
];

const weightEntries = listDates('2026-12-12', 28)
  .filter((_, dayIndex) => dayIndex % 3 === 0)
  .map((date, index) => buildWeightEntry(date, 71 - index / 10 + Math.sin(index) / 3));

const practiceLogs = [
  ...['2027-01-01', '2027-01-02', '2027-01-04', '2027-01-06'].map((date) =>
    buildPracticeLog({ id: date, date }),
  ),
  buildPracticeLog({ note: 'Shoulders felt looser afterwards.' }),
  buildPracticeLog({
    id: 'routine-log',
    sourceType: 'routine',
    sourceId: 'deleted-routine',
    sourceName: 'Evening wind-down',
    completedMoves: 2,
    durationSec: 110,
    status: 'partial',
  }),
];

async function openDialog(page: Page, buttonName: string, dialogName = buttonName) {
  await page.getByRole('button', { name: buttonName }).last().click();
  await page.getByRole('dialog', { name: dialogName }).waitFor();
}

async function submitText(page: Page, text: string, saveLabel: string) {
  await page.getByRole('textbox').first().fill(text);
  await page.getByRole('button', { name: saveLabel, exact: true }).click();
}

export const scenarios: Scenario[] = [
  { name: 'progress-steps-empty', path: '/progress' },
  { name: 'progress-steps', path: STEPS_PATH, data: { stepEntries } },
  {
    name: 'progress-steps-goal-reached',
    path: STEPS_PATH,
    data: { stepEntries: [buildStepEntry(TODAY, 24_680)] },
  },
  {
    name: 'progress-steps-form-error',
    path: STEPS_PATH,
    prepare: async (page, t) => {
      await openDialog(page, t('progress.steps.add'));
      await submitText(page, '60000', t('common.save'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'progress-goal-form',
    path: STEPS_PATH,
    prepare: (page, t) =>
      openDialog(page, t('progress.steps.changeGoal'), t('measures.goals.steps.title')),
  },
  { name: 'progress-weight-empty', path: WEIGHT_PATH },
  {
    name: 'progress-weight-first-entry',
    path: WEIGHT_PATH,
    data: { weightEntries: [buildWeightEntry(TODAY, 70)] },
  },
  {
    name: 'progress-weight',
    path: WEIGHT_PATH,
    data: { weightEntries, profile: { heightCm: 170 } },
  },
  {
    name: 'progress-weight-form',
    path: WEIGHT_PATH,
    prepare: (page, t) => openDialog(page, t('progress.weight.add')),
  },
  {
    name: 'progress-date-picker',
    path: WEIGHT_PATH,
    prepare: async (page, t) => {
      await openDialog(page, t('progress.weight.add'));
      await openDialog(page, t('calendar.date'), t('calendar.chooseDate'));
    },
  },
  {
    name: 'progress-weight-replace',
    path: WEIGHT_PATH,
    data: { weightEntries },
    prepare: async (page, t) => {
      await openDialog(page, t('progress.weight.add'));
      await submitText(page, '71', t('common.save'));
      await page.getByRole('dialog', { name: t('progress.weight.replace.title') }).waitFor();
    },
  },
  {
    name: 'progress-height-form-error',
    path: WEIGHT_PATH,
    data: { weightEntries, profile: { units: 'imperial', heightCm: 167.64 } },
    prepare: async (page, t) => {
      const height = t('measures.height.imperial', { feet: 5, inches: 6 });
      await openDialog(page, height, t('measures.height.title'));
      await submitText(page, '9', t('common.save'));
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'progress-calendar-empty', path: CALENDAR_PATH },
  { name: 'progress-calendar', path: CALENDAR_PATH, data: { practiceLogs } },
  {
    name: 'progress-note-form',
    path: CALENDAR_PATH,
    data: { practiceLogs },
    prepare: (page, t) =>
      openDialog(page, t('progress.calendar.editNote'), t('catalog.sessions.seated-1.name')),
  },
];
