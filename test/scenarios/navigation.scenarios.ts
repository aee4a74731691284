import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [{ name: 'not-found', path: '/no-such-page' }];
