import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseDecimal, parseInteger } from './parseNumber';
import { LANGUAGES } from '../localization/language';
import { NUTRIENT_RANGES } from '../records/customFood';
import { STEP_ENTRY_RANGE } from '../records/stepEntry';
import { WEIGHT_KG_RANGE } from '../records/weightEntry';

const localeArbitrary = fc.constantFrom(...LANGUAGES, 'de-CH', 'ja-u-nu-fullwide');
const keypadTextArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' -ex") });

describe('parseInteger', () => {
  test.each([
    '10000',
    '10.000',
    '10,000',
    '10 000',
    '10\u202F000',
    "10'000",
    '10’000',
    '１０，０００',
    ' 10000\n',
    '+10000',
    '010000',
  ])('parses %j as 10000', (input) => {
    expect(parseInteger(input, STEP_ENTRY_RANGE)).toEqual({ success: true, value: 10_000 });
  });

  test.each([
    ['', 'empty'],
    ['\u3000', 'empty'],
    ['10.5', 'notAnInteger'],
    ['10,00', 'notAnInteger'],
    ['0.500', 'notAnInteger'],
    ['1,000.5', 'notAnInteger'],
    ['10 00', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0x10', 'notANumber'],
    ['10²', 'notANumber'],
    ['0', 'outOfRange'],
    ['-500', 'outOfRange'],
    ['50,001', 'outOfRange'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseInteger(input, STEP_ENTRY_RANGE)).toEqual({ success: false, error });
  });

  test('parses every integer in the range as any locale formats it', () => {
    fc.assert(
      fc.property(fc.integer(STEP_ENTRY_RANGE), localeArbitrary, (value, locale) => {
        const result = parseInteger(value.toLocaleString(locale), STEP_ENTRY_RANGE);
        expect(result).toEqual({ success: true, value });
      }),
    );
  });

  test('returns only integers in the range', () => {
    fc.assert(
      fc.property(keypadTextArbitrary, (input) => {
        const result = parseInteger(input, STEP_ENTRY_RANGE);
        fc.pre(result.success);
        expect(result.value).toSatisfy(Number.isInteger);
        expect(result.value).toBeGreaterThanOrEqual(STEP_ENTRY_RANGE.min);
        expect(result.value).toBeLessThanOrEqual(STEP_ENTRY_RANGE.max);
      }),
    );
  });
});

describe('parseDecimal', () => {
  test.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    ['９３．５', 93.5],
    ['93。5', 93.5],
    ['93,', 93],
    ['70.05', 70.05],
    ['70,125', 70.125],
    ['30', 30],
    ['300', 300],
  ])('parses the weight %j as %d', (input, value) => {
    expect(parseDecimal(input, WEIGHT_KG_RANGE)).toEqual({ success: true, value });
  });

  test.each([
    [' ', 'empty'],
    ['9,3,5', 'notANumber'],
    ['93x', 'notANumber'],
    ['93 5', 'notANumber'],
    ['.', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['29.9', 'outOfRange'],
    ['1,200', 'outOfRange'],
    ['70 000', 'outOfRange'],
  ])('refuses the weight %j as %s', (input, error) => {
    expect(parseDecimal(input, WEIGHT_KG_RANGE)).toEqual({ success: false, error });
  });

  test.each([
    ['1,200', 1200],
    ['1.200', 1200],
    ['1.200,5', 1200.5],
    ['1,200.5', 1200.5],
    ['1,2', 1.2],
    ['0.046', 0.046],
    [',5', 0.5],
    ['-0', 0],
  ])('parses the calories %j as %d', (input, value) => {
    expect(parseDecimal(input, NUTRIENT_RANGES.kcal)).toEqual({ success: true, value });
  });

  test.each(['2,500', '250.125'])('refuses the calories %j as ambiguous', (input) => {
    const result = parseDecimal(input, NUTRIENT_RANGES.kcal);
    expect(result).toEqual({ success: false, error: 'ambiguous' });
  });

  test('parses every value with two decimal places as any locale formats it', () => {
    fc.assert(
      fc.property(fc.nat(200_000), localeArbitrary, (hundredths, locale) => {
        const value = hundredths / 100;
        const result = parseDecimal(value.toLocaleString(locale), NUTRIENT_RANGES.kcal);
        expect(result).toEqual({ success: true, value });
      }),
    );
  });

  test('returns the same result when commas and dots are swapped', () => {
    fc.assert(
      fc.property(keypadTextArbitrary, (input) => {
        const swappedInput = input.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
        expect(parseDecimal(swappedInput, NUTRIENT_RANGES.kcal)).toEqual(
          parseDecimal(input, NUTRIENT_RANGES.kcal),
        );
      }),
    );
  });
});
