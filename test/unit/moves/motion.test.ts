import { describe, expect, test } from 'vitest';

import { listMoves } from '@/data/moves/catalog';
import type { Move } from '@/data/moves/move';
import { createLoopSchedule } from '@/domain/movement/moveSchedule';
import { MOVE_VERSIONS, type MoveVersion } from '@/domain/movement/moveTiming';
import { TEACHER_VIEWS } from '@/domain/records/profile';
import { drawFrame } from '@/figure/drawFrame';
import { createMotion, sampleSkeleton } from '@/figure/motion/motion';
import { createAnimatedScene } from '@/figure/scene';
import { PICTURE_SCALE, projectVector } from '@/figure/stage/camera';
import { getLandmarks } from '@/figure/stage/stage';
import { getDistance, type Vector } from '@/figure/vector';

import { getJoints } from './measurements';
import { MOTION_LIMITS } from './motionLimits';
import { type Sample, sampleMove } from './sampleMove';

const LIMB_RADIUS = 0.028;
const MIN_VISIBLE_DIFFERENCE = 0.008;
const PHASE_COUNT = 17;
const VALID_PATH = /^([ML]-?\d+ -?\d+|Q-?\d+( -?\d+){3}|[Aa]\d+ \d+ 0 0 [01]( -?\d+){2}|Z)*$/;
// Truncation turns NaN into 0, so a point that is not finite appears at the origin.
const POINT_AT_ORIGIN = /[MLQ]0 0\D/;

/** The worst sample beyond the limit, as a message. A value that is not finite is beyond it. */
function findViolations(samples: Sample[], { name, max, measure }: (typeof MOTION_LIMITS)[number]) {
  const worst = samples
    .map((sample) => ({ sample, value: Math.max(...measure(sample)) }))
    .reduce((a, b) => (b.value > a.value || Number.isNaN(b.value) ? b : a));
  if (worst.value <= max) return [];
  return [`${worst.sample.description}: ${name} is ${worst.value.toFixed(4)}, limit ${max}`];
}

function getPhaseTimes(durationSec: number) {
  return Array.from({ length: PHASE_COUNT }, (_, index) => (durationSec * index) / PHASE_COUNT);
}

function traceJoints(move: Move, version: MoveVersion) {
  const motion = createMotion(move.versions[version].choreography);
  const schedule = createLoopSchedule(move.timing, 'left');
  return getPhaseTimes(schedule.durationSec).flatMap((timeSec) =>
    getJoints(sampleSkeleton(motion, schedule, timeSec)),
  );
}

function isSameMotion(a: Vector[], b: Vector[]) {
  return a.every((joint, index) => getDistance(joint, b[index] ?? joint) < MIN_VISIBLE_DIFFERENCE);
}

const standardTraces = listMoves().map((move) => ({
  id: move.id,
  joints: traceJoints(move, 'standard'),
}));

describe.each(listMoves().map((move) => [move.id, move] as const))('%s', (id, move) => {
  describe.each(MOVE_VERSIONS)('%s version', (version) => {
    test('stays within the limits of a human body and its surroundings', () => {
      const samples = sampleMove(move, version);

      expect(MOTION_LIMITS.flatMap((limit) => findViolations(samples, limit))).toEqual([]);
    });

    test('stays on the stage in every view', () => {
      const { choreography } = move.versions[version];
      const samples = sampleMove(move, version).filter((_, index) => index % 3 === 0);

      const violations = TEACHER_VIEWS.flatMap((view) => {
        const { camera, bounds } = createAnimatedScene(choreography, move.timing, view).stage;
        return findViolations(samples, {
          name: `overhang beyond the stage in the ${view} view`,
          max: 0,
          measure: ({ skeleton }) =>
            getLandmarks(skeleton, choreography.framing).map((landmark) => {
              const { x, y } = projectVector(camera, landmark);
              const inset = Math.min(
                x - bounds.x,
                bounds.x + bounds.width - x,
                y - bounds.y,
                bounds.y + bounds.height - y,
              );
              return LIMB_RADIUS - inset / PICTURE_SCALE;
            }),
        });
      });

      expect(violations).toEqual([]);
    });

    test.each(TEACHER_VIEWS)('draws finite, well-formed paths in the %s view', (view) => {
      const { motion, stage } = createAnimatedScene(
        move.versions[version].choreography,
        move.timing,
        view,
      );
      const schedule = createLoopSchedule(move.timing, 'left');

      const malformedPaths = getPhaseTimes(schedule.durationSec).flatMap((timeSec) =>
        Object.entries(drawFrame(motion, stage.camera, schedule, timeSec))
          .filter(([, path]) => !VALID_PATH.test(path) || POINT_AT_ORIGIN.test(path))
          .map(([slot, path]) => `${id} at ${timeSec.toFixed(2)} s: ${slot} is ${path}`),
      );

      expect(malformedPaths).toEqual([]);
    });
  });

  test('has an easier version that looks different', () => {
    expect(isSameMotion(traceJoints(move, 'standard'), traceJoints(move, 'easier'))).toBe(false);
  });

  test('has a motion that no other move has', () => {
    const joints = traceJoints(move, 'standard');

    const matches = standardTraces.filter((trace) => isSameMotion(trace.joints, joints));

    expect(matches.map((trace) => trace.id)).toEqual([id]);
  });
});
