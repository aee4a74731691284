import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { LANGUAGES } from '@/domain/localization/language';
import { convertToEpochMs, convertToLocalDateTime } from '@/domain/time/timeZone';
import { getFormatters } from '@/localization/formatters';

const NodeDateTimeFormat = Intl.DateTimeFormat;

// On Android, Hermes maps both 24-hour cycles to the pattern symbol `k`, which counts 1 to 24.
beforeAll(() => {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    const hourCycle = options?.hourCycle === 'h23' ? 'h24' : options?.hourCycle;
    return new NodeDateTimeFormat(locale, { ...options, hourCycle });
  });
});

afterAll(() => vi.restoreAllMocks());

test('the local time after midnight has hour 00', () => {
  const localDateTime = convertToLocalDateTime(Date.parse('2027-01-07T23:30Z'), 'Europe/Berlin');

  expect(localDateTime).toEqual({ date: '2027-01-08', time: '00:30' });
});

test.each([
  ['America/Los_Angeles', '08:00', '2027-01-08T16:00Z'],
  ['America/Los_Angeles', '08:30', '2027-01-08T16:30Z'],
  ['Asia/Tokyo', '15:30', '2027-01-08T06:30Z'],
])('a reminder in %s at %s has the right instant', (timeZone, time, expected) => {
  expect(convertToEpochMs({ date: '2027-01-08', time }, timeZone)).toBe(Date.parse(expected));
});

test.each(LANGUAGES)(
  'a 24-hour time after midnight is displayed with hour 00 in %s',
  (language) => {
    expect(getFormatters(language).formatTime('00:24', true)).toBe('00:24');
  },
);
