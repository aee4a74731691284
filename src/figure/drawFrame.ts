import type { MoveSchedule } from '@/domain/movement/moveSchedule';

import { drawSkeleton } from './drawing/drawSkeleton';
import { drawTrail } from './drawing/drawTrail';
import type { Frame } from './drawing/slots';
import { type Motion, sampleSkeleton } from './motion/motion';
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
  const halfway = sampleSkeleton(motion, schedule, elapsedSec + TRAIL_SEC / 2);
  const final = sampleSkeleton(motion, schedule, elapsedSec + TRAIL_SEC);
  const trails =
    drawTrail(current.leftArm, halfway.leftArm, final.leftArm, camera) +
    drawTrail(current.rightArm, halfway.rightArm, final.rightArm, camera);
  return drawSkeleton(current, camera, trails);
}
