import { describe, expect, test } from 'vitest';

import { getMove } from '@/data/moves/catalog';
import type { MoveId } from '@/data/moves/moveIds';
import { createLoopSchedule, createMoveSchedule } from '@/domain/movement/moveSchedule';
import { SIDES } from '@/domain/movement/moveTiming';
import { drawFrame } from '@/figure/drawFrame';
import { createMotion, sampleSkeleton } from '@/figure/motion/motion';
import { createAnimatedScene } from '@/figure/scene';
import { PICTURE_SCALE, projectVector } from '@/figure/stage/camera';

function createFacingScene(moveId: MoveId) {
  const { versions, timing, defaultSec } = getMove(moveId);
  const scene = createAnimatedScene(versions.standard.choreography, timing, 'facing');
  return { ...scene, timing, defaultSec };
}

/** A dot's path starts at its left edge, and its radius follows. */
function getFirstDotCenter(path: string) {
  const [left = NaN, y = NaN, radius = NaN] = (path.match(/-?\d+/g) ?? []).map(Number);
  return { x: left + radius, y };
}

describe('a circle trail', () => {
  test.each(SIDES)('starts at the %s toes throughout an ankle circle', (side) => {
    const { motion, stage, timing } = createFacingScene('morning-ankle-circle');
    const schedule = createLoopSchedule(timing, side);

    const distances = [0.5, 1.5, 2.5, 3.5, 4.5, 5.5].map((elapsedSec) => {
      const { body } = sampleSkeleton(motion, schedule, elapsedSec);
      const toe = projectVector(stage.camera, body[`${side}Leg`].foot.toe);
      const dot = getFirstDotCenter(
        drawFrame(motion, stage.camera, schedule, elapsedSec).frontTrails,
      );
      return Math.hypot(dot.x - toe.x, dot.y - toe.y) / PICTURE_SCALE;
    });

    expect(Math.max(...distances)).toBeLessThan(0.025);
  });

  test('passes both behind and in front of the hips', () => {
    const { motion, stage, timing } = createFacingScene('morning-hip-circle');

    const frame = drawFrame(motion, stage.camera, createLoopSchedule(timing, 'left'), 1);

    expect(frame).toMatchObject({
      backTrails: expect.stringMatching(/^M/),
      frontTrails: expect.stringMatching(/^M/),
    });
  });

  test('is empty when the step ends', () => {
    const { motion, stage, timing, defaultSec } = createFacingScene('morning-shoulder-roll');
    const schedule = createMoveSchedule(timing, defaultSec, 'normal');

    const frame = drawFrame(motion, stage.camera, schedule, defaultSec);

    expect(frame).toMatchObject({ backTrails: '', frontTrails: '' });
  });

  test('is rejected for a move that does not have four poses', () => {
    const { choreography } = getMove('opening').versions.standard;

    expect(() => createMotion({ ...choreography, trail: 'hips' })).toThrow('needs 4 poses, got 3');
  });
});

test.each([
  ['opening', 2],
  ['brush-knee', 4],
] as const)('marks the floor of %s with %i footprints', (moveId, expectedCount) => {
  const { stage } = createFacingScene(moveId);

  const footprints = stage.background.find(({ paint }) => paint.fill === 'footprint');

  expect(footprints?.path.match(/M/g)).toHaveLength(expectedCount);
});
