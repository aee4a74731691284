import { getMovePhase } from '@/domain/movement/movePhase';
import type { MoveSchedule } from '@/domain/movement/moveSchedule';

import { drawSkeleton } from './drawing/drawSkeleton';
import { drawTrail } from './drawing/drawTrail';
import type { Frame } from './drawing/slots';
import { blendRig, type Motion, sampleSkeleton } from './motion/motion';
import { solveWrists } from './skeleton/skeleton';
import type { Camera } from './stage/camera';

const TRAIL_SEC = 1.1;

/** The teacher's paths at `elapsedSec`. Runs on the UI thread for every frame. */
export function drawFrame(
  motion: Motion,
  camera: Camera,
  schedule: MoveSchedule,
  elapsedSec: number,
): Frame {
  'worklet';
  const current = sampleSkeleton(motion, schedule, elapsedSec);
  const halfwayPhase = getMovePhase(schedule, elapsedSec + TRAIL_SEC / 2);
  const finalPhase = getMovePhase(schedule, elapsedSec + TRAIL_SEC);
  const halfway = solveWrists(blendRig(motion, schedule, halfwayPhase), halfwayPhase.breathLevel);
  const final = solveWrists(blendRig(motion, schedule, finalPhase), finalPhase.breathLevel);
  const trails =
    drawTrail(current.leftArm.hand, halfway.left, final.left, camera) +
    drawTrail(current.rightArm.hand, halfway.right, final.right, camera);
  return drawSkeleton(current, camera, trails);
}
