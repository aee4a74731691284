import type { Page } from '@playwright/test';

import type { PlayerState } from '@/domain/records/playerState';

import type { Scenario } from './scenario';
import { buildSnapshot } from '../stand-ins/records';

const MOVE_IDS = ['opening', 'open-chest', 'cloud-hands', 'part-horse-mane', 'closing'];
const SNAPSHOT = buildSnapshot({
  sourceId: 'flow-1',
  steps: MOVE_IDS.map((moveId) => ({ moveId, sec: 60, version: 'standard' })),
  remainingSec: 58,
});

function createResumeOptions(fields: Partial<PlayerState> = {}, reduceMotion = false) {
  return {
    path: `/player?resumeSavedAt=${SNAPSHOT.savedAt}`,
    data: { playerState: { ...SNAPSHOT, ...fields }, profile: { reduceMotion } },
  };
}

async function openDialog(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('dialog').waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'player-lead-in', path: '/player?sourceType=session&sourceId=seated-1' },
  { name: 'player-move', ...createResumeOptions() },
  { name: 'player-reduce-motion', ...createResumeOptions({ stepIndex: 3 }, true) },
  {
    name: 'player-rest',
    ...createResumeOptions({ stepIndex: 3, phase: 'rest', remainingSec: 30 }),
  },
  {
    name: 'player-options',
    ...createResumeOptions(),
    prepare: (page, t) => openDialog(page, t('player.options.title')),
  },
  {
    name: 'player-exit',
    ...createResumeOptions(),
    prepare: (page, t) => openDialog(page, t('player.controls.exit')),
  },
  {
    name: 'player-end',
    ...createResumeOptions({
      stepIndex: 4,
      remainingSec: 0.1,
      completedStepIndexes: [0, 1, 2, 3],
      practicedSec: 360,
    }),
    prepare: (page, t) => page.getByText(t('player.end.saved')).waitFor(),
  },
  {
    name: 'player-end-skipped',
    ...createResumeOptions({ stepIndex: 4, completedStepIndexes: [] }),
    async prepare(page, t) {
      await page.getByRole('button', { name: t('player.controls.skip'), exact: true }).click();
      await page.getByText(t('player.end.skippedMessage')).waitFor();
    },
  },
  {
    name: 'player-resume',
    path: '/',
    data: { playerState: SNAPSHOT },
    prepare: (page) => page.getByRole('dialog').waitFor(),
  },
];
