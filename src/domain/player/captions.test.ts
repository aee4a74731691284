import { describe, expect, test } from 'vitest';

import { getInstructionCaption } from './captions';
import { createTimedLine } from './coachLine';

const INSTRUCTIONS = ['Use a chair.', 'Sit tall.'];
const chairLine = createTimedLine('instruction', 'Use a chair.', 2, 2);
const positionLine = createTimedLine('instruction', 'Sit tall.', 4, 2);

describe('getInstructionCaption', () => {
  test.each([
    [0, 'Use a chair.'],
    [3.9, 'Use a chair.'],
    [4, 'Sit tall.'],
    [15, 'Sit tall.'],
  ])('follows the spoken lines at %s s', (elapsedSec, expected) => {
    const script = { lines: [chairLine, positionLine], cues: [] };

    expect(getInstructionCaption(INSTRUCTIONS, script, elapsedSec, 15)).toBe(expected);
  });

  test('shows an instruction that is not spoken', () => {
    const script = { lines: [chairLine], cues: [] };

    expect(getInstructionCaption(INSTRUCTIONS, script, 7.5, 15)).toBe('Sit tall.');
  });
});
