import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { convertToFeetAndInches, parseImperialHeight, parseMetricHeight } from './heightUnits';
import { HEIGHT_CM_RANGE } from '../records/profile';

const heightArbitrary = fc.double({ ...HEIGHT_CM_RANGE, noNaN: true });

describe('convertToFeetAndInches', () => {
  test.each([
    [167.64, 5, 6],
    [182, 5, 11.7],
    [182.8, 6, 0],
  ])('converts %s cm to %s ft %s in', (heightCm, feet, inches) => {
    expect(convertToFeetAndInches(heightCm)).toEqual({ feet, inches });
  });

  test('always returns fewer than 12 inches', () => {
    fc.assert(
      fc.property(heightArbitrary, (heightCm) => {
        expect(convertToFeetAndInches(heightCm).inches).toBeLessThan(12);
      }),
    );
  });
});

describe('parseMetricHeight', () => {
  test.each([
    ['100', 100],
    ['250', 250],
    ['167,64', 167.64],
    ['1,70', 170],
    ['1.13', 113],
    ['170 cm', 170],
    ['1,70m', 170],
  ])('parses %j as %s cm', (text, expectedCm) => {
    expect(parseMetricHeight(text)).toBe(expectedCm);
  });

  test.each(['', '99.9', '250.1', '5.6', '170x'])('rejects %j', (text) => {
    expect(parseMetricHeight(text)).toBeNull();
  });
});

describe('parseImperialHeight', () => {
  test.each([
    ['5', '6', 167.64],
    ["5'", '6"', 167.64],
    ['5 ft', '6 in', 167.64],
    ['', '66', 167.64],
    ['6', '', 182.88],
    ['5', '6,5', 168.91],
  ])('parses %j ft %j in as %s cm', (feetText, inchesText, expectedCm) => {
    expect(parseImperialHeight(feetText, inchesText)).toBe(expectedCm);
  });

  test.each([
    ['', ''],
    ['5', '12'],
    ['5.6', ''],
    ['6', '-1'],
    ['3', '3.3'],
    ['8', '2.5'],
  ])('rejects %j ft %j in', (feetText, inchesText) => {
    expect(parseImperialHeight(feetText, inchesText)).toBeNull();
  });

  test('parses any displayed height, including the limits, to a height that displays the same', () => {
    fc.assert(
      fc.property(heightArbitrary, (heightCm) => {
        const { feet, inches } = convertToFeetAndInches(heightCm);

        const parsedCm = parseImperialHeight(String(feet), String(inches));

        expect(parsedCm && convertToFeetAndInches(parsedCm)).toEqual({ feet, inches });
      }),
      { examples: [[HEIGHT_CM_RANGE.min], [HEIGHT_CM_RANGE.max]] },
    );
  });
});
