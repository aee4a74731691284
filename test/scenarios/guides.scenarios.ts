import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'guides-list', path: '/guides' },
  { name: 'guides-article', path: '/guides/first-week' },
];
