import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { convertFromKg, getWeightRange, parseWeight, WEIGHT_FRACTION_DIGITS } from './weightUnits';
import { LANGUAGES } from '../localization/language';
import { UNIT_SYSTEMS } from '../records/profile';
import { WEIGHT_KG_RANGE } from '../records/weightEntry';

describe('convertFromKg', () => {
  test('converts 70 kg to 154.3 lb', () => {
    expect(convertFromKg(70, 'imperial')).toBeCloseTo(154.3234, 4);
  });
});

describe('getWeightRange', () => {
  test('rounds the limits in pounds as they are displayed', () => {
    expect(getWeightRange('imperial')).toEqual({ min: 66.1, max: 661.4 });
  });
});

describe('parseWeight', () => {
  test.each(['70 kg', '70KG ', '70,0 кг'])('ignores the unit in %j', (text) => {
    expect(parseWeight(text, 'metric')).toEqual({ success: true, value: 70 });
  });

  test.each([
    ['154 lb', 'metric'],
    ['70 kg', 'imperial'],
  ] as const)('rejects %j when the units are %s', (text, units) => {
    expect(parseWeight(text, units).success).toBe(false);
  });

  test('keeps kilograms unrounded', () => {
    expect(parseWeight('70.05', 'metric')).toEqual({ success: true, value: 70.05 });
  });

  test.each([
    ['30', 'metric', 30],
    ['300', 'metric', 300],
    ['66.1', 'imperial', 30],
    ['661.4', 'imperial', 300],
  ] as const)('accepts the displayed limit %s (%s)', (text, units, expectedKg) => {
    expect(parseWeight(text, units)).toEqual({ success: true, value: expectedKg });
  });

  test.each([
    ['29.9', 'metric'],
    ['300.1', 'metric'],
    ['66', 'imperial'],
    ['661.5', 'imperial'],
  ] as const)('rejects %s (%s) as out of range', (text, units) => {
    expect(parseWeight(text, units)).toEqual({ success: false, error: 'outOfRange' });
  });

  test('parses any displayed weight to a weight that displays the same', () => {
    fc.assert(
      fc.property(
        fc.double({ ...WEIGHT_KG_RANGE, noNaN: true }),
        fc.constantFrom(...UNIT_SYSTEMS),
        fc.constantFrom(...LANGUAGES),
        (weightKg, units, language) => {
          const formatWeight = (valueKg: number) =>
            convertFromKg(valueKg, units).toLocaleString(language, {
              maximumFractionDigits: WEIGHT_FRACTION_DIGITS,
            });

          const result = parseWeight(formatWeight(weightKg), units);

          expect(result.success && formatWeight(result.value)).toBe(formatWeight(weightKg));
        },
      ),
    );
  });
});
