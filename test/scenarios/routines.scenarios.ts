import type { Scenario } from './scenario';
import { buildRoutine } from '../stand-ins/records';

const routines = [
  buildRoutine(),
  buildRoutine({
    id: 'restored',
    name: 'Before the grandchildren come to visit',
    moveIds: ['seated-row-boat', 'unknown-move', 'wall-push-up', 'golden-rooster'],
  }),
];

export const scenarios: Scenario[] = [
  { name: 'routines-empty', path: '/programs?section=routines' },
  { name: 'routines-list', path: '/programs?section=routines', data: { routines } },
  { name: 'routines-page', path: '/routines/restored', data: { routines } },
  { name: 'routines-editor', path: '/routines/restored/edit', data: { routines } },
  {
    name: 'routines-editor-errors',
    path: '/routines/new',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('common.save'), exact: true }).click();
      await page.getByText(t('routines.errors.noMoves')).waitFor();
    },
  },
  {
    name: 'routines-picker',
    path: '/routines/routine/edit',
    data: { routines },
    async prepare(page, t) {
      await page.getByRole('button', { name: t('routines.moves.add'), exact: true }).click();
      await page.getByRole('checkbox').first().check();
    },
  },
  {
    name: 'routines-delete',
    path: '/routines/routine/edit',
    data: { routines },
    async prepare(page, t) {
      await page.getByRole('button', { name: t('routines.delete.action'), exact: true }).click();
      await page.getByText(t('routines.delete.message')).waitFor();
    },
  },
];
