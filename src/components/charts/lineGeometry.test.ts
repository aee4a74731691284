import { describe, expect, test } from 'vitest';

import { getAxisRange, projectPoints } from './lineGeometry';

describe('getAxisRange', () => {
  test('widens the range until its midpoint is an integer', () => {
    expect(getAxisRange([70.2, 72.4])).toEqual({ min: 70, max: 74 });
  });

  test('has a positive span when all values are equal', () => {
    expect(getAxisRange([70, 70])).toEqual({ min: 70, max: 72 });
  });
});

describe('projectPoints', () => {
  test('scales points into the inset area with the y axis pointing down', () => {
    const points = [
      { x: 0, y: 70 },
      { x: 1, y: 71 },
      { x: 4, y: 72 },
    ];

    const vertices = projectPoints(
      points,
      { min: 70, max: 72 },
      { width: 220, height: 120, inset: 10 },
    );

    expect(vertices).toEqual([
      { x: 10, y: 110 },
      { x: 60, y: 60 },
      { x: 210, y: 10 },
    ]);
  });
});
