import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

export function createExpoClock(): Clock {
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    // Read from the system on every call, because Hermes caches the launch-time zone.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
