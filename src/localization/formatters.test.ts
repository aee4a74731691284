import { expect, test } from 'vitest';

import { formatMinutesAndSeconds, getFormatters } from './formatters';

test.each([
  ['en', 'Thursday, January 7'],
  ['de', 'Donnerstag, 7. Januar'],
  ['ja', '1月7日木曜日'],
] as const)('a date follows the conventions of %s', (language, expectedText) => {
  expect(getFormatters(language).formatDate('2027-01-07', 'weekdayLong')).toBe(expectedText);
});

test.each([
  ['en', '12,345.7'],
  ['de', '12.345,7'],
] as const)('a number follows the conventions of %s', (language, expectedText) => {
  expect(getFormatters(language).formatNumber(12_345.67, 1)).toBe(expectedText);
});

test('the initial text of a field has no grouping', () => {
  expect(getFormatters('de').formatNumberInput(1200.5, 1)).toBe('1200,5');
});

test.each([
  ['en', null, /^6:30\sPM$/],
  ['de', null, /^18:30$/],
  ['en', true, /^18:30$/],
] as const)('a time in %s with uses24HourClock %s', (language, uses24HourClock, pattern) => {
  expect(getFormatters(language).formatTime('18:30', uses24HourClock)).toMatch(pattern);
});

test('a duration rounds up to a whole second', () => {
  expect(formatMinutesAndSeconds(59.2)).toBe('1:00');
});
