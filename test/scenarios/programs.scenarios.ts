import type { Scenario } from './scenario';
import { buildRoutine } from '../stand-ins/records';

const createdAt = '2027-01-01T10:00:00.000Z';

export const scenarios: Scenario[] = [
  { name: 'programs', path: '/programs' },
  {
    name: 'programs-favorites',
    path: '/programs',
    data: {
      routines: [buildRoutine()],
      favorites: [
        { sessionId: 'seated-1', createdAt },
        { routineId: 'routine', createdAt },
      ],
    },
  },
  { name: 'programs-walking', path: '/programs/walking' },
  {
    name: 'programs-session',
    path: '/sessions/flow-1',
    data: { profile: { sensitiveAreas: ['hips', 'balance'] } },
  },
  { name: 'programs-library', path: '/programs?section=moves' },
  {
    name: 'programs-library-no-matches',
    path: '/programs?section=moves',
    async prepare(page, t) {
      await page.getByRole('searchbox').fill('zzz');
      await page.getByText(t('programs.library.noMatches')).waitFor();
    },
  },
  {
    name: 'programs-move',
    path: '/moves/part-horse-mane',
    data: { profile: { reduceMotion: true } },
  },
];
