import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getBreathCycleSec } from './breathing';
import { fitRepetitions } from './fitRepetitions';
import { findCurrentCue, getMovePhase } from './movePhase';
import { createLoopSchedule, createMoveSchedule } from './moveSchedule';
import type { MoveTiming, SidePattern } from './moveTiming';
import { NEUTRAL_POSE_INDEX } from './segments';
import { PACES } from '../records/profile';

function createTiming(pattern: SidePattern, movingSec: number, holdSec = 0): MoveTiming {
  return {
    pattern,
    poses: [
      { seconds: movingSec / 2, breath: 'exhale', cueIndex: 1 },
      { seconds: movingSec / 2, breath: 'inhale', cueIndex: 0, holdSec },
    ],
  };
}

const timings = fc
  .tuple(
    fc.constantFrom('symmetric', 'alternating', 'sided'),
    fc.integer({ min: 2, max: 15 }),
    fc.constantFrom(0, 10, 16),
  )
  .map((parameters) => createTiming(...parameters));
const durations = fc.integer({ min: 30, max: 72 });
const paces = fc.constantFrom(...PACES);

describe('fitRepetitions', () => {
  test('keeps the tempo when the repetitions fill the step', () => {
    expect(fitRepetitions(createTiming('alternating', 12), 72, 'normal')).toMatchObject({
      cycleCount: 3,
      durationScale: 1,
    });
  });

  test('adjusts the tempo to the nearest whole number of cycles', () => {
    expect(fitRepetitions(createTiming('alternating', 12), 45, 'normal')).toMatchObject({
      cycleCount: 2,
      durationScale: 45 / 48,
    });
  });

  test('drops a cycle rather than speed up by more than a fifth', () => {
    expect(fitRepetitions(createTiming('alternating', 10), 30, 'normal').cycleCount).toBe(1);
  });

  test('shortens a hold instead of speeding up', () => {
    expect(fitRepetitions(createTiming('alternating', 6, 10), 30, 'normal')).toEqual({
      cycleCount: 1,
      durationScale: 1,
      holdScale: 0.9,
    });
  });

  test('fits fewer, longer repetitions at the slower pace', () => {
    expect(fitRepetitions(createTiming('symmetric', 8), 40, 'slower')).toMatchObject({
      cycleCount: 4,
      durationScale: 1.25,
    });
  });

  test('is never faster at the slower pace', () => {
    fc.assert(
      fc.property(timings, durations, (timing, durationSec) => {
        const normal = fitRepetitions(timing, durationSec, 'normal');
        expect(fitRepetitions(timing, durationSec, 'slower').durationScale).toBeGreaterThan(
          normal.durationScale - 1e-9,
        );
      }),
    );
  });

  test('slows by at most a quarter and never lengthens a hold', () => {
    fc.assert(
      fc.property(timings, durations, paces, (timing, durationSec, pace) => {
        const { durationScale, holdScale } = fitRepetitions(timing, durationSec, pace);
        expect(durationScale).toBeLessThanOrEqual(1.25);
        expect(holdScale).toBeLessThanOrEqual(1);
      }),
    );
  });
});

describe('createMoveSchedule', () => {
  test('ends in the neutral pose exactly when the step ends', () => {
    fc.assert(
      fc.property(timings, durations, paces, (timing, durationSec, pace) => {
        const lastKeyframe = createMoveSchedule(timing, durationSec, pace).keyframes.at(-1);
        expect(lastKeyframe).toMatchObject({
          poseIndex: NEUTRAL_POSE_INDEX,
          timeSec: expect.closeTo(durationSec),
        });
      }),
    );
  });

  test('gives both sides the same number of repetitions', () => {
    fc.assert(
      fc.property(timings, durations, paces, (timing, durationSec, pace) => {
        fc.pre(timing.pattern !== 'symmetric');
        const { cues } = createMoveSchedule(timing, durationSec, pace);
        expect(cues.filter((cue) => cue.side === 'left')).toHaveLength(cues.length / 2);
      }),
    );
  });

  test('changes the sides of a sided move at halfway, in the neutral pose', () => {
    const schedule = createMoveSchedule(createTiming('sided', 8), 45, 'normal');

    expect([22.4, 22.6].map((timeSec) => getMovePhase(schedule, timeSec).side)).toEqual([
      'left',
      'right',
    ]);
    expect(schedule.keyframes).toContainEqual(
      expect.objectContaining({ poseIndex: NEUTRAL_POSE_INDEX, timeSec: expect.closeTo(22.5) }),
    );
  });

  test('starts each cue when the teacher starts toward its pose', () => {
    expect(createMoveSchedule(createTiming('alternating', 8), 16, 'normal').cues).toEqual([
      { cueIndex: 0, side: 'left', startSec: 0, repetitionIndex: 0 },
      { cueIndex: 1, side: 'left', startSec: 4, repetitionIndex: 0 },
      { cueIndex: 0, side: 'right', startSec: 8, repetitionIndex: 1 },
      { cueIndex: 1, side: 'right', startSec: 12, repetitionIndex: 1 },
    ]);
  });
});

describe('breathing', () => {
  test('follows the poses', () => {
    const schedule = createMoveSchedule(createTiming('symmetric', 8), 40, 'normal');

    expect(getMovePhase(schedule, 2)).toMatchObject({
      breath: 'inhale',
      breathLevel: expect.closeTo(0.5),
    });
    expect(getMovePhase(schedule, 4)).toMatchObject({ breath: 'exhale', breathLevel: 1 });
  });

  test('spans several repetitions of a quick move', () => {
    const timing = {
      pattern: 'alternating',
      repetitionsPerBreath: 2,
      poses: [{ seconds: 1 }, { seconds: 1 }],
    } as const;
    const schedule = createLoopSchedule(timing, 'left');

    expect([1, 3, 5, 7].map((timeSec) => getMovePhase(schedule, timeSec).breath)).toEqual([
      'inhale',
      'inhale',
      'exhale',
      'exhale',
    ]);
    expect(getBreathCycleSec(timing)).toBe(8);
  });

  test('has a level that never jumps', () => {
    fc.assert(
      fc.property(timings, durations, paces, (timing, durationSec, pace) => {
        const schedule = createMoveSchedule(timing, durationSec, pace);
        for (const { endSec } of schedule.breaths) {
          const before = getMovePhase(schedule, endSec - 1e-4).breathLevel;
          expect(getMovePhase(schedule, endSec + 1e-4).breathLevel).toBeCloseTo(before);
        }
      }),
    );
  });
});

describe('cue lookup', () => {
  test('wraps around a loop', () => {
    const schedule = createLoopSchedule(createTiming('alternating', 8), 'right');

    expect(findCurrentCue(schedule, 17)).toMatchObject({ cueIndex: 0, side: 'right' });
  });
});
