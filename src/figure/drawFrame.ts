import { getKeyframe, getMovePhase } from '@/domain/movement/movePhase';
import type { MoveSchedule } from '@/domain/movement/moveSchedule';
import type { Side } from '@/domain/movement/moveTiming';
import { NEUTRAL_POSE_INDEX } from '@/domain/movement/segments';

import { drawCircleTrails } from './drawing/drawCircleTrails';
import { drawSkeleton } from './drawing/drawSkeleton';
import { drawTrail } from './drawing/drawTrail';
import type { Frame, Trails } from './drawing/slots';
import { type JointCircle, POSES_PER_CIRCLE } from './motion/jointCircles';
import { blendRig, type Motion, sampleSkeleton } from './motion/motion';
import { type Skeleton, solveWrists } from './skeleton/skeleton';
import { type Camera, isViewedFromBehind } from './stage/camera';
import { lerp } from './vector';

const TRAIL_SEC = 1.1;

function drawHandTrails(
  current: Skeleton,
  motion: Motion,
  camera: Camera,
  schedule: MoveSchedule,
  elapsedSec: number,
): Trails {
  'worklet';
  const halfwayPhase = getMovePhase(schedule, elapsedSec + TRAIL_SEC / 2);
  const finalPhase = getMovePhase(schedule, elapsedSec + TRAIL_SEC);
  const halfway = solveWrists(blendRig(motion, schedule, halfwayPhase), halfwayPhase.breathLevel);
  const final = solveWrists(blendRig(motion, schedule, finalPhase), finalPhase.breathLevel);
  const path =
    drawTrail(current.leftArm.hand, halfway.left, final.left, camera) +
    drawTrail(current.rightArm.hand, halfway.right, final.right, camera);
  return isViewedFromBehind(camera)
    ? { backTrails: path, frontTrails: '' }
    : { backTrails: '', frontTrails: path };
}

/** The trail fades in on the way from the neutral pose, and out on the way to it. */
function drawJointTrails(
  circles: Record<Side, readonly JointCircle[]>,
  camera: Camera,
  schedule: MoveSchedule,
  elapsedSec: number,
): Trails {
  'worklet';
  const { keyframeIndex, progress } = getMovePhase(schedule, elapsedSec);
  const from = getKeyframe(schedule, keyframeIndex);
  const to = getKeyframe(schedule, keyframeIndex + 1);
  const finalScale = to.poseIndex === NEUTRAL_POSE_INDEX ? 0 : 1;
  if (from.poseIndex === NEUTRAL_POSE_INDEX) {
    return drawCircleTrails(
      circles[to.poseSide],
      to.poseIndex / POSES_PER_CIRCLE,
      finalScale * progress,
      camera,
    );
  }
  const posePosition = from.poseIndex + (to.poseIndex === from.poseIndex ? 0 : progress);
  return drawCircleTrails(
    circles[from.poseSide],
    posePosition / POSES_PER_CIRCLE,
    lerp(1, finalScale, progress),
    camera,
  );
}

/** The teacher's paths at `elapsedSec`. Runs on the UI thread for every frame. */
export function drawFrame(
  motion: Motion,
  camera: Camera,
  schedule: MoveSchedule,
  elapsedSec: number,
): Frame {
  'worklet';
  const current = sampleSkeleton(motion, schedule, elapsedSec);
  const trails = motion.circles
    ? drawJointTrails(motion.circles, camera, schedule, elapsedSec)
    : drawHandTrails(current, motion, camera, schedule, elapsedSec);
  return drawSkeleton(current, camera, trails);
}
