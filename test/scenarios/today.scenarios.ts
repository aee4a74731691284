import type { Scenario } from './scenario';
import { buildEnrollment, buildPracticeLog } from '../stand-ins/records';

const practicedDates = ['2027-01-04', '2027-01-06', '2027-01-08'];

export const scenarios: Scenario[] = [
  { name: 'today-new', path: '/' },
  {
    name: 'today-done',
    path: '/',
    data: {
      profile: { comfort: 'standing' },
      seasonEnrollments: [buildEnrollment({ seasonId: 'consistency', startDate: '2026-12-29' })],
      practiceLogs: practicedDates.map((date) => buildPracticeLog({ id: date, date })),
      stepEntries: [
        { id: 's', date: '2027-01-08', steps: 12_500, createdAt: '2027-01-08T09:00:00Z' },
      ],
      mealEntries: [
        {
          id: 'm',
          date: '2027-01-08',
          meal: 'lunch',
          foodId: 'custom',
          servings: 2,
          kcal: 960,
          proteinG: 30,
          fiberG: 8,
        },
      ],
    },
  },
  {
    name: 'today-rest-day',
    path: '/',
    time: '2027-01-10T10:00:00Z',
    data: {
      seasonEnrollments: [buildEnrollment({ seasonId: 'balance', startDate: '2026-12-29' })],
    },
  },
  {
    name: 'today-season-summary',
    path: '/',
    data: {
      seasonEnrollments: [buildEnrollment({ seasonId: 'bloom', startDate: '2026-12-10' })],
      practiceLogs: ['2027-01-04', '2027-01-06'].map((date) =>
        buildPracticeLog({ id: date, date }),
      ),
    },
  },
];
