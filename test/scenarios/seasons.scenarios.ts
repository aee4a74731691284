import type { Scenario } from './scenario';
import { buildEnrollment } from '../stand-ins/records';

const data = {
  seasonEnrollments: [buildEnrollment({ seasonId: 'balance', startDate: '2026-12-29' })],
};

export const scenarios: Scenario[] = [
  { name: 'seasons-list', path: '/seasons', data },
  { name: 'seasons-detail', path: '/seasons/peak' },
  {
    name: 'seasons-restart',
    path: '/seasons/balance',
    data,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('seasons.restart.action') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
