import { getKeyframe, getMovePhase, type MovePhase } from '@/domain/movement/movePhase';
import type { MoveSchedule } from '@/domain/movement/moveSchedule';
import type { Side } from '@/domain/movement/moveTiming';
import type { PoseReference } from '@/domain/movement/segments';

import { blendFeet } from './blendFeet';
import { createJointCircles, type JointCircle } from './jointCircles';
import { resolvePose } from './resolvePose';
import {
  blendArc,
  blendFields,
  blendMonotone,
  createSplinePosition,
  type SplinePosition,
} from './spline';
import type { Choreography } from '../pose';
import type { ArmRig, Rig } from '../skeleton/rig';
import { type Skeleton, solveSkeleton } from '../skeleton/skeleton';
import { lerp } from '../vector';

/** A choreography's resolved key poses. Plain data, so a worklet can capture it. */
export type Motion = Record<Side, readonly Rig[]> & {
  neutral: Rig;
  /** Null when the trails follow the hands. */
  circles: Record<Side, readonly JointCircle[]> | null;
};

export function createMotion({ poses, neutralPose, prop, trail }: Choreography): Motion {
  const left = poses.map((pose) => resolvePose(pose, 'left', prop));
  const right = poses.map((pose) => resolvePose(pose, 'right', prop));
  const circles =
    trail === 'hands'
      ? null
      : {
          left: createJointCircles(trail, left, 'left'),
          right: createJointCircles(trail, right, 'right'),
        };
  return { left, right, neutral: resolvePose(neutralPose, 'left', prop), circles };
}

function getRig(motion: Motion, { poseSide, poseIndex }: PoseReference): Rig {
  'worklet';
  return motion[poseSide][poseIndex] ?? motion.neutral;
}

function blendArm(
  a: ArmRig,
  b: ArmRig,
  c: ArmRig,
  d: ArmRig,
  splinePosition: SplinePosition,
): ArmRig {
  'worklet';
  const supported = lerp(b.supported, c.supported, splinePosition.change);
  return {
    wristInChest: blendArc(
      a.wristInChest,
      b.wristInChest,
      c.wristInChest,
      d.wristInChest,
      splinePosition,
    ),
    wristInRoom:
      supported > 0
        ? blendFields(a.wristInRoom, b.wristInRoom, c.wristInRoom, d.wristInRoom, splinePosition)
        : b.wristInRoom,
    reach: blendMonotone(a.reach, b.reach, c.reach, d.reach, splinePosition),
    supported,
    elbowInChest: blendArc(
      a.elbowInChest,
      b.elbowInChest,
      c.elbowInChest,
      d.elbowInChest,
      splinePosition,
    ),
    wristAngles: blendFields(
      a.wristAngles,
      b.wristAngles,
      c.wristAngles,
      d.wristAngles,
      splinePosition,
    ),
    fingers: blendFields(a.fingers, b.fingers, c.fingers, d.fingers, splinePosition),
  };
}

export function blendRig(motion: Motion, schedule: MoveSchedule, phase: MovePhase): Rig {
  'worklet';
  const { keyframeIndex, progress } = phase;
  const previous = getKeyframe(schedule, keyframeIndex - 1);
  const from = getKeyframe(schedule, keyframeIndex);
  const to = getKeyframe(schedule, keyframeIndex + 1);
  const next = getKeyframe(schedule, keyframeIndex + 2);
  const seconds = to.timeSec - from.timeSec;
  const splinePosition = createSplinePosition(
    progress,
    seconds / (from.timeSec - previous.timeSec || seconds),
    seconds / (next.timeSec - to.timeSec || seconds),
  );

  const a = getRig(motion, previous);
  const b = getRig(motion, from);
  const c = getRig(motion, to);
  const d = getRig(motion, next);
  return {
    trunk: blendFields(a.trunk, b.trunk, c.trunk, d.trunk, splinePosition),
    feet: blendFeet(
      [a.feet, b.feet, c.feet, d.feet],
      progress,
      splinePosition,
      b.trunk.seated === 1,
    ),
    head: blendFields(a.head, b.head, c.head, d.head, splinePosition),
    leftArm: blendArm(a.leftArm, b.leftArm, c.leftArm, d.leftArm, splinePosition),
    rightArm: blendArm(a.rightArm, b.rightArm, c.rightArm, d.rightArm, splinePosition),
  };
}

export function sampleSkeleton(
  motion: Motion,
  schedule: MoveSchedule,
  elapsedSec: number,
): Skeleton {
  'worklet';
  const phase = getMovePhase(schedule, elapsedSec);
  return solveSkeleton(blendRig(motion, schedule, phase), phase.breathLevel);
}
