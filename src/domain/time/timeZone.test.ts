import { describe, expect, test } from 'vitest';

import { convertToEpochMs } from './timeZone';

describe('convertToEpochMs', () => {
  test.each([
    ['Asia/Kathmandu', '2027-01-08', '09:00', '2027-01-08T03:15Z'],
    ['Pacific/Kiritimati', '2027-01-08', '09:00', '2027-01-07T19:00Z'],
    ['GMT+05:30', '2027-01-08', '09:00', '2027-01-08T03:30Z'],
    ['GMT-03:00', '2027-01-08', '21:30', '2027-01-09T00:30Z'],
    ['UTC', '2027-01-08', '00:00', '2027-01-08T00:00Z'],
  ])('applies the offset of %s', (timeZone, date, time, expected) => {
    expect(convertToEpochMs({ date, time }, timeZone)).toBe(Date.parse(expected));
  });

  test.each([
    ['America/Los_Angeles', '2027-03-14', '07:30', '2027-03-14T14:30Z'],
    ['America/Los_Angeles', '2027-11-07', '07:30', '2027-11-07T15:30Z'],
    ['Pacific/Auckland', '2027-04-03', '21:59', '2027-04-03T08:59Z'],
  ])(
    'applies the right offset near the transition of %s on %s',
    (timeZone, date, time, expected) => {
      expect(convertToEpochMs({ date, time }, timeZone)).toBe(Date.parse(expected));
    },
  );
});
